// jest-expo backs expo-file-system with the library's own in-memory mock.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { CreateFileResult, TextFileContent } from '../FileService';
import { createFileService } from './createFileService';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF = { name: 'North 190.pdf', html: '<html><head></head></html>' };
const CSV: TextFileContent = { name: 'Logs.csv', mimeType: 'text/csv', text: 'field\nNorth 190' };

const files = createFileService(randomUUID);

function writeCacheFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

function getCreatedFile(result: CreateFileResult) {
  if (result.kind !== 'created') {
    throw new Error(`Expected kind "created"; received "${result.kind}"`);
  }
  return new File(result.file.uri);
}

function setPickedFile(file: File | null) {
  (jest.spyOn(File, 'pickFileAsync') as jest.Mock).mockResolvedValue({
    canceled: file === null,
    result: file,
  });
}

afterEach(() => jest.restoreAllMocks());

describe('createPdfFile', () => {
  test('moves the printed file to the requested name', async () => {
    const { uri } = writeCacheFile('8f14e45f.pdf', '%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

    const file = getCreatedFile(await files.createPdfFile(PDF));

    expect([file.name, await file.text()]).toEqual(['North 190.pdf', '%PDF']);
    expect(new File(uri).exists).toBe(false);
  });

  test('reports a rendering error as failed', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF not rendered'));

    expect(await files.createPdfFile(PDF)).toEqual({ kind: 'failed' });
  });
});

describe('createTextFile', () => {
  test('keeps an earlier export with the same name', async () => {
    const firstFile = getCreatedFile(await files.createTextFile(CSV));
    const secondFile = getCreatedFile(await files.createTextFile({ ...CSV, text: 'field' }));

    expect([await firstFile.text(), await secondFile.text()]).toEqual([CSV.text, 'field']);
  });

  test('replaces the characters that Android rejects in a file URI', async () => {
    const file = getCreatedFile(await files.createTextFile({ ...CSV, name: 'Lot [2] #4 50%.csv' }));

    expect(file.name).toBe('Lot -2- #4 50%.csv');
  });

  test('reports a write error as failed', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    expect(await files.createTextFile(CSV)).toEqual({ kind: 'failed' });
  });
});

describe('pickTextFile', () => {
  test('reads a file of exactly maxSizeBytes', async () => {
    setPickedFile(writeCacheFile('backup.json', '{}'));

    expect(await files.pickTextFile(2)).toEqual({ kind: 'picked', text: '{}' });
  });

  test('returns too_large for a file above maxSizeBytes', async () => {
    setPickedFile(writeCacheFile('backup.json', '{}'));

    expect(await files.pickTextFile(1)).toEqual({ kind: 'too_large' });
  });

  test('reports a dismissed picker as cancelled', async () => {
    setPickedFile(null);

    expect(await files.pickTextFile(2)).toEqual({ kind: 'cancelled' });
  });

  test('reports an unreadable file as failed', async () => {
    setPickedFile(new File(Paths.cache, 'missing.json'));

    expect(await files.pickTextFile(2)).toEqual({ kind: 'failed' });
  });
});

test('deleteStaleExports deletes only the exports of earlier launches', async () => {
  const staleFile = getCreatedFile(await createFileService(randomUUID).createTextFile(CSV));
  const currentFile = getCreatedFile(await files.createTextFile(CSV));

  await files.deleteStaleExports();

  expect([staleFile.exists, currentFile.exists]).toEqual([false, true]);
});
