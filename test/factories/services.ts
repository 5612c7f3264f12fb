import { setImmediate } from 'node:timers/promises';

import { createServices } from '../../src/services/createServices';
import { loadLaunchState } from '../../src/services/launch';
import { createDraftLog } from '../../src/services/logs/createLog';
import { startLog } from '../../src/services/logs/logLifecycle';
import type { Sheet } from '../../src/services/sheets/sheetSchema';
import type { CollectionStore } from '../../src/services/storage/createCollectionStore';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { FakeApiClient } from '../fakes/FakeApiClient';

/** The real stores over a fake device whose storage starts with `storedEntries`. */
export function createTestServices(storedEntries: Iterable<[string, string]> = []) {
  const device = createFakeDevice();
  const api = new FakeApiClient();
  for (const [key, value] of storedEntries) device.storage.values.set(key, value);
  return { ...createServices(device, api), device, api };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Simulates a kill and a launch: only what reached storage carries over. */
export async function relaunchServices({ device }: Pick<TestServices, 'device'>) {
  const services = createTestServices(device.storage.values);
  await loadLaunchState(services);
  return services;
}

/** Resolves once the work that depends only on the fakes has settled, also under fake timers. */
export function flushPromises() {
  return setImmediate();
}

export function createDeferred<T>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export function getRecord<T>(store: CollectionStore<T>, id: string) {
  return store.state.getState().records.get(id);
}

export async function loadRecords<T>(store: CollectionStore<T>) {
  await store.loadAllRecords();
  return [...store.state.getState().records.values()];
}

/** Saves `sheet` and a draft log from it. Returns the log's id. */
export async function saveDraftLog(services: TestServices, sheet: Sheet | null = null) {
  const draft = createDraftLog(services.device.generateId(), 'UTC', sheet);
  if (sheet) await services.sheets.saveRecord(sheet);
  await services.logs.saveRecord(draft);
  return draft.id;
}

/** Returns the id of a running log whose reminders and location request have settled. */
export async function startNewLog(services: TestServices, sheet: Sheet | null = null) {
  const logId = await saveDraftLog(services, sheet);
  await startLog(services, logId);
  await flushPromises();
  return logId;
}

/**
 * Runs `operation` on a copy of the stored state once for each write that it makes, failing that
 * write and every later one. Returns each run's result with the services of the next launch.
 */
export async function failEachWrite<Result>(
  initialServices: TestServices,
  operation: (services: TestServices) => Promise<Result>,
) {
  async function runOperation(remainingWriteCount: number) {
    const services = await relaunchServices(initialServices);
    services.device.storage.remainingWriteCount = remainingWriteCount;
    const result = await operation(services);
    await flushPromises();
    const { writeCount } = services.device.storage;
    return { result, writeCount, services: await relaunchServices(services) };
  }

  const { writeCount } = await runOperation(Infinity);
  if (writeCount === 0) throw new Error('operation made no write, so no failure can be injected');
  return Promise.all(Array.from({ length: writeCount }, (_, index) => runOperation(index)));
}
