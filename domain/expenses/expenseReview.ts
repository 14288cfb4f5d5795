import { z } from 'zod';
import { currencySchema, idSchema, timestampSchema } from '../common';
import type { Expense } from './expense';

/**
 * A dispatcher's decision on an expense, under the expense's id. The server creates it as `pending`
 * when the mission ends. Only that driver and the dispatchers read it.
 */
export const expenseReviewSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  logisticsOrgId: idSchema,
  driverId: idSchema,
  decision: z.enum(['pending', 'approved', 'adjusted', 'rejected']),
  /** The claimed amount while `pending`, and 0 when `rejected`. */
  approvedAmountCents: z.int().min(0),
  currency: currencySchema,
  reason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ExpenseReview = z.infer<typeof expenseReviewSchema>;

type DecidedReview = ExpenseReview & { decision: 'approved' | 'adjusted' | 'rejected' };

export function isDecided(review: ExpenseReview | undefined): review is DecidedReview {
  return review !== undefined && review.decision !== 'pending';
}

/**
 * Returns what the driver is owed for `expense`, or `null` if it is not invoiced: it was rejected,
 * or its receipt never arrived and no dispatcher has approved it.
 */
export function getPayableExpenseCents(
  expense: Expense,
  review: ExpenseReview | undefined,
  hasReceipt: boolean,
): number | null {
  if (!isDecided(review)) return hasReceipt ? expense.amountCents : null;
  return review.decision === 'rejected' ? null : review.approvedAmountCents;
}
