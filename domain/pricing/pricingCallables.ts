import { z } from 'zod';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  currencySchema,
  editCommandSchema,
  idSchema,
  timestampSchema,
} from '../common';
import { MAX_EXPENSE_CENTS } from '../expenses/expense';
import { invoicePeriodSchema } from '../invoices/invoicePeriod';
import { priceCentsSchema } from '../missions/missionPrice';
import { rateCardKeySchema, ratesSchema } from './rateCard';

/** An invoice line prints the reason. */
const MAX_REASON_LENGTH = 120;

export const amountReasonSchema = createRequiredTextSchema(
  'Say why the amount changes.',
  MAX_REASON_LENGTH,
);

export const approvedCentsSchema = z
  .int()
  .min(0)
  .max(MAX_EXPENSE_CENTS, 'The amount can’t be more than 10,000.');

export const rebilledCentsSchema = priceCentsSchema.min(1, 'The amount must be more than 0.');

const itemSummarySchema = z.object({
  count: z.int(),
  totals: z.array(z.object({ currency: currencySchema, amountCents: z.int() })),
});
export type ItemSummary = z.infer<typeof itemSummarySchema>;

const duplicateExpenseSchema = z.object({
  /** `receipt`: the same image file. `amount`: the same driver and amount, on that day or mission. */
  cause: z.enum(['receipt', 'amount']),
  missionId: idSchema,
  missionReference: z.string(),
  spentAt: calendarDateSchema,
  receiptPhotoId: idSchema,
});
export type DuplicateExpense = z.infer<typeof duplicateExpenseSchema>;

export const pricingCallables = {
  saveRateCard: {
    input: rateCardKeySchema.extend({ ...editCommandSchema.shape, rates: ratesSchema }),
    output: z.null(),
  },
  deleteRateCard: {
    input: rateCardKeySchema.extend(editCommandSchema.shape),
    output: z.null(),
  },
  getClientRates: {
    input: z.object({ clientOrgId: idSchema }),
    /** `null` if no rate card applies to the client. */
    output: z.object({ rates: ratesSchema.nullable() }),
  },
  overridePrice: {
    input: z.object({
      missionId: idSchema,
      /** `null` if the sender saw no price. */
      expectedAmountCents: z.int().nullable(),
      amountCents: priceCentsSchema,
      reason: amountReasonSchema,
    }),
    output: z.null(),
  },
  correctWaiting: {
    input: z.object({
      missionId: idSchema,
      expectedChargeCents: z.int(),
      expectedPayCents: z.int(),
      chargeCents: priceCentsSchema,
      payCents: priceCentsSchema,
      reason: amountReasonSchema,
    }),
    output: z.null(),
  },
  reviewExpense: {
    input: z.object({
      missionId: idSchema,
      expenseId: idSchema,
      /** The review's `approvedAmountCents` as the sender saw it. */
      expectedAmountCents: z.int(),
      expectedRebilledCents: z.int().nullable(),
      approvedAmountCents: approvedCentsSchema,
      /** In the client's currency. `null` does not rebill. */
      rebilledCents: rebilledCentsSchema.nullable(),
      reason: createOptionalTextSchema(MAX_REASON_LENGTH),
    }),
    output: z.null(),
  },
  findDuplicateExpenses: {
    input: z.object({ expenseId: idSchema }),
    output: z.object({ duplicates: z.array(duplicateExpenseSchema) }),
  },
  summarizeOpenAmounts: {
    input: z.object({ logisticsOrgId: idSchema }),
    output: z.object({
      expensesToReview: itemSummarySchema,
      /** Counts the transfers, and sums their waiting and rebilled expenses too. */
      transfersToInvoice: itemSummarySchema,
      /** When the oldest amount in `transfersToInvoice` became due. */
      oldestBillableAt: timestampSchema.nullable(),
    }),
  },
  backfillLedger: {
    input: z.object({ logisticsOrgId: idSchema }),
    /** Call it again until `cursor` is `null`. */
    output: z.object({ cursor: idSchema.nullable() }),
  },
  exportTransfers: {
    input: invoicePeriodSchema.safeExtend({
      logisticsOrgId: idSchema,
      /** `client` omits the driver's pay and the margin, and needs `clientOrgId`. */
      audience: z.enum(['dispatcher', 'client']),
      clientOrgId: idSchema.nullable(),
      driverId: idSchema.nullable(),
      decimalSeparator: z.enum(['.', ',']),
      distanceUnit: z.enum(['km', 'mi']),
    }),
    output: z.object({ csv: z.string() }),
  },
};
