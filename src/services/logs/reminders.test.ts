import {
  createDeferred,
  createTestServices,
  flushPromises,
  getRecord,
  relaunchServices,
  startNewLog,
} from '../../../test/factories/services';
import { createSheet } from '../../../test/factories/sheets';
import { deleteLog } from './deletedLogs';
import { finishLog } from './logLifecycle';
import { pauseTimer } from './logTransitions';
import { syncReminders } from './reminders';
import { updateLog } from './updateLog';

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-06-10T14:10:00Z') });
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

function listFirstTriggerTimes() {
  return services.device.reminders.scheduled
    .slice(0, 3)
    .map(({ triggerAt }) => triggerAt.toISOString().slice(11, 16));
}

test('reminders are due every 60 minutes from Start', async () => {
  await startNewLog(services);
  expect(listFirstTriggerTimes()).toEqual(['15:10', '16:10', '17:10']);
});

test('a reminder names and refers to its log', async () => {
  const logId = await startNewLog(services, createSheet());
  expect(services.device.reminders.scheduled[0]).toMatchObject({
    logId,
    title: 'North 100 is still open',
    body: 'Started 1 hour ago. Check the wind, or finish the log.',
  });
});

test('the pending reminders fit the iOS limit of 64', async () => {
  await startNewLog(services);
  expect(services.device.reminders.scheduled.length).toBeLessThanOrEqual(64);
});

test.each([
  ['16:40', ['17:10', '18:10', '19:10']],
  ['09:00', ['15:10', '16:10', '17:10']],
])('a launch at %s schedules %j for a log started at 14:10 and paused', async (time, expected) => {
  await updateLog(services, await startNewLog(services), pauseTimer);
  jest.setSystemTime(Date.parse(`2026-06-10T${time}:00Z`));
  services = await relaunchServices(services);
  await syncReminders(services);
  expect(listFirstTriggerTimes()).toEqual(expected);
});

test.each([
  ['finishing', finishLog],
  ['deleting', deleteLog],
])('%s the log cancels its reminders', async (_, closeLog) => {
  await closeLog(services, await startNewLog(services));
  await flushPromises();
  expect(services.device.reminders.scheduled).toEqual([]);
});

test('a permission that is granted after Finish schedules nothing', async () => {
  const permission = createDeferred();
  services.device.reminders.requestPermission = () => permission.promise;
  await finishLog(services, await startNewLog(services));
  permission.resolve('granted');
  await flushPromises();
  expect(services.device.reminders.scheduled).toEqual([]);
});

test.each([
  [{ permissionStatus: 'denied' }, 'denied'],
  [{ shouldFail: true }, 'failed'],
])('with %j the log runs and the reminder status is %s', async (overrides, expected) => {
  Object.assign(services.device.reminders, overrides);
  const { status } = getRecord(services.logs, await startNewLog(services));
  expect([status, services.reminderStatus.getState()]).toEqual(['running', expected]);
});
