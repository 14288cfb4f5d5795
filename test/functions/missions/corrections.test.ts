import { randomUUID } from 'node:crypto';
import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import type { Mission, Photo } from '@/domain';
import { buildInspection, buildPhoto, buildRequiredPhotos } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createEventIds, readEvents } from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

describe('correctOdometer', () => {
  /** The departure reads 500,000 km for 50,000, and the arrival inspection is ready. */
  async function storeMistypedMission(): Promise<Mission> {
    const owner = { missionId: randomUUID(), ownerId: company.driver.id };
    const departure = buildInspection({ ...owner, odometerKm: 500_000 });
    const arrival = buildInspection({ ...owner, kind: 'arrival' });
    await storeDocuments('inspections', [departure, arrival]);
    await storeDocuments('photos', buildRequiredPhotos(arrival));
    return storeMission(company, {
      id: owner.missionId,
      status: 'in_transit',
      departureInspectionId: departure.id,
    });
  }

  function correctDeparture(mission: Mission, odometerKm: number, user = company.dispatcher) {
    const correction = { inspectionKind: 'departure', odometerKm, reason: 'Mistyped.' } as const;
    return user.call('correctOdometer', { ...createEventIds(mission), ...correction });
  }

  test('records both readings and the reason', async () => {
    const mission = await storeMistypedMission();

    await correctDeparture(mission, 50_000);

    expect(await readEvents(mission)).toMatchObject([
      { previousOdometerKm: 500_000, odometerKm: 50_000, reason: 'Mistyped.' },
    ]);
  });

  test('stores a retry with another reading in place of its first attempt', async () => {
    const mission = await storeMistypedMission();
    const input = {
      ...createEventIds(mission),
      inspectionKind: 'departure',
      reason: 'Mistyped.',
    } as const;
    await company.dispatcher.call('correctOdometer', {
      ...input,
      attemptNumber: 1,
      odometerKm: 5000,
    });

    await company.dispatcher.call('correctOdometer', {
      ...input,
      attemptNumber: 2,
      odometerKm: 50_000,
    });

    expect(await readEvents(mission)).toMatchObject([
      { previousOdometerKm: 500_000, odometerKm: 50_000 },
    ]);
  });

  test('leaves the locked inspection unchanged', async () => {
    const mission = await storeMistypedMission();

    await correctDeparture(mission, 50_000);

    const inspection = await readStoredDocument('inspections', mission.departureInspectionId!);
    expect(inspection?.odometerKm).toBe(500_000);
  });

  test('unblocks a delivery that the mistyped reading refused', async () => {
    const mission = await storeMistypedMission();
    const sendDelivery = () => sendTransition(company.driver, mission, { action: 'deliver' });
    await expect(sendDelivery()).rejects.toMatchObject({ code: 'odometer_below_departure' });

    await correctDeparture(mission, 50_000);

    await expect(sendDelivery()).resolves.toBeNull();
  });

  test('refuses a departure above the locked arrival', async () => {
    const mission = await advanceMission(company, 'delivered', { shouldUploadPhotos: false });
    const result = correctDeparture(mission, 90_000);
    await expect(result).rejects.toMatchObject({ code: 'odometer_above_arrival' });
  });

  test('refuses the driver', async () => {
    const result = correctDeparture(await storeMistypedMission(), 50_000, company.driver);
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('markPhotosFailed', () => {
  async function storePhoto(missionId: string, uploadState: Photo['uploadState']) {
    const photo = buildPhoto({ id: randomUUID(), missionId, uploadState });
    await storeDocuments('photos', [photo]);
    return photo.id;
  }

  function markPhotos(mission: Mission, photoIds: string[], user = company.dispatcher) {
    return user.call('markPhotosFailed', { ...createEventIds(mission), photoIds, reason: 'Lost.' });
  }

  test('marks a pending photo', async () => {
    const mission = await storeMission(company);
    const photoId = await storePhoto(mission.id, 'pending');

    await markPhotos(mission, [photoId]);

    expect(await readStoredDocument('photos', photoId)).toMatchObject({ uploadState: 'failed' });
  });

  test('skips a photo that has uploaded meanwhile', async () => {
    const mission = await storeMission(company);
    const pendingId = await storePhoto(mission.id, 'pending');
    const uploadedId = await storePhoto(mission.id, 'uploaded');

    await markPhotos(mission, [pendingId, uploadedId]);

    expect(await readEvents(mission)).toMatchObject([{ photoIds: [pendingId] }]);
  });

  test('refuses another mission’s photo', async () => {
    const mission = await storeMission(company);
    const result = markPhotos(mission, [await storePhoto(randomUUID(), 'pending')]);
    await expect(result).rejects.toMatchObject({ code: 'photos_not_pending' });
  });

  test('refuses the driver', async () => {
    const mission = await storeMission(company);
    const result = markPhotos(mission, [await storePhoto(mission.id, 'pending')], company.driver);
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
