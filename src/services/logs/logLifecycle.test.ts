import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog, createRunningLog } from '../../../test/factories/logs';
import {
  createDeferred,
  createTestServices,
  failEachWrite,
  flushPromises,
  getRecord,
  loadRecords,
  relaunchServices,
  saveDraftLog,
  startNewLog,
} from '../../../test/factories/services';
import { createLine, createPlan, createSheet } from '../../../test/factories/sheets';
import { completeStep, createLoadProgress } from '../loads/loadProgress';
import { saveLoadProgress } from '../loads/saveLoadProgress';
import { deleteSheet, saveSheet } from '../sheets/sheetActions';
import { loadActiveLog } from './activeLog';
import { deleteLog } from './deletedLogs';
import { describeLogLine } from './describeLog';
import { discardEmptyDraft, finishLog, startLog } from './logLifecycle';
import { getEndTime } from './logTimes';
import { pauseTimer } from './logTransitions';
import { updateLog } from './updateLog';

const sheet = createSheet({
  lines: [
    createLine('17', 'lb_100gal', { name: 'AMS' }),
    createLine('32', 'fl_oz_ac', { name: 'Glyphosate' }),
    createLine('0.25', 'pct_vv', { name: 'Surfactant' }),
  ],
});
const progress = completeStep(createLoadProgress(sheet));

let services;

beforeEach(() => {
  services = createTestServices();
});

const getLog = (logId) => getRecord(services.logs, logId);
const saveSheetProgress = () =>
  saveLoadProgress(services, { kind: 'sheet', id: sheet.id }, progress);

describe('Start', () => {
  test('copies the sheet and the profile as they are at that moment', async () => {
    const logId = await saveDraftLog(services, sheet);
    await saveSheet(services, sheet.id, createPlan({ lines: [createLine('24')] }));
    await services.profile.updateValue((profile) => ({ ...profile, applicatorName: 'Dana' }));
    await startLog(services, logId);
    expect(getLog(logId)).toMatchObject({
      lines: [{ rate: '24' }],
      details: { applicatorName: 'Dana' },
    });
  });

  test('does not wait for a location fix', async () => {
    services.device.location.result = createDeferred().promise;
    expect(getLog(await startNewLog(services))).toMatchObject({
      status: 'running',
      locationFix: null,
    });
  });

  test('tapped twice opens one segment and requests one fix', async () => {
    const logId = await saveDraftLog(services);
    const results = await Promise.all([startLog(services, logId), startLog(services, logId)]);
    await flushPromises();
    expect(results).toEqual([{ kind: 'saved' }, { kind: 'saved' }]);
    expect([getLog(logId).segments.length, services.device.location.requestCount]).toEqual([1, 1]);
  });

  test('of two drafts at once activates only the first', async () => {
    const logIds = [await saveDraftLog(services), await saveDraftLog(services)];
    await Promise.all(logIds.map((logId) => startLog(services, logId)));
    expect(logIds.map((logId) => getLog(logId).status)).toEqual(['running', 'draft']);
  });

  test('is refused while a log from an earlier launch is paused', async () => {
    await updateLog(services, await startNewLog(services), pauseTimer);
    services = await relaunchServices(services);
    expect(await startLog(services, await saveDraftLog(services))).toEqual({
      kind: 'other_log_active',
    });
  });

  test('does not activate a deleted draft', async () => {
    const logId = await saveDraftLog(services);
    await Promise.all([startLog(services, logId), deleteLog(services, logId)]);
    expect(await loadActiveLog(services)).toBeNull();
  });

  test('moves the load progress from the sheet to the log', async () => {
    await saveSheetProgress();
    expect(getLog(await startNewLog(services, sheet)).loadProgress).toEqual(progress);
    expect(await loadRecords(services.loadProgress)).toEqual([]);
  });

  test('fails and keeps the load progress if reading it fails', async () => {
    const logId = await saveDraftLog(services, sheet);
    await saveSheetProgress();
    services = await relaunchServices(services);
    await services.logs.loadRecord(logId);
    services.device.storage.failingReadKeys.add(`loadProgress:${sheet.id}`);

    const result = await startLog(services, logId);
    await flushPromises();
    expect(await loadRecords((await relaunchServices(services)).loadProgress)).toMatchObject([
      { progress },
    ]);
    expect(result).toEqual({ kind: 'write_failed' });
  });

  test('can be repeated after a kill at any write, with the load progress intact', async () => {
    const logId = await saveDraftLog(services, sheet);
    await saveSheetProgress();
    for (const run of await failEachWrite(services, (copy) => startLog(copy, logId))) {
      await startLog(run.services, logId);
      expect(await loadActiveLog(await relaunchServices(run.services))).toMatchObject({
        id: logId,
        segments: [{ end: null }],
        loadProgress: progress,
      });
    }
  });
});

