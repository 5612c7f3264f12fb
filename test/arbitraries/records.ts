import * as fc from 'fast-check';

import { completeStep, createLoadProgress } from '../../src/services/loads/loadProgress';
import { copySheetToLog } from '../../src/services/logs/createLog';
import type { Log } from '../../src/services/logs/logSchema';
import { createLog, createRunningLog, createWeatherSnapshot } from '../factories/logs';
import { createSheet } from '../factories/sheets';
import { createDecimalTextArbitrary, planArbitrary } from './sheets';

const idArbitrary = fc.noBias(fc.uuid({ version: 7 }));

export const nameArbitrary = fc
  .string({ unit: 'grapheme', maxLength: 10 })
  .map((text) => text.trim());

export const sheetArbitrary = fc
  .tuple(idArbitrary, planArbitrary)
  .map(([id, plan]) => createSheet({ ...plan, id }));

const weatherArbitrary = fc
  .record({
    id: idArbitrary,
    windSpeedMph: fc.double({ min: 0, max: 200, noNaN: true }),
    windDirDeg: fc.option(fc.nat(359)),
    tempF: fc.integer({ min: -76, max: 140 }),
  })
  .map(createWeatherSnapshot);

const logOverridesArbitrary = fc.record({
  id: idArbitrary,
  notes: fc.string({ unit: 'binary' }),
  weatherSnapshots: fc.array(weatherArbitrary, { maxLength: 3 }),
  details: fc.record({
    customerName: nameArbitrary,
    areaTreatedAc: fc.option(createDecimalTextArbitrary(0.001, 100_000)),
    reentryIntervalHours: fc.option(createDecimalTextArbitrary(0, 2400)),
  }),
});

const inactiveStateArbitrary = fc.constantFrom<Partial<Log>>(
  { status: 'finished' },
  { status: 'finished', deletedAt: '2026-06-11T07:00:00.000-05:00' },
  { status: 'draft', segments: [] },
);

export const inactiveLogArbitrary = fc
  .tuple(logOverridesArbitrary, inactiveStateArbitrary, fc.option(sheetArbitrary))
  .map(([overrides, state, sheet]) => copySheetToLog(createLog({ ...overrides, ...state }), sheet));

export const runningLogArbitrary = fc
  .tuple(logOverridesArbitrary, sheetArbitrary)
  .map(([overrides, sheet]) => {
    const loadProgress = completeStep(createLoadProgress(sheet));
    return copySheetToLog(createRunningLog({ ...overrides, loadProgress }), sheet);
  });
