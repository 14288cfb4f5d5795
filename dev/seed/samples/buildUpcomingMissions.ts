import type { Dayjs } from 'dayjs';
import { TEST_LOGINS } from '../testLogins';
import type { SampleMission } from './sampleMission';
import { getTimeOnDay } from './sampleTimes';
import { STOPS } from './stops';
import { VEHICLES } from './vehicles';

/** Unassigned, so that Suggest a plan has work. Two of them chain as a return trip. */
const TOMORROW_REQUESTS = [
  { vehicle: VEHICLES.megane, pickup: STOPS.lille, drop: STOPS.reims, time: '08:00' },
  { vehicle: VEHICLES.tucson, pickup: STOPS.reims, drop: STOPS.lille, time: '12:30' },
  { vehicle: VEHICLES.yaris, pickup: STOPS.amiens, drop: STOPS.brussels, time: '09:00' },
  { vehicle: VEHICLES.ceed, pickup: STOPS.antwerp, drop: STOPS.bruges, time: '14:00' },
];

export function buildUpcomingMissions(now: Dayjs): SampleMission[] {
  return [
    ...TOMORROW_REQUESTS.map(({ time, ...request }): SampleMission => ({
      ...request,
      status: 'requested',
      requestedAt: getTimeOnDay(now, -1, '17:40'),
      earliestPickup: getTimeOnDay(now, 1, time),
    })),
    {
      status: 'assigned',
      vehicle: VEHICLES.corolla,
      pickup: STOPS.brussels,
      drop: STOPS.cologne,
      requestedAt: getTimeOnDay(now, -1, '13:16'),
      earliestPickup: getTimeOnDay(now, 1, '10:30'),
      driver: TEST_LOGINS.tomas,
      priceCents: 15_000,
    },
    {
      status: 'assigned',
      vehicle: VEHICLES.fiat500,
      pickup: STOPS.lille,
      drop: STOPS.amiens,
      requestedAt: getTimeOnDay(now, -1, '11:44'),
      earliestPickup: getTimeOnDay(now, 1, '10:00'),
      driver: TEST_LOGINS.jonas,
      priceCents: 9_500,
      declineReason: 'I’m not available that morning.',
    },
    {
      status: 'accepted',
      vehicle: VEHICLES.astra,
      pickup: STOPS.lille,
      drop: STOPS.reims,
      requestedAt: getTimeOnDay(now, -2, '16:09'),
      earliestPickup: getTimeOnDay(now, 2, '09:00'),
      driver: TEST_LOGINS.tomas,
      priceCents: 14_000,
    },
    {
      status: 'requested',
      vehicle: VEHICLES.leon,
      pickup: STOPS.bruges,
      drop: STOPS.liege,
      requestedAt: getTimeOnDay(now, -1, '10:27'),
      earliestPickup: getTimeOnDay(now, 3, '08:30'),
      clientReference: 'Stock 2340',
    },
    {
      status: 'requested',
      vehicle: VEHICLES.bmw118i,
      pickup: STOPS.frankfurt,
      drop: STOPS.cologne,
      requestedAt: getTimeOnDay(now, -1, '12:02'),
      earliestPickup: getTimeOnDay(now, 2, '13:00'),
    },
  ];
}
