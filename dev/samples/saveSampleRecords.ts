import { subDays } from 'date-fns/subDays';

import type { Services } from '../../src/services/createServices';
import { listProducts, type Sheet, type SheetPlan } from '../../src/services/sheets/sheetSchema';
import { createTimestamp } from '../../src/utils/timestamps';
import { createSampleLogs, SAMPLE_PROFILE } from './sampleLogs';
import { CORN_PLAN, LARGEST_PLAN, SOYBEAN_PLAN } from './sampleSheets';

/** A long history also has one older sheet for this many logs. */
const LOGS_PER_OLDER_SHEET = 10;
const MIN_LONG_HISTORY_LOG_COUNT = 200;

/** Fills a fresh install with sample records. Does nothing once the app has been used. */
export async function saveSampleRecords(services: Services, logCount: number): Promise<void> {
  await services.settings.loadValue();
  if (services.settings.state.getState().hasAcceptedLabelNotice) return;

  function createSheet(plan: SheetPlan, ageDays: number): Sheet {
    const timestamp = createTimestamp(subDays(new Date(), ageDays));
    return {
      ...plan,
      id: services.device.generateId(),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  }

  const loggedSheets = [createSheet(CORN_PLAN, 2), createSheet(SOYBEAN_PLAN, 1)] as const;
  const olderSheetCount =
    logCount < MIN_LONG_HISTORY_LOG_COUNT ? 0 : logCount / LOGS_PER_OLDER_SHEET;
  const olderSheets = Array.from({ length: olderSheetCount }, (_, index) =>
    createSheet({ ...CORN_PLAN, fieldName: `Tract ${index + 1}` }, 30 + index),
  );
  const products = listProducts(SOYBEAN_PLAN.lines);
  const references = [...products, ...listProducts(CORN_PLAN.lines)].map(({ id, name }) => ({
    id,
    name,
  }));

  await services.sheets.saveRecords([
    ...loggedSheets,
    createSheet(LARGEST_PLAN, 20),
    ...olderSheets,
  ]);
  await services.logs.saveRecords(
    createSampleLogs(loggedSheets, logCount, services.device.region.getTimeZone()),
  );
  await services.favorites.saveRecords(
    references.slice(2).map((reference) => ({ ...reference, addedAt: createTimestamp() })),
  );
  await services.recentProducts.updateValue(() => references.slice(0, 3));
  await services.mix.updateValue(() => products);
  await services.profile.updateValue(() => SAMPLE_PROFILE);
  await services.settings.updateValue((settings) => ({
    ...settings,
    hasAcceptedLabelNotice: true,
  }));
}
