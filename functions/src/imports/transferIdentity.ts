import { getDistanceMeters, getTimeZone, toWallTime, type Trip } from '@/domain';

/** A typed stop can have an exact pin, where an imported one has its town's centre. */
const SAME_TOWN_METERS = 10_000;

/** Returns the calendar date of `earliestPickup` in the pickup's time zone. */
export function getPickupDate({ earliestPickup, pickup }: Trip): string {
  return toWallTime(earliestPickup, getTimeZone(pickup)).slice(0, 10);
}

/** Two trips of one vehicle are one transfer if they share their towns, and their day or order number. */
export function isSameTransfer(first: Trip, second: Trip): boolean {
  const hasSameTowns = (['pickup', 'drop'] as const).every(
    (kind) => getDistanceMeters(first[kind], second[kind]) <= SAME_TOWN_METERS,
  );
  const hasSameOrderNumber =
    first.clientReference !== null && first.clientReference === second.clientReference;
  return hasSameTowns && (hasSameOrderNumber || getPickupDate(first) === getPickupDate(second));
}
