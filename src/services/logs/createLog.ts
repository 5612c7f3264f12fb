import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';

import { createTimestamp } from '../../utils/timestamps';
import { getDefaultRegistrationNumber } from '../catalog/productSchema';
import { EMPTY_PROFILE, type Profile } from '../settings/profileSchema';
import { hasRate } from '../sheets/parseSheetForm';
import { extractPlan, type Sheet, type SheetPlan } from '../sheets/sheetSchema';
import type { Log, LogDetails } from './logSchema';

const EMPTY_DETAILS: LogDetails = {
  ...EMPTY_PROFILE,
  fieldName: '',
  customerName: '',
  customerAddress: '',
  crop: '',
  targetPest: '',
  areaTreatedAc: null,
  sprayVolumeGpa: null,
  reentryIntervalHours: null,
  preharvestIntervalDays: null,
};

export function copySheetToLog(log: Log, sheet: Sheet | null): Log {
  if (!sheet) return log;
  const { lines, ...sheetCopy } = extractPlan(sheet);
  return {
    ...log,
    mixSheetId: sheet.id,
    sheetCopy,
    lines: lines.map((line) => ({
      ...line,
      registrationNumber: getDefaultRegistrationNumber(line.product),
    })),
    details: { ...log.details, fieldName: sheet.fieldName, sprayVolumeGpa: sheet.sprayVolumeGpa },
  };
}

/** The plan that the log copied from its sheet. */
export function getLogPlan({ sheetCopy, lines }: Log): SheetPlan | null {
  return sheetCopy && { ...sheetCopy, lines: lines.filter(hasRate) };
}

export function createDraftLog(id: string, timeZone: string, sheet: Sheet | null): Log {
  const createdAt = createTimestamp();
  const log: Log = {
    id,
    status: 'draft',
    mixSheetId: null,
    sheetCopy: null,
    lines: [],
    details: EMPTY_DETAILS,
    segments: [],
    timeZone,
    locationFix: null,
    weatherSnapshots: [],
    notes: '',
    loadProgress: null,
    mixedLoads: null,
    corrections: [],
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
  return copySheetToLog(log, sheet);
}

/** Turns a draft into a job entered afterwards. Its times start as the last hour, for editing. */
export function createPastLog(draft: Log, profile: Profile): Log {
  const end = startOfMinute(new Date());
  const segment = { start: createTimestamp(subHours(end, 1)), end: createTimestamp(end) };
  return {
    ...draft,
    status: 'finished',
    segments: [segment],
    details: { ...draft.details, ...profile },
  };
}
