import { parseArgs } from 'node:util';
import { setLogLevel } from 'firebase/app';
import { z } from 'zod';
import { withEmulators } from '@/dev/emulators/withEmulators';
import { runScript } from '@/dev/scripts/support/runScript';
import { ScriptError } from '@/dev/scripts/support/ScriptError';
import { clearDatabase } from '../support/emulator/clearDatabase';
import { checkFaultProperty } from './support/checkFaultProperty';

const optionsSchema = z.object({
  runs: z.coerce.number().int().min(1).default(200),
  seed: z.coerce.number().int().default(1),
});

runScript(async () => {
  const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
  const options = optionsSchema.safeParse(values).data;
  if (!options) throw new ScriptError('Usage: npm run test:faults -- [--runs N] [--seed S]');
  const { runs: runCount, seed } = options;

  // The SDK logs each refusal of a delayed request.
  setLogLevel('silent');
  console.log(`Running ${runCount} missions with seed ${seed}…`);
  const outcomes = await withEmulators(() =>
    checkFaultProperty({ runCount, seed, afterEachRun: clearDatabase }),
  );
  const countRuns = (key: keyof (typeof outcomes)[number]) =>
    outcomes.filter((outcome) => outcome[key]).length;
  console.log(
    `All passed: ${countRuns('hasConflict')} with a conflict, ${countRuns('hasCustodyReport')} with a custody report, ${countRuns('isCompleted')} completed.`,
  );
  return 0;
});
