import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from '../common';
import { inspectionKindSchema, odometerKmSchema } from '../inspections/inspection';
import { signatureSchema } from '../inspections/signature';
import { signatureFormSchema } from '../inspections/signatureStrokes';
import { missionActionSchema, missionFlagSchema, priceCentsSchema } from './mission';
import { problemTypeSchema } from './missionEvent';
import { missionRequestSchema } from './missionRequest';

const MAX_REASON_LENGTH = 500;

export const reasonSchema = createRequiredTextSchema('Enter a reason.', MAX_REASON_LENGTH);

const baseTransitionSchema = z.object({
  missionId: idSchema,
  /** The idempotency key: a repeated command succeeds and changes nothing. */
  commandId: idSchema,
  /** The mission's `assignmentId` as the caller saw it. */
  assignmentId: idSchema.nullable(),
  occurredAt: timestampSchema,
  reason: createOptionalTextSchema(MAX_REASON_LENGTH),
});

const assignmentSchema = baseTransitionSchema.extend({
  driverId: idSchema,
  priceCents: priceCentsSchema,
});

export const declineFormSchema = baseTransitionSchema.pick({ reason: true });

export const problemFormSchema = z.object({
  problemType: z.enum(problemTypeSchema.options, 'Choose what happened.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

/** `eventId` is the id of the mission event that the call creates, and its idempotency key. */
const eventInputSchema = z.object({ missionId: idSchema, eventId: idSchema });

export const missionCallables = {
  createMission: {
    input: z.object({ id: idSchema, request: missionRequestSchema }),
    output: z.object({ reference: z.string() }),
  },
  updateMissionRequest: {
    input: eventInputSchema.extend({ request: missionRequestSchema }),
    output: z.null(),
  },
  transitionMission: {
    input: z.discriminatedUnion('action', [
      assignmentSchema.extend({ action: z.literal('assign') }),
      assignmentSchema.extend({ action: z.literal('reassign'), reason: reasonSchema }),
      baseTransitionSchema.extend({
        action: missionActionSchema.exclude(['assign', 'reassign', 'unassign']),
      }),
    ]),
    output: z.null(),
  },
  reportProblem: {
    input: eventInputSchema.extend({
      ...problemFormSchema.shape,
      occurredAt: timestampSchema,
    }),
    output: z.null(),
  },
  correctOdometer: {
    input: eventInputSchema.extend({
      inspectionKind: inspectionKindSchema,
      odometerKm: odometerKmSchema,
      reason: reasonSchema,
    }),
    output: z.null(),
  },
  markPhotosFailed: {
    input: eventInputSchema.extend({
      photoIds: z.array(idSchema).min(1).max(200),
      reason: reasonSchema,
    }),
    output: z.null(),
  },
  signDelivery: {
    input: eventInputSchema.extend({
      ...signatureFormSchema.shape,
      strokesSvg: signatureSchema.shape.strokesSvg.pipe(signatureFormSchema.shape.strokesSvg),
    }),
    output: z.null(),
  },
  prepareConditionReport: {
    input: z.object({ missionId: idSchema }),
    output: z.null(),
  },
  clearMissionFlag: {
    input: z.object({ missionId: idSchema, flag: missionFlagSchema }),
    output: z.null(),
  },
};
