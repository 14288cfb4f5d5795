import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, ownedDocumentSchema, timestampSchema } from '../common';
import type { InspectionKind } from './inspection';

/** The coordinate space of `strokesSvg`. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 };
export const MAX_STROKES_SVG_LENGTH = 50_000;
export const MAX_SENTENCE_LENGTH = 2000;

/** The `releaser` hands the vehicle to the driver at the pickup. */
const signatureRoleSchema = z.enum(['releaser', 'driver', 'recipient']);
export type SignatureRole = z.infer<typeof signatureRoleSchema>;

export const SIGNATURE_ROLE_LABELS: Record<SignatureRole, string> = {
  releaser: 'Pickup contact',
  driver: 'Driver',
  recipient: 'Recipient',
};

const unsignedReasonSchema = z.enum(['nobody', 'refused']);
export type UnsignedReason = z.infer<typeof unsignedReasonSchema>;

export const UNSIGNED_REASON_LABELS: Record<UnsignedReason, string> = {
  nobody: 'Nobody to sign',
  refused: 'Refused to sign',
};

/** The text that the signer was shown. Later corrections to the records never change it. */
export const signedStatementSchema = z.object({
  sentence: z.string().max(MAX_SENTENCE_LENGTH),
  lines: z.array(z.string()),
});
export type SignedStatement = z.infer<typeof signedStatementSchema>;

/** SVG path data with only `M` and `L` commands: `M10 20L30 40`. */
export const strokesSvgSchema = z
  .string()
  .max(MAX_STROKES_SVG_LENGTH)
  .regex(/^M[ML\d. ]+$/);

export const signatureSchema = ownedDocumentSchema.extend({
  role: signatureRoleSchema,
  /** Set if the releaser did not sign. Only then are `signerName` and `strokesSvg` empty. */
  unsignedReason: unsignedReasonSchema.nullable().default(null),
  signerName: z.string().max(MAX_NAME_LENGTH),
  strokesSvg: strokesSvgSchema.or(z.literal('')),
  remarks: z.string().max(MAX_NOTE_LENGTH),
  /** Where the signer's copy of the report goes. */
  signerEmail: z.string().nullable().default(null),
  /** `null` in format version 1, and with `unsignedReason`. */
  statement: signedStatementSchema.nullable().default(null),
  signedAt: timestampSchema,
  /** The server's field. It is absent until the signer's copy has been queued. */
  copyQueuedAt: timestampSchema.optional(),
});
export type Signature = z.infer<typeof signatureSchema>;

/** One owner can store several signatures of a role, each with its own `suffix`. */
export function getSignatureId(
  missionId: string,
  role: SignatureRole,
  ownerId: string,
  suffix?: string,
): string {
  return [missionId, role, ownerId, suffix ?? []].flat().join('_');
}

/** Returns the inspection that a signature of `role` confirms. */
export function getSignedInspectionKind(role: SignatureRole): InspectionKind {
  return role === 'releaser' ? 'departure' : 'arrival';
}
