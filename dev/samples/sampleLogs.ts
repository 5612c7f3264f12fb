import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { v7 as uuidv7 } from 'uuid';

import { createDraftLog } from '../../src/services/logs/createLog';
import type { Log } from '../../src/services/logs/logSchema';
import type { Profile } from '../../src/services/settings/profileSchema';
import type { Sheet } from '../../src/services/sheets/sheetSchema';
import { MANUAL_SOURCE } from '../../src/services/weather/weatherSchema';
import { createTimestamp } from '../../src/utils/timestamps';

export const SAMPLE_PROFILE: Profile = {
  applicatorName: 'Sample Applicator',
  licenseNumber: 'IA 00000',
  equipment: 'Self-propelled, 120 ft boom',
  nozzle: 'AIXR 11004',
};

interface SampleField {
  fieldName: string;
  areaAc: number;
  customerName: string;
}

const FIELDS: [SampleField, ...SampleField[]] = [
  { fieldName: 'Home Quarter', areaAc: 152, customerName: 'Home farm' },
  { fieldName: 'Creek Bottom', areaAc: 82, customerName: 'Home farm' },
  { fieldName: 'West 80', areaAc: 78, customerName: 'Sample Grain Co.' },
  { fieldName: 'North 190', areaAc: 190, customerName: 'Home farm' },
  { fieldName: 'Section 12 pivot', areaAc: 126, customerName: 'Sample Dairy' },
];

/** A long history is spread over ten seasons; a short one has this many days between logs. */
const MAX_DAYS_BETWEEN_LOGS = 9;
const HISTORY_LENGTH_DAYS = 3650;

function pickItem<T>(items: readonly [T, ...T[]], index: number): T {
  return items[index % items.length] ?? items[0];
}

function createSampleLog(sheet: Sheet, index: number, start: Date, timeZone: string): Log {
  const { fieldName, areaAc, customerName } = pickItem(FIELDS, index);
  const draft = createDraftLog(uuidv7({ msecs: start.getTime() }), timeZone, {
    ...sheet,
    fieldName,
    fieldSizeAc: String(areaAc),
  });
  const segment = {
    start: createTimestamp(start),
    end: createTimestamp(addMinutes(start, Math.round(areaAc * 0.85))),
  };
  const isIncomplete = index % 7 === 1;
  return {
    ...draft,
    status: 'finished',
    segments: [segment],
    lines: draft.lines.map((line) => ({
      ...line,
      registrationNumber: line.product.registrationNumbers[0] ?? '',
    })),
    details: {
      ...draft.details,
      ...SAMPLE_PROFILE,
      customerName,
      customerAddress: '100 County Road',
      crop: sheet.name.startsWith('Corn') ? 'Corn' : 'Soybeans',
      targetPest: isIncomplete ? '' : 'Waterhemp, foxtail',
      areaTreatedAc: String(areaAc),
      reentryIntervalHours: '12',
      preharvestIntervalDays: isIncomplete ? null : '60',
    },
    locationFix: { lat: 42.0311, lon: -93.77462, accuracyM: 5, isApproximate: false },
    weatherSnapshots: [
      {
        id: uuidv7(),
        takenAt: segment.start,
        source: MANUAL_SOURCE,
        windSpeedMph: 4 + (index % 5),
        windDirDeg: 225,
        gustMph: 9,
        tempF: 74,
        humidityPct: 58,
        conditionText: 'Partly cloudy',
      },
    ],
    notes: index % 3 === 0 ? 'Left 60 ft along the creek on the east side.' : '',
    createdAt: segment.start,
    updatedAt: segment.end,
  };
}

/** Finished logs, newest first. The newest is inside its re-entry interval. */
export function createSampleLogs(
  sheets: readonly [Sheet, ...Sheet[]],
  logCount: number,
  timeZone: string,
): Log[] {
  const daysBetweenLogs = Math.min(MAX_DAYS_BETWEEN_LOGS, HISTORY_LENGTH_DAYS / logCount);
  const latestStart = addMinutes(new Date(), -180);
  return Array.from({ length: logCount }, (_, index) => {
    const start = addMinutes(
      subDays(latestStart, Math.floor(index * daysBetweenLogs)),
      -(index % 4) * 7,
    );
    return createSampleLog(pickItem(sheets, index), index, start, timeZone);
  });
}
