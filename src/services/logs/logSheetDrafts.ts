import { ExactDecimal, roundResidue } from '../../utils/decimal';
import { duplicateSheet, type SheetDraft } from '../sheets/sheetFormValues';
import { SHEET_RANGES } from '../sheets/sheetRanges';
import type { Log } from './logSchema';

/** Uses the record's own lines and spray volume, which include any corrections. */
export function duplicateLogPlan({ sheetCopy, lines, details }: Log): SheetDraft {
  return duplicateSheet({
    ...sheetCopy,
    sprayVolumeGpa: details.sprayVolumeGpa ?? undefined,
    lines,
  });
}

/** The spray that was mixed but not applied, up to one tank. Null if there is none. */
export function calculateUnusedVolumeGal({ mixedLoads, sheetCopy, details }: Log): string | null {
  if (!mixedLoads || !sheetCopy || details.areaTreatedAc === null) return null;
  const unusedAreaAc = ExactDecimal.sub(mixedLoads.areaAc, details.areaTreatedAc);
  const volumeGal = unusedAreaAc.times(sheetCopy.sprayVolumeGpa).toDecimalPlaces(20);
  return volumeGal.gt(0) ? ExactDecimal.min(volumeGal, sheetCopy.tankSizeGal).toString() : null;
}

/** The part of the planned field that `log` did not treat. Null if there is none. */
export function createRemainderDraft(log: Log): (SheetDraft & { fieldSizeAc: string }) | null {
  const { fieldName, areaTreatedAc } = log.details;
  if (!log.sheetCopy || areaTreatedAc === null || log.lines.length === 0) return null;

  const remainingAreaAc = ExactDecimal.sub(log.sheetCopy.fieldSizeAc, areaTreatedAc);
  if (roundResidue(remainingAreaAc).lt(SHEET_RANGES.fieldSizeAc.min)) return null;
  return { ...duplicateLogPlan(log), fieldName, fieldSizeAc: remainingAreaAc.toString() };
}
