import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import {
  queryArchivedVehicles,
  queryVehicleMissions,
  queryVehicles,
} from '@/src/store/queries/fleetQueries';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';

let company: TestCompany;
beforeAll(async () => {
  company = await createTestCompany();
});

async function addVehicle(plate: string | null, vin: string | null = null) {
  const input = {
    id: randomUUID(),
    fleetId: company.fleet.id,
    plate,
    vin,
    make: 'Ford',
    model: 'Puma',
  };
  await company.client.call('saveVehicle', input);
  return input;
}

async function searchPlates(searchText: string, fleetId: string | null = null) {
  const vehicles = await company.client.readDocuments(
    queryVehicles(company.fleet, { searchText, fleetId }),
  );
  return vehicles.map(({ plate }) => plate).sort();
}

test('searching kab123 finds both K AB 123 and KA B 123', async () => {
  await addVehicle('K AB 123');
  await addVehicle('KA B 123');

  expect(await searchPlates('kab123')).toEqual(['K AB 123', 'KA B 123']);
});

test('a plate that differs only in case and separators is refused', async () => {
  await addVehicle('HB-207-RC');

  await expect(addVehicle('hb207rc')).rejects.toMatchObject({
    code: 'vehicle_duplicate',
    field: 'plate',
  });
});

test('a VIN that another vehicle has is refused', async () => {
  await addVehicle('WOB-A 1', 'WVWZZZ1KZAW123456');

  await expect(addVehicle('WOB-A 2', 'wvwzzz1kzaw 123456')).rejects.toMatchObject({ field: 'vin' });
});

test('a replayed request stores one vehicle', async () => {
  const input = await addVehicle('RE-100-PL');

  await company.client.call('saveVehicle', input);

  expect(await searchPlates('re100')).toEqual(['RE-100-PL']);
});

test('an edit that is based on an earlier revision is refused', async () => {
  const input = await addVehicle('CF-100-AA');
  await company.clientAdmin.call('saveVehicle', { ...input, color: 'Red' });

  const saving = company.client.call('saveVehicle', { ...input, model: 'Kuga' });

  await expect(saving).rejects.toMatchObject({ code: 'revision_conflict' });
});

test('a corrected retry of an edit is stored as corrected', async () => {
  const edit = { ...(await addVehicle('CR-100-AA')), commandId: 'form-1' };
  await company.client.call('saveVehicle', { ...edit, model: 'Kugo', attemptNumber: 1 });

  await company.client.call('saveVehicle', { ...edit, model: 'Kuga', attemptNumber: 2 });

  expect(await readStoredDocument('vehicles', edit.id)).toMatchObject({ model: 'Kuga' });
});

test('an unchanged save keeps the revision', async () => {
  const input = await addVehicle('UN-100-AA');

  await company.clientAdmin.call('saveVehicle', input);

  expect(await readStoredDocument('vehicles', input.id)).toMatchObject({ revision: 0 });
});

test('a vehicle with only a VIN is found by its serial number', async () => {
  await addVehicle(null, 'VF1RJA00X67654321');

  expect(await searchPlates('654321')).toEqual([null]);
});

test('a vehicle with neither a plate nor a VIN is refused', async () => {
  await expect(addVehicle(null)).rejects.toMatchObject({ code: 'invalid_input', field: 'plate' });
});

test('a moved vehicle is listed under its new fleet', async () => {
  const input = await addVehicle('MV-100-AA');
  const fleetId = randomUUID();
  await company.clientAdmin.call('saveFleet', {
    id: fleetId,
    organizationId: company.clientOrg.id,
    name: 'Vans',
  });

  await company.clientAdmin.call('saveVehicle', { ...input, fleetId });

  expect(await searchPlates('', fleetId)).toEqual(['MV-100-AA']);
});

test('a vehicle cannot be moved into another organization', async () => {
  const other = await createTestCompany();

  const saving = other.clientAdmin.call('saveVehicle', {
    ...company.vehicle,
    fleetId: other.fleet.id,
  });

  await expect(saving).rejects.toMatchObject({ code: 'permission_denied' });
});

test('a member who is not an admin cannot edit a vehicle that someone else added', async () => {
  const saving = company.client.call('saveVehicle', { ...company.vehicle, make: 'Renault' });

  await expect(saving).rejects.toMatchObject({ code: 'permission_denied' });
});

test.each([
  ['accepted', 'ED-1-AC', 'Kuga'],
  ['picked_up', 'ED-1-PU', '308'],
] as const)(
  'after an edit, a mission that is %s shows %s as model %s',
  async (status, plate, model) => {
    const input = await addVehicle(plate);
    const mission = await storeMission(company, { status, vehicleId: input.id });

    await company.clientAdmin.call('saveVehicle', { ...input, model: 'Kuga' });

    expect(await readStoredDocument('missions', mission.id)).toMatchObject({ vehicle: { model } });
  },
);

test('an archived vehicle moves from the fleet list to the archive', async () => {
  const { id } = await addVehicle('AR-100-CH');

  await company.clientAdmin.call('setVehicleArchived', { vehicleId: id, isArchived: true });

  expect(await searchPlates('ar100')).toEqual([]);
  expect(await company.client.readDocuments(queryArchivedVehicles(company.fleet))).toMatchObject([
    { id },
  ]);
});

test.each(['client', 'dispatcher'] as const)('a %s can read a vehicle’s history', async (role) => {
  const { id, vehicleId } = await storeMission(company, { vehicleId: randomUUID() });

  const missions = await company[role].readDocuments(
    queryVehicleMissions(company.fleet, vehicleId),
  );

  expect(missions).toMatchObject([{ id }]);
});
