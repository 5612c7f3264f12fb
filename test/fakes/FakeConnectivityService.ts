import type { ConnectivityService } from '../../src/services/device/ConnectivityService';
import { ListenerSet } from './ListenerSet';

export class FakeConnectivityService implements ConnectivityService {
  private readonly reconnectListeners = new ListenerSet();

  subscribeToReconnect(listener: () => void) {
    return this.reconnectListeners.addListener(listener);
  }

  emitReconnect() {
    this.reconnectListeners.emitEvent();
  }
}
