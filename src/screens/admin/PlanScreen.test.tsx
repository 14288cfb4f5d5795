import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS, type CallableInput, type Mission, estimateMissionMs } from '@/domain';
import { formatTime } from '@/src/formatting/dates';
import { buildMembership, buildMission, buildMissionProgress } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildProblemSummary } from '@/test/support/missionBuilders';
import {
  buildDriverProfile,
  buildTownStop,
  getTomorrowWindow,
  TOWNS,
} from '@/test/support/planBuilders';
import { buildRateCard } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const SANNE = buildMembership({ userId: 'driver-2', fullName: 'Sanne Kuiper' });
const OUTWARD = buildMission({ id: 'outward', status: 'requested', ...getTomorrowWindow(8, 12) });
const INWARD = buildMission({
  id: 'inward',
  status: 'requested',
  pickup: OUTWARD.drop,
  drop: OUTWARD.pickup,
  ...getTomorrowWindow(9, 18),
});
const IN_TRANSIT = buildMission({ status: 'in_transit' });
const DRIVER_RATES = { rateCards: [buildRateCard({ kind: 'driver' })] };

async function renderPlan(missions: Mission[], documents: DocumentsByCollection = {}) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: {
      missions,
      memberships: [MEMBERS.driver, SANNE],
      driverProfiles: [
        buildDriverProfile({ homeTown: TOWNS.lille }),
        buildDriverProfile({ driverId: 'driver-2', homeTown: TOWNS.ghent }),
      ],
      ...documents,
    },
  });
  services.functions.call.mockResolvedValue({ refusedMissionIds: [] });
  const listOffers = () =>
    services.functions.call.mock.calls
      .filter(([name]) => name === 'offerMissions')
      .flatMap(([, input]) => (input as CallableInput<'offerMissions'>).offers);
  await pressControl('Plan', 'tab');
  return { ...services, listOffers };
}

async function openSuggestion(
  missions: Mission[],
  documents: DocumentsByCollection = DRIVER_RATES,
) {
  const plan = await renderPlan(missions, documents);
  await pressControl('Suggest a plan');
  return plan;
}

