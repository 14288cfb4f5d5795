import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import type { Mission } from '@/domain';
import { selectDraft, selectOutbox } from '@/src/sync/outbox/outboxSelectors';
import fixture from '../fixtures/v1/driverPhone.json';
import { createTestCompany, storeMission } from '../support/emulator/createTestCompany';
import { createDeviceServices } from './support/createDeviceServices';
import { createEmulatorPhone, type EmulatorPhone } from './support/createEmulatorPhone';

// The fixture is a phone that ran a mission offline as far as the signatures. Every later release
// must open it unchanged.

function loadFixtureDisk({ id, driverId, logisticsOrgId }: Mission) {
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

let phone: EmulatorPhone;
let missionId: string;

beforeAll(async () => {
  const company = await createTestCompany();
  const mission = await storeMission(company, { status: 'assigned' });
  missionId = mission.id;
  phone = await createEmulatorPhone(company, loadFixtureDisk(mission));
  await phone.runQueues();
});
afterAll(() => void phone.stopApp());

test('every stored entry is readable', () => {
  expect(selectOutbox(phone.getState()).unreadableCount).toBe(0);
});

test('the queued transitions are applied', async () => {
  expect(await readStoredDocument('missions', missionId)).toMatchObject({ status: 'delivered' });
});

test('every queued photo is uploaded', async () => {
  const photos = await readStoredDocuments('photos', 'missionId', missionId);

  expect(photos.map((photo) => photo.uploadState)).toEqual(Array(21).fill('uploaded'));
});

test.each([
  [1, 'expenses'],
  [2, 'inspections'],
  [1, 'missionEvents'],
  [2, 'signatures'],
  [12, 'trackPoints'],
] as const)('the server receives %i of %s', async (expectedCount, collection) => {
  expect(await readStoredDocuments(collection, 'missionId', missionId)).toHaveLength(expectedCount);
});

test('the unfinished form keeps its input', () => {
  const draft = selectDraft(phone.getState(), { missionId, name: 'expense/new' });

  expect(draft?.values).toEqual({ amount: '24,9' });
});
