import fc from 'fast-check';
import { CONFLICTS, type ConflictName } from './conflicts';
import { REQUEST_FAULTS } from './createFaultyNetwork';
import { createMissionSteps } from './missionScript';
import type { Scenario } from './runScenario';

const STEP_COUNT = createMissionSteps('', []).length;
const FAULTED_REQUEST_COUNT = 80;

/** Half of the phones are rarely online, so that a conflict meets much unsent work. */
const disruptionsArbitrary = fc.constantFrom(2, 8).chain((offlineOdds) =>
  fc.array(
    fc.record({
      isNetworkConnected: fc.nat(offlineOdds - 1).map((value) => value === 0),
      requestCount: fc.nat(6),
      shouldRestart: fc.constantFrom(false, false, true),
    }),
    { minLength: STEP_COUNT, maxLength: STEP_COUNT },
  ),
);

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  disruptions: disruptionsArbitrary,
  faults: fc.array(
    fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.constantFrom(...REQUEST_FAULTS)),
    { minLength: FAULTED_REQUEST_COUNT, maxLength: FAULTED_REQUEST_COUNT },
  ),
  conflict: fc.option(
    fc.record({
      name: fc.constantFrom(...(Object.keys(CONFLICTS) as ConflictName[])),
      stepIndex: fc.nat(STEP_COUNT - 1),
      decision: fc.constantFrom('accept', 'keep'),
    }),
    { freq: 10 },
  ),
});

interface FaultOptions {
  runCount: number;
  seed: number;
}

/** The same `seed` gives the same scenarios, and a smaller `runCount` gives the first of them. */
export function generateScenarios({ runCount, seed }: FaultOptions): Scenario[] {
  return fc.sample(scenarioArbitrary, { numRuns: runCount, seed, unbiased: true });
}
