import { z } from 'zod';

import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { createRecordStorage } from './createRecordStorage';
import { createValueStore } from './createValueStore';

const COUNTER_FORMAT = { name: 'counter', version: 1, schema: z.int() };
const incrementCount = (count) => count + 1;

function createCounter(storedText?: string) {
  const storage = new FakeStorage();
  if (storedText) storage.values.set('counter', storedText);
  const recordStorage = createRecordStorage(storage);
  return { storage, recordStorage, store: createValueStore(recordStorage, COUNTER_FORMAT, 0) };
}

test('loads the stored value', async () => {
  const { store } = createCounter('{"version":1,"data":7}');
  await store.loadValue();
  expect(store.state.getState()).toBe(7);
});

test('stores the value with its format version', async () => {
  const { store, storage } = createCounter();
  await store.updateValue(incrementCount);
  expect(storage.values.get('counter')).toBe('{"version":1,"data":1}');
});

test('applies concurrent updates in sequence', async () => {
  const { store } = createCounter();
  await Promise.all([store.updateValue(incrementCount), store.updateValue(incrementCount)]);
  expect(store.state.getState()).toBe(2);
});

test('keeps the previous value when the write fails', async () => {
  const { store, storage } = createCounter('{"version":1,"data":7}');
  storage.capacity = 0;
  expect(await store.updateValue(incrementCount)).toEqual({ kind: 'write_failed' });
  expect(store.state.getState()).toBe(7);
});

test('refuses a value that violates the schema', async () => {
  const { store } = createCounter();
  expect(await store.updateValue(() => 1.5)).toEqual({ kind: 'write_failed' });
});

test('does not write over a value whose read failed', async () => {
  const { store, storage } = createCounter('{"version":1,"data":7}');
  storage.failingReadKeys.add('counter');
  await store.updateValue(incrementCount);
  expect(storage.values.get('counter')).toBe('{"version":1,"data":7}');
});

test('retries a failed read before the next update', async () => {
  const { store, storage } = createCounter('{"version":1,"data":7}');
  storage.failingReadKeys.add('counter');
  await store.loadValue();
  storage.failingReadKeys.clear();
  await store.updateValue(incrementCount);
  expect(store.state.getState()).toBe(8);
});

describe.each([
  ['{"version":1,"da', 'corrupt'],
  ['{"version":1,"data":"seven"}', 'corrupt'],
  ['{"version":2,"data":7}', 'newer_version'],
])('stored text %s', (storedText, expectedReason) => {
  test(`is reported as ${expectedReason}`, async () => {
    const { store, recordStorage } = createCounter(storedText);
    await store.loadValue();
    expect(recordStorage.unreadableKeys.getState().get('counter')).toBe(expectedReason);
  });

  test('is still in storage after an update', async () => {
    const { store, storage } = createCounter(storedText);
    await store.updateValue(incrementCount);
    expect([...storage.values.values()]).toContain(storedText);
  });
});
