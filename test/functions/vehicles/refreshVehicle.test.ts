import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore, readStoredDocument } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import type { Vehicle } from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';

let company: TestCompany;

function waitForVehicle(predicate: (vehicle: Vehicle) => boolean): Promise<Vehicle> {
  return waitUntil(async () => {
    const vehicle = await readStoredDocument('vehicles', company.vehicle.id);
    return vehicle && predicate(vehicle) ? vehicle : undefined;
  });
}

describe('an open mission', () => {
  beforeEach(async () => {
    company = await createTestCompany();
  });

  test.each([
    ['requested', 'booked'],
    ['in_transit', 'in_transit'],
  ] as const)('that is %s makes its vehicle %s', async (status, state) => {
    await advanceMission(company, status);

    expect(await waitForVehicle((vehicle) => vehicle.state === state)).toMatchObject({
      openTransfer: { drop: { locality: 'Antwerp' } },
    });
  });

  test('of a version 1 vehicle is found by refreshVehicles', async () => {
    await storeMission(company, { status: 'requested' });
    await adminFirestore
      .doc(`vehicles/${company.vehicle.id}`)
      .update({ state: FieldValue.delete() });

    await company.client.call('refreshVehicles', { organizationId: company.clientOrg.id });

    expect(await waitForVehicle(({ state }) => Boolean(state))).toMatchObject({ state: 'booked' });
  });
});

describe('a completed mission', () => {
  let missionId: string;
  beforeAll(async () => {
    company = await createTestCompany();
    missionId = (await advanceMission(company, 'completed')).id;
  });

  test('leaves its vehicle parked at the drop-off', async () => {
    expect(await waitForVehicle(({ parking }) => parking !== null)).toMatchObject({
      state: 'parked',
      parking: { locality: 'Antwerp' },
    });
  });

  test('gives its vehicle a photo of less than 10 KB', async () => {
    const { lastPhoto } = await waitForVehicle((vehicle) => vehicle.lastPhoto !== null);

    expect(lastPhoto!.jpegBase64.length).toBeLessThan(10_000);
  });

  test('gives its vehicle the corrected arrival odometer', async () => {
    const { lastOdometerKm } = await waitForVehicle(({ parking }) => parking !== null);
    const odometerKm = lastOdometerKm! + 7;

    await company.dispatcher.call('correctOdometer', {
      missionId,
      eventId: randomUUID(),
      inspectionKind: 'arrival',
      odometerKm,
      reason: 'Typo',
    });

    expect(
      await waitForVehicle((vehicle) => vehicle.lastOdometerKm !== lastOdometerKm),
    ).toMatchObject({ lastOdometerKm: odometerKm });
  });
});
