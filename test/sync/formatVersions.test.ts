import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import type { Mission } from '@/domain';
import { transitionMission } from '@/src/sync/actions';
import { selectDraft, selectOutbox } from '@/src/sync/outbox/outboxSelectors';
import version1Phone from '../fixtures/v1/driverPhone.json';
import version2Phone from '../fixtures/v2/driverPhone.json';
import { createTestCompany, storeMission } from '../support/emulator/createTestCompany';
import { createDeviceServices } from './support/createDeviceServices';
import { createEmulatorPhone, type EmulatorPhone } from './support/createEmulatorPhone';

// Each fixture is a phone that ran a mission offline as far as the signatures. Every later release
// must open it unchanged.

type PhoneFixture = Record<'files' | 'storage', Record<string, string>>;

function loadFixtureDisk(fixture: PhoneFixture, { id, driverId, logisticsOrgId }: Mission) {
  const replaceIds = (text: string) =>
    text
      .replaceAll('mission-1', id)
      .replaceAll('driver-1', driverId!)
      .replaceAll('logistics-org', logisticsOrgId);
  const disk = createDeviceServices();
  for (const [key, value] of Object.entries(fixture.storage)) {
    disk.storage.values.set(replaceIds(key), replaceIds(value));
  }
  for (const [fileName, photoName] of Object.entries(fixture.files)) {
    disk.fileStore.files.set(fileName, getSamplePhotoFile(photoName as SamplePhotoName));
  }
  return disk;
}

describe.each([
  { version: 1, fixture: version1Phone, eventCount: 1, signatureCount: 2, heldTitles: [] },
  {
    version: 2,
    fixture: version2Phone,
    eventCount: 3,
    signatureCount: 3,
    heldTitles: ['Confirm pickup'],
  },
])('a version $version phone', ({ fixture, eventCount, signatureCount, heldTitles }) => {
  let phone: EmulatorPhone;
  let missionId: string;

  beforeAll(async () => {
    const company = await createTestCompany();
    const mission = await storeMission(company, { status: 'assigned' });
    missionId = mission.id;
    phone = await createEmulatorPhone(company, loadFixtureDisk(fixture, mission));
    await phone.runQueues();
  });
  afterAll(() => void phone.stopApp());

  test('has no unreadable entry', () => {
    expect(selectOutbox(phone.getState()).unreadableCount).toBe(0);
  });

  test('has its queued transitions applied', async () => {
    expect(await readStoredDocument('missions', missionId)).toMatchObject({ status: 'delivered' });
  });

  test('uploads every queued photo', async () => {
    const photos = await readStoredDocuments('photos', 'missionId', missionId);

    expect(photos.map((photo) => photo.uploadState)).toEqual(Array(21).fill('uploaded'));
  });

  test.each([
    [1, 'expenses'],
    [2, 'inspections'],
    [eventCount, 'missionEvents'],
    [signatureCount, 'signatures'],
    [12, 'trackPoints'],
  ] as const)('sends %i of %s', async (expectedCount, collection) => {
    expect(await readStoredDocuments(collection, 'missionId', missionId)).toHaveLength(
      expectedCount,
    );
  });

  test('keeps the transitions that wait for a dispatcher', () => {
    const heldItems = phone.getQueueItems().filter(({ state }) => state === 'held');

    expect(heldItems.map(({ title }) => title)).toEqual(heldTitles);
  });

  test('keeps the input of its unfinished form', () => {
    const draft = selectDraft(phone.getState(), { missionId, name: 'expense/new' });

    expect(draft?.values).toEqual({ amount: '24,9' });
  });

  test('completes its mission', async () => {
    phone.dispatch(transitionMission(missionId, 'complete'));
    await phone.runQueues();

    expect(await readStoredDocument('missions', missionId)).toMatchObject({ status: 'completed' });
  });
});
