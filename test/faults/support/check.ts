import * as fc from 'fast-check';

const RUNS = Number(process.env.FAULT_RUNS ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1_000;

if (!Number.isInteger(RUNS) || RUNS < 1) throw new Error('FAULT_RUNS must be 1 or more');

jest.setTimeout(Math.max(RUNS, 100) * TIMEOUT_PER_RUN_MS);

/** Runs `assert` on random values. A failure prints the smallest value that still fails. */
export function forAny(arbitrary, assert) {
  const property = fc.asyncProperty(arbitrary, async (value) => {
    await assert(value);
  });
  return fc.assert(property, { numRuns: RUNS, seed: SEED, includeErrorInReport: true });
}
