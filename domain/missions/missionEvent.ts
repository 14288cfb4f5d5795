import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { distanceUnitSchema } from '../inspections/distance';
import { inspectionKindSchema, odometerKmSchema } from '../inspections/inspection';
import { coordinatesSchema } from '../places/coordinates';
import type { StopKind } from '../places/place';
import { custodyActionSchema, custodyStateSchema } from './mission';
import { problemTypeSchema } from './problem';
import { requestChangeSchema } from './requestChange';

const baseEventSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  actorId: idSchema,
  actorName: z.string(),
  reason: z.string(),
  occurredAt: timestampSchema,
  recordedAt: timestampSchema,
});

export const arrivalSchema = z.object({
  stopKind: z.enum(['pickup', 'drop']),
  position: coordinatesSchema.nullable(),
});

export const missionEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('problem_reported'), problemType: problemTypeSchema }),
  baseEventSchema.extend({ type: z.literal('problem_replied'), problemId: idSchema }),
  baseEventSchema.extend({ type: z.literal('arrived'), ...arrivalSchema.shape }),
  baseEventSchema.extend({ type: z.literal('custody_reported'), action: custodyActionSchema }),
  baseEventSchema.extend({
    type: z.literal('custody_settled'),
    driverName: z.string(),
    state: custodyStateSchema.exclude(['open']),
  }),
  baseEventSchema.extend({
    type: z.literal('reassigned'),
    previousDriverName: z.string(),
    driverName: z.string(),
  }),
  baseEventSchema.extend({
    type: z.literal('odometer_corrected'),
    inspectionKind: inspectionKindSchema,
    previousOdometerKm: odometerKmSchema,
    odometerKm: odometerKmSchema,
    /** The unit in which both readings are shown. It is absent in format version 1, which means km. */
    odometerUnit: distanceUnitSchema.optional(),
  }),
  baseEventSchema.extend({ type: z.literal('photos_marked_failed'), photoIds: z.array(idSchema) }),
  baseEventSchema.extend({
    type: z.literal('request_edited'),
    /** Empty in format version 1, where `reason` names the fields. */
    changes: z.array(requestChangeSchema).default([]),
  }),
  baseEventSchema.extend({ type: z.literal('signed_remotely') }),
]);
export type MissionEvent = z.infer<typeof missionEventSchema>;
export type MissionEventOf<Type extends MissionEvent['type']> = Extract<
  MissionEvent,
  { type: Type }
>;

/** Their text may name the driver's pay. `firestore.rules` hides the same types from clients. */
const PRIVATE_EVENT_TYPES: readonly MissionEvent['type'][] = [
  'problem_reported',
  'problem_replied',
];

export const PUBLIC_EVENT_TYPES = missionEventSchema.options
  .map((schema) => schema.shape.type.value)
  .filter((type) => !PRIVATE_EVENT_TYPES.includes(type));

/** Returns the last arrival of `driverId` at the stop. A changed drop-off has a second one. */
export function findArrival(
  events: readonly MissionEvent[],
  stopKind: StopKind,
  driverId: string | null,
): MissionEventOf<'arrived'> | undefined {
  return events
    .filter((event) => event.type === 'arrived')
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .findLast((event) => event.stopKind === stopKind && event.actorId === driverId);
}

/** Stored apart from the mission, which clients read, because it may name the driver's pay. */
export const declineReasonSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  missionId: idSchema,
  /** Identifies the decline in the mission's `statusHistory`. */
  commandId: idSchema,
  text: z.string(),
});
