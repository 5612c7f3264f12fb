import { createBackup, createFullBackup } from '../../../test/factories/backups';
import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createId } from '../../../test/factories/ids';
import { createLog, createRunningLog } from '../../../test/factories/logs';
import { createProduct } from '../../../test/factories/products';
import {
  createTestServices,
  failEachWrite,
  flushPromises,
  loadRecords,
  relaunchServices,
  startNewLog,
} from '../../../test/factories/services';
import { createSheet } from '../../../test/factories/sheets';
import { DEFAULT_ENTITLEMENT } from '../billing/entitlement';
import { loadActiveLog } from '../logs/activeLog';
import { EMPTY_PROFILE } from '../settings/profileSchema';
import { collectBackup } from './createBackup';
import { parseBackup } from './parseBackup';
import { restoreBackup } from './restoreBackup';
import { BACKUP_FILE_HEADER } from './transferFile';

const EARLIER_TIME = '2026-06-10T15:00:00.000+00:00';
/** 17:00 UTC: after the default log's `updatedAt`, although it sorts before it as text. */
const LATER_TIME = '2026-06-10T12:00:00.000-05:00';
const fullBackup = createFullBackup();
const localLog = createLog({ notes: 'Local' });
const localLogKey = `log:${localLog.id}`;

let services;

beforeEach(() => {
  services = createTestServices();
});

const restoreLogs = (...logs) => restoreBackup(services, createBackup({ logs }));
const loadStoredLogs = async () => loadRecords((await relaunchServices(services)).logs);

test('an empty phone gets everything in the backup', async () => {
  await restoreBackup(services, fullBackup);
  expect(await collectBackup(await relaunchServices(services))).toEqual({
    ...fullBackup,
    createdAt: expect.any(String),
  });
});

test('a repeated restore writes nothing', async () => {
  await restoreBackup(services, fullBackup);
  services = await relaunchServices(services);
  await restoreBackup(services, fullBackup);
  expect(services.device.storage.writeCount).toBe(0);
});

test('a phone in use keeps its units, profile and mix', async () => {
  const profile = { ...EMPTY_PROFILE, applicatorName: 'Sam' };
  const mix = [createProduct({ name: 'Local' })];
  await services.logs.saveRecord(localLog);
  await services.profile.updateValue(() => profile);
  await services.mix.updateValue(() => mix);
  await restoreBackup(services, fullBackup);
  expect(await collectBackup(services)).toMatchObject({ unitSystem: 'us', profile, mix });
});

test('a sheet that the phone has gets the load progress from the backup', async () => {
  await services.sheets.saveRecord(createSheet());
  await restoreBackup(services, fullBackup);
  expect(await loadRecords(services.loadProgress)).toEqual(fullBackup.loadProgress);
});

test('load progress that one of the phone’s logs took over is not restored', async () => {
  const [{ id, updatedAt }] = fullBackup.loadProgress;
  await services.logs.saveRecord(createLog({ mixSheetId: id, updatedAt }));
  await restoreBackup(services, fullBackup);
  expect(await loadRecords(services.loadProgress)).toEqual([]);
});

test('an entitlement in the file is not granted', async () => {
  const entitlement = { ...DEFAULT_ENTITLEMENT, weatherUnlocked: true };
  const { value } = await parseBackup(
    JSON.stringify({ ...BACKUP_FILE_HEADER, ...fullBackup, entitlement }),
    US_OPTIONS,
  );
  await restoreBackup(services, value);
  expect((await relaunchServices(services)).entitlement.state.getState().weatherUnlocked).toBe(
    false,
  );
});

