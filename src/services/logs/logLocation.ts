import { LOW_ACCURACY_THRESHOLD_M } from '../../config/limits';
import { ExactDecimal } from '../../utils/decimal';
import type { FormatOptions } from '../../utils/FormatOptions';
import { DISTANCE, formatQuantity } from '../../utils/quantities';
import type { Services } from '../createServices';
import type { LocationResult } from '../device/LocationService';
import type { LocationFix } from './logSchema';
import { updateUnfinishedLog } from './updateLog';

export type LocationStatus = LocationResult['kind'] | 'locating' | 'write_failed';

/** Requests a fix for a log. An earlier fix is kept if the request fails. */
export async function captureLocation(
  services: Services,
  logId: string,
): Promise<LocationFix | null> {
  const setStatus = (status: LocationStatus): void =>
    services.locationStatuses.setState({ [logId]: status });

  setStatus('locating');
  const result = await services.device.location.requestLocationFix();
  if (result.kind !== 'located') {
    setStatus(result.kind);
    return null;
  }

  const { kind, ...locationFix } = result;
  const writeResult = await updateUnfinishedLog(services, logId, (log) => ({
    ...log,
    locationFix,
  }));
  setStatus(writeResult.kind === 'write_failed' ? 'write_failed' : kind);
  return locationFix;
}

export function isLowAccuracy({ accuracyM, isApproximate }: LocationFix): boolean {
  return isApproximate || (accuracyM !== null && accuracyM > LOW_ACCURACY_THRESHOLD_M);
}

/** "42.03110, -93.77462" */
export function formatCoordinates({ lat, lon }: LocationFix): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** "± 16 ft" */
export function formatAccuracy({ accuracyM }: LocationFix, options: FormatOptions): string {
  if (accuracyM === null) return 'Accuracy unknown';
  return `± ${formatQuantity(ExactDecimal.div(accuracyM, DISTANCE.factor), DISTANCE, options)}`;
}
