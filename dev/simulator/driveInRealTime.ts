import { setTimeout } from 'node:timers/promises';
import { getStatusTime, SECOND_MS } from '@/domain';
import type { TestLogin } from '../seed/testLogins';
import { planTrip } from '../seed/trips/planTrip';
import { connectSimulatedPhone } from './connectSimulatedPhone';

const FIX_INTERVAL_MS = 12 * SECOND_MS;

/** Continues `driver`'s sample trip until the process exits, so that its position stays live. */
export async function driveInRealTime(driver: TestLogin): Promise<never> {
  const { mission, reportFix } = await connectSimulatedPhone(driver);
  const startedAt = getStatusTime(mission, 'in_transit') ?? Date.now();
  const trip = planTrip(mission);
  while (true) {
    await reportFix(trip.getFix(startedAt, Date.now()));
    await setTimeout(FIX_INTERVAL_MS);
  }
}
