import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  editCommandSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from '../common';
import { inspectionKindSchema, odometerKmSchema } from '../inspections/inspection';
import { strokesSvgSchema } from '../inspections/signature';
import { signatureFormSchema } from '../inspections/signatureStrokes';
import { missionClosureSchema } from './closure';
import {
  custodyActionSchema,
  custodyStateSchema,
  missionActionSchema,
  missionFlagSchema,
} from './mission';
import { arrivalSchema } from './missionEvent';
import { priceCentsSchema } from './missionPrice';
import { missionRequestSchema } from './missionRequest';
import { problemTypeSchema } from './problem';

const MAX_REASON_LENGTH = 500;

export const reasonSchema = createRequiredTextSchema('Enter a reason.', MAX_REASON_LENGTH);

export const replySchema = createRequiredTextSchema('Write your reply.', MAX_NOTE_LENGTH);

const { attemptNumber, expectedRevision } = editCommandSchema.shape;

const baseTransitionSchema = z.object({
  missionId: idSchema,
  /** The idempotency key. A repeated payload changes nothing, and a corrected one is applied. */
  commandId: idSchema,
  attemptNumber,
  /** The mission's `assignmentId` and `revision` as the caller saw them. */
  assignmentId: idSchema.nullable(),
  expectedRevision,
  occurredAt: timestampSchema,
  reason: createOptionalTextSchema(MAX_REASON_LENGTH),
});

const assignmentSchema = baseTransitionSchema.extend({
  driverId: idSchema,
  priceCents: priceCentsSchema,
  plannedPickupAt: timestampSchema.nullable().default(null),
});

export const declineFormSchema = baseTransitionSchema.pick({ reason: true });

export const problemFormSchema = z.object({
  problemType: z.enum(problemTypeSchema.options, 'Choose what happened.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

/** `eventId` is the id of the mission event that the call creates, and its idempotency key. */
const eventInputSchema = z.object({ missionId: idSchema, eventId: idSchema, attemptNumber });

export const missionCallables = {
  createMission: {
    input: z.object({ id: idSchema, attemptNumber, request: missionRequestSchema }),
    output: z.object({ reference: z.string() }),
  },
  updateMissionRequest: {
    input: editCommandSchema.extend({ missionId: idSchema, request: missionRequestSchema }),
    output: z.null(),
  },
  correctFee: {
    input: editCommandSchema.extend({
      missionId: idSchema,
      priceCents: priceCentsSchema,
      reason: reasonSchema,
    }),
    output: z.null(),
  },
  acknowledgeChanges: {
    input: z.object({
      missionId: idSchema,
      assignmentId: idSchema.nullable(),
      revision: z.int().min(0),
    }),
    output: z.null(),
  },
  transitionMission: {
    input: z.discriminatedUnion('action', [
      assignmentSchema.extend({ action: z.literal('assign') }),
      assignmentSchema.extend({ action: z.literal('reassign'), reason: reasonSchema }),
      baseTransitionSchema.extend({
        ...missionClosureSchema.shape,
        action: z.literal('close'),
        reason: reasonSchema,
        payCents: priceCentsSchema,
        /** `null` charges the client nothing. */
        chargeCents: priceCentsSchema.nullable(),
      }),
      baseTransitionSchema.extend({
        action: missionActionSchema.extract([
          'accept',
          'decline',
          ...custodyActionSchema.options,
          'cancel',
        ]),
      }),
    ]),
    output: z.null(),
  },
  reportCustody: {
    input: eventInputSchema.extend({
      assignmentId: idSchema,
      action: custodyActionSchema,
      seenRevision: z.int().min(0),
      occurredAt: timestampSchema,
    }),
    output: z.object({ state: custodyStateSchema }),
  },
  settleCustody: {
    input: eventInputSchema.extend({
      assignmentId: idSchema,
      decision: z.enum(['accept', 'keep']),
      /** For `keep`, the optional pay. For `accept`, the fee, if the server has no copy of it. */
      amountCents: priceCentsSchema.nullable(),
    }),
    output: z.null(),
  },
  reportArrival: {
    input: eventInputSchema.extend({ ...arrivalSchema.shape, occurredAt: timestampSchema }),
    output: z.null(),
  },
  replyToProblem: {
    input: eventInputSchema.extend({ problemId: idSchema, message: replySchema }),
    output: z.null(),
  },
  markProblemHandled: {
    input: z.object({ missionId: idSchema, problemId: idSchema }),
    output: z.null(),
  },
  upgradeMission: {
    input: z.object({ missionId: idSchema }),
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
      strokesSvg: strokesSvgSchema.pipe(signatureFormSchema.shape.strokesSvg),
      /** The statement's lines as the signer saw them. */
      expectedLines: z.array(z.string()).optional(),
    }),
    output: z.null(),
  },
  prepareConditionReport: {
    input: z.object({ missionId: idSchema }),
    output: z.null(),
  },
  clearMissionFlag: {
    input: z.object({
      missionId: idSchema,
      flag: missionFlagSchema.exclude(['problem_reported', 'custody_reported']),
    }),
    output: z.null(),
  },
};
