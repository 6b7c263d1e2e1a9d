import * as fc from 'fast-check';
import { historyArbitrary } from './histories';
import { INVARIANTS } from './invariants';
import { runHistory } from './runHistory';
import { CASE_DETECTORS } from './traces';

const RUN_PARAMETERS = {
  numRuns: Number(process.env.HISTORY_COUNT ?? 20),
  seed: Number(process.env.HISTORY_SEED ?? 1),
};
const CONCURRENT_RUN_COUNT = 4;
const RUN_TIMEOUT_MS = RUN_PARAMETERS.numRuns * 20_000;
// Shrinking runs further histories. At this limit it reports the smallest failure so far.
const PROPERTY_TIME_LIMIT_MS = RUN_PARAMETERS.numRuns * 2000;

jest.setTimeout(RUN_TIMEOUT_MS);

const histories = fc.sample(historyArbitrary, RUN_PARAMETERS);
const tracesByHistory = new Map();

/** Every property generates the same histories from the seed, so each history runs once. */
function getTrace(history) {
  const key = JSON.stringify(history);
  if (!tracesByHistory.has(key)) tracesByHistory.set(key, runHistory(history));
  return tracesByHistory.get(key);
}

beforeAll(async () => {
  const remainingHistories = histories.values();
  const workers = Array.from({ length: CONCURRENT_RUN_COUNT }, async () => {
    for (const history of remainingHistories) await getTrace(history);
  });
  await Promise.all(workers);
});

describe('in every history', () => {
  it.each(Object.entries(INVARIANTS))('%s', (title, assertInvariant) =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) =>
        assertInvariant(await getTrace(history)),
      ),
      {
        ...RUN_PARAMETERS,
        includeErrorInReport: true,
        interruptAfterTimeLimit: PROPERTY_TIME_LIMIT_MS,
        markInterruptAsFailure: true,
      },
    ),
  );
});

describe('the generated histories', () => {
  it.each(Object.entries(CASE_DETECTORS))('include %s', async (title, hasCase) => {
    const traces = await Promise.all(histories.map(getTrace));

    expect(traces.some(hasCase)).toBe(true);
  });
});
