import assert from 'node:assert/strict';
import { adminFirestore, readStoredDocument } from '@/dev/emulators/adminDatabase';
import { isSamePlace, type CollectionName, type Mission } from '@/domain';
import type { DriverAction } from '@/src/sync/outbox/command';
import type { TestCompany } from '@/test/support/emulator/createTestCompany';
import { readEmailLogs } from '@/test/support/emulator/readInbox';
import type { ExpectedRecords } from './missionScript';

const DRIVER_ACTIONS = ['accept', 'pick_up', 'start', 'deliver', 'complete'];

/** What the driver did on the phone. */
export interface DriverLog {
  missionId: string;
  records: ExpectedRecords;
  fixTimes: number[];
  /** By action, the mission that was on the driver's screen. */
  seenMissions: Partial<Record<DriverAction, Mission>>;
}

/** Compares as JSON, because Jest and the Admin SDK create arrays in different realms. */
function assertSameItems(actual: unknown[], expected: unknown[]): void {
  assert.equal(
    JSON.stringify(actual.toSorted(), null, 1),
    JSON.stringify(expected.toSorted(), null, 1),
  );
}

/** Reads as the dispatcher, through the rules, so that a hidden record counts as a lost one. */
async function assertRecordsArrivedOnce(
  { dispatcher }: TestCompany,
  log: DriverLog,
): Promise<void> {
  const readRecords = <Name extends CollectionName>(collection: Name) =>
    dispatcher.readDocuments({
      collection,
      filters: [['missionId', '==', log.missionId]],
      limit: 500,
    });
  const [events, expenses, inspections, photos, points, signatures] = await Promise.all([
    readRecords('missionEvents'),
    readRecords('expenses'),
    readRecords('inspections'),
    readRecords('photos'),
    readRecords('trackPoints'),
    readRecords('signatures'),
  ]);
  const actual = [
    ...events
      .filter(({ type }) => type === 'arrived' || type === 'problem_reported')
      .map(({ type }) => `event ${type}`),
    ...expenses.map(({ amountCents }) => `expense ${amountCents}`),
    ...inspections.map(
      ({ kind, odometerKm, notes }) => `inspection ${kind} ${odometerKm} ${notes}`,
    ),
    ...photos.map(({ angle, uploadState, sha256 }) => `photo ${angle} ${uploadState} ${sha256}`),
    ...signatures.map(({ role }) => `signature ${role}`),
    ...points.map(({ recordedAt }) => recordedAt),
  ];
  assertSameItems(actual, [...Object.values(log.records).filter(Boolean), ...log.fixTimes]);
}

function assertTransitionsInOrder({ statusHistory }: Mission): void {
  const actions = statusHistory
    .map(({ action }) => action)
    .filter((action) => DRIVER_ACTIONS.includes(action));
  assert.equal(actions.join(), DRIVER_ACTIONS.slice(0, actions.length).join());
}

function assertPickupIsKnown(mission: Mission, driverId: string): void {
  const isOnMission = mission.statusHistory.some(({ action }) => action === 'pick_up');
  const isReported = mission.custodyReports.some((report) => report.driverId === driverId);
  assert.ok(
    isOnMission || isReported,
    'The pickup is neither on the mission nor in a custody report.',
  );
}

function assertDriverSawRequest(
  { vehicleId, pickup, drop }: Mission,
  { seenMissions }: DriverLog,
): void {
  assert.equal(vehicleId, seenMissions.pick_up?.vehicleId);
  assert.ok(isSamePlace(pickup, seenMissions.pick_up!.pickup), 'The driver saw another pickup.');
  assert.ok(isSamePlace(drop, seenMissions.deliver!.drop), 'The driver saw another drop-off.');
}

/** The faults repeat the driver's transitions. A restored assignment announces its status again. */
async function assertOneEmailPerStatus({ id, statusHistory }: Mission, toEmail: string) {
  const statuses = ['accepted', 'picked_up', 'in_transit', 'delivered', 'completed'];
  const emails = await readEmailLogs('missionId', id);
  assertSameItems(
    emails
      .filter((email) => email.toEmail === toEmail && statuses.includes(email.event))
      .map(({ event }) => event),
    statusHistory
      .filter(
        ({ action, status }, index) =>
          action === 'restore' || status !== statusHistory[index - 1]?.status,
      )
      .map(({ status }) => status)
      .filter((status) => statuses.includes(status)),
  );
}

/** The completion is the mission's last write, which gives its commit time. */
async function assertUploadsPrecededCompletion(missionId: string): Promise<void> {
  const completedAt = (await adminFirestore.doc(`missions/${missionId}`).get()).updateTime!;
  const photos = await adminFirestore
    .collection('photos')
    .where('missionId', '==', missionId)
    .get();
  for (const photo of photos.docs) {
    assert.ok(photo.updateTime < completedAt, `Photo ${photo.id} changed after completion.`);
  }
}

/** Only a conflict that still stands, by taking the mission from the driver, may leave it open. */
function assertCompletedUnlessStopped(
  mission: Mission,
  driverId: string,
  hasConflict: boolean,
): void {
  const isTakenAway = mission.status === 'cancelled' || mission.driverId !== driverId;
  const isStopped = hasConflict && (isTakenAway || mission.flags.includes('driver_removed'));
  assert.ok(
    mission.status === 'completed' || isStopped,
    `The mission is stuck at ${mission.status}.`,
  );
}

export async function assertMissionOutcome(
  company: TestCompany,
  log: DriverLog,
  hasConflict: boolean,
): Promise<Mission> {
  const mission = (await readStoredDocument('missions', log.missionId))!;
  assertTransitionsInOrder(mission);
  assertCompletedUnlessStopped(mission, company.driver.id, hasConflict);
  if (log.seenMissions.pick_up) assertPickupIsKnown(mission, company.driver.id);
  await assertRecordsArrivedOnce(company, log);
  await assertOneEmailPerStatus(mission, company.clientAdmin.email);
  if (mission.status === 'completed') {
    assertDriverSawRequest(mission, log);
    await assertUploadsPrecededCompletion(mission.id);
  }
  return mission;
}
