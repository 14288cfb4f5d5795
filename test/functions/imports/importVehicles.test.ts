import {
  readStoredDocument,
  readStoredDocuments,
  storeDocuments,
} from '@/dev/emulators/adminDatabase';
import { IMPORT_FORMATS } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { buildPreviewInput } from '@/test/support/importFiles';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function previewFile(csv: string) {
  return company.clientAdmin.call(
    'previewVehicleImport',
    buildPreviewInput(company.clientOrg.id, csv),
  );
}

async function importFile(csv: string) {
  const { items } = await previewFile(csv);
  return company.clientAdmin.call('importVehicles', { fleetId: company.fleet.id, vehicles: items });
}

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

test('the preview skips duplicates of stored vehicles and of earlier rows', async () => {
  const { rows } = await previewFile(
    'Plate,Make,Model\ngt 482 lm,Peugeot,308\nAB-1,Kia,Ceed\nAB 1,Kia,Ceed',
  );

  expect(rows.map(({ status }) => status)).toEqual(['skipped', 'new', 'skipped']);
});

test('an import of more than one transaction stores every vehicle', async () => {
  await importVehicles(251);

  expect(await readImportedVehicles()).toHaveLength(251);
});

test('importing twice adds nothing', async () => {
  await importVehicles(3);

  expect(await importVehicles(3)).toEqual({ importedCount: 0, updatedCount: 0 });
});

test('a French and an Italian plate with different VINs are two vehicles', async () => {
  await importFile(
    'Plate,Make,Model,VIN\nAB-123-CD,Peugeot,208,VF3UPHNKSLT123456\nAB 123 CD,Fiat,Panda,ZFA31200000123456',
  );

  expect(await readImportedVehicles()).toHaveLength(2);
});

test('a corrected file fills in only what a vehicle lacks', async () => {
  await importFile('Plate,Colour,VIN\nGT-482-LM,Red,VF3LBYHYPKS123456');

  expect(await readStoredDocument('vehicles', company.vehicle.id)).toMatchObject({
    color: 'Silver',
    vin: 'VF3LBYHYPKS123456',
    revision: 1,
  });
});

test('the next preview uses the mapping of the last import', async () => {
  const columns = [{ heading: 'Väri', field: 'color' as const }];
  await company.dispatcher.call('importVehicles', {
    fleetId: company.fleet.id,
    vehicles: [],
    columns,
  });

  const { items } = await previewFile('Plate,Make,Model,Väri\nAB-1,Kia,Ceed,Sininen');

  expect(items).toMatchObject([{ color: 'Sininen' }]);
});

test('a new vehicle’s odometer has its organization’s unit', async () => {
  await storeDocuments('organizations', [{ ...company.clientOrg, distanceUnit: 'mi' }]);

  await importFile('Plate,Make,Model\nLD71 KXP,Ford,Puma');

  expect(await readImportedVehicles()).toMatchObject([{ odometerUnit: 'mi' }]);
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
  await expect(importVehicles(IMPORT_FORMATS.vehicle.maxRowCount + 1)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
