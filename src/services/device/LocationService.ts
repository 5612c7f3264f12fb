import type { PermissionStatus } from './SystemService';

export type LocationResult =
  | {
      kind: 'located';
      lat: number;
      lon: number;
      accuracyM: number | null;
      /** True if only approximate location is granted; a retry does not improve the accuracy. */
      isApproximate: boolean;
    }
  | { kind: 'denied' }
  | { kind: 'services_off' }
  | { kind: 'timed_out' };

export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus | 'approximate' | 'services_off'>;
  /** Requests the permission, then one fix. Never rejects, and resolves within a fixed timeout. */
  requestLocationFix(): Promise<LocationResult>;
}
