import { z } from 'zod';
import {
  arrivalSchema,
  custodyActionSchema,
  custodyStateSchema,
  errorCodeSchema,
  expenseOwnerFieldsSchema,
  idSchema,
  inspectionSchema,
  missionActionSchema,
  missionProgressSchema,
  ownedDocumentSchema,
  photoOwnerFieldsSchema,
  problemTypeSchema,
  signatureSchema,
  timestampSchema,
} from '@/domain';

const stepSchema = ownedDocumentSchema.extend({
  currentStep: missionProgressSchema.shape.currentStep,
});

/** Parsing strips the server's fields, so a write merges only the owner's. */
export const recordSchema = z.discriminatedUnion('collection', [
  z.object({ collection: z.literal('expenses'), document: expenseOwnerFieldsSchema }),
  z.object({ collection: z.literal('inspections'), document: inspectionSchema }),
  z.object({ collection: z.literal('missionProgress'), document: stepSchema }),
  z.object({ collection: z.literal('photos'), document: photoOwnerFieldsSchema }),
  z.object({ collection: z.literal('signatures'), document: signatureSchema }),
]);
export type OwnedRecord = z.infer<typeof recordSchema>;
export type RecordCollection = OwnedRecord['collection'];

const baseCommandSchema = z.object({
  /** The idempotency key of a call, or `getWriteId` for a write. */
  id: z.string(),
  missionId: idSchema,
  /** The index in the queue. An edit replaces its document's command and takes a new index. */
  sequence: z.int(),
  queuedAt: timestampSchema,
  /**
   * An `acknowledged` command stays until its mission ends, since snapshots can lag or be missed.
   * A `held` transition waits for a dispatcher to settle its custody report.
   */
  state: z.enum(['queued', 'acknowledged', 'refused', 'held']),
  /** The last refusal. A retry keeps it. */
  errorCode: errorCodeSchema.nullable(),
});

export const commandSchema = z.discriminatedUnion('type', [
  baseCommandSchema.extend({
    type: z.literal('write'),
    record: recordSchema,
    isDeletion: z.boolean(),
  }),
  baseCommandSchema.extend({
    type: z.literal('transition'),
    action: missionActionSchema.extract(['accept', 'decline', ...custodyActionSchema.options]),
    assignmentId: idSchema.nullable(),
    /** The mission's `revision` that the driver saw. */
    expectedRevision: z.int().default(0),
    reason: z.string().nullable(),
  }),
  /** Tells the dispatchers that a conflict refused the work of a driver who has the vehicle. */
  baseCommandSchema.extend({
    type: z.literal('custody'),
    assignmentId: idSchema,
    action: custodyActionSchema,
    occurredAt: timestampSchema,
    seenRevision: z.int(),
    reportState: custodyStateSchema,
  }),
  /** Confirms that the driver has read the mission's changes up to `revision`. */
  baseCommandSchema.extend({
    type: z.literal('acknowledgement'),
    assignmentId: idSchema.nullable(),
    revision: z.int(),
  }),
  baseCommandSchema.extend({ type: z.literal('arrival'), ...arrivalSchema.shape }),
  baseCommandSchema.extend({
    type: z.literal('problem'),
    problemType: problemTypeSchema,
    note: z.string(),
  }),
  /** Sends the points that were still stored when tracking stopped. */
  baseCommandSchema.extend({ type: z.literal('track') }),
]);
export type Command = z.infer<typeof commandSchema>;
export type WriteCommand = Extract<Command, { type: 'write' }>;
export type TransitionCommand = Extract<Command, { type: 'transition' }>;
export type CustodyCommand = Extract<Command, { type: 'custody' }>;
export type DriverAction = TransitionCommand['action'];

/** A command without the fields that the queue assigns. */
export type CommandInput<Variant = Command> = Variant extends Command
  ? Omit<Variant, 'sequence' | 'state' | 'errorCode'>
  : never;

/** A document has at most one command, which is how its unsent edits merge. */
export function getWriteId(collection: RecordCollection, documentId: string): string {
  return `${collection}/${documentId}`;
}

export function isUnsent(command: Command): boolean {
  return command.state !== 'acknowledged';
}

export function sortCommands(commands: Record<string, Command>): Command[] {
  return Object.values(commands).sort((first, second) => first.sequence - second.sequence);
}
