import type { Log, LogDetails, LogLine } from '../../src/services/logs/logSchema';
import { listLogSummaries } from '../../src/services/logs/logSummaries';
import type { WeatherSnapshot } from '../../src/services/weather/weatherSchema';
import { createId } from './ids';
import { createLine, createPlan } from './sheets';

export function createLogLine(...lineArguments: Parameters<typeof createLine>): LogLine {
  return { ...createLine(...lineArguments), registrationNumber: '524-549' };
}

export function createWeatherSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    id: createId(3),
    takenAt: '2026-06-10T14:00:00.000+00:00',
    windSpeedMph: 6,
    windDirDeg: 225,
    gustMph: null,
    tempF: 77,
    humidityPct: null,
    conditionText: '',
    source: 'manual',
    ...overrides,
  };
}

type LogOverrides = Partial<Omit<Log, 'details'>> & {
  /** Merged into the default details. */
  details?: Partial<LogDetails>;
  calendarDate?: string;
};

/** By default, a finished log with no missing detail: 32 fl oz/ac on 100 ac, 14:00 to 16:00 UTC. */
export function createLog({
  details,
  calendarDate = '2026-06-10',
  ...overrides
}: LogOverrides = {}): Log {
  const start = `${calendarDate}T14:00:00.000+00:00`;
  const end = `${calendarDate}T16:00:00.000+00:00`;
  const { lines: _lines, ...sheetCopy } = createPlan();
  return {
    id: createId(2),
    status: 'finished',
    mixSheetId: null,
    sheetCopy,
    lines: [createLogLine()],
    details: {
      applicatorName: 'Dana Ruiz',
      licenseNumber: 'IA-55012',
      equipment: 'Hagie STS12',
      nozzle: 'AIXR 11004',
      fieldName: 'North 100',
      customerName: 'Smith',
      customerAddress: '12 County Road',
      crop: 'Soybeans',
      targetPest: 'Waterhemp',
      areaTreatedAc: '100',
      sprayVolumeGpa: '15',
      reentryIntervalHours: '12',
      preharvestIntervalDays: '30',
      ...details,
    },
    segments: [{ start, end }],
    timeZone: 'UTC',
    locationFix: { lat: 42.0311, lon: -93.77462, accuracyM: 5, isApproximate: false },
    weatherSnapshots: [createWeatherSnapshot({ takenAt: start })],
    notes: '',
    loadProgress: null,
    mixedLoads: null,
    corrections: [],
    createdAt: start,
    updatedAt: end,
    deletedAt: null,
    ...overrides,
  };
}

export function createRunningLog(overrides: LogOverrides = {}): Log {
  const log = createLog(overrides);
  return { ...log, status: 'running', segments: [{ start: log.createdAt, end: null }] };
}

export function summarizeLogs(logs: Log[]) {
  return listLogSummaries(new Map(logs.map((log) => [log.id, log])));
}
