import assert from 'node:assert/strict';
import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import {
  findOpenCustodyReport,
  hasUnacknowledgedChanges,
  toAppErrorData,
  type ErrorCode,
} from '@/domain';
import { acknowledgeChanges, transitionMission } from '@/src/sync/actions';
import { selectStoredMissions } from '@/src/sync/outbox/outboxSelectors';
import {
  readEmailRecipients,
  readStoredMission,
  settleCustody,
} from '@/test/functions/missions/missionFixtures';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { assertMissionOutcome, type DriverLog } from './assertMissionOutcome';
import { CONFLICTS, reinviteDriver, type ConflictName } from './conflicts';
import { createEmulatorPhone, type EmulatorPhone } from './createEmulatorPhone';
import type { RequestFault } from './createFaultyNetwork';
import { createMissionSteps, type MissionStep } from './missionScript';

/** What happens to the phone before one of the driver's steps. */
interface Disruption {
  isNetworkConnected: boolean;
  /** The number of requests that the queues may start. */
  requestCount: number;
  shouldRestart: boolean;
}

export interface Scenario {
  disruptions: Disruption[];
  faults: RequestFault[];
  conflict: {
    name: ConflictName;
    /** The conflict precedes the step with this index. Step 0 accepts the offer. */
    stepIndex: number;
    /** Whether the dispatcher then accepts the driver's work, and invites a removed driver again. */
    decision: 'accept' | 'keep';
  } | null;
}

interface Run {
  company: TestCompany;
  phone: EmulatorPhone;
  log: DriverLog;
  scenario: Scenario;
  isDriverRemoved: boolean;
  hasConflict: boolean;
}

/** The server refuses a conflict with one of these once the mission is too far along for it. */
const TOO_LATE_CODES: ErrorCode[] = ['status_changed', 'pickup_locked', 'mission_completed'];

async function applyDisruption(phone: EmulatorPhone, disruption: Disruption): Promise<void> {
  const { isNetworkConnected, getRequestCount } = phone.network;
  const finalRequestCount = getRequestCount() + disruption.requestCount;
  isNetworkConnected.setValue(disruption.isNetworkConnected);
  if (disruption.isNetworkConnected)
    await phone.runQueues(() => getRequestCount() >= finalRequestCount);
  if (disruption.shouldRestart) await phone.restartApp();
}

async function injectConflict(run: Run, name: ConflictName): Promise<void> {
  try {
    await CONFLICTS[name](run.company, await readStoredMission({ id: run.log.missionId }));
    run.hasConflict = true;
    run.isDriverRemoved = name === 'removal';
  } catch (error) {
    if (!TOO_LATE_CODES.includes(toAppErrorData(error).code)) throw error;
  }
}

/** Reconnects, and resolves once the phone has sent all it can and has the mission's last version. */
async function synchronizePhone({ phone, log, isDriverRemoved }: Run): Promise<void> {
  phone.network.isNetworkConnected.setValue(true);
  await phone.runQueues();
  await phone.waitForSnapshot(async () => {
    await phone.runQueues();
    const { updatedAt } = await readStoredMission({ id: log.missionId });
    const storedMission = selectStoredMissions(phone.getState())[log.missionId];
    if (!storedMission || isDriverRemoved) return !storedMission?.hasAccess && phone.isIdle();
    return (
      storedMission.hasAccess && storedMission.mission.updatedAt === updatedAt && phone.isIdle()
    );
  });
}

/** Acts as the dispatcher, until no custody report is open. */
async function settleConflict(run: Run): Promise<void> {
  const { company, log, scenario } = run;
  const decision = scenario.conflict?.decision ?? 'keep';
  await synchronizePhone(run);
  if (run.isDriverRemoved && decision === 'accept') {
    await reinviteDriver(company);
    run.isDriverRemoved = false;
    await synchronizePhone(run);
  }

  const mission = await readStoredMission({ id: log.missionId });
  const report = findOpenCustodyReport(mission);
  if (!report) return;
  assert.ok(
    mission.flags.includes('custody_reported'),
    'An open report does not flag its mission.',
  );
  const recipients = await readEmailRecipients(mission, 'custody_reported');
  assert.ok(recipients.includes(company.dispatcher.email), 'No dispatcher was told of the report.');
  await settleCustody(
    company.dispatcher,
    { ...mission, assignmentId: report.assignmentId },
    decision,
  );
  await settleConflict(run);
}

function isStopped({ phone, log }: Run): boolean {
  const driverMission = phone.getMission(log.missionId);
  return !driverMission || driverMission.interruption !== null;
}

/** Does what the screen asks first: it confirms a change, and accepts a repeated offer. */
async function runStep({ phone, log }: Run, step: MissionStep): Promise<void> {
  const { mission } = phone.getMission(log.missionId)!;
  if (mission.status === 'assigned') phone.dispatch(transitionMission(mission.id, 'accept'));
  else if (hasUnacknowledgedChanges(mission))
    phone.dispatch(acknowledgeChanges(mission, mission.revision));

  if (step.action) log.seenMissions[step.action] = mission;
  const errorCode = await phone.dispatch(step.run);
  assert.equal(errorCode ?? null, null);
  Object.assign(log.records, step.records);
}

/** A delayed write can recreate a deleted record, which the phone then deletes again. */
async function deliverDelayedRequests({ phone, log }: Run): Promise<void> {
  await phone.network.deliverDelayedRequests();
  phone.network.faults.length = 0;
  const expectedCount = Object.values(log.records).filter((text) =>
    text?.match(/^(photo|expense) /),
  ).length;
  await phone.waitForSnapshot(async () => {
    const photos = await readStoredDocuments('photos', 'missionId', log.missionId);
    const expenses = await readStoredDocuments('expenses', 'missionId', log.missionId);
    return photos.length + expenses.length <= expectedCount;
  });
}

async function runSteps(run: Run): Promise<void> {
  const { phone, log, scenario } = run;
  const { conflict, disruptions } = scenario;
  const steps = createMissionSteps(log.missionId, log.fixTimes);

  for (const [index, step] of steps.entries()) {
    await applyDisruption(phone, disruptions[index % disruptions.length]!);
    if (conflict?.stepIndex === index) await injectConflict(run, conflict.name);
    if (isStopped(run)) await settleConflict(run);
    if (isStopped(run)) return;
    await runStep(run, step);
  }
}

/** Runs one mission under `scenario`, checks the server, and resolves to how the run ended. */
export async function runScenario(scenario: Scenario) {
  const company = await createTestCompany();
  const phone = await createEmulatorPhone(company);
  const { id } = await phone.receiveMission({ status: 'assigned' });
  const log: DriverLog = { missionId: id, records: {}, fixTimes: [], seenMissions: {} };
  const run: Run = { company, phone, log, scenario, isDriverRemoved: false, hasConflict: false };
  try {
    phone.network.faults.push(...scenario.faults);
    await runSteps(run);
    await settleConflict(run);
    // A removed driver's phone reads no records, so it cannot notice one that a late write restored.
    if (!run.isDriverRemoved) await deliverDelayedRequests(run);
    const unsentItems = phone.getQueueItems().filter(({ state }) => state !== 'held');
    assert.equal(
      JSON.stringify(unsentItems.map(({ title, errorCode }) => [title, errorCode])),
      '[]',
    );
  } finally {
    phone.stopApp();
  }

  const mission = await assertMissionOutcome(company, log, run.hasConflict);
  return {
    isCompleted: mission.status === 'completed',
    hasConflict: run.hasConflict,
    hasCustodyReport: mission.custodyReports.length > 0,
  };
}
