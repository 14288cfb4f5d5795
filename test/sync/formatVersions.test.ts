import { randomUUID } from 'node:crypto';
import {
  adminFirestore,
  readStoredDocument,
  readStoredDocuments,
} from '@/dev/emulators/adminDatabase';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import { waitUntil } from '@/dev/waitUntil';
import type { Mission } from '@/domain';
import { transitionMission } from '@/src/sync/actions';
import { selectDraft, selectOutbox } from '@/src/sync/outbox/outboxSelectors';
import version1Phone from '../fixtures/v1/driverPhone.json';
import version2Phone from '../fixtures/v2/driverPhone.json';
import { restoreServerDocuments } from '../functions/formatVersions/restoreServerDocuments';
import { getCurrentPeriod } from '../functions/missions/missionFixtures';
import { buildVehicle } from '../support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import { readInvoice } from '../support/emulator/invoiceFixtures';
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

/** Restores the version 1 company, with the assigned mission exactly as its phone cached it. */
async function arrangeVersion1Server() {
  const { dispatcher, driver, client, collections, getId } = await restoreServerDocuments();
  const company: TestCompany = {
    dispatcher,
    driver,
    client,
    clientAdmin: client,
    logisticsOrg: (await readStoredDocument('organizations', getId('logistics-org')))!,
    clientOrg: (await readStoredDocument('organizations', getId('client-org')))!,
    fleet: (await readStoredDocument('fleets', getId('fleet')))!,
    vehicle: buildVehicle({ id: getId('vehicle') }),
  };
  const cacheEntry =
    version1Phone.storage['v1/users/driver-1/queries/{"collection":"missions","id":"mission-1"}'];
  const [cachedMission] = (JSON.parse(cacheEntry) as { documents: [object] }).documents;
  const id = randomUUID();

  await adminFirestore
    .doc(`missionPrices/${id}`)
    .set({ ...collections.missionPrices![getId('delivered-mission')], id });
  await adminFirestore.doc(`missions/${id}`).set({
    ...cachedMission,
    id,
    logisticsOrgId: company.logisticsOrg.id,
    clientOrgId: company.clientOrg.id,
    fleetId: company.fleet.id,
    vehicleId: company.vehicle.id,
    driverId: driver.id,
    driverIds: [driver.id],
  });
  return { company, mission: (await readStoredDocument('missions', id))! };
}

async function arrangeCurrentServer() {
  const company = await createTestCompany();
  return { company, mission: await storeMission(company, { status: 'assigned' }) };
}

describe.each([
  {
    version: 1,
    fixture: version1Phone,
    arrangeServer: arrangeVersion1Server,
    eventCount: 1,
    signatureCount: 2,
    heldTitles: [],
  },
  {
    version: 2,
    fixture: version2Phone,
    arrangeServer: arrangeCurrentServer,
    eventCount: 3,
    signatureCount: 3,
    heldTitles: ['Confirm pickup'],
  },
])(
  'a version $version phone',
  ({ fixture, arrangeServer, eventCount, signatureCount, heldTitles }) => {
    let company: TestCompany;
    let phone: EmulatorPhone;
    let missionId: string;

    beforeAll(async () => {
      const server = await arrangeServer();
      company = server.company;
      missionId = server.mission.id;
      phone = await createEmulatorPhone(company, loadFixtureDisk(fixture, server.mission));
      await phone.runQueues();
    });
    afterAll(() => void phone.stopApp());

    test('has no unreadable entry', () => {
      expect(selectOutbox(phone.getState()).unreadableCount).toBe(0);
    });

    test('has its queued transitions applied', async () => {
      expect(await readStoredDocument('missions', missionId)).toMatchObject({
        status: 'delivered',
      });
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

      expect(await readStoredDocument('missions', missionId)).toMatchObject({
        status: 'completed',
      });
    });

    test('then has its fee and its queued expense on an issued invoice', async () => {
      const { dispatcher, logisticsOrg } = company;
      // An invoice finds an expense only after its trigger has run.
      await waitUntil(async () => {
        const expenses = await adminFirestore
          .collection('expenses')
          .where('missionId', '==', missionId)
          .get();
        return expenses.docs.every((expense) => expense.get('logisticsOrgId') !== undefined);
      });

      const { invoiceIds } = await dispatcher.call('generateInvoices', {
        logisticsOrgId: logisticsOrg.id,
        ...getCurrentPeriod(),
      });
      await dispatcher.call('issueInvoice', { invoiceId: invoiceIds[0]! });

      const { status, lines } = await readInvoice(invoiceIds[0]!);
      const ownLines = lines.filter((line) => 'missionId' in line && line.missionId === missionId);
      expect(status).toBe('issued');
      expect(ownLines.map(({ amountCents }) => amountCents)).toEqual([15_000, 650]);
    });
  },
);
