import { MINUTE_MS } from '../common';
import type { Mission } from '../missions/mission';
import type { WaitingRate } from './rateCard';

/** A drop-off has no earliest time, so waiting there starts on arrival. */
export function getWaitingStart(
  mission: Pick<Mission, 'earliestPickup'>,
  stopKind: 'pickup' | 'drop',
  arrivedAt: number,
): number {
  return stopKind === 'pickup' ? Math.max(arrivedAt, mission.earliestPickup) : arrivedAt;
}

/** Counts the whole minutes of `durationMs` beyond the grace period. */
export function getPaidWaitingMinutes(durationMs: number, rate: WaitingRate): number {
  return Math.max(0, Math.floor(durationMs / MINUTE_MS) - rate.graceMinutes);
}

export function getWaitingCents(paidMinutes: number, rate: WaitingRate): number {
  return Math.round((paidMinutes * rate.waitingPerHourCents) / 60);
}
