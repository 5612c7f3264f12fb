import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage, WriteResult } from './createRecordStorage';
import type { RecordFormat } from './recordFormat';

/** One stored value, such as the settings. `state` changes only after a successful write. */
export interface ValueStore<T> {
  state: StoreApi<T>;
  loadValue(): Promise<void>;
  updateValue(update: (current: T) => T): Promise<WriteResult>;
}

export function createValueStore<T>(
  storage: RecordStorage,
  format: RecordFormat<T>,
  defaultValue: T,
): ValueStore<T> {
  const state = createStore<T>(() => defaultValue);
  const mutex = new Mutex();
  let isLoaded = false;

  async function readValueOnce(): Promise<void> {
    if (isLoaded) return;
    const result = await storage.readRecord(format, format.name);
    if (result.kind === 'found') state.setState(result.record, true);
    isLoaded = result.kind !== 'unreadable' || result.reason !== 'read_failed';
  }

  async function applyUpdate(update: (current: T) => T): Promise<WriteResult> {
    await readValueOnce();
    // After a failed read, `state` holds the default while storage may hold a valid value.
    if (!isLoaded) return { kind: 'write_failed' };

    const value = update(state.getState());
    if (value === state.getState()) return { kind: 'saved' };

    const result = await storage.writeRecord(format, format.name, value);
    if (result.kind === 'saved') state.setState(value, true);
    return result;
  }

  return {
    state,
    loadValue: () => mutex.runExclusive(readValueOnce),
    updateValue: (update) => mutex.runExclusive(() => applyUpdate(update)),
  };
}
