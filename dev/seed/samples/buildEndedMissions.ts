import type { Dayjs } from 'dayjs';
import { TEST_LOGINS } from '../testLogins';
import type { SampleMission } from './sampleMission';
import { getTimeOnDay } from './sampleTimes';
import { STOPS } from './stops';
import { VEHICLES } from './vehicles';

export function buildEndedMissions(now: Dayjs): SampleMission[] {
  return [
    {
      status: 'completed',
      vehicle: VEHICLES.astra,
      pickup: STOPS.reims,
      drop: STOPS.lille,
      requestedAt: getTimeOnDay(now, -7, '10:12'),
      earliestPickup: getTimeOnDay(now, -6, '09:00'),
      driver: TEST_LOGINS.tomas,
      priceCents: 14_000,
      expenses: [{ category: 'toll', amountCents: 1_790 }],
    },
    {
      status: 'completed',
      vehicle: VEHICLES.focus,
      pickup: STOPS.rotterdam,
      drop: STOPS.ghent,
      requestedAt: getTimeOnDay(now, -6, '15:41'),
      earliestPickup: getTimeOnDay(now, -4, '10:30'),
      clientReference: 'Stock 2291',
      driver: TEST_LOGINS.sanne,
      priceCents: 12_500,
      hasDepartureDamage: true,
      expenses: [{ category: 'transport_back', amountCents: 2_860 }],
    },
    {
      status: 'completed',
      vehicle: VEHICLES.clio,
      pickup: STOPS.lille,
      drop: STOPS.antwerp,
      requestedAt: getTimeOnDay(now, -5, '09:26'),
      earliestPickup: getTimeOnDay(now, -3, '08:30'),
      driver: TEST_LOGINS.tomas,
      priceCents: 10_000,
      expenses: [{ category: 'fuel', amountCents: 2_000 }],
    },
    {
      status: 'completed',
      vehicle: VEHICLES.corolla,
      pickup: STOPS.cologne,
      drop: STOPS.brussels,
      requestedAt: getTimeOnDay(now, -5, '11:03'),
      earliestPickup: getTimeOnDay(now, -3, '14:30'),
      driver: TEST_LOGINS.tomas,
      priceCents: 15_000,
    },
    {
      status: 'completed',
      vehicle: VEHICLES.citroenC4,
      pickup: STOPS.reims,
      drop: STOPS.basel,
      requestedAt: getTimeOnDay(now, -4, '08:47'),
      earliestPickup: getTimeOnDay(now, -2, '08:00'),
      notes: 'The car has no Swiss vignette. Please buy one at the border.',
      driver: TEST_LOGINS.jonas,
      priceCents: 28_000,
      expenses: [
        { category: 'fuel', amountCents: 5_840 },
        { category: 'toll', amountCents: 4_000, currency: 'CHF' },
      ],
    },
    {
      status: 'completed',
      vehicle: VEHICLES.bmw118i,
      pickup: STOPS.cologne,
      drop: STOPS.frankfurt,
      requestedAt: getTimeOnDay(now, -4, '13:55'),
      earliestPickup: getTimeOnDay(now, -2, '11:00'),
      driver: TEST_LOGINS.katrin,
      priceCents: 13_500,
    },
    {
      status: 'cancelled',
      vehicle: VEHICLES.golf,
      pickup: STOPS.ghent,
      drop: STOPS.brussels,
      requestedAt: getTimeOnDay(now, -3, '10:18'),
      earliestPickup: getTimeOnDay(now, -1, '09:00'),
    },
    {
      status: 'completed',
      vehicle: VEHICLES.scala,
      pickup: STOPS.antwerp,
      drop: STOPS.lille,
      requestedAt: getTimeOnDay(now, -3, '16:34'),
      earliestPickup: getTimeOnDay(now, -1, '13:30'),
      clientReference: 'PO 48213',
      driver: TEST_LOGINS.matteo,
      priceCents: 10_000,
      hasDepartureDamage: true,
      hasNewDamage: true,
      recipientRemarks: 'The scratch on the left rear door is new.',
      expenses: [{ category: 'parking', amountCents: 650 }],
    },
  ];
}
