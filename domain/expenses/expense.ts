import { z } from 'zod';
import {
  calendarDateSchema,
  createAmountTextSchema,
  currencySchema,
  DAY_MS,
  idSchema,
  ownedDocumentSchema,
} from '../common';
import { getStatusTime, type Mission } from '../missions/mission';

export const MAX_EXPENSE_CENTS = 1_000_000;

const expenseCategorySchema = z.enum(
  ['fuel', 'toll', 'parking', 'transport_back', 'other'],
  'Choose a category.',
);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  fuel: 'Fuel',
  toll: 'Toll',
  parking: 'Parking',
  transport_back: 'Transport back',
  other: 'Other',
};

/** The fields that the driver writes. `ownerId` is the driver who is reimbursed. */
export const expenseOwnerFieldsSchema = ownedDocumentSchema.extend({
  category: expenseCategorySchema,
  amountCents: z
    .int()
    .min(1, 'The amount must be more than 0.')
    .max(MAX_EXPENSE_CENTS, 'The amount can’t be more than 10,000.'),
  currency: currencySchema,
  spentAt: calendarDateSchema,
  receiptPhotoId: idSchema,
});

export const expenseSchema = expenseOwnerFieldsSchema.extend({
  invoiceId: idSchema.nullable().default(null),
});
export type Expense = z.infer<typeof expenseSchema>;

export function createExpenseFormSchema(currency: string) {
  return expenseOwnerFieldsSchema.pick({ category: true, currency: true, spentAt: true }).extend({
    amount: createAmountTextSchema(currency).pipe(expenseOwnerFieldsSchema.shape.amountCents),
    hasReceipt: z.literal(true, 'Add a photo of the receipt.'),
  });
}

/** Covers the journeys to the pickup and back home, and any time zone's offset from UTC. */
const EXPENSE_DATE_MARGIN_MS = 2 * DAY_MS;

/** An open mission's period extends to `now`, or to its deadline if that is later. */
export function isDateOutsideMission(spentAt: string, mission: Mission, now: number): boolean {
  const spentAtNoon = Date.parse(`${spentAt}T12:00Z`);
  const endTime = mission.endedAt ?? Math.max(mission.deadline, now);
  const startTime = Math.min(
    getStatusTime(mission, 'picked_up') ?? endTime,
    mission.earliestPickup,
  );
  return (
    spentAtNoon < startTime - EXPENSE_DATE_MARGIN_MS ||
    spentAtNoon > endTime + EXPENSE_DATE_MARGIN_MS
  );
}
