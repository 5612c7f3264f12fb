import { z } from 'zod';

import { mapInBatches, type ProgressListener } from '../../utils/batches';
import type { FormatOptions } from '../../utils/FormatOptions';
import { logSchema } from '../logs/logSchema';
import { sheetSchema, type Sheet } from '../sheets/sheetSchema';
import { backupSchema, type Backup } from './backupSchema';
import {
  BACKUP_FILE_HEADER,
  createCorruptFileResult,
  describeSchemaError,
  parseTransferFile,
  type ImportResult,
} from './transferFile';
import {
  findLogError,
  findPlanError,
  findProductError,
  findProgressError,
} from './validateImports';

/** Sheets and logs are validated separately, in batches. */
const shallowBackupSchema = backupSchema.extend({
  sheets: z.array(z.unknown()),
  logs: z.array(z.unknown()),
});

interface RecordRules<T> {
  label: string;
  schema: z.ZodType<T>;
  findError(record: T, options: FormatOptions): string | undefined;
}

async function parseRecords<T extends { id: string }>(
  items: readonly unknown[],
  rules: RecordRules<T>,
  options: FormatOptions,
  onProgress?: ProgressListener,
): Promise<ImportResult<T[]>> {
  const recordsById = new Map<string, T>();
  let firstError: string | undefined;

  function addRecord(item: unknown): string | undefined {
    const { data: record, error } = rules.schema.safeParse(item);
    if (error) return describeSchemaError(error);
    if (recordsById.has(record.id)) return 'It is listed twice.';
    recordsById.set(record.id, record);
    return rules.findError(record, options);
  }

  await mapInBatches(
    items,
    (item, index) => {
      const error = firstError ? undefined : addRecord(item);
      if (error) firstError = `${rules.label} ${index + 1}: ${error}`;
    },
    onProgress,
  );
  return firstError
    ? createCorruptFileResult(firstError)
    : { kind: 'valid', value: [...recordsById.values()] };
}

/** Accepts the file only if every record in it is valid. */
export async function parseBackup(
  text: string,
  options: FormatOptions,
  onProgress?: ProgressListener,
): Promise<ImportResult<Backup>> {
  const file = parseTransferFile(text, BACKUP_FILE_HEADER, shallowBackupSchema);
  if (file.kind === 'invalid') return file;

  const mixError = findProductError(file.value.mix);
  if (mixError) return createCorruptFileResult(`The current mix: ${mixError}`);

  const progressError = file.value.loadProgress
    .map(({ progress }) => findProgressError(progress, options))
    .find(Boolean);
  if (progressError) return createCorruptFileResult(`A load in progress: ${progressError}`);

  const sheets = await parseRecords<Sheet>(
    file.value.sheets,
    { label: 'Sheet', schema: sheetSchema, findError: findPlanError },
    options,
  );
  if (sheets.kind === 'invalid') return sheets;

  const logs = await parseRecords(
    file.value.logs,
    { label: 'Log', schema: logSchema, findError: findLogError },
    options,
    onProgress,
  );
  if (logs.kind === 'invalid') return logs;

  return { kind: 'valid', value: { ...file.value, sheets: sheets.value, logs: logs.value } };
}
