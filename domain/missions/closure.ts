import { z } from 'zod';
import { placeSchema } from '../places/place';
import { hasStatus, STARTED_STATUSES, type MissionStatus } from './missionStatus';

export const closureOutcomeSchema = z.enum([
  'wasted_trip',
  'left_at_garage',
  'returned_to_pickup',
  'delivered_unsigned',
]);
export type ClosureOutcome = z.infer<typeof closureOutcomeSchema>;

export const CLOSURE_OUTCOME_LABELS: Record<ClosureOutcome, string> = {
  wasted_trip: 'Wasted trip',
  left_at_garage: 'Left at a garage',
  returned_to_pickup: 'Returned to pickup',
  delivered_unsigned: 'Delivered unsigned',
};

/** How a `closed` mission ended. Its pay and its charge are stored with those amounts. */
export const missionClosureSchema = z.object({
  outcome: closureOutcomeSchema,
  /** Where the vehicle is. */
  place: placeSchema,
  reason: z.string(),
});
export type MissionClosure = z.infer<typeof missionClosureSchema>;

/** `wasted_trip` states that the vehicle was never collected, which a pickup contradicts. */
export function isOutcomePossible(
  mission: { status: MissionStatus },
  outcome: ClosureOutcome,
): boolean {
  return outcome !== 'wasted_trip' || !hasStatus(mission, STARTED_STATUSES);
}