describe('Finish', () => {
  test('tapped twice keeps the first end time', async () => {
    const log = createRunningLog();
    await services.logs.saveRecord(log);
    await Promise.all([
      finishLog(services, log.id, '2026-06-10T15:00:00Z'),
      finishLog(services, log.id, '2026-06-10T15:00:01Z'),
    ]);
    expect(getEndTime(getLog(log.id))).toBe('2026-06-10T15:00:00Z');
  });

  test('loses no record when any write fails', async () => {
    const earlierLog = createLog();
    await services.logs.saveRecord(earlierLog);
    const { id, lines, segments } = getLog(await startNewLog(services, sheet));

    for (const run of await failEachWrite(services, (copy) => finishLog(copy, id))) {
      const status = run.result.kind === 'saved' ? 'finished' : 'running';
      expect(await loadRecords(run.services.logs)).toMatchObject([
        { id, status, lines, segments: [{ start: segments[0].start }] },
        earlierLog,
      ]);
      expect(await loadRecords(run.services.sheets)).toEqual([sheet]);
    }
  });

  test('ignores a load step that arrives afterwards', async () => {
    const logId = await startNewLog(services, sheet);
    await finishLog(services, logId);
    await saveLoadProgress(services, { kind: 'log', id: logId }, progress);
    expect(getLog(logId).loadProgress).toBeNull();
  });
});

test('products and totals survive a kill, an edit of the sheet and its deletion', async () => {
  const logId = await startNewLog(services, sheet);
  services = await relaunchServices(services);
  await finishLog(services, logId);
  await updateLog(services, logId, (log) => ({
    ...log,
    details: { ...log.details, areaTreatedAc: '100' },
  }));
  await saveSheet(
    services,
    sheet.id,
    createPlan({ sprayVolumeGpa: '5', lines: [createLine('1')] }),
  );
  await deleteSheet(services, sheet.id);

  const [{ lines, details }] = await loadRecords((await relaunchServices(services)).logs);
  const totals = lines.map(
    (line) => `${line.product.name}: ${describeLogLine(line, details, US_OPTIONS).total.text}`,
  );
  expect(totals).toEqual(['AMS: 255 lb', 'Glyphosate: 3,200 fl oz', 'Surfactant: 3.75 gal']);
});

describe('leaving a draft', () => {
  const saveNotes = (logId) => updateLog(services, logId, (log) => ({ ...log, notes: 'Gate' }));

  test('removes it if it is empty', async () => {
    await discardEmptyDraft(services, await saveDraftLog(services, sheet));
    expect(await loadRecords(services.logs)).toEqual([]);
  });

  test('keeps it if its notes are still being written', async () => {
    const logId = await saveDraftLog(services);
    await Promise.all([saveNotes(logId), discardEmptyDraft(services, logId)]);
    expect(getLog(logId).notes).toBe('Gate');
  });

  test('keeps it if it is being started', async () => {
    const logId = await saveDraftLog(services);
    await Promise.all([startLog(services, logId), discardEmptyDraft(services, logId)]);
    expect(getLog(logId).status).toBe('running');
  });
});
