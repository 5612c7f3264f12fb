import * as Location from 'expo-location';

import { raceWithTimeout } from '../../../utils/raceWithTimeout';
import type { LocationResult, LocationService } from '../LocationService';

/** Starts after the system prompts. `getCurrentPositionAsync` has no timeout of its own. */
export const LOCATION_TIMEOUT_MS = 30_000;

function isApproximate(permission: Location.LocationPermissionResponse): boolean {
  return permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
}

async function getPermissionStatus(): ReturnType<LocationService['getPermissionStatus']> {
  try {
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
    const permission = await Location.getForegroundPermissionsAsync();
    return permission.granted && isApproximate(permission) ? 'approximate' : permission.status;
  } catch {
    return 'undetermined';
  }
}

/** Android only. The app's page in the system settings has no switch for location services. */
async function requestLocationServices(): Promise<void> {
  if (await Location.hasServicesEnabledAsync()) return;
  // Declining rejects; `getCurrentFix` then returns `services_off`.
  await Location.enableNetworkProviderAsync().catch(() => {});
}

async function getCurrentFix(
  permission: Location.LocationPermissionResponse,
): Promise<LocationResult> {
  // Checked before the permission, which iOS reports as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { kind: 'services_off' };
  if (!permission.granted) return { kind: 'denied' };

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Android's dialog asks for network location, and declining it rejects even if GPS is on.
    mayShowUserSettingsDialog: false,
  });
  return {
    kind: 'located',
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    isApproximate: isApproximate(permission),
  };
}

async function requestLocationFix(): Promise<LocationResult> {
  try {
    // Always requested: Android can still prompt after reporting `canAskAgain: false`.
    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.granted) await requestLocationServices();
    return await raceWithTimeout(getCurrentFix(permission), LOCATION_TIMEOUT_MS, {
      kind: 'timed_out',
    });
  } catch {
    // The system rejects when it cannot get a fix; as after a timeout, a retry may succeed.
    return { kind: 'timed_out' };
  }
}

export function createLocationService(): LocationService {
  return { getPermissionStatus, requestLocationFix };
}
