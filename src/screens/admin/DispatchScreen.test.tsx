import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppError, DAY_MS, HOUR_MS, type Mission } from '@/domain';
import { buildMission, buildMissionProgress } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const NEXT_WEEK = { earliestPickup: Date.now() + 7 * DAY_MS, deadline: Date.now() + 8 * DAY_MS };
const URGENT_REQUEST = buildMission({ id: 'urgent', status: 'requested' });
const LATER_REQUEST = buildMission({
  id: 'later',
  reference: 'KR-1002',
  status: 'requested',
  ...NEXT_WEEK,
});

async function renderBoard(missions: Mission[], documents: DocumentsByCollection = {}) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: { missions, memberships: [MEMBERS.driver], ...documents },
  });
  return services;
}

async function fillAssignment(priceText = '130') {
  await pressControl('Assign next request');
  await pressControl(/Tomas Verbeke/, 'radio');
  await fillField('Price', priceText);
}

test('missions that need attention come before the others', async () => {
  await renderBoard([LATER_REQUEST, URGENT_REQUEST]);

  const headings = await screen.findAllByText(/^(Needs attention|To assign later)/);

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Needs attention · 1',
    'To assign later · 1',
  ]);
});

test('a cancelled mission stays on the board while it is flagged', async () => {
  await renderBoard([buildMission({ status: 'cancelled', flags: ['transition_refused'] })]);

  expect(await screen.findByText('Check who has the car')).toBeOnTheScreen();
});

test('a stale position offers a call to the driver', async () => {
  const lastPoint = { lat: 51, lng: 3.7, speedKmh: 0, recordedAt: Date.now() - HOUR_MS };
  const { links } = await renderBoard([buildMission({ status: 'in_transit' })], {
    missionProgress: [buildMissionProgress({ lastPoint })],
  });

  await pressControl('Call Tomas Verbeke');

  expect(links.openUrl).toHaveBeenCalledWith('tel:+32470004107');
});

test('three taps and a price assign the next request', async () => {
  const { functions } = await renderBoard([LATER_REQUEST, URGENT_REQUEST]);
  await fillAssignment('130,50');

  await pressControl(/^Assign Tomas for/);

  expect(functions.call).toHaveBeenCalledWith(
    'transitionMission',
    expect.objectContaining({
      action: 'assign',
      missionId: 'urgent',
      driverId: 'driver-1',
      priceCents: 13050,
    }),
  );
});

test('after an assignment the sheet moves on to the next request with an empty price', async () => {
  await renderBoard([LATER_REQUEST, URGENT_REQUEST]);
  await fillAssignment();

  await pressControl(/^Assign Tomas for/);

  expect(await screen.findByText('Belvoie Rental · KR-1002')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

test('the sheet names a driver’s overlapping mission', async () => {
  await renderBoard([URGENT_REQUEST, buildMission()]);

  await pressControl('Assign next request');

  expect(await screen.findByText(/Busy · 1 open mission\sLille to Antwerp/)).toBeOnTheScreen();
});

test('the sheet sends the assignment that the dispatcher saw', async () => {
  const { database, functions } = await renderBoard([URGENT_REQUEST]);
  await fillAssignment();
  act(() =>
    database.storeDocuments({
      missions: [buildMission({ id: 'urgent', status: 'assigned', driverId: 'driver-2' })],
    }),
  );

  await pressControl(/^Assign Tomas for/);

  expect(functions.call).toHaveBeenCalledWith(
    'transitionMission',
    expect.objectContaining({ assignmentId: null }),
  );
});

test('a refused assignment shows the reason', async () => {
  const { functions } = await renderBoard([URGENT_REQUEST]);
  functions.call.mockRejectedValue(new AppError('assignment_changed', 'Stale assignmentId.'));
  await fillAssignment();

  await pressControl(/^Assign Tomas for/);

  expect(await screen.findByText(/Someone else has just changed/)).toBeOnTheScreen();
});

test('pressing a vehicle on the map selects its mission', async () => {
  const vehicle = { ...URGENT_REQUEST.vehicle, plate: '2-KDR-615' };
  const missions = [
    buildMission({ status: 'in_transit' }),
    buildMission({ id: 'other', status: 'in_transit', vehicle, ...NEXT_WEEK }),
  ];
  await renderBoard(missions, {
    missionProgress: missions.map(({ id }) => buildMissionProgress({ missionId: id })),
  });
  await pressControl('Map', 'tab');

  fireEvent.press(await screen.findByLabelText('Show 2-KDR-615'));

  expect(screen.getByText('2 of 2 in transit')).toBeOnTheScreen();
});
