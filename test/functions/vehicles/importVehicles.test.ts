import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { MAX_IMPORT_ROW_COUNT } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function importVehicles(vehicleCount: number) {
  const vehicles = Array.from({ length: vehicleCount }, (_, index) => ({
    plate: `IM-${index}`,
    make: 'Kia',
    model: 'Ceed',
  }));
  return company.clientAdmin.call('importVehicles', { fleetId: company.fleet.id, vehicles });
}

function readImportedVehicles() {
  return readStoredDocuments('vehicles', 'createdBy', company.clientAdmin.id);
}

test('the preview marks duplicates of stored vehicles and of earlier rows', async () => {
  const csv = 'Plate,Make,Model\ngt 482 lm,Peugeot,308\nAB-1,Kia,Ceed\nAB 1,Kia,Ceed';

  const { rows } = await company.clientAdmin.call('previewVehicleImport', {
    organizationId: company.clientOrg.id,
    fileName: 'fleet.csv',
    contentBase64: Buffer.from(csv).toString('base64'),
  });

  expect(rows.map(({ duplicateField }) => duplicateField)).toEqual(['plate', null, 'plate']);
});

test('an import of more than one batch stores every vehicle', async () => {
  await importVehicles(501);

  expect(await readImportedVehicles()).toHaveLength(501);
});

test('importing twice adds nothing', async () => {
  await importVehicles(3);

  expect(await importVehicles(3)).toEqual({ importedCount: 0 });
});

test('importing a plate again does not overwrite the vehicle that formerly had it', async () => {
  await importVehicles(1);
  const [vehicle] = await readImportedVehicles();
  await company.clientAdmin.call('saveVehicle', { ...vehicle!, plate: 'NEW-1' });

  await importVehicles(1);

  expect((await readImportedVehicles()).map(({ plate }) => plate).sort()).toEqual([
    'IM-0',
    'NEW-1',
  ]);
});

test('an import above the row limit is refused', async () => {
  await expect(importVehicles(MAX_IMPORT_ROW_COUNT + 1)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
