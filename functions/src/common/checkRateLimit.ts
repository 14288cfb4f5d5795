import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError, DAY_MS, MINUTE_MS } from '@/domain';
import { firestore } from './firestore';

const RATE_LIMITS = {
  errorReports: { maxCount: 100, windowMs: DAY_MS, errorCode: 'rate_limited' },
  failedInviteAttempts: { maxCount: 5, windowMs: 15 * MINUTE_MS, errorCode: 'rate_limited' },
  inviteEmailsBySender: { maxCount: 300, windowMs: DAY_MS, errorCode: 'invite_limit_reached' },
  inviteEmailsByInvite: { maxCount: 5, windowMs: DAY_MS, errorCode: 'invite_limit_reached' },
  outsideEmailsBySender: { maxCount: 1000, windowMs: DAY_MS, errorCode: 'rate_limited' },
  outsideEmailsByTopic: { maxCount: 5, windowMs: DAY_MS, errorCode: 'rate_limited' },
  resentEmailsBySender: { maxCount: 300, windowMs: DAY_MS, errorCode: 'rate_limited' },
} as const;

const usageSchema = z.object({ count: z.int(), windowEndsAt: z.int() });

/**
 * Rejects if `addedCount` more uses would exceed the limit of `subjectId`. Otherwise it resolves to
 * the function that records them, which must be called after the transaction's last read.
 */
export async function checkRateLimit(
  transaction: Transaction,
  limitName: keyof typeof RATE_LIMITS,
  subjectId: string,
  addedCount = 1,
): Promise<() => void> {
  const { maxCount, windowMs, errorCode } = RATE_LIMITS[limitName];
  const reference = firestore.doc(`rateLimits/${limitName}_${subjectId}`);
  const storedUsage = usageSchema.optional().parse((await transaction.get(reference)).data());

  const now = Date.now();
  const isWindowOpen = storedUsage !== undefined && storedUsage.windowEndsAt > now;
  const usage = isWindowOpen ? storedUsage : { count: 0, windowEndsAt: now + windowMs };
  const count = usage.count + addedCount;
  if (count > maxCount) {
    throw new AppError(errorCode, `${limitName} of ${subjectId} would exceed ${maxCount}.`);
  }
  return () => transaction.set(reference, { ...usage, count });
}
