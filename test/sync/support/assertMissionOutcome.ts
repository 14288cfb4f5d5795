import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  adminFirestore,
  readStoredDocument,
  readStoredDocuments,
} from '@/dev/emulators/adminDatabase';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import type { Mission } from '@/domain';
import { readEmailLogs } from '@/test/support/emulator/readInbox';
import { EXPECTED_PHOTOS, EXPECTED_RECORDS } from './missionScript';

const DRIVER_ACTIONS = ['accept', 'pick_up', 'start', 'deliver', 'complete'];

/** Compares as JSON, because Jest and the Admin SDK create arrays in different realms. */
function assertSameItems(actual: unknown[], expected: unknown[]): void {
  assert.equal(
    JSON.stringify(actual.toSorted(), null, 1),
    JSON.stringify(expected.toSorted(), null, 1),
  );
}

function hashSamplePhoto(name: SamplePhotoName): string {
  const bytes = readFileSync(fileURLToPath(getSamplePhotoFile(name).uri));
  return createHash('sha256').update(bytes).digest('hex');
}

async function assertRecordsArrivedOnce(missionId: string, fixTimes: number[]): Promise<void> {
  const [events, expenses, inspections, photos, points, signatures] = await Promise.all([
    readStoredDocuments('missionEvents', 'missionId', missionId),
    readStoredDocuments('expenses', 'missionId', missionId),
    readStoredDocuments('inspections', 'missionId', missionId),
    readStoredDocuments('photos', 'missionId', missionId),
    readStoredDocuments('trackPoints', 'missionId', missionId),
    readStoredDocuments('signatures', 'missionId', missionId),
  ]);
  const actual = {
    eventTypes: events.map((event) => event.type),
    expenseAmounts: expenses.map((expense) => expense.amountCents),
    inspections: inspections.map(({ kind, odometerKm, notes }) => `${kind} ${odometerKm} ${notes}`),
    signatureRoles: signatures.map((signature) => signature.role),
    photos: photos.map(({ angle, sha256 }) => `${angle} ${sha256}`),
    fixTimes: points.map((point) => point.recordedAt),
  };
  const expected = {
    ...EXPECTED_RECORDS,
    photos: EXPECTED_PHOTOS.map(([angle, name]) => `${angle} ${hashSamplePhoto(name)}`),
    fixTimes,
  };
  assertSameItems(Object.values(actual).flat(), Object.values(expected).flat());
}

async function assertOneEmailPerStatus({ id, statusHistory }: Mission, toEmail: string) {
  const emails = await readEmailLogs('missionId', id);
  assertSameItems(
    emails.filter((email) => email.toEmail === toEmail).map((email) => email.event),
    statusHistory.map((change) => change.status),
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

interface ExpectedOutcome {
  missionId: string;
  clientEmail: string;
  fixTimes: number[];
  isCancelled: boolean;
}

export async function assertMissionOutcome(expected: ExpectedOutcome): Promise<void> {
  const mission = (await readStoredDocument('missions', expected.missionId))!;
  const actions = mission.statusHistory.map((change) => change.action);
  const expectedActions = expected.isCancelled
    ? [...DRIVER_ACTIONS.slice(0, actions.length - 1), 'cancel']
    : DRIVER_ACTIONS;
  assert.equal(actions.join(), expectedActions.join());

  await assertRecordsArrivedOnce(mission.id, expected.fixTimes);
  await assertOneEmailPerStatus(mission, expected.clientEmail);
  if (!expected.isCancelled) await assertUploadsPrecededCompletion(mission.id);
}
