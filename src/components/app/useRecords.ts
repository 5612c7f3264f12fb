import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type {
  CollectionState,
  CollectionStore,
} from '../../services/storage/createCollectionStore';

/**
 * Loads a whole collection. The result updates only while the screen is focused, so a covered list
 * does not re-sort its history on each save in the screen above it.
 */
export function useCollection<T>(store: CollectionStore<T>): CollectionState<T> {
  const [state, setState] = useState(store.state.getState);
  useFocusEffect(
    useCallback(() => {
      void store.loadAllRecords();
      setState(store.state.getState());
      return store.state.subscribe(setState);
    }, [store]),
  );
  return state;
}

interface RecordState<T> {
  record: T | undefined;
  isLoading: boolean;
  /** True if storage rejected the read, so a valid record may still exist. */
  hasReadFailed: boolean;
}

/** Loads one record. It is undefined if `id` is null, or if it is absent or unreadable. */
export function useRecord<T>(store: CollectionStore<T>, id: string | null): RecordState<T> {
  const record = useStore(store.state, ({ records }) =>
    id === null ? undefined : records.get(id),
  );
  const [loadedId, setLoadedId] = useState(record ? id : null);

  useEffect(() => {
    if (id !== null && id !== loadedId) void store.loadRecord(id).then(() => setLoadedId(id));
  }, [id, loadedId, store]);

  const isMissing = id !== null && record === undefined;
  return {
    record,
    isLoading: isMissing && id !== loadedId,
    hasReadFailed: isMissing && store.getUnreadableReason(id) === 'read_failed',
  };
}
