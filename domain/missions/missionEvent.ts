import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { inspectionKindSchema, odometerKmSchema } from '../inspections/inspection';

export const problemTypeSchema = z.enum([
  'vehicle_not_ready',
  'breakdown',
  'accident',
  'recipient_absent',
]);
export type ProblemType = z.infer<typeof problemTypeSchema>;

export const PROBLEM_TYPE_LABELS: Record<ProblemType, string> = {
  vehicle_not_ready: 'Vehicle not ready',
  breakdown: 'Breakdown',
  accident: 'Accident',
  recipient_absent: 'Recipient absent',
};

const baseEventSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  actorId: idSchema,
  actorName: z.string(),
  reason: z.string(),
  occurredAt: timestampSchema,
  recordedAt: timestampSchema,
});

export const missionEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('problem_reported'), problemType: problemTypeSchema }),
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
  }),
  baseEventSchema.extend({ type: z.literal('photos_marked_failed'), photoIds: z.array(idSchema) }),
  baseEventSchema.extend({ type: z.literal('request_edited') }),
  baseEventSchema.extend({ type: z.literal('signed_remotely') }),
]);
export type MissionEvent = z.infer<typeof missionEventSchema>;

/** Stored apart from the mission, which clients read, because it may name the driver's pay. */
export const declineReasonSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  missionId: idSchema,
  /** Identifies the decline in the mission's `statusHistory`. */
  commandId: idSchema,
  text: z.string(),
});
