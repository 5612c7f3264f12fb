import type { LocationResult, LocationService } from '../../src/services/device/LocationService';

export class FakeLocationService implements LocationService {
  permissionStatus: Awaited<ReturnType<LocationService['getPermissionStatus']>> = 'granted';
  /** Assign a promise to control when the fix arrives. */
  result: LocationResult | Promise<LocationResult> = {
    kind: 'located',
    lat: 42.0311,
    lon: -93.77462,
    accuracyM: 5,
    isApproximate: false,
  };
  requestCount = 0;

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestLocationFix() {
    this.requestCount += 1;
    return this.result;
  }
}
