import type { Dayjs } from 'dayjs';
import { getQuote, type Stop } from '@/domain';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { planTrip } from '../trips/planTrip';
import { CLIENTS, type SampleClient } from './organizations';
import { DRIVER_RATES } from './rates';
import type { SampleMission } from './sampleMission';
import { getTimeOnDay } from './sampleTimes';
import { STOPS } from './stops';
import { VEHICLES } from './vehicles';

export type PastMission = SampleMission &
  Required<Pick<SampleMission, 'driver' | 'priceCents' | 'odometer'>>;

/** The first day of the sample week, whose missions go through the real functions. */
const SAMPLE_WEEK_DAY_OFFSET = -7;
const PAST_MONTH_COUNT = 6;

/** Transfers on a working day, by calendar month: August is quiet, and the year's end busy. */
const DAILY_COUNTS = [4, 4, 5, 4, 4, 5, 4, 3, 4, 5, 5, 5];
const PICKUP_TIMES = ['08:00', '09:30', '10:30', '13:00', '14:30'];

const { tomas, jonas, sanne, matteo, ines } = TEST_LOGINS;
const DRIVERS: TestLogin[] = [tomas, jonas, sanne, matteo, ines];

const { belvoie, delcourt, flandre } = CLIENTS;
const { amiens, antwerp, bruges, brussels, cologne, ghent, liege, lille, reims, rotterdam } = STOPS;

/** Its length is coprime with that of `DRIVERS`, so every driver gets every route. */
const ROUTES: [SampleClient, Stop, Stop][] = [
  [belvoie, lille, antwerp],
  [delcourt, bruges, liege],
  [belvoie, brussels, cologne],
  [flandre, lille, amiens],
  [belvoie, reims, lille],
  [delcourt, rotterdam, ghent],
  [belvoie, antwerp, lille],
  [flandre, ghent, brussels],
  [belvoie, cologne, brussels],
  [delcourt, ghent, bruges],
  [flandre, lille, reims],
];

const LATE_MISSION_INTERVAL = 23;
const LATE_DELAY_MINUTES = 240;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('getCyclicItem requires at least one item.');
  return item;
}

function buildPastMission(now: Dayjs, dayOffset: number, time: string, index: number) {
  const [client, pickup, drop] = getCyclicItem(ROUTES, index);
  const vehicles = Object.values(VEHICLES).filter(({ fleet }) => fleet.client === client);
  return {
    status: 'completed',
    vehicle: getCyclicItem(vehicles, index),
    pickup,
    drop,
    requestedAt: getTimeOnDay(now, dayOffset - 2, time),
    earliestPickup: getTimeOnDay(now, dayOffset, time),
    clientReference: client === belvoie ? `PO ${47_000 + index}` : null,
    driver: getCyclicItem(DRIVERS, index),
    priceCents: getQuote(DRIVER_RATES, { pickup, drop }).priceCents,
    delayMinutes: index % LATE_MISSION_INTERVAL === 0 ? LATE_DELAY_MINUTES : 0,
  } as const;
}

/** Counts each odometer back from the reading with which the sample week starts. */
function addOdometers(missions: readonly Omit<PastMission, 'odometer'>[]): PastMission[] {
  const readingsKm = new Map<string, number>();
  return [...missions]
    .reverse()
    .map((mission) => {
      const { id, odometerKm } = mission.vehicle;
      const drivenKm = planTrip(mission).distanceKm;
      const departureKm = (readingsKm.get(id) ?? odometerKm) - drivenKm;
      readingsKm.set(id, departureKm);
      return { ...mission, odometer: { departureKm, drivenKm } };
    })
    .reverse();
}

/** Returns Nordvia's completed missions of the last six whole months and this one, oldest first. */
export function buildPastMissions(now: Dayjs): PastMission[] {
  const firstDay = now.subtract(PAST_MONTH_COUNT, 'month').startOf('month');
  const missions = [];
  for (let dayOffset = firstDay.diff(now, 'day'); dayOffset < 0; dayOffset += 1) {
    const day = now.add(dayOffset, 'day');
    const isWeekend = [0, 6].includes(day.day());
    const times = PICKUP_TIMES.slice(0, isWeekend ? 0 : DAILY_COUNTS[day.month()]);
    for (const time of times)
      missions.push(buildPastMission(now, dayOffset, time, missions.length));
  }
  // The sample week uses the other clients' vehicles.
  const weekStart = getTimeOnDay(now, SAMPLE_WEEK_DAY_OFFSET, '00:00');
  return addOdometers(
    missions.filter(
      ({ earliestPickup, vehicle }) =>
        earliestPickup < weekStart || vehicle.fleet.client === flandre,
    ),
  );
}
