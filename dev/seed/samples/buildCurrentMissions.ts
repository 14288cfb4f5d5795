import type { Dayjs } from 'dayjs';
import { STEPS } from '@/domain';
import { TEST_LOGINS } from '../testLogins';
import type { SampleMission } from './sampleMission';
import { getTimeFromNow, getTimeOnDay } from './sampleTimes';
import { STOPS } from './stops';
import { VEHICLES } from './vehicles';

/** Pickups are relative to `now`, so that these missions are in progress at any time of day. */
export function buildCurrentMissions(now: Dayjs): SampleMission[] {
  return [
    {
      status: 'delivered',
      vehicle: VEHICLES.volvoEx30,
      pickup: STOPS.rotterdam,
      drop: STOPS.ghent,
      requestedAt: getTimeOnDay(now, -2, '09:14'),
      earliestPickup: getTimeFromNow(now, -180),
      notes: 'If the desk is closed, leave the keys in the key box.',
      driver: TEST_LOGINS.sanne,
      priceCents: 12_500,
      signatureRoles: ['driver'],
    },
    {
      status: 'in_transit',
      vehicle: VEHICLES.peugeot308,
      pickup: STOPS.lille,
      drop: STOPS.antwerp,
      requestedAt: getTimeOnDay(now, -1, '17:10'),
      earliestPickup: getTimeFromNow(now, -45),
      notes: 'Keys at the front desk. Car in bay 12.',
      clientReference: 'PO 48260',
      driver: TEST_LOGINS.ines,
      priceCents: 10_000,
      hasDepartureDamage: true,
      expenses: [{ category: 'fuel', amountCents: 2_000 }],
    },
    // A short trip, so that a GPX replay of a kilometre visibly moves the marker.
    {
      status: 'in_transit',
      vehicle: VEHICLES.audiA3,
      pickup: STOPS.brussels,
      drop: STOPS.zaventem,
      requestedAt: getTimeOnDay(now, -1, '14:48'),
      earliestPickup: getTimeFromNow(now, -22),
      driver: TEST_LOGINS.jonas,
      priceCents: 4_500,
    },
    {
      status: 'accepted',
      vehicle: VEHICLES.ceed,
      pickup: STOPS.ghent,
      drop: STOPS.antwerp,
      requestedAt: getTimeOnDay(now, -2, '11:37'),
      earliestPickup: getTimeFromNow(now, 20),
      notes: 'Gate code 4471. Park in the returns lane.',
      driver: TEST_LOGINS.tomas,
      priceCents: 7_000,
      currentStep: STEPS.pickupNavigation,
    },
    {
      status: 'picked_up',
      vehicle: VEHICLES.focus,
      pickup: STOPS.ghent,
      drop: STOPS.bruges,
      requestedAt: getTimeOnDay(now, -2, '14:05'),
      earliestPickup: getTimeFromNow(now, -25),
      driver: TEST_LOGINS.matteo,
      priceCents: 6_500,
      breakdownNote: 'The engine won’t start. The workshop is bringing a new battery.',
    },
    {
      status: 'requested',
      vehicle: VEHICLES.golf,
      pickup: STOPS.ghent,
      drop: STOPS.rotterdam,
      requestedAt: getTimeOnDay(now, -1, '16:52'),
      earliestPickup: getTimeFromNow(now, 135),
    },
    {
      status: 'accepted',
      vehicle: VEHICLES.clio,
      pickup: STOPS.antwerp,
      drop: STOPS.lille,
      requestedAt: getTimeOnDay(now, -1, '15:20'),
      earliestPickup: getTimeFromNow(now, 270),
      driver: TEST_LOGINS.tomas,
      priceCents: 10_000,
    },
    {
      status: 'accepted',
      vehicle: VEHICLES.mazda3,
      pickup: STOPS.cologne,
      drop: STOPS.frankfurt,
      requestedAt: getTimeOnDay(now, -1, '09:31'),
      earliestPickup: getTimeFromNow(now, 90),
      driver: TEST_LOGINS.katrin,
      priceCents: 13_500,
    },
  ];
}
