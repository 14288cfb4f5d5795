import { MINUTE_MS } from '@/domain';
import { generateScenarios } from './support/generateScenarios';
import { runScenario } from './support/runScenario';

jest.setTimeout(5 * MINUTE_MS);

const OFFLINE = { isNetworkConnected: false, requestCount: 0, shouldRestart: false };

test.each(generateScenarios({ runCount: 3, seed: 1 }))(
  'random restarts, outages, request faults and conflicts lose and duplicate nothing: run %#',
  async (scenario) => {
    await expect(runScenario(scenario)).resolves.toBeDefined();
  },
);

test('a mission run offline with a restart at every step completes after reconnection', async () => {
  const disruptions = [{ ...OFFLINE, shouldRestart: true }];

  const outcome = await runScenario({ disruptions, faults: [], conflict: null });

  expect(outcome.isCompleted).toBe(true);
});

test.each(['cancellation', 'reassignment', 'removal', 'vehicleEdit', 'dropEdit'] as const)(
  'a mission run offline across a %s completes once dispatch accepts the work',
  async (name) => {
    const conflict = { name, stepIndex: 0, decision: 'accept' } as const;

    const outcome = await runScenario({ disruptions: [OFFLINE], faults: [], conflict });

    expect(outcome).toMatchObject({ hasCustodyReport: true, isCompleted: true });
  },
);
