import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { createTestCompany } from '@/test/support/emulator/createTestCompany';

test('two concurrent imports store each vehicle once', async () => {
  const { clientAdmin, fleet } = await createTestCompany();
  const vehicles = ['IM-1', 'IM-2', 'IM-3'].map((plate) => ({ plate, make: 'Kia', model: 'Ceed' }));
  const importVehicles = () => clientAdmin.call('importVehicles', { fleetId: fleet.id, vehicles });

  await Promise.all([importVehicles(), importVehicles()]);

  expect(await readStoredDocuments('vehicles', 'createdBy', clientAdmin.id)).toHaveLength(3);
});
