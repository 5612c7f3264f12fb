import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createConnectivityService } from './createConnectivityService';

const STATES = {
  offline: { isConnected: false, isInternetReachable: false },
  connected: { isConnected: true, isInternetReachable: false },
  reachable: { isConnected: true, isInternetReachable: true },
};

test.each([
  ['android', ['reachable', 'reachable'], 0],
  ['android', ['offline', 'connected'], 0],
  ['android', ['connected', 'reachable', 'reachable'], 1],
  ['ios', ['connected', 'connected'], 0],
  ['ios', ['offline', 'connected', 'offline', 'connected'], 2],
] as const)('on %s the states %j report %i reconnections', (platform, stateNames, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  createConnectivityService().subscribeToReconnect(listener);
  const [emitState] = jest.mocked(addEventListener).mock.lastCall!;

  for (const stateName of stateNames) emitState(STATES[stateName] as NetInfoState);

  expect(listener).toHaveBeenCalledTimes(expected);
});
