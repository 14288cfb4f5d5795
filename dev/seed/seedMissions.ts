import { randomUUID } from 'node:crypto';
import { getMissionProgressId, MINUTE_MS } from '@/domain';
import { backdateEvent, backdateLastChange } from './backdate';
import { recordPhotos } from './missions/recordPhotos';
import { recordTrack } from './missions/recordTrack';
import { continueMission, type MissionUsers } from './missions/runMission';
import { readMission, sendTransition } from './missions/sendTransition';
import { getMissionSchedule, toMissionRequest, type SampleMission } from './samples/sampleMission';
import { signInOnce } from './signInOnce';
import { planTrip } from './trips/planTrip';

const DECLINE_DELAY_MS = 12 * MINUTE_MS;
const BREAKDOWN_DELAY_MS = 15 * MINUTE_MS;

interface MissionRun {
  id: string;
  sample: SampleMission;
  users: MissionUsers;
}

async function requestMission(sample: SampleMission): Promise<MissionRun> {
  const { client } = sample.vehicle.fleet;
  const users = {
    requester: await signInOnce(client.requester),
    dispatcher: await signInOnce(client.dispatcher),
    // A sample without a driver never reaches a step that uses one.
    driver: await signInOnce(sample.driver ?? client.dispatcher),
  };
  const id = randomUUID();
  await users.requester.functions.call('createMission', { id, request: toMissionRequest(sample) });
  await backdateLastChange(await readMission(users.requester, id), sample.requestedAt);
  return { id, sample, users };
}

async function recordCurrentStep(
  { id: missionId, users: { driver } }: MissionRun,
  currentStep: number,
) {
  const id = getMissionProgressId(missionId, driver.id);
  const fields = { id, missionId, ownerId: driver.id, currentStep };
  await driver.database.writeDocuments([{ collection: 'missionProgress', id, fields }]);
}

async function declineOffer({ id, users }: MissionRun, reason: string): Promise<void> {
  const offer = await readMission(users.driver, id);
  await sendTransition(users.driver, offer, { action: 'decline', reason });
  const declinedMission = await readMission(users.dispatcher, id);
  await backdateLastChange(declinedMission, offer.updatedAt + DECLINE_DELAY_MS);
}

async function reportBreakdown({ id, sample, users }: MissionRun, note: string) {
  const { driver } = users;
  const eventId = randomUUID();
  const occurredAt = sample.earliestPickup + BREAKDOWN_DELAY_MS;
  const problemType = 'breakdown';
  await driver.functions.call('reportProblem', {
    missionId: id,
    eventId,
    problemType,
    note,
    occurredAt,
  });
  await backdateEvent(eventId, occurredAt);
  const context = { driver, mission: await readMission(driver, id), occurredAt };
  await recordPhotos(context, [{ missionEventId: eventId, angle: 'problem', sample: 'dashboard' }]);
}

async function reportArrival({ id: missionId, sample, users }: MissionRun): Promise<void> {
  const eventId = randomUUID();
  const { earliestPickup: occurredAt, pickup: position } = sample;
  await users.driver.functions.call('reportArrival', {
    missionId,
    eventId,
    stopKind: 'pickup',
    position,
    occurredAt,
  });
  await backdateEvent(eventId, occurredAt);
}

async function runSchedule(run: MissionRun): Promise<void> {
  const { id, sample, users } = run;
  const odometer = {
    departureKm: sample.vehicle.odometerKm,
    drivenKm: planTrip(sample).distanceKm,
  };
  for (const { status, occurredAt } of getMissionSchedule(sample)) {
    const mission = await continueMission(users, id, { ...sample, status, occurredAt, odometer });
    await backdateLastChange(mission, occurredAt);
    if (status === 'accepted' && sample.delayMinutes) await reportArrival(run);
    if (status === sample.status) await recordTrack({ driver: users.driver, mission });
  }
  if (sample.currentStep) await recordCurrentStep(run, sample.currentStep);
  if (sample.declineReason) await declineOffer(run, sample.declineReason);
  if (sample.breakdownNote) await reportBreakdown(run, sample.breakdownNote);
}

/** `samples` must be sorted by `requestedAt`, because references follow the order of creation. */
export async function seedMissions(samples: readonly SampleMission[]): Promise<void> {
  const runs: MissionRun[] = [];
  for (const sample of samples) runs.push(await requestMission(sample));
  await Promise.all(runs.map(runSchedule));
}
