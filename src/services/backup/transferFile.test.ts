import { createFullBackup } from '../../../test/factories/backups';
import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createPlan } from '../../../test/factories/sheets';
import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { parseBackup } from './parseBackup';
import { parseSheetFile } from './sheetFile';
import { BACKUP_FILE_HEADER, importPickedFile, SHEET_FILE_HEADER } from './transferFile';

const FOREIGN_MESSAGE = 'This file wasn’t made by Tankside.';

describe.each([
  ['backup', parseBackup, { ...BACKUP_FILE_HEADER, ...createFullBackup() }],
  ['sheet file', parseSheetFile, { ...SHEET_FILE_HEADER, sheet: createPlan() }],
])('opening a %s', (_, parseFile, contents) => {
  const text = JSON.stringify(contents);

  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a PDF', '%PDF-1.7', FOREIGN_MESSAGE],
    ['JSON null', 'null', FOREIGN_MESSAGE],
    ['JSON of another app', '{"format":"other","version":1}', FOREIGN_MESSAGE],
    ['a truncated file', text.slice(0, -20), 'This file is damaged. It is cut short or garbled.'],
    [
      'a newer version',
      JSON.stringify({ format: contents.format, version: 2 }),
      'a newer version of Tankside',
    ],
    [
      'a missing version',
      JSON.stringify({ ...contents, version: undefined }),
      'Its version is missing or not valid.',
    ],
  ])('refuses %s and names the cause', async (_name, fileText, cause) => {
    expect(await parseFile(fileText, US_OPTIONS)).toEqual({
      kind: 'invalid',
      message: expect.stringContaining(cause),
    });
  });

  test('ignores a byte order mark, indentation and CRLF', async () => {
    const editedText = `\uFEFF${JSON.stringify(contents, null, 2).replaceAll('\n', '\r\n')}\r\n`;
    const { value } = await parseFile(text, US_OPTIONS);
    expect(await parseFile(editedText, US_OPTIONS)).toEqual({ kind: 'valid', value });
  });
});

describe('picking a file', () => {
  function pickFile(pickResult) {
    const { files } = createFakeDevice();
    files.pickResult = pickResult;
    return importPickedFile(files, () => ({ kind: 'valid', value: null }));
  }

  test('refuses one above 50 MB', async () => {
    expect((await pickFile({ kind: 'picked', text: ' '.repeat(50_000_001) })).message).toBe(
      'This file is larger than the 50 MB that Tankside can open.',
    );
  });

  test('reports one that cannot be read', async () => {
    expect((await pickFile({ kind: 'failed' })).message).toMatch(/^The file couldn’t be read/);
  });

  test('does not treat cancelling as an error', async () => {
    expect(await pickFile({ kind: 'cancelled' })).toBeNull();
  });
});
