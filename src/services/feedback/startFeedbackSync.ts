import type { Services } from '../createServices';
import { flushFeedbackQueue } from './feedbackQueue';

const INITIAL_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/**
 * Flushes the queue now, for each new report, on reconnect, on foreground, and with exponential
 * backoff while reports remain. Returns the function that stops it.
 */
export function startFeedbackSync(services: Services): () => void {
  const { device, feedbackQueue } = services;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function flushWithRetry(retryDelayMs = INITIAL_RETRY_DELAY_MS): Promise<void> {
    await flushFeedbackQueue(services);
    clearTimeout(retryTimer);
    if (isStopped || feedbackQueue.state.getState().length === 0) return;
    const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(() => void flushWithRetry(nextDelayMs), retryDelayMs);
  }

  const unsubscribers = [
    device.connectivity.subscribeToReconnect(() => void flushWithRetry()),
    device.system.subscribeToForeground(() => void flushWithRetry()),
    feedbackQueue.state.subscribe((ids, previousIds) => {
      if (ids.length > previousIds.length) void flushWithRetry();
    }),
  ];
  void flushWithRetry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
