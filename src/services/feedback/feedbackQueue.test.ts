import { createFeedbackReport } from '../../../test/factories/feedbackReports';
import { createId } from '../../../test/factories/ids';
import {
  createTestServices,
  failEachWrite,
  loadRecords,
  relaunchServices,
} from '../../../test/factories/services';
import { enqueueFeedback, flushFeedbackQueue } from './feedbackQueue';
import { feedbackFormSchema } from './feedbackSchema';

const report = createFeedbackReport();

let services;

beforeEach(() => {
  services = createTestServices();
});

test('a report about a custom product carries its name', async () => {
  await enqueueFeedback(services, report);
  await flushFeedbackQueue(services);
  expect(services.api.sentReports).toEqual([
    {
      id: report.id,
      productIds: ['custom-1'],
      productNames: ['Co-op Gly 5.4'],
      text: report.text,
      createdAt: report.createdAt,
    },
  ]);
});

test('a double submit and concurrent flushes send one request', async () => {
  await Promise.all([enqueueFeedback(services, report), enqueueFeedback(services, report)]);
  await Promise.all([flushFeedbackQueue(services), flushFeedbackQueue(services)]);
  expect(services.api.sentReports).toHaveLength(1);
});

test('after a kill at any write, the next flush leaves no report queued', async () => {
  const runs = await failEachWrite(services, async (copy) => {
    const result = await enqueueFeedback(copy, report);
    await flushFeedbackQueue(copy);
    return result;
  });
  for (const run of runs) {
    await flushFeedbackQueue(run.services);
    const expected = run.result.kind === 'saved' ? [{ ...report, status: 'sent' }] : [];
    expect(await loadRecords(run.services.feedbackReports)).toEqual(expected);
    expect(run.services.feedbackQueue.state.getState()).toEqual([]);
  }
});

test('an unreadable report stays queued and does not block the next', async () => {
  await enqueueFeedback(services, report);
  await enqueueFeedback(services, createFeedbackReport({ id: createId(9) }));
  services = await relaunchServices(services);
  services.device.storage.failingReadKeys.add(`feedbackReport:${report.id}`);
  await flushFeedbackQueue(services);
  expect(services.api.sentReports).toMatchObject([{ id: createId(9) }]);
  expect(services.feedbackQueue.state.getState()).toEqual([report.id]);
});

test.each([
  ['a', 9, false],
  ['a', 10, true],
  ['a', 1000, true],
  ['a', 1001, false],
  [' ', 20, false],
  ['🌽', 5, false],
])('the validity of a text of %j × %d is %s', (character, count, expected) => {
  expect(feedbackFormSchema.safeParse({ ...report, text: character.repeat(count) }).success).toBe(
    expected,
  );
});
