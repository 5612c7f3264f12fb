import { assert, type IRawProperty } from 'fast-check';

const SEED = 20_260_610;

/** Checks `property` with a fixed seed, so that a failure repeats on every machine. */
export function assertProperty<Values>(property: IRawProperty<Values>, runCount = 500) {
  return assert(property, { seed: SEED, numRuns: runCount });
}
