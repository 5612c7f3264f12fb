import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { splitIntoBatches, type ProgressListener } from '../../utils/batches';
import type { RecordStorage, WriteResult } from './createRecordStorage';
import type { ReadResult, RecordFormat, UnreadableReason } from './recordFormat';

/** Small enough that parsing and validating one batch fits in a frame. */
const READ_BATCH_SIZE = 25;
/** Subscribers sort and group all records, so a long read notifies them only this often. */
const BATCHES_PER_NOTIFICATION = 40;

export interface CollectionState<T> {
  /** The records read or written so far, by id. Complete once `loadStatus` is `loaded`. */
  records: ReadonlyMap<string, T>;
  loadStatus: 'idle' | 'loading' | 'loaded' | 'failed';
}

export type UpdateResult = WriteResult | { kind: 'not_found' };

/** Records of one format, one storage key each. `state` changes only after a successful write. */
export interface CollectionStore<T> {
  state: StoreApi<CollectionState<T>>;
  /** Reads every record in batches, newest first. Once they are loaded, retries only failed reads. */
  loadAllRecords(): Promise<void>;
  loadRecord(id: string): Promise<ReadResult<T>>;
  /** Undefined unless the last read of the record found it unreadable. */
  getUnreadableReason(id: string): UnreadableReason | undefined;
  saveRecord(record: T): Promise<WriteResult>;
  /** Stops at the first failure; the records before it stay saved. Notifies subscribers once. */
  saveRecords(records: readonly T[], onProgress?: ProgressListener): Promise<WriteResult>;
  /** Serialized read-modify-write. Writes nothing if `update` returns its argument. */
  updateRecord(id: string, update: (current: T) => T): Promise<UpdateResult>;
  removeRecord(id: string): Promise<WriteResult>;
  /** No other write comes between `shouldRemove` and the removal. Keeps an unreadable record. */
  removeRecordIf(id: string, shouldRemove: (current: T) => boolean): Promise<WriteResult>;
}

export function createCollectionStore<T extends { id: string }>(
  storage: RecordStorage,
  format: RecordFormat<T>,
): CollectionStore<T> {
  const keyPrefix = `${format.name}:`;
  const cache = new Map<string, T>();
  const state = createStore<CollectionState<T>>(() => ({ records: new Map(), loadStatus: 'idle' }));
  const accessMutex = new Mutex();
  const loadMutex = new Mutex();

  function publishRecords(): void {
    state.setState({ records: new Map(cache) });
  }

  async function readBatch(keys: string[]): Promise<void> {
    for (const record of await storage.readRecords(format, keys)) {
      if (!cache.has(record.id)) cache.set(record.id, record);
    }
  }

  async function retryFailedReads(): Promise<void> {
    const keys = [...storage.unreadableKeys.getState()]
      .filter(([key, reason]) => reason === 'read_failed' && key.startsWith(keyPrefix))
      .map(([key]) => key);
    for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) await readBatch(batch);
    if (cache.size > state.getState().records.size) publishRecords();
  }

  async function readAllRecords(): Promise<void> {
    if (state.getState().loadStatus === 'loaded') return accessMutex.runExclusive(retryFailedReads);
    state.setState({ loadStatus: 'loading' });

    const keys = await storage.listKeys(keyPrefix);
    if (keys === null) {
      state.setState({ loadStatus: 'failed' });
      return;
    }

    // Ids are UUIDv7, so descending key order is newest first.
    const batches = splitIntoBatches(keys.sort().reverse(), READ_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await accessMutex.runExclusive(() => readBatch(batch));
      if (index % BATCHES_PER_NOTIFICATION === 0) publishRecords();
    }
    state.setState({ records: new Map(cache), loadStatus: 'loaded' });
  }

  async function readRecord(id: string): Promise<ReadResult<T>> {
    const cachedRecord = cache.get(id);
    if (cachedRecord) return { kind: 'found', record: cachedRecord };

    const result = await storage.readRecord(format, keyPrefix + id);
    if (result.kind === 'found') {
      cache.set(id, result.record);
      publishRecords();
    }
    return result;
  }

  async function writeRecords(
    records: readonly T[],
    onProgress?: ProgressListener,
  ): Promise<WriteResult> {
    let result: WriteResult = { kind: 'saved' };
    for (const [index, record] of records.entries()) {
      result = await storage.writeRecord(format, keyPrefix + record.id, record);
      if (result.kind !== 'saved') break;
      storage.clearUnreadableKey(keyPrefix + record.id);
      cache.set(record.id, record);
      onProgress?.((index + 1) / records.length);
    }
    publishRecords();
    return result;
  }

  async function applyUpdate(id: string, update: (current: T) => T): Promise<UpdateResult> {
    const current = await readRecord(id);
    if (current.kind === 'not_found') return current;
    if (current.kind === 'unreadable') return { kind: 'write_failed' };

    const record = update(current.record);
    return record === current.record ? { kind: 'saved' } : writeRecords([record]);
  }

  async function applyRemoval(id: string): Promise<WriteResult> {
    const result = await storage.removeRecord(keyPrefix + id);
    if (result.kind === 'saved') {
      cache.delete(id);
      publishRecords();
    }
    return result;
  }

  async function applyConditionalRemoval(
    id: string,
    shouldRemove: (current: T) => boolean,
  ): Promise<WriteResult> {
    const current = await readRecord(id);
    return current.kind === 'found' && shouldRemove(current.record)
      ? applyRemoval(id)
      : { kind: 'saved' };
  }

  return {
    state,
    loadAllRecords: () => loadMutex.runExclusive(readAllRecords),
    loadRecord: (id) => accessMutex.runExclusive(() => readRecord(id)),
    getUnreadableReason: (id) => storage.unreadableKeys.getState().get(keyPrefix + id),
    saveRecord: (record) => accessMutex.runExclusive(() => writeRecords([record])),
    saveRecords: (records, onProgress) =>
      accessMutex.runExclusive(() => writeRecords(records, onProgress)),
    updateRecord: (id, update) => accessMutex.runExclusive(() => applyUpdate(id, update)),
    removeRecord: (id) => accessMutex.runExclusive(() => applyRemoval(id)),
    removeRecordIf: (id, shouldRemove) =>
      accessMutex.runExclusive(() => applyConditionalRemoval(id, shouldRemove)),
  };
}
