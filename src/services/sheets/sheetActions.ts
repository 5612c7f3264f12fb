import { createLaterTimestamp, createTimestamp } from '../../utils/timestamps';
import type { Services } from '../createServices';
import type { WriteResult } from '../storage/createRecordStorage';
import { runWrites } from '../storage/runWrites';
import type { SheetPlan } from './sheetSchema';

export function saveSheet({ sheets }: Services, id: string, plan: SheetPlan): Promise<WriteResult> {
  const savedSheet = sheets.state.getState().records.get(id);
  const updatedAt = savedSheet ? createLaterTimestamp(savedSheet.updatedAt) : createTimestamp();
  return sheets.saveRecord({
    ...plan,
    id,
    createdAt: savedSheet?.createdAt ?? updatedAt,
    updatedAt,
  });
}

/** Logs are not rewritten: a `mixSheetId` without a sheet reads as unlinked. */
export function deleteSheet({ sheets, loadProgress }: Services, id: string): Promise<WriteResult> {
  return runWrites([() => sheets.removeRecord(id), () => loadProgress.removeRecord(id)]);
}
