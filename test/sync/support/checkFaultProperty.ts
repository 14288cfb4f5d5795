import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { toAppErrorData, type Mission } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { assertMissionOutcome } from './assertMissionOutcome';
import { createEmulatorPhone, type EmulatorPhone } from './createEmulatorPhone';
import { REQUEST_FAULTS } from './createFaultyNetwork';
import { createMissionSteps, EXPECTED_PHOTOS, EXPECTED_RECORDS } from './missionScript';

const STEP_COUNT = createMissionSteps('', []).length;
const FAULTED_REQUEST_COUNT = 80;

/** What happens to the phone before one of the driver's steps. */
const disruptionArbitrary = fc.record({
  isNetworkConnected: fc.boolean(),
  /** The number of requests that the queues may start. */
  requestCount: fc.nat(6),
  shouldRestart: fc.constantFrom(false, false, true),
});

const scenarioArbitrary = fc.record({
  disruptions: fc.array(disruptionArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  faults: fc.array(
    fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.constantFrom(...REQUEST_FAULTS)),
    { minLength: FAULTED_REQUEST_COUNT, maxLength: FAULTED_REQUEST_COUNT },
  ),
  /** The client tries to cancel before the step with this index, if there is one. Step 0 accepts. */
  cancelIndex: fc.integer({ min: 1, max: 2 * STEP_COUNT }),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyDisruption(phone: EmulatorPhone, disruption: Scenario['disruptions'][number]) {
  const { isNetworkConnected, getRequestCount } = phone.network;
  const finalRequestCount = getRequestCount() + disruption.requestCount;
  isNetworkConnected.setValue(disruption.isNetworkConnected);
  if (disruption.isNetworkConnected)
    await phone.runQueues(() => getRequestCount() >= finalRequestCount);
  if (disruption.shouldRestart) await phone.restartApp();
}

/** Resolves to `false` if the server already has the pickup. */
async function tryToCancel({ client }: TestCompany, { id, assignmentId }: Mission) {
  const command = { missionId: id, assignmentId, commandId: randomUUID(), occurredAt: Date.now() };
  try {
    await client.call('transitionMission', { ...command, action: 'cancel' });
    return true;
  } catch (error) {
    if (toAppErrorData(error).code !== 'status_changed') throw error;
    return false;
  }
}

/** A delayed write can recreate a deleted record, which the phone then deletes again. */
function waitForRepeatedDeletions(phone: EmulatorPhone, missionId: string) {
  return phone.waitForSnapshot(async () => {
    const photos = await readStoredDocuments('photos', 'missionId', missionId);
    const expenses = await readStoredDocuments('expenses', 'missionId', missionId);
    return (
      photos.length <= EXPECTED_PHOTOS.length &&
      expenses.length <= EXPECTED_RECORDS.expenseAmounts.length
    );
  });
}

/** Runs one mission under `scenario`, checks the server, and resolves to its final status. */
export async function runScenario(scenario: Scenario) {
  const company = await createTestCompany();
  const phone = await createEmulatorPhone(company);
  const mission = await phone.receiveMission({ status: 'assigned' });
  const fixTimes: number[] = [];
  let isCancelled = false;
  try {
    phone.network.faults.push(...scenario.faults);
    for (const [index, step] of createMissionSteps(mission.id, fixTimes).entries()) {
      await applyDisruption(phone, scenario.disruptions[index % scenario.disruptions.length]!);
      if (index === scenario.cancelIndex) isCancelled = await tryToCancel(company, mission);
      await phone.dispatch(step);
    }

    phone.network.isNetworkConnected.setValue(true);
    await phone.runQueues();
    await phone.network.deliverDelayedRequests();
    phone.network.faults.length = 0;
    await waitForRepeatedDeletions(phone, mission.id);
  } finally {
    phone.stopApp();
  }
  const clientEmail = company.clientAdmin.email;
  await assertMissionOutcome({ missionId: mission.id, clientEmail, fixTimes, isCancelled });
  return isCancelled ? 'cancelled' : 'completed';
}

interface FaultOptions {
  runCount: number;
  seed: number;
  afterEachRun?: () => Promise<void>;
}

/**
 * Runs `runCount` missions under the faults that `seed` generates. Rejects if a record is lost or
 * duplicated, a transition is out of order, or a completion precedes an upload.
 */
export async function checkFaultProperty({ runCount, seed, afterEachRun }: FaultOptions) {
  const statusCounts = { completed: 0, cancelled: 0 };
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    statusCounts[await runScenario(scenario)] += 1;
    await afterEachRun?.();
  });
  // Shrinking would repeat a whole mission hundreds of times.
  await fc.assert(property, { numRuns: runCount, seed, endOnFailure: true, unbiased: true });
  return statusCounts;
}
