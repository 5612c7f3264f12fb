import { createTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import type { WeatherSnapshot } from '../weather/weatherSchema';
import { captureLocation } from './logLocation';
import type { Log } from './logSchema';
import { updateUnfinishedLog } from './updateLog';

export type CaptureOutcome = 'captured' | 'no_location' | 'unavailable' | 'write_failed';

/** Keeps the snapshots in time order. */
export function addWeatherSnapshot(log: Log, snapshot: WeatherSnapshot): Log {
  const earlierSnapshots = log.weatherSnapshots.filter(
    ({ takenAt }) => Date.parse(takenAt) <= Date.parse(snapshot.takenAt),
  );
  return {
    ...log,
    weatherSnapshots: [
      ...earlierSnapshots,
      snapshot,
      ...log.weatherSnapshots.slice(earlierSnapshots.length),
    ],
  };
}

export function removeWeatherSnapshot(log: Log, snapshotId: string): Log {
  return { ...log, weatherSnapshots: log.weatherSnapshots.filter(({ id }) => id !== snapshotId) };
}

/** Attaches the forecast for the log's location, taking a fix first if it has none. */
export async function captureWeather(services: Services, log: Log): Promise<CaptureOutcome> {
  const locationFix = log.locationFix ?? (await captureLocation(services, log.id));
  if (!locationFix) return 'no_location';

  const response = await services.api.fetchWeather(locationFix);
  if (response.kind !== 'success') return 'unavailable';

  const snapshot = {
    ...response.data,
    id: services.device.generateId(),
    takenAt: createTimestamp(),
  };
  const result = await updateUnfinishedLog(services, log.id, (currentLog) =>
    addWeatherSnapshot(currentLog, snapshot),
  );
  return result.kind === 'write_failed' ? 'write_failed' : 'captured';
}
