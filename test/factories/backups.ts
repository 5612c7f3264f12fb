import type { Backup } from '../../src/services/backup/backupSchema';
import { completeStep, createLoadProgress } from '../../src/services/loads/loadProgress';
import { EMPTY_PROFILE } from '../../src/services/settings/profileSchema';
import { createCustomProduct } from './customProducts';
import { createFeedbackReport } from './feedbackReports';
import { createId } from './ids';
import { createLog, createRunningLog } from './logs';
import { createProduct } from './products';
import { createSheet } from './sheets';

const CREATED_AT = '2026-06-10T18:00:00.000+00:00';

/** Holds no record other than those in `overrides`. */
export function createBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    createdAt: CREATED_AT,
    unitSystem: 'us',
    profile: EMPTY_PROFILE,
    mix: [],
    recentProducts: [],
    favorites: [],
    customProducts: [],
    feedbackReports: [],
    loadProgress: [],
    sheets: [],
    logs: [],
    ...overrides,
  };
}

/** Holds a record of every kind, and a running log. */
export function createFullBackup(): Backup {
  const sheet = createSheet();
  const product = createProduct();
  const reference = { id: product.id, name: product.name };
  return createBackup({
    unitSystem: 'metric',
    profile: { ...EMPTY_PROFILE, applicatorName: 'Dana Ruiz' },
    mix: [product],
    recentProducts: [reference],
    favorites: [{ ...reference, addedAt: CREATED_AT }],
    customProducts: [createCustomProduct()],
    feedbackReports: [createFeedbackReport()],
    loadProgress: [
      { id: sheet.id, progress: completeStep(createLoadProgress(sheet)), updatedAt: CREATED_AT },
    ],
    sheets: [sheet],
    logs: [createRunningLog({ id: createId(5) }), createLog()],
  });
}
