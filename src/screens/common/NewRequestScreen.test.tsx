import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { buildOrganization, buildStop, buildVehicle } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import {
  listSubmissions,
  openFilledForm,
  renderTransfers,
} from '@/test/support/requestFormActions';

describe('prefilling', () => {
  test('a repeat order shows the vehicle’s current plate', async () => {
    await openFilledForm({ vehicle: buildVehicle({ plate: 'OLD-1' }) });

    expect(await screen.findByText('GT-482-LM')).toBeOnTheScreen();
  });

  test('an onward request starts where the vehicle was left', async () => {
    const place = buildStop({ address: 'Garage Peeters', locality: 'Gent', lat: 51.05, lng: 3.72 });
    await renderTransfers({
      status: 'closed',
      closure: { outcome: 'left_at_garage', place, reason: 'Flat battery' },
    });

    await openRoute('NewRequest', { onwardMissionId: 'mission-1' });

    expect(
      await screen.findByRole('button', { name: 'Pickup: Garage Peeters, Gent' }),
    ).toBeOnTheScreen();
  });

  test('a contact’s email address is sent with its stop', async () => {
    const { functions } = await openFilledForm();
    await pressControl(/^Drop-off contact:/);
    await fillField('Contact email', ' Lotte@Example.com');
    await pressControl('Use this contact');

    await pressControl('Request transfer');

    expect(functions.call.mock.lastCall[1].request.drop.contactEmail).toBe('lotte@example.com');
  });
});

describe('a dispatcher’s request', () => {
  async function openClientPicker() {
    const client = buildOrganization({ id: 'client-2', name: 'Étoile Motors', kind: 'client' });
    const vehicle = buildVehicle({
      id: 'vehicle-2',
      organizationId: client.id,
      plate: 'GW-930-TA',
    });
    await renderApp({
      signedInAs: MEMBERS.dispatcher,
      documents: { organizations: [client], vehicles: [buildVehicle(), vehicle] },
    });
    await pressControl('New request');
  }

  test('the client search ignores accents', async () => {
    await openClientPicker();

    await fillField('Search clients', 'etoile');

    expect(await screen.findByText(/Motors|Rental/)).toHaveTextContent('Étoile Motors');
  });

  test('the client picker leads to the import', async () => {
    await openClientPicker();

    await pressControl('Import a file');

    expect(await screen.findByRole('heading', { name: 'Import transfers' })).toBeOnTheScreen();
  });

  test('the form offers only the chosen client’s vehicles', async () => {
    await openClientPicker();
    await pressControl(/Étoile Motors/);

    await pressControl(/Choose a vehicle/);

    expect(await screen.findByText(/GT-482-LM|GW-930-TA/)).toHaveTextContent('GW-930-TA');
  });
});

describe('submitting', () => {
  test('a repeat order for another vehicle takes at most 8 taps from the list', async () => {
    const { functions } = await renderTransfers({ status: 'completed' });
    const taps = [
      'Completed: 1',
      /KR-1001/,
      'Request again',
      /Change/,
      /GW-930-TA/,
      'Request transfer',
    ];

    for (const control of taps) await pressControl(control);

    expect(functions.call.mock.lastCall[1].request).toMatchObject({
      vehicleId: 'vehicle-2',
      pickup: buildStop(),
    });
    expect(taps.length).toBeLessThanOrEqual(8);
  });

  test('a retry after a lost reply repeats the same request', async () => {
    const { functions } = await openFilledForm();
    functions.call.mockRejectedValueOnce(new AppError('timeout', 'No reply.'));
    await pressControl('Request transfer');

    await pressControl('Request transfer');

    const [firstInput] = listSubmissions(functions);
    expect(listSubmissions(functions)).toEqual([firstInput, { ...firstInput, attemptNumber: 2 }]);
  });

  test('a correction made after a lost reply reaches the same mission', async () => {
    const { functions } = await openFilledForm();
    functions.call.mockRejectedValueOnce(new AppError('timeout', 'No reply.'));
    await pressControl('Request transfer');
    const missionId = functions.call.mock.lastCall[1].id;
    await fillField('Notes for the driver', 'Gate code 4821');

    await pressControl('Request transfer');

    expect(functions.call.mock.lastCall).toMatchObject([
      'createMission',
      { id: missionId, attemptNumber: 2, request: { notes: 'Gate code 4821' } },
    ]);
  });

  test('a second tap while the first is pending sends nothing', async () => {
    const { functions } = await openFilledForm();
    functions.call.mockReturnValue(new Promise(() => {}));
    await pressControl('Request transfer');

    await pressControl('Request transfer');

    expect(listSubmissions(functions)).toHaveLength(1);
  });
});
