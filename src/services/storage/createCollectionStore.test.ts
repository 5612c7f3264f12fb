import { z } from 'zod';

import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { createCollectionStore } from './createCollectionStore';
import { createRecordStorage } from './createRecordStorage';

const ITEM_FORMAT = {
  name: 'item',
  version: 1,
  schema: z.object({ id: z.string(), count: z.int() }),
};
const incrementCount = (item) => ({ ...item, count: item.count + 1 });

function createItems(storedIds: string[]) {
  const storage = new FakeStorage();
  for (const id of storedIds) {
    storage.values.set(`item:${id}`, JSON.stringify({ version: 1, data: { id, count: 0 } }));
  }
  const store = createCollectionStore(createRecordStorage(storage), ITEM_FORMAT);
  return { storage, store, getLoadedIds: () => [...store.state.getState().records.keys()] };
}

test('loads records in descending id order', async () => {
  const { store, getLoadedIds } = createItems(['b', 'c', 'a']);
  await store.loadAllRecords();
  expect(getLoadedIds()).toEqual(['c', 'b', 'a']);
});

test('loads the other records when one is corrupt', async () => {
  const { store, storage, getLoadedIds } = createItems(['a', 'b']);
  storage.values.set('item:a', '{');
  await store.loadAllRecords();
  expect(getLoadedIds()).toEqual(['b']);
});

test('loads the other records when one read rejects the batch', async () => {
  const { store, storage, getLoadedIds } = createItems(['a', 'b']);
  storage.failingReadKeys.add('item:a');
  await store.loadAllRecords();
  expect(getLoadedIds()).toEqual(['b']);
});

test('reports a failure to list the keys', async () => {
  const { store, storage } = createItems(['a']);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));
  await store.loadAllRecords();
  expect(store.state.getState().loadStatus).toBe('failed');
});

test('reads each record once for concurrent loads', async () => {
  const { store, storage } = createItems(['a', 'b']);
  await Promise.all([store.loadAllRecords(), store.loadAllRecords()]);
  expect(storage.readCount).toBe(2);
});

test('updates one record without reading the others', async () => {
  const { store, storage } = createItems(['a', 'b', 'c']);
  await store.updateRecord('b', incrementCount);
  expect([storage.readCount, storage.writeCount]).toEqual([1, 1]);
});

test('applies concurrent updates in sequence', async () => {
  const { store } = createItems(['a']);
  await Promise.all([
    store.updateRecord('a', incrementCount),
    store.updateRecord('a', incrementCount),
  ]);
  expect(store.state.getState().records.get('a')).toEqual({ id: 'a', count: 2 });
});

test('does not recreate a removed record on a late update', async () => {
  const { store, storage } = createItems(['a']);
  await Promise.all([store.removeRecord('a'), store.updateRecord('a', incrementCount)]);
  expect(storage.values.size).toBe(0);
});

test('does not list a record whose write failed', async () => {
  const { store, storage, getLoadedIds } = createItems([]);
  storage.remainingWriteCount = 0;
  await store.saveRecord({ id: 'a', count: 0 });
  expect(getLoadedIds()).toEqual([]);
});
