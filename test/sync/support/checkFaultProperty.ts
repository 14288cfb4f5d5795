import fc from 'fast-check';
import { CONFLICTS, type ConflictName } from './conflicts';
import { REQUEST_FAULTS } from './createFaultyNetwork';
import { createMissionSteps } from './missionScript';
import { runScenario, type Scenario } from './runScenario';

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
  afterEachRun?: () => Promise<void>;
}

/**
 * Runs `runCount` missions under the faults and conflicts that `seed` generates, and resolves to
 * how each ended. It rejects if one breaks a check of `assertMissionOutcome`.
 */
export async function checkFaultProperty({ runCount, seed, afterEachRun }: FaultOptions) {
  const outcomes: Awaited<ReturnType<typeof runScenario>>[] = [];
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    outcomes.push(await runScenario(scenario));
    await afterEachRun?.();
  });
  // Shrinking would repeat a whole mission hundreds of times.
  await fc.assert(property, { numRuns: runCount, seed, endOnFailure: true, unbiased: true });
  return outcomes;
}
