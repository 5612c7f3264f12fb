import type { Services } from '../createServices';
import type { WriteResult } from '../storage/createRecordStorage';
import { runWrites } from '../storage/runWrites';
import type { FeedbackReport } from './feedbackSchema';

/** Writes the queue entry first: a flush drops an entry that has no report. */
export function enqueueFeedback(services: Services, report: FeedbackReport): Promise<WriteResult> {
  return services.feedbackWriteMutex.runExclusive(() =>
    runWrites([
      () => services.feedbackQueue.updateValue((ids) => [...new Set([...ids, report.id])]),
      () => services.feedbackReports.saveRecord(report),
    ]),
  );
}

/** Returns false if the report must stay in the queue. */
async function sendReport(
  { api, feedbackReports }: Services,
  report: FeedbackReport,
): Promise<boolean> {
  const { id, products, text, createdAt } = report;
  const response = await api.sendFeedback({
    id,
    productIds: products.map((product) => product.id),
    productNames: products.map((product) => product.name),
    text,
    createdAt,
  });
  if (response.kind === 'unavailable') return false;

  const status = response.kind === 'success' ? 'sent' : 'rejected';
  const result = await feedbackReports.saveRecord({ ...report, status });
  return result.kind === 'saved';
}

async function sendQueuedReports(services: Services): Promise<void> {
  const { feedbackQueue, feedbackReports, feedbackWriteMutex } = services;
  await feedbackQueue.loadValue();
  for (const id of feedbackQueue.state.getState()) {
    const result = await feedbackWriteMutex.runExclusive(() => feedbackReports.loadRecord(id));
    if (result.kind === 'unreadable') continue;

    const isQueued = result.kind === 'found' && result.record.status === 'queued';
    if (isQueued && !(await sendReport(services, result.record))) continue;
    await feedbackQueue.updateValue((ids) => ids.filter((queuedId) => queuedId !== id));
  }
}

/** Sends each queued report once. Concurrent calls run one after another. */
export function flushFeedbackQueue(services: Services): Promise<void> {
  return services.feedbackFlushMutex.runExclusive(() => sendQueuedReports(services));
}
