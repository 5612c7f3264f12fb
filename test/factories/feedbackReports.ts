import type { FeedbackReport } from '../../src/services/feedback/feedbackSchema';
import { createId } from './ids';

export function createFeedbackReport(overrides: Partial<FeedbackReport> = {}): FeedbackReport {
  return {
    id: createId(4),
    products: [{ id: 'custom-1', name: 'Co-op Gly 5.4' }],
    text: 'It gelled in cold water.',
    status: 'queued',
    createdAt: '2026-06-10T14:00:00.000+00:00',
    ...overrides,
  };
}
