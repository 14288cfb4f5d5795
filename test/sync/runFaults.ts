import { parseArgs } from 'node:util';
import { setLogLevel } from 'firebase/app';
import { z } from 'zod';
import { withEmulators } from '@/dev/emulators/withEmulators';
import { runScript } from '@/dev/scripts/support/runScript';
import { ScriptError } from '@/dev/scripts/support/ScriptError';
import { clearDatabase } from '../support/emulator/clearDatabase';
import { generateScenarios } from './support/generateScenarios';
import { runScenario, type Scenario } from './support/runScenario';

const optionsSchema = z.object({
  runs: z.coerce.number().int().min(1).default(200),
  seed: z.coerce.number().int().default(1),
  /** The index of the first run, for repeating one that failed. */
  from: z.coerce.number().int().min(0).default(0),
});

/** Resolves to the number of runs that failed. */
async function runScenarios(scenarios: Scenario[], firstIndex: number): Promise<number> {
  const counts = { passed: 0, failed: 0, conflicts: 0, custodyReports: 0, completed: 0 };

  for (const [index, scenario] of [...scenarios.entries()].slice(firstIndex)) {
    try {
      const { hasConflict, hasCustodyReport, isCompleted } = await runScenario(scenario);
      counts.passed += 1;
      counts.conflicts += Number(hasConflict);
      counts.custodyReports += Number(hasCustodyReport);
      counts.completed += Number(isCompleted);
    } catch (error) {
      counts.failed += 1;
      console.error(
        `Run ${index} failed, with the conflict ${JSON.stringify(scenario.conflict)}:`,
        error,
      );
    }
    await clearDatabase();
    console.log(JSON.stringify(counts));
  }
  return counts.failed;
}

runScript(async () => {
  const { values } = parseArgs({
    options: { runs: { type: 'string' }, seed: { type: 'string' }, from: { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values).data;
  if (!options)
    throw new ScriptError('Usage: npm run test:faults -- [--runs N] [--seed S] [--from INDEX]');
  const { runs: runCount, seed, from: firstIndex } = options;

  // The SDK logs each refusal of a delayed request.
  setLogLevel('silent');
  console.log(`Running ${runCount} missions with seed ${seed}…`);
  const scenarios = generateScenarios({ runCount, seed });
  const failureCount = await withEmulators(() => runScenarios(scenarios, firstIndex));
  return failureCount > 0 ? 1 : 0;
});
