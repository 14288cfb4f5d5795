import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, ownedDocumentSchema, timestampSchema } from '../common';

/** The coordinate space of `strokesSvg`. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 };
export const MAX_STROKES_SVG_LENGTH = 50_000;

const signatureRoleSchema = z.enum(['driver', 'recipient']);
export type SignatureRole = z.infer<typeof signatureRoleSchema>;

export const signatureSchema = ownedDocumentSchema.extend({
  role: signatureRoleSchema,
  signerName: z.string().min(1).max(MAX_NAME_LENGTH),
  /** SVG path data with only `M` and `L` commands: `M10 20L30 40`. */
  strokesSvg: z
    .string()
    .max(MAX_STROKES_SVG_LENGTH)
    .regex(/^M[ML\d. ]+$/),
  remarks: z.string().max(MAX_NOTE_LENGTH),
  signedAt: timestampSchema,
});
export type Signature = z.infer<typeof signatureSchema>;

export function getSignatureId(missionId: string, role: SignatureRole, ownerId: string): string {
  return `${missionId}_${role}_${ownerId}`;
}
