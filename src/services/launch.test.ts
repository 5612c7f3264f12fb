import { createId } from '../../test/factories/ids';
import { createLog } from '../../test/factories/logs';
import { createTestServices, flushPromises, startNewLog } from '../../test/factories/services';
import { createSheet } from '../../test/factories/sheets';
import { loadLaunchState, startBackgroundTasks } from './launch';
import { finishLog } from './logs/logLifecycle';
import { updateLog } from './logs/updateLog';

async function createHistory(logCount) {
  const services = createTestServices();
  await services.logs.saveRecords(
    Array.from({ length: logCount }, (_, index) => createLog({ id: createId(index) })),
  );
  const activeLogId = await startNewLog(services, createSheet());
  return { services: createTestServices(services.device.storage.values), activeLogId };
}

async function measureStorageWork(logCount, operation) {
  const { services, activeLogId } = await createHistory(logCount);
  const { storage } = services.device;
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');
  const setItem = jest.spyOn(storage, 'setItem');
  await operation(services, activeLogId);
  await flushPromises();
  return {
    readCount: storage.readCount,
    keyListingCount: getAllKeys.mock.calls.length,
    writtenLengths: setItem.mock.calls.map(([, value]) => value.length),
  };
}

async function runLaunch(services) {
  await loadLaunchState(services);
  const stopTasks = startBackgroundTasks(services);
  await flushPromises();
  stopTasks();
}

test.each([
  ['launch', runLaunch],
  [
    'saving notes',
    (services, logId) => updateLog(services, logId, (log) => ({ ...log, notes: 'Gate' })),
  ],
  ['Finish', finishLog],
])('%s does the same storage work with 5 and with 500 logs', async (_, operation) => {
  const expected = await measureStorageWork(5, operation);
  expect(await measureStorageWork(500, operation)).toEqual({ ...expected, keyListingCount: 0 });
});

test('launch reads the active log and no other', async () => {
  const { services, activeLogId } = await createHistory(5);
  await loadLaunchState(services);
  expect([...services.logs.state.getState().records.keys()]).toEqual([activeLogId]);
});

test('launch cancels the reminders that a kill at Finish left behind', async () => {
  const services = createTestServices();
  services.device.reminders.scheduled = [{ logId: createId(1) }];
  await runLaunch(services);
  expect(services.device.reminders.scheduled).toEqual([]);
});

test.each([
  ['on foreground', ({ system }) => system.emitForeground()],
  ['when the store reports a change', ({ billing }) => billing.emitChange()],
])('the entitlement is verified again %s', async (_, emitEvent) => {
  const services = createTestServices();
  const stopTasks = startBackgroundTasks(services);
  await flushPromises();
  services.device.billing.entitlementResult = { kind: 'owned', purchaseRef: 'purchase-1' };
  emitEvent(services.device);
  await flushPromises();
  stopTasks();
  expect(services.entitlement.state.getState().weatherUnlocked).toBe(true);
});
