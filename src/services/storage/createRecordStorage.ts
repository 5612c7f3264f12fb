import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './KeyValueStorage';
import {
  deserializeRecord,
  serializeRecord,
  type ReadResult,
  type RecordFormat,
  type UnreadableReason,
} from './recordFormat';

export type WriteResult = { kind: 'saved' } | { kind: 'write_failed' };

/** Reads and writes versioned records. No method rejects. */
export interface RecordStorage {
  /** The reason for each key that could not be read since launch. */
  unreadableKeys: StoreApi<ReadonlyMap<string, UnreadableReason>>;
  /** Stops reporting `key` as unreadable. */
  clearUnreadableKey(key: string): void;
  /** Returns null if the keys cannot be listed. */
  listKeys(prefix: string): Promise<string[] | null>;
  readRecord<T>(format: RecordFormat<T>, key: string): Promise<ReadResult<T>>;
  /** Returns the readable records among `keys`. */
  readRecords<T>(format: RecordFormat<T>, keys: readonly string[]): Promise<T[]>;
  writeRecord<T>(format: RecordFormat<T>, key: string, record: T): Promise<WriteResult>;
  removeRecord(key: string): Promise<WriteResult>;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const unreadableKeys = createStore<ReadonlyMap<string, UnreadableReason>>(() => new Map());
  const keysToQuarantine = new Set<string>();

  function clearUnreadableKey(key: string): void {
    if (!unreadableKeys.getState().has(key)) return;
    keysToQuarantine.delete(key);
    const reasons = new Map(unreadableKeys.getState());
    reasons.delete(key);
    unreadableKeys.setState(reasons, true);
  }

  function trackReadResult<T>(key: string, result: ReadResult<T>): ReadResult<T> {
    if (result.kind === 'unreadable') {
      keysToQuarantine.add(key);
      unreadableKeys.setState((reasons) => new Map(reasons).set(key, result.reason), true);
    } else {
      clearUnreadableKey(key);
    }
    return result;
  }

  async function readRecord<T>(format: RecordFormat<T>, key: string): Promise<ReadResult<T>> {
    try {
      return trackReadResult(key, deserializeRecord(format, await storage.getItem(key)));
    } catch {
      return trackReadResult(key, { kind: 'unreadable', reason: 'read_failed' });
    }
  }

  async function readRecords<T>(format: RecordFormat<T>, keys: readonly string[]): Promise<T[]> {
    let results: ReadResult<T>[];
    try {
      const entries = await storage.multiGet(keys);
      results = entries.map(([key, text]) => trackReadResult(key, deserializeRecord(format, text)));
    } catch {
      // One unreadable value rejects the whole multiGet.
      results = await Promise.all(keys.map((key) => readRecord(format, key)));
    }
    return results.flatMap((result) => (result.kind === 'found' ? [result.record] : []));
  }

  /** Copies an unreadable value to another key, so that writing `key` does not destroy it. */
  async function quarantineValue(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`quarantine:${Date.now()}:${key}`, text);
    keysToQuarantine.delete(key);
  }

  async function writeRecord<T>(
    format: RecordFormat<T>,
    key: string,
    record: T,
  ): Promise<WriteResult> {
    try {
      const text = serializeRecord(format, record);
      if (keysToQuarantine.has(key)) await quarantineValue(key);
      await storage.setItem(key, text);
      return { kind: 'saved' };
    } catch {
      return { kind: 'write_failed' };
    }
  }

  async function removeRecord(key: string): Promise<WriteResult> {
    try {
      await storage.removeItem(key);
      clearUnreadableKey(key);
      return { kind: 'saved' };
    } catch {
      return { kind: 'write_failed' };
    }
  }

  async function listKeys(prefix: string): Promise<string[] | null> {
    try {
      return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    } catch {
      return null;
    }
  }

  return {
    unreadableKeys,
    clearUnreadableKey,
    listKeys,
    readRecord,
    readRecords,
    writeRecord,
    removeRecord,
  };
}