describe('the lanes', () => {
  test('each driver’s lane counts their trips of the day', async () => {
    await renderPlan([buildMission(getTomorrowWindow(8, 12))]);

    expect(await screen.findByRole('button', { name: 'Tomas Verbeke: 1 trip' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sanne Kuiper: Free' })).toBeOnTheScreen();
  });

  test.each([
    ['started early', buildMission({ status: 'in_transit', ...getTomorrowWindow(8, 12) })],
    [
      'overdue',
      buildMission({ earliestPickup: Date.now() - 2 * DAY_MS, deadline: Date.now() - DAY_MS }),
    ],
  ])('a driver whose mission is %s is not free today', async (_description, mission) => {
    await renderPlan([mission]);

    expect(await screen.findByRole('button', { name: 'Tomas Verbeke: 1 trip' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^Today/ })).toBeOnTheScreen();
  });

  test('the next day has its own lanes', async () => {
    await renderPlan([buildMission(getTomorrowWindow(8, 12))]);

    await pressControl('Next day');

    expect(await screen.findByRole('button', { name: 'Tomas Verbeke: Free' })).toBeOnTheScreen();
  });

  test('a trip that ended today is in its lane, although its window opened yesterday', async () => {
    const times = { earliestPickup: Date.now() - DAY_MS, endedAt: Date.now() };

    await renderPlan([buildMission({ status: 'completed', ...times })]);

    expect(await screen.findByRole('button', { name: 'Tomas Verbeke: 1 trip' })).toBeOnTheScreen();
  });

  test('drivers who share a first name are told apart by their surnames', async () => {
    await renderPlan([], { memberships: [MEMBERS.driver, { ...SANNE, fullName: 'Tomas Kuiper' }] });

    expect(await screen.findByRole('button', { name: 'Tomas Kuiper: Free' })).toHaveTextContent(
      /^Kuiper/,
    );
  });

  test('a driver’s day shows a pickup in its stop’s time zone', async () => {
    const pickup = buildTownStop({ name: 'Tokyo', lat: 35.68, lng: 139.69 });
    const mission = buildMission({ pickup, ...getTomorrowWindow(12, 18) });
    await renderPlan([mission], { driverProfiles: [] });

    await pressControl('Tomas Verbeke: 1 trip');

    expect(screen.getByText(formatTime(mission.earliestPickup, pickup))).toBeOnTheScreen();
  });

  test('a driver’s trips are shared in their planned order', async () => {
    const offer = {
      status: 'assigned',
      driverId: 'driver-1',
      ...getTomorrowWindow(8, 18),
    } as const;
    const { sharing } = await renderPlan([
      { ...INWARD, ...offer },
      { ...OUTWARD, ...offer },
    ]);
    await pressControl('Tomas Verbeke: 2 trips');

    await pressControl('Send this order');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/\n1\. .* Lille to Antwerp .*\n2\. .* Antwerp to Lille /),
    );
  });

  test('a driver with a broken-down car is stuck', async () => {
    await renderPlan([{ ...IN_TRANSIT, problems: [buildProblemSummary()] }]);

    expect(await screen.findByRole('button', { name: 'Tomas Verbeke: Stuck' })).toBeOnTheScreen();
  });

  test('an unassigned request opens the assign sheet', async () => {
    await renderPlan([OUTWARD]);

    await pressControl(/Lille to Antwerp$/);

    expect(await screen.findByText('Assign a driver')).toBeOnTheScreen();
  });
});

describe('a suggested plan', () => {
  test('offers a chained return trip to one driver, at the rate card’s fee', async () => {
    const { listOffers } = await openSuggestion([INWARD, OUTWARD]);

    await pressControl('Offer 2 transfers');

    expect(listOffers()).toEqual([
      {
        missionId: 'outward',
        driverId: 'driver-1',
        expectedRevision: 0,
        priceCents: expect.any(Number),
        plannedPickupAt: OUTWARD.earliestPickup,
      },
      {
        missionId: 'inward',
        driverId: 'driver-1',
        expectedRevision: 0,
        priceCents: expect.any(Number),
        plannedPickupAt: Math.ceil(OUTWARD.earliestPickup + estimateMissionMs(OUTWARD)),
      },
    ]);
  });

  test('is not offered without a fee', async () => {
    const { listOffers } = await openSuggestion([OUTWARD], {});

    await pressControl('Offer 1 transfer');

    expect(screen.getByText('Every transfer needs a fee.')).toBeOnTheScreen();
    expect(listOffers()).toEqual([]);
  });

  test('takes one fee for all transfers without a rate card', async () => {
    const { listOffers } = await openSuggestion([INWARD, OUTWARD], {});
    await fillField('Fee for each transfer', '120');

    await pressControl('Offer 2 transfers');

    expect(listOffers()).toMatchObject([{ priceCents: 12000 }, { priceCents: 12000 }]);
  });

  test('offers a row with the driver and the fee that the dispatcher chose', async () => {
    const { listOffers } = await openSuggestion([OUTWARD]);
    await pressControl('Tomas Verbeke: 1 transfer');
    await pressControl('Lille to Antwerp');
    await pressControl(/Sanne Kuiper/, 'radio');
    await fillField('Driver fee', '175');
    await pressControl('Keep in the plan');

    await pressControl('Offer 1 transfer');

    expect(listOffers()).toMatchObject([{ driverId: 'driver-2', priceCents: 17500 }]);
  });

  test('leaves out a row that the dispatcher removed', async () => {
    const { listOffers } = await openSuggestion([INWARD, OUTWARD]);
    await pressControl('Tomas Verbeke: 2 transfers');
    await pressControl('Antwerp to Lille');
    await pressControl('Leave unassigned');

    await pressControl('Offer 1 transfer');

    expect(listOffers()).toMatchObject([{ missionId: 'outward' }]);
  });

  test('says why a request was not placed', async () => {
    await openSuggestion([{ ...OUTWARD, drop: buildTownStop(TOWNS.marseille) }]);

    expect(await screen.findByText(/^The trip can’t be driven by/)).toBeOnTheScreen();
  });

  test('says when a request has changed since the suggestion', async () => {
    const { database } = await openSuggestion([OUTWARD]);
    await screen.findByRole('button', { name: 'Offer 1 transfer' });

    act(() => database.storeDocuments({ missions: [{ ...OUTWARD, revision: 1 }] }));

    expect(await screen.findByText('The day has changed since this suggestion')).toBeOnTheScreen();
  });

  test('says how many offers the server refused', async () => {
    const { functions } = await openSuggestion([INWARD, OUTWARD]);
    functions.call.mockResolvedValue({ refusedMissionIds: ['inward'] });

    await pressControl('Offer 2 transfers');

    expect(await screen.findByText('1 transfer couldn’t be offered')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('pressing a vehicle selects its mission', async () => {
    const vehicle = { ...IN_TRANSIT.vehicle, plate: '2-KDR-615' };
    const missions = [
      IN_TRANSIT,
      { ...IN_TRANSIT, id: 'other', vehicle, ...getTomorrowWindow(8, 12) },
    ];
    await renderPlan(missions, {
      missionProgress: missions.map(({ id }) => buildMissionProgress({ missionId: id })),
    });
    await pressControl('Map', 'radio');

    fireEvent.press(await screen.findByLabelText('Show 2-KDR-615'));

    expect(screen.getByText('2 of 2 in transit')).toBeOnTheScreen();
  });

  test('a stale position is marked on the marker and on the card', async () => {
    const lastPoint = { lat: 51, lng: 3.7, speedKmh: 0, recordedAt: Date.now() - 30 * MINUTE_MS };
    await renderPlan([IN_TRANSIT], { missionProgress: [buildMissionProgress({ lastPoint })] });

    await pressControl('Map', 'radio');

    expect(await screen.findByLabelText('Last known position')).toBeOnTheScreen();
    expect(screen.getByText('Not live')).toBeOnTheScreen();
  });
});

describe('with 2,000 open missions', () => {
  const requests = Array.from({ length: 1999 }, (_, index) => ({
    ...OUTWARD,
    id: `request-${index}`,
  }));
  // Its pickup is the latest, so any limit on the list would drop it first.
  const lastMission = {
    ...IN_TRANSIT,
    earliestPickup: Date.now() + 30 * DAY_MS,
    deadline: Date.now() + 31 * DAY_MS,
  };
  const renderLargeCompany = () =>
    renderPlan([...requests, lastMission], { missionProgress: [buildMissionProgress()] });

  test('the board counts every request', async () => {
    await renderLargeCompany();

    await pressControl('Dispatch', 'tab');

    expect(
      await screen.findByRole('radio', { name: /1,999 transfers, 1,999 to assign/ }),
    ).toBeOnTheScreen();
  });

  test('the driver of the last mission is not free', async () => {
    await renderLargeCompany();

    expect(await screen.findByRole('button', { name: 'Tomas Verbeke: 1 trip' })).toBeOnTheScreen();
  });

  test('the last mission is on the map', async () => {
    await renderLargeCompany();

    await pressControl('Map', 'radio');

    expect(await screen.findByLabelText('Current position')).toBeOnTheScreen();
  });

  test('a plan considers every request of its day', async () => {
    await renderLargeCompany();
    await pressControl('Next day');

    await pressControl('Suggest a plan');

    expect(await screen.findByText(/\d of 1999 placed/)).toBeOnTheScreen();
  });
});
