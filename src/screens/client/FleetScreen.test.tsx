import { screen, waitFor } from '@testing-library/react-native';
import { AppError, MAX_IMPORT_FILE_BYTES } from '@/domain';
import { buildFleet, buildMission, buildVehicle } from '@/test/support/builders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const DOCUMENTS = {
  fleets: [buildFleet()],
  vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: '2-KDR-615', make: 'Kia' })],
  missions: [buildMission()],
};

async function openFleetTab(options: Parameters<typeof renderApp>[0] = {}) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.clientAdmin,
    documents: DOCUMENTS,
    ...options,
  });
  await pressControl('Fleet', 'tab');
  return services;
}

async function submitNewVehicle(vin = '') {
  await pressControl('Add vehicle');
  await fillField('Plate', 'hb-207-rc');
  await fillField('Make', 'Renault');
  await fillField('Model', 'Clio');
  await fillField('VIN', vin);
  await pressControl('Save vehicle');
}

test('a plate search hides the other vehicles', async () => {
  await openFleetTab();

  await fillField('Search by plate', '2 kdr');

  await waitFor(() => expect(screen.queryByText('GT-482-LM')).toBeNull());
  expect(await screen.findByText('2-KDR-615')).toBeOnTheScreen();
});

test('a row shows where its vehicle is and its last odometer in the vehicle’s unit', async () => {
  const parking = { locality: 'Reims', since: Date.now() };
  const vehicle = buildVehicle({ parking, lastOdometerKm: 50_212, odometerUnit: 'mi' });
  await openFleetTab({ documents: { vehicles: [vehicle] } });

  expect(await screen.findByRole('button', { name: 'GT-482-LM' })).toHaveTextContent(
    /31,200 mi.*Parked in Reims since/,
  );
});

test('a state tile hides the vehicles in other states', async () => {
  const vehicles = [
    buildVehicle(),
    buildVehicle({ id: 'vehicle-2', plate: '2-KDR-615', state: 'booked' }),
  ];
  await openFleetTab({ documents: { vehicles } });

  await pressControl('Booked: 1', 'radio');

  expect(await screen.findByText(/GT-482-LM|2-KDR-615/)).toHaveTextContent('2-KDR-615');
});

test('a version 1 vehicle requests the migration of its organization', async () => {
  const { functions } = await openFleetTab({
    documents: { vehicles: [buildVehicle({ state: null })] },
  });

  await waitFor(() =>
    expect(functions.call).toHaveBeenCalledWith('refreshVehicles', {
      organizationId: 'client-org',
    }),
  );
});

test('a member who is not an admin is not offered fleet management', async () => {
  await openFleetTab({ signedInAs: MEMBERS.client });

  expect(screen.queryByRole('button', { name: 'Manage and import' })).toBeNull();
});

test('the first vehicle creates the first fleet', async () => {
  const { functions } = await openFleetTab({ documents: {} });

  await submitNewVehicle();

  expect(functions.call.mock.calls.map(([name]) => name)).toEqual(['saveFleet', 'saveVehicle']);
});

test('a short VIN is rejected with its cause', async () => {
  await openFleetTab();

  await submitNewVehicle('VF1234');

  expect(await screen.findByText('A VIN has exactly 17 letters and digits.')).toBeOnTheScreen();
});

test('a duplicate plate keeps the form open with the reason', async () => {
  const { functions } = await openFleetTab();
  functions.call.mockRejectedValue(
    new AppError('vehicle_duplicate', 'Duplicate.', { field: 'plate' }),
  );

  await submitNewVehicle();

  expect(
    await screen.findByText('This vehicle is already in one of your fleets.'),
  ).toBeOnTheScreen();
});

test('a vehicle’s page lists its transfers', async () => {
  await openFleetTab();

  await pressControl(/GT-482-LM/);

  expect(await screen.findByText('KR-1001')).toBeOnTheScreen();
});

test.each([
  ['Fleet', 'GT-482-LM'],
  ['Transfers', 'KR-1001'],
])('deleting the fleet that filters the %s list shows every row', async (tab, rowText) => {
  const fleets = [buildFleet(), buildFleet({ id: 'fleet-2', name: 'Vans' })];
  const { database } = await openFleetTab({ documents: { ...DOCUMENTS, fleets } });
  await pressControl(tab, 'tab');
  await pressControl('All fleets');
  await pressControl('Vans', 'radio');

  await runInAct(
    () => void database.writeDocuments([{ collection: 'fleets', id: 'fleet-2', fields: null }]),
  );

  expect(await screen.findByRole('button', { name: new RegExp(rowText) })).toBeOnTheScreen();
});

describe('editing a vehicle', () => {
  async function openEditForm(signedInAs = MEMBERS.clientAdmin) {
    const services = await openFleetTab({ signedInAs });
    await pressControl(/GT-482-LM/);
    await pressControl('Edit or move');
    return services;
  }

  test('a member who is not an admin can correct a vehicle that they added', async () => {
    const { functions } = await openEditForm(MEMBERS.client);
    await fillField('Plate', 'GT-428-LM');

    await pressControl('Save vehicle');

    expect(functions.call.mock.lastCall).toMatchObject(['saveVehicle', { plate: 'GT-428-LM' }]);
  });

  test('the energy type can be cleared', async () => {
    const { functions } = await openEditForm();
    await pressControl(/^Energy:/);
    await pressControl('Not set', 'radio');

    await pressControl('Save vehicle');

    expect(functions.call.mock.lastCall[1].energyType).toBeNull();
  });

  test('the odometer unit can be set to miles', async () => {
    const { functions } = await openEditForm();
    await pressControl(/^Odometer:/);
    await pressControl('Miles', 'radio');

    await pressControl('Save vehicle');

    expect(functions.call.mock.lastCall[1].odometerUnit).toBe('mi');
  });

  test('resubmitting after a conflict keeps the other user’s change', async () => {
    const { database, functions } = await openEditForm();
    await fillField('Model', '3008');
    await runInAct(() =>
      database.storeDocuments({ vehicles: [buildVehicle({ color: 'Red', revision: 1 })] }),
    );
    functions.call.mockRejectedValueOnce(new AppError('revision_conflict', 'Revision 1.'));
    await pressControl('Save vehicle');

    await pressControl('Save my changes');

    expect(functions.call.mock.lastCall[1]).toMatchObject({
      model: '3008',
      color: 'Red',
      expectedRevision: 1,
    });
  });
});

test('an oversized import file is refused without being read', async () => {
  const { documentPicker } = await openFleetTab();
  const readBase64 = jest.fn();
  documentPicker.pickDocument.mockResolvedValue({
    fileName: 'fleet.csv',
    sizeBytes: MAX_IMPORT_FILE_BYTES + 1,
    readBase64,
  });
  await pressControl('Manage and import');
  await pressControl(/Import vehicles/);

  await pressControl('Choose a file');

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(readBase64).not.toHaveBeenCalled();
});
