import * as fc from 'fast-check';

import { assertProperty } from '../../../test/arbitraries/assertProperty';
import {
  inactiveLogArbitrary,
  nameArbitrary,
  runningLogArbitrary,
  sheetArbitrary,
} from '../../../test/arbitraries/records';
import { createBackup, createFullBackup } from '../../../test/factories/backups';
import { createCustomProduct } from '../../../test/factories/customProducts';
import { createFeedbackReport } from '../../../test/factories/feedbackReports';
import { COMMA_OPTIONS } from '../../../test/factories/formatOptions';
import { createId } from '../../../test/factories/ids';
import { createLog } from '../../../test/factories/logs';
import {
  createTestServices,
  loadRecords,
  relaunchServices,
} from '../../../test/factories/services';
import { enqueueFeedback } from '../feedback/feedbackQueue';
import { completeStep, createLoadProgress } from '../loads/loadProgress';
import { saveLoadProgress } from '../loads/saveLoadProgress';
import { collectBackup, serializeBackup } from './createBackup';
import { parseBackup } from './parseBackup';
import { restoreBackup } from './restoreBackup';

async function restoreFiles(files) {
  const services = createTestServices();
  for (const { text } of files) {
    const result = await parseBackup(text, COMMA_OPTIONS);
    expect(result.message).toBeUndefined();
    await restoreBackup(services, result.value);
  }
  return relaunchServices(services);
}

test('backup, wipe and restore gives equal records', async () => {
  const recordsArbitrary = fc.record({
    sheets: fc.array(sheetArbitrary, { maxLength: 3 }),
    inactiveLogs: fc.array(inactiveLogArbitrary, { maxLength: 4 }),
    runningLogs: fc.array(runningLogArbitrary, { maxLength: 1 }),
    name: nameArbitrary,
  });
  const getStoredRecords = ({ device }) =>
    Object.fromEntries([...device.storage.values].filter(([key]) => key.includes(':')));

  const property = fc.asyncProperty(
    recordsArbitrary,
    async ({ sheets, inactiveLogs, runningLogs, name }) => {
      const services = createTestServices();
      const product = createCustomProduct({ manufacturer: name });
      await services.sheets.saveRecords(sheets);
      await services.logs.saveRecords([...inactiveLogs, ...runningLogs]);
      await services.customProducts.saveRecord(product);
      await services.favorites.saveRecord({ id: product.id, name, addedAt: product.updatedAt });
      await enqueueFeedback(
        services,
        createFeedbackReport({ products: [{ id: product.id, name }] }),
      );
      for (const sheet of sheets) {
        await saveLoadProgress(
          services,
          { kind: 'sheet', id: sheet.id },
          completeStep(createLoadProgress(sheet)),
        );
      }

      const restoredServices = await restoreFiles(
        await serializeBackup(await collectBackup(services)),
      );
      expect(getStoredRecords(restoredServices)).toEqual(getStoredRecords(services));
    },
  );
  await assertProperty(property, 60);
});

test('a backup is one file named for its date', async () => {
  expect(await serializeBackup(createFullBackup())).toMatchObject([
    { name: 'Tankside backup 2026-06-10.json' },
  ]);
});

describe('a backup above the import limit', () => {
  const maxSizeBytes = 20_000;
  const logs = [5, 4, 3, 2, 1].map((index) =>
    createLog({ id: createId(index), notes: '🌽'.repeat(1500) }),
  );
  const serializeParts = () => serializeBackup(createBackup({ logs }), { maxSizeBytes });

  test('is split into files that each fit the limit in bytes', async () => {
    expect(
      (await serializeParts()).map(({ text }) => Buffer.byteLength(text) <= maxSizeBytes),
    ).toEqual([true, true, true]);
  });

  test('restores whole from its files in any order', async () => {
    const services = await restoreFiles((await serializeParts()).reverse());
    expect(await loadRecords(services.logs)).toEqual(logs);
  });
});

test('no backup is made when the records cannot be listed', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.device.storage, 'getAllKeys')
    .mockRejectedValue(new Error('database is locked'));
  expect(await collectBackup(services)).toBeNull();
});

test('a backup includes a log whose earlier read failed temporarily', async () => {
  let services = createTestServices();
  await services.logs.saveRecord(createLog());
  services = await relaunchServices(services);
  services.device.storage.failingReadKeys.add(`log:${createLog().id}`);
  await services.logs.loadAllRecords();
  services.device.storage.failingReadKeys.clear();
  expect((await collectBackup(services)).logs).toEqual([createLog()]);
});
