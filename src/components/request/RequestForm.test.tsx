import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@/domain';
import { buildStop } from '@/test/support/builders';
import { buildSavedPlace } from '@/test/support/buildSavedPlace';
import { openRoute } from '@/test/support/openRoute';
import { buildRates } from '@/test/support/pricingBuilders';
import { fillField, pressControl } from '@/test/support/renderApp';
import {
  listSubmissions,
  openBlankForm,
  openFilledForm,
  renderTransfers,
} from '@/test/support/requestFormActions';
import { runInAct } from '@/test/support/runInAct';

const LILLE_CENTRE = buildStop({ precision: 'locality' });
const NEXT_YEAR = new Date().getFullYear() + 1;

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
    await pickTime('Earliest pickup', new Date(NEXT_YEAR, 1, 14, 9).getTime());

    await pressControl('Request transfer');

    expect(functions.call.mock.lastCall[1].request).toMatchObject({
      earliestPickup: Date.parse(`${NEXT_YEAR}-02-14T09:00+01:00`),
      deadline: Date.parse(`${NEXT_YEAR}-02-14T17:00+01:00`),
    });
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

  test('a list of saved places that is cut says how many there are', async () => {
    const { database } = await openBlankForm();
    const savedPlaces = Array.from({ length: 24 }, (_, index) =>
      buildSavedPlace({ id: `branch-${index}` }),
    );
    await runInAct(() => database.storeDocuments({ savedPlaces }));

    await pressControl(/^Pickup:/);

    expect(screen.getByText(/^Showing 20 of 25\./)).toBeOnTheScreen();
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
