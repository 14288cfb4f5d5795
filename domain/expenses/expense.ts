import { z } from 'zod';
import {
  calendarDateSchema,
  createParsedTextSchema,
  currencySchema,
  idSchema,
  ownedDocumentSchema,
  parseAmountCents,
} from '../common';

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

export const expenseFormSchema = expenseOwnerFieldsSchema
  .pick({ category: true, currency: true, spentAt: true })
  .extend({
    amount: createParsedTextSchema(parseAmountCents).pipe(
      expenseOwnerFieldsSchema.shape.amountCents,
    ),
    hasReceipt: z.literal(true, 'Add a photo of the receipt.'),
  });