describe('a log that the phone has', () => {
  beforeEach(async () => {
    await services.logs.saveRecord(localLog);
    services = await relaunchServices(services);
  });

  test('is replaced by a newer version', async () => {
    await restoreLogs(createLog({ notes: 'Backup', updatedAt: LATER_TIME }));
    expect(await loadStoredLogs()).toMatchObject([{ notes: 'Backup' }]);
  });

  test.each([
    ['an older version', createLog({ updatedAt: EARLIER_TIME })],
    ['a version of the same time', createLog()],
    ['a newer version that is still running', createRunningLog({ updatedAt: LATER_TIME })],
    [
      'a newer version that is deleted',
      createLog({ updatedAt: LATER_TIME, deletedAt: LATER_TIME }),
    ],
  ])('is not replaced by %s', async (_, backupLog) => {
    await restoreLogs(backupLog);
    expect(await loadStoredLogs()).toEqual([localLog]);
  });

  test('is not replaced by an older version after a temporary read failure', async () => {
    services.device.storage.failingReadKeys.add(localLogKey);
    await services.logs.loadAllRecords();
    services.device.storage.failingReadKeys.clear();
    await restoreLogs(createLog({ updatedAt: EARLIER_TIME }));
    expect(await loadStoredLogs()).toEqual([localLog]);
  });

  test('does not block the other logs while reading it fails', async () => {
    const otherLog = createLog({ id: createId(1) });
    services.device.storage.failingReadKeys.add(localLogKey);
    await restoreLogs(createLog(), otherLog);
    expect(await loadStoredLogs()).toEqual([localLog, otherLog]);
  });

  test('is not replaced if a newer app version wrote it', async () => {
    services.device.storage.values.set(localLogKey, '{"version":2,"data":{}}');
    await restoreLogs(createLog());
    expect(services.device.storage.values.get(localLogKey)).toBe('{"version":2,"data":{}}');
  });

  test('is repaired if it is corrupt, and no longer reported as unreadable', async () => {
    services.device.storage.values.set(localLogKey, '{');
    await restoreLogs(createLog());
    expect(await loadStoredLogs()).toEqual([createLog()]);
    expect(services.recordStorage.unreadableKeys.getState()).toEqual(new Map());
  });
});

describe('a running log in the backup', () => {
  test('is active at the next launch', async () => {
    await restoreLogs(createRunningLog());
    expect(await loadActiveLog(await relaunchServices(services))).toEqual(createRunningLog());
  });

  test('has its reminders scheduled', async () => {
    await restoreLogs(createRunningLog());
    await flushPromises();
    expect(services.device.reminders.scheduled[0].logId).toBe(createRunningLog().id);
  });

  test('ends at the time of the backup if the phone has an active log', async () => {
    const activeLogId = await startNewLog(services);
    await restoreLogs(createRunningLog());
    expect(await loadStoredLogs()).toMatchObject([
      { id: activeLogId, status: 'running' },
      { status: 'finished', segments: [{ end: '2026-06-10T18:00:00.000+00:00' }] },
    ]);
  });

  test('is the only active one if the backup has two', async () => {
    await restoreLogs(createRunningLog(), createRunningLog({ id: createId(1) }));
    expect((await loadStoredLogs()).map(({ status }) => status)).toEqual(['running', 'finished']);
  });
});

describe('a failure at any write', () => {
  const earlierLog = createLog({ id: createId(9) });
  const earlierSheet = createSheet({ id: createId(9) });
  let runs;

  beforeEach(async () => {
    await services.logs.saveRecord(earlierLog);
    await services.sheets.saveRecord(earlierSheet);
    runs = await failEachWrite(services, (copy) => restoreBackup(copy, fullBackup));
  });

  test('is reported', () => {
    expect(new Set(runs.map(({ result }) => result.kind))).toEqual(new Set(['write_failed']));
  });

  test('loses no earlier record', async () => {
    for (const run of runs) {
      expect(await loadRecords(run.services.logs)).toContainEqual(earlierLog);
      expect(await loadRecords(run.services.sheets)).toContainEqual(earlierSheet);
    }
  });

  test('followed by a retry stores the same as an uninterrupted restore', async () => {
    await restoreBackup(services, fullBackup);
    for (const run of runs) {
      await restoreBackup(run.services, fullBackup);
      expect(run.services.device.storage.values).toEqual(services.device.storage.values);
    }
  });
});
