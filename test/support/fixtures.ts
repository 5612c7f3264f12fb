/** Records on real catalog products. Rates are test inputs, not recommendations. */
import { addMinutes } from 'date-fns/addMinutes';

import { createSampleLine, getCatalogProduct } from '../../dev/samples/sampleSheets';
import type { Catalog } from '../../src/services/catalog/catalogSchema';
import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import { createDraftLog } from '../../src/services/logs/createLog';
import type { Log, LogDetails } from '../../src/services/logs/logSchema';
import type { Sheet } from '../../src/services/sheets/sheetSchema';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { TEST_FORECAST } from '../fakes/FakeApiClient';

const { generateId } = createFakeDevice();

export function getCatalogProducts(...names: string[]) {
  return names.map(getCatalogProduct);
}

/** Three loads: two of 600 gal (40 ac each) and one of 150 gal (10 ac). The mix has one caution. */
export function createSoybeanSheet(overrides: Partial<Sheet> = {}): Sheet {
  return {
    id: generateId(),
    name: 'Soybean post',
    fieldName: 'North 90',
    fieldSizeAc: '90',
    sprayVolumeGpa: '15',
    tankSizeGal: '600',
    residualVolumeGal: '0',
    shouldEqualizeLoads: false,
    lines: [
      createSampleLine('Select Max', '12', 'fl_oz_ac'),
      createSampleLine('Enlist One', '2', 'pt_ac'),
    ],
    createdAt: '2026-06-09T12:00:00Z',
    updatedAt: '2026-06-09T12:00:00Z',
    ...overrides,
  };
}

/** Its one product is restricted use. */
export function createCornSheet(): Sheet {
  return createSoybeanSheet({
    name: 'Corn post',
    fieldName: 'Home Quarter',
    fieldSizeAc: '160',
    lines: [createSampleLine('AAtrex 4L', '1', 'qt_ac')],
    updatedAt: '2026-06-01T12:00:00Z',
  });
}

interface FinishedLogOptions extends Partial<Omit<Log, 'details'>> {
  sheet?: Sheet;
  start?: string;
  details?: Partial<LogDetails>;
}

/** A 75-minute application of `sheet` to its whole field, with no detail missing. */
export function createCompleteLog({
  sheet = createSoybeanSheet(),
  start = '2026-06-09T14:00:00Z',
  details,
  ...overrides
}: FinishedLogOptions = {}): Log {
  const draft = createDraftLog(generateId(), 'UTC', sheet);
  const end = addMinutes(start, 75).toISOString();
  return {
    ...draft,
    status: 'finished',
    segments: [{ start, end }],
    details: {
      ...draft.details,
      areaTreatedAc: sheet.fieldSizeAc,
      crop: 'Soybeans',
      targetPest: 'Waterhemp',
      customerName: 'Miller Farms',
      customerAddress: '100 County Road',
      applicatorName: 'Dana Reyes',
      licenseNumber: 'IA 04512',
      equipment: 'Pull-type, 90 ft boom',
      nozzle: 'AIXR 11004',
      reentryIntervalHours: '12',
      preharvestIntervalDays: '60',
      ...details,
    },
    weatherSnapshots: [{ ...TEST_FORECAST, id: generateId(), takenAt: start, validAt: start }],
    createdAt: start,
    updatedAt: end,
    ...overrides,
  };
}

/** A `catalogResult` one version above the bundled catalog. Few products keep the test fast. */
export function createCatalogUpdate(overrides: Partial<Catalog> = {}) {
  const { catalogVersion, precautions } = loadBundledCatalog();
  const products = getCatalogProducts('Select Max', 'Enlist One', 'Induce');
  return {
    kind: 'success' as const,
    data: { catalogVersion: catalogVersion + 1, products, precautions, ...overrides },
  };
}

/** A device whose store account owns the weather entitlement. */
export function createEntitledDevice() {
  const device = createFakeDevice();
  device.billing.entitlementResult = { kind: 'owned', purchaseRef: 'purchase-1' };
  return device;
}
