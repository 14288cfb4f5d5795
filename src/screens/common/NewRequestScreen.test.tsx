import { fireEvent, screen } from '@testing-library/react-native';
import { AppError, DAY_MS, HOUR_MS, type Mission, type Rates } from '@/domain';
import {
  buildFleet,
  buildMission,
  buildOrganization,
  buildStop,
  buildVehicle,
} from '@/test/support/builders';
import { buildSavedPlace } from '@/test/support/buildSavedPlace';
import type { FakeServices } from '@/test/support/fakes/createFakeServices';
import { openRoute } from '@/test/support/openRoute';
import { buildRates } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const LILLE_CENTRE = buildStop({ precision: 'locality' });

async function renderTransfers(mission: Partial<Mission> = {}, rates: Rates | null = null) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.client,
    documents: {
      missions: [buildMission(mission)],
      fleets: [buildFleet()],
      vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: 'GW-930-TA' })],
      savedPlaces: [buildSavedPlace()],
    },
  });
  services.functions.call.mockImplementation((name) =>
    Promise.resolve(name === 'getClientRates' ? { rates } : { reference: 'KR-1002' }),
  );
  return services;
}

async function openBlankForm() {
  const services = await renderTransfers();
  await pressControl('New request');
  return services;
}

async function openFilledForm(mission?: Partial<Mission>) {
  const services = await renderTransfers(mission);
  await pressControl(/KR-1001/);
  await pressControl('Request again');
  return services;
}

/** Returns the input of each `createMission` call. */
function listSubmissions({ call }: FakeServices['functions']) {
  return call.mock.calls.filter(([name]) => name === 'createMission').map(([, input]) => input);
}

async function pickTime(label: string, timestamp: number) {
  await pressControl(new RegExp(`^${label}:`));
  await runInAct(() =>
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(timestamp)),
  );
}

async function tapMap(lat: number, lng: number) {
  await runInAct(() => fireEvent(screen.getByTestId('map'), 'press', { lat, lng }));
}

async function searchPickup(text: string) {
  await pressControl(/^Pickup:/);
  await fillField('Search places', text);
}

describe('validation', () => {
  test('a blank form names everything that is missing', async () => {
    await openBlankForm();

    await pressControl('Request transfer');

    expect(screen.getAllByText(/^(Choose|Add) the /).map((text) => text.props.children)).toEqual([
      'Choose the vehicle to transfer.',
      'Choose the pickup address.',
      'Add the pickup contact.',
      'Choose the drop-off address.',
      'Add the drop-off contact.',
    ]);
  });

  test('a deadline before the pickup is named even while other fields are blank', async () => {
    await openBlankForm();
    await pickTime('Deadline', Date.now() + HOUR_MS);

    await pressControl('Request transfer');

    expect(screen.getByText(/must be later than the earliest pickup/)).toBeOnTheScreen();
  });

  test('a deadline in the past is refused', async () => {
    await openFilledForm();
    await pickTime('Earliest pickup', Date.now() - DAY_MS);
    await pickTime('Deadline', Date.now() - HOUR_MS);

    await pressControl('Request transfer');

    expect(screen.getByText(/This deadline has already passed/)).toBeOnTheScreen();
  });

  test('a later pickup shifts the default deadline', async () => {
    const { functions } = await openFilledForm();
    await pickTime('Earliest pickup', Date.now() + 10 * DAY_MS);

    await pressControl('Request transfer');

    const { earliestPickup, deadline } = functions.call.mock.lastCall[1].request;
    expect(deadline).toBe(earliestPickup + 8 * HOUR_MS);
  });

  test('two addresses in one town are accepted once the requested pin is set', async () => {
    const { functions } = await openFilledForm({
      pickup: LILLE_CENTRE,
      drop: { ...LILLE_CENTRE, address: '2 rue Nationale' },
    });
    await pressControl('Request transfer');
    await pressControl('Drop-off pin');
    await tapMap(50.64, 3.07);
    await pressControl('Use this place');

    await pressControl('Request transfer');

    expect(listSubmissions(functions)).toMatchObject([
      { request: { drop: { lat: 50.64, precision: 'exact' } } },
    ]);
  });
});

