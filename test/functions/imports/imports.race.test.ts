import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { createTestCompany } from '@/test/support/emulator/createTestCompany';
import { buildPreviewInput, buildTransferCsv } from '@/test/support/importFiles';

test('two concurrent imports store each vehicle once', async () => {
  const { clientAdmin, fleet } = await createTestCompany();
  const vehicles = ['IM-1', 'IM-2', 'IM-3'].map((plate) => ({ plate, make: 'Kia', model: 'Ceed' }));
  const importVehicles = () => clientAdmin.call('importVehicles', { fleetId: fleet.id, vehicles });

  await Promise.all([importVehicles(), importVehicles()]);

  expect(await readStoredDocuments('vehicles', 'createdBy', clientAdmin.id)).toHaveLength(3);
});

test('two concurrent imports request each transfer once', async () => {
  const { clientAdmin, clientOrg, fleet } = await createTestCompany();
  const { items } = await clientAdmin.call(
    'previewTransferImport',
    buildPreviewInput(clientOrg.id, buildTransferCsv(3)),
  );
  const importTransfers = () =>
    clientAdmin.call('importTransfers', { fleetId: fleet.id, transfers: items });

  await Promise.all([importTransfers(), importTransfers()]);

  expect(await readStoredDocuments('missions', 'clientOrgId', clientOrg.id)).toHaveLength(3);
});
