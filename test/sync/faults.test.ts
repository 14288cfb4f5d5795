import { MINUTE_MS } from '@/domain';
import { checkFaultProperty, runScenario } from './support/checkFaultProperty';

jest.setTimeout(5 * MINUTE_MS);

test('random restarts, outages and request faults lose and duplicate nothing', async () => {
  const { completed, cancelled } = await checkFaultProperty({ runCount: 3, seed: 1 });

  expect(completed + cancelled).toBe(3);
});

test('a mission run offline with a restart at every step completes after reconnection', async () => {
  const disruptions = [{ isNetworkConnected: false, requestCount: 0, shouldRestart: true }];

  const status = await runScenario({ disruptions, faults: [], cancelIndex: -1 });

  expect(status).toBe('completed');
});
