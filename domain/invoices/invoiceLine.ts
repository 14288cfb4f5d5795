import { z } from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../common';
import { EXPENSE_CATEGORY_LABELS, expenseSchema } from '../expenses/expense';
import { priceCentsSchema } from '../missions/missionPrice';

/** With every text at its longest, this many lines fit Firestore's 1 MiB for a document. */
export const MAX_INVOICE_LINE_COUNT = 500;
export const MAX_CORRECTION_REASON_LENGTH = 120;

const baseLineSchema = z.object({
  /** The id of the mission price or the expense that the line bills. */
  sourceId: idSchema,
  missionId: idSchema,
  missionReference: z.string(),
  routeName: z.string(),
  plate: z.string(),
  /** The day on which the mission was completed, or the date of the receipt. */
  date: calendarDateSchema,
  amountCents: z.int(),
});

const feeLineSchema = baseLineSchema.extend({
  kind: z.literal('fee'),
  correction: z.object({ originalAmountCents: z.int(), reason: z.string() }).nullable(),
});
export type FeeLine = z.infer<typeof feeLineSchema>;

const expenseLineSchema = baseLineSchema.extend({
  kind: z.literal('expense'),
  category: expenseSchema.shape.category,
  receiptPhotoId: idSchema,
});
export type ExpenseLine = z.infer<typeof expenseLineSchema>;

export const invoiceLineSchema = z.discriminatedUnion('kind', [feeLineSchema, expenseLineSchema]);
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const priceCorrectionSchema = z.object({
  priceCents: priceCentsSchema,
  reason: createRequiredTextSchema('Say why the price changes.', MAX_CORRECTION_REASON_LENGTH),
});
type PriceCorrection = z.infer<typeof priceCorrectionSchema>;

/** Includes `kind`, because a driver chooses an expense's id and could reuse a mission's. */
export function getLineId({ kind, sourceId }: Pick<InvoiceLine, 'kind' | 'sourceId'>): string {
  return `${kind}/${sourceId}`;
}

/** `Lille to Antwerp` for a fee, `Fuel` for an expense. */
export function getLineTitle(line: InvoiceLine): string {
  return line.kind === 'fee' ? line.routeName : EXPENSE_CATEGORY_LABELS[line.category];
}

export function compareLines(first: InvoiceLine, second: InvoiceLine): number {
  return (
    first.date.localeCompare(second.date) ||
    first.missionReference.localeCompare(second.missionReference)
  );
}

/** Keeps the agreed price through repeated corrections. Returning to it clears the correction. */
export function correctFeeLine(line: FeeLine, { priceCents, reason }: PriceCorrection): FeeLine {
  const originalAmountCents = line.correction?.originalAmountCents ?? line.amountCents;
  const correction = priceCents === originalAmountCents ? null : { originalAmountCents, reason };
  return { ...line, amountCents: priceCents, correction };
}
