import { createHash } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { firestore } from '../common/firestore';

// A receipt tells a replayed command from a corrected one. No app can read it, because the hash of
// a payload would disclose an amount in that payload.

const receiptSchema = z.object({
  payloadHash: z.string(),
  attemptNumber: z.int(),
  /** The mission's assignment after the command. */
  assignmentId: z.string().nullable(),
});
type CommandReceipt = z.infer<typeof receiptSchema>;

interface Submission {
  commandId: string;
  userId: string;
  input: { missionId: string; attemptNumber: number };
}

/** These fields describe the attempt, and may differ between two submissions of one payload. */
const ATTEMPT_FIELDS = ['attemptNumber', 'expectedRevision', 'assignmentId', 'occurredAt'];

function hashPayload({ input }: Submission): string {
  const entries = Object.entries(input).filter(([field]) => !ATTEMPT_FIELDS.includes(field));
  return createHash('sha256').update(JSON.stringify(entries)).digest('hex');
}

function getReceiptReference({ input, userId, commandId }: Submission) {
  return firestore.doc(`commandReceipts/${input.missionId}_${userId}_${commandId}`);
}

export function storeReceipt(
  transaction: Transaction,
  submission: Submission,
  assignmentId: string | null = null,
): void {
  const { attemptNumber } = submission.input;
  const receipt: CommandReceipt = {
    payloadHash: hashPayload(submission),
    attemptNumber,
    assignmentId,
  };
  transaction.set(getReceiptReference(submission), receipt);
}

/** Resolves to the receipt that `submission` corrects, or to `null` if it is a replay or outdated. */
export async function findCorrectedReceipt(
  transaction: Transaction,
  submission: Submission,
): Promise<CommandReceipt | null> {
  const snapshot = await transaction.get(getReceiptReference(submission));
  if (!snapshot.exists) return null;
  const receipt = receiptSchema.parse(snapshot.data());
  const isOutdated = submission.input.attemptNumber < receipt.attemptNumber;
  return isOutdated || receipt.payloadHash === hashPayload(submission) ? null : receipt;
}
