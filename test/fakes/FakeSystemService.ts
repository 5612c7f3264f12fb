import type { SystemService } from '../../src/services/device/SystemService';
import { ListenerSet } from './ListenerSet';

export class FakeSystemService implements SystemService {
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  openExactAlarmSettings: SystemService['openExactAlarmSettings'] = null;
  private readonly foregroundListeners = new ListenerSet();

  subscribeToForeground(listener: () => void) {
    return this.foregroundListeners.addListener(listener);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  emitForeground() {
    this.foregroundListeners.emitEvent();
  }
}
