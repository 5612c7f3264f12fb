import { MAX_IMPORT_SIZE_BYTES } from '../../config/limits';
import { mapInBatches, type ProgressListener } from '../../utils/batches';
import { createTimestamp, getCalendarDate } from '../../utils/timestamps';
import type { Services } from '../createServices';
import type { TextFileContent } from '../device/FileService';
import type { CollectionStore } from '../storage/createCollectionStore';
import type { Backup } from './backupSchema';
import { loadAllCollections } from './loadAllCollections';
import { BACKUP_FILE_HEADER } from './transferFile';

function listRecords<T>({ state }: CollectionStore<T>): T[] {
  return [...state.getState().records.values()];
}

/** Returns null if the records cannot be listed. */
export async function collectBackup(services: Services): Promise<Backup | null> {
  if (!(await loadAllCollections(services))) return null;
  return {
    createdAt: createTimestamp(),
    unitSystem: services.settings.state.getState().unitSystem,
    profile: services.profile.state.getState(),
    mix: services.mix.state.getState(),
    recentProducts: services.recentProducts.state.getState(),
    favorites: listRecords(services.favorites),
    customProducts: listRecords(services.customProducts),
    feedbackReports: listRecords(services.feedbackReports),
    loadProgress: listRecords(services.loadProgress),
    sheets: listRecords(services.sheets),
    logs: listRecords(services.logs),
  };
}

/** The serialized sheets and logs of one file. */
interface BackupPart {
  sheets: string[];
  logs: string[];
  sizeBytes: number;
}

interface SerializeOptions {
  onProgress?: ProgressListener;
  maxSizeBytes?: number;
}

/**
 * Returns one file, unless that would be too large to restore. Then the sheets and logs are spread
 * over several files, each a valid backup.
 */
export async function serializeBackup(
  { sheets, logs, ...commonFields }: Backup,
  { onProgress, maxSizeBytes = MAX_IMPORT_SIZE_BYTES }: SerializeOptions = {},
): Promise<TextFileContent[]> {
  // One JSON.stringify of the whole history would block input, so the records are spliced in.
  const openObjectText = JSON.stringify({ ...BACKUP_FILE_HEADER, ...commonFields }).slice(0, -1);
  const renderPart = (part: BackupPart): string =>
    `${openObjectText},"sheets":[${part.sheets.join()}],"logs":[${part.logs.join()}]}`;
  const createPart = (): BackupPart => ({ sheets: [], logs: [], sizeBytes: 0 });

  const encoder = new TextEncoder();
  const maxPartSizeBytes = maxSizeBytes - encoder.encode(renderPart(createPart())).length;
  let currentPart = createPart();
  const parts = [currentPart];

  function appendRecord(record: object, index: number): void {
    const text = JSON.stringify(record);
    const sizeBytes = encoder.encode(`${text},`).length;
    if (currentPart.sizeBytes + sizeBytes > maxPartSizeBytes) {
      currentPart = createPart();
      parts.push(currentPart);
    }
    currentPart[index < sheets.length ? 'sheets' : 'logs'].push(text);
    currentPart.sizeBytes += sizeBytes;
  }
  await mapInBatches([...sheets, ...logs], appendRecord, onProgress);

  return parts.map((part, index) => {
    const partSuffix = parts.length > 1 ? ` part ${index + 1} of ${parts.length}` : '';
    const name = `Tankside backup ${getCalendarDate(commonFields.createdAt)}${partSuffix}.json`;
    return { name, mimeType: 'application/json', text: renderPart(part) };
  });
}
