import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { FileService, PickFileResult } from '../FileService';
import { buildPrintOptions } from './buildPrintOptions';

const EXPORTS_DIRECTORY_NAME = 'exports';

// expo-file-system leaves these unescaped in a file URI, which java.net.URI then rejects.
const URI_UNSAFE_CHARACTERS = /[[\]^|]/g;

async function pickTextFile(maxSizeBytes: number): Promise<PickFileResult> {
  try {
    // No type filter: mail and cloud apps often label JSON as application/octet-stream.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (canceled) return { kind: 'cancelled' };
    if (file.size > maxSizeBytes) return { kind: 'too_large' };
    return { kind: 'picked', text: await file.text() };
  } catch {
    return { kind: 'failed' };
  }
}

/**
 * Writes each export to `<cache>/exports/<launch id>/<export id>/<name>`. A receiving app may read
 * the file late, so it is neither overwritten nor deleted during the same launch.
 */
export function createFileService(generateId: () => string): FileService {
  const launchId = generateId();

  function allocateExportFile(name: string): File {
    const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME, launchId, generateId());
    directory.create({ intermediates: true });
    return new File(directory, name.replace(URI_UNSAFE_CHARACTERS, '-'));
  }

  return {
    async createPdfFile({ name, html }) {
      try {
        // expo-print names its output with a UUID, which the recipient would see.
        const printResult = await printToFileAsync(buildPrintOptions(html));
        const file = allocateExportFile(name);
        await new File(printResult.uri).move(file);
        return { kind: 'created', file: { uri: file.uri, name, mimeType: 'application/pdf' } };
      } catch {
        return { kind: 'failed' };
      }
    },

    async createTextFile({ name, mimeType, text }) {
      try {
        const file = allocateExportFile(name);
        file.create();
        file.write(text);
        return { kind: 'created', file: { uri: file.uri, name, mimeType } };
      } catch {
        return { kind: 'failed' };
      }
    },

    pickTextFile,

    async deleteStaleExports() {
      try {
        const exportsDirectory = new Directory(Paths.cache, EXPORTS_DIRECTORY_NAME);
        if (!exportsDirectory.exists) return;
        for (const entry of exportsDirectory.list()) {
          if (entry.name !== launchId) entry.delete();
        }
      } catch (error) {
        console.warn('deleteStaleExports failed; the next launch retries', error);
      }
    },
  };
}
