import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { ConnectivityService } from '../ConnectivityService';

/** Only Android reports whether a connected network reaches the internet. */
function isOnline(state: NetInfoState): boolean {
  return (Platform.OS === 'android' ? state.isInternetReachable : state.isConnected) === true;
}

export function createConnectivityService(): ConnectivityService {
  // By default NetInfo polls a Google URL on iOS, which would send it the IP address.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToReconnect(listener) {
      let wasOffline = false;
      return addEventListener((state) => {
        const hasReconnected = wasOffline && isOnline(state);
        wasOffline = !isOnline(state);
        if (hasReconnected) listener();
      });
    },
  };
}
