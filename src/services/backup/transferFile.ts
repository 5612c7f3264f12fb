import { z } from 'zod';

import { MAX_IMPORT_SIZE_BYTES, MAX_IMPORT_SIZE_MB } from '../../config/limits';
import { parseJson } from '../../utils/parseJson';
import type { FileService } from '../device/FileService';

export const BACKUP_FILE_HEADER = { format: 'tankside-backup', version: 1 } as const;
export const SHEET_FILE_HEADER = { format: 'tankside-sheet', version: 1 } as const;

type FileHeader = typeof BACKUP_FILE_HEADER | typeof SHEET_FILE_HEADER;

/** `message` names the cause in the user's words. */
export type ImportResult<T> = { kind: 'valid'; value: T } | { kind: 'invalid'; message: string };

const WRONG_FORMAT_MESSAGES: Record<FileHeader['format'], string> = {
  'tankside-backup':
    'This file is a Tankside backup. Open it in Settings, under Backup and restore.',
  'tankside-sheet': 'This file is a mix sheet. Open it with Import on the Sheets tab.',
};

const formatSchema = z.looseObject({
  format: z.enum([BACKUP_FILE_HEADER.format, SHEET_FILE_HEADER.format]),
});

export function createCorruptFileResult(cause: string): ImportResult<never> {
  return { kind: 'invalid', message: `This file is damaged. ${cause}` };
}

/** 'The value "lines 2 rate" is missing or not valid.' */
export function describeSchemaError(error: z.ZodError): string {
  const path = (error.issues[0]?.path ?? []).map((key) =>
    typeof key === 'number' ? key + 1 : String(key),
  );
  return path.length === 0
    ? 'Its contents are not valid.'
    : `The value “${path.join(' ')}” is missing or not valid.`;
}

export function parseTransferFile<T>(
  text: string,
  expectedHeader: FileHeader,
  schema: z.ZodType<T>,
): ImportResult<T> {
  // `trim` also removes the byte order mark that Windows editors add.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {
      kind: 'invalid',
      message: 'This file is empty. Check that it has finished downloading.',
    };
  }

  const json = parseJson(trimmedText);
  if (json === undefined && text.includes('"tankside-')) {
    return createCorruptFileResult('It is cut short or garbled. Ask for a new copy.');
  }

  const header = formatSchema.safeParse(json).data;
  if (!header) return { kind: 'invalid', message: 'This file wasn’t made by Tankside.' };
  if (header.format !== expectedHeader.format) {
    return { kind: 'invalid', message: WRONG_FORMAT_MESSAGES[header.format] };
  }
  if (Number(header.version) > expectedHeader.version) {
    return {
      kind: 'invalid',
      message: 'This file comes from a newer version of Tankside. Update the app, then try again.',
    };
  }
  if (header.version !== expectedHeader.version) {
    return createCorruptFileResult('Its version is missing or not valid.');
  }

  const content = schema.safeParse(json);
  return content.success
    ? { kind: 'valid', value: content.data }
    : createCorruptFileResult(describeSchemaError(content.error));
}

/** Resolves to null if the user cancels the picker. */
export async function importPickedFile<T>(
  files: FileService,
  parseText: (text: string) => ImportResult<T> | Promise<ImportResult<T>>,
): Promise<ImportResult<T> | null> {
  const result = await files.pickTextFile(MAX_IMPORT_SIZE_BYTES);
  switch (result.kind) {
    case 'picked':
      return parseText(result.text);
    case 'cancelled':
      return null;
    case 'too_large':
      return {
        kind: 'invalid',
        message: `This file is larger than the ${MAX_IMPORT_SIZE_MB} MB that Tankside can open.`,
      };
    case 'failed':
      return {
        kind: 'invalid',
        message:
          'The file couldn’t be read as text. Check that it’s a Tankside file and has finished downloading.',
      };
  }
}