describe('choosing a place', () => {
  test('a saved place fills in its contact', async () => {
    await openBlankForm();
    await searchPickup('depot');

    await pressControl(/Lille depot/);

    expect(screen.getByRole('button', { name: /^Pickup contact: Marc Delorme/ })).toBeOnTheScreen();
  });

  test('pasted coordinates default to the nearest town', async () => {
    const { clipboard } = await openBlankForm();
    clipboard.getText.mockResolvedValue('48,8583701, 2,2944813');
    await pressControl(/^Pickup:/);
    await pressControl('Paste');

    await pressControl(/48.85837, 2.29448/);

    expect(screen.getByLabelText('Town')).toHaveDisplayValue('Paris');
  });

  test('a short link says what to paste instead', async () => {
    await openBlankForm();

    await searchPickup('https://maps.app.goo.gl/AbC123');

    expect(screen.getByText(/paste the coordinates or the full link/)).toBeOnTheScreen();
  });

  test('a pin defaults to the nearest town', async () => {
    await openBlankForm();
    await pressControl(/^Pickup:/);
    await pressControl('Choose on map');

    await tapMap(50.94, 6.96);

    expect(screen.getByLabelText('Town')).toHaveDisplayValue('Köln');
  });

  test('a pin keeps a town that the user typed', async () => {
    await openBlankForm();
    await pressControl(/^Pickup:/);
    await pressControl('Choose on map');
    await fillField('Town', 'Deutz');

    await tapMap(50.94, 6.96);

    expect(screen.getByLabelText('Town')).toHaveDisplayValue('Deutz');
  });
});

describe('stop times', () => {
  const NEXT_YEAR = new Date().getFullYear() + 1;

  test('a picked time is local to its stop', async () => {
    const { functions } = await openFilledForm({ pickup: buildStop({ lat: 40.71, lng: -74.01 }) });
    await pickTime('Earliest pickup', new Date(NEXT_YEAR, 0, 14, 9).getTime());

    await pressControl('Request transfer');

    expect(functions.call.mock.lastCall[1].request.earliestPickup).toBe(
      Date.parse(`${NEXT_YEAR}-01-14T09:00-05:00`),
    );
  });

  test('a time keeps its local value when its stop moves to another time zone', async () => {
    const { functions } = await openFilledForm({ pickup: buildStop({ lat: 40.71, lng: -74.01 }) });
    await pickTime('Earliest pickup', new Date(NEXT_YEAR, 0, 14, 9).getTime());
    await searchPickup('depot');
    await pressControl(/Lille depot/);

    await pressControl('Request transfer');

    expect(functions.call.mock.lastCall[1].request.earliestPickup).toBe(
      Date.parse(`${NEXT_YEAR}-01-14T09:00+01:00`),
    );
  });
});

describe('warnings', () => {
  test('a pickup in the past is pointed out', async () => {
    await openBlankForm();

    await pickTime('Earliest pickup', Date.now() - HOUR_MS);

    expect(screen.getByText('This pickup time is in the past')).toBeOnTheScreen();
  });

  test('an overlapping request for the same vehicle is named', async () => {
    await openFilledForm({ deadline: Date.now() + 7 * DAY_MS });

    expect(await screen.findByText(/^KR-1001, Lille to Antwerp, from/)).toBeOnTheScreen();
  });

  test('a contact that is kept from another town is pointed out', async () => {
    await openFilledForm();
    await searchPickup('koln');
    await pressControl('Köln');

    await pressControl('Use this place');

    expect(screen.getByText(/This contact was for Lille/)).toBeOnTheScreen();
  });
});

test('the form shows the price of its route before submission', async () => {
  await renderTransfers({}, buildRates({ baseCents: 19_500, perKmCents: 0, minimumCents: 0 }));

  await openRoute('NewRequest', { sourceMissionId: 'mission-1' });

  expect(await screen.findByText(/€195/)).toBeOnTheScreen();
});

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
