import { z } from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../common';
import { EXPENSE_CATEGORY_LABELS, expenseSchema } from '../expenses/expense';
import { CLOSURE_OUTCOME_LABELS, closureOutcomeSchema } from '../missions/closure';
import { priceCentsSchema } from '../missions/missionPrice';
import { getCorrection } from '../pricing/clientCharge';

export const MAX_INVOICE_LINE_COUNT = 500;
/** Leaves room for the other fields within Firestore's limit of 1 MiB for a document. */
const MAX_INVOICE_LINE_BYTES = 850_000;
const MAX_LINE_TEXT_LENGTH = 120;

const baseLineSchema = z.object({
  /** The id of the price, expense or client charge that the line bills, or a manual line's own. */
  sourceId: idSchema,
  /** The day on which the amount became payable, or the date of the receipt. */
  date: calendarDateSchema,
  /** Net of VAT. */
  amountCents: z.int(),
});

const missionLineSchema = baseLineSchema.extend({
  missionId: idSchema,
  missionReference: z.string(),
  /** The client's order number. */
  clientReference: z.string().nullable().default(null),
  routeName: z.string(),
  plate: z.string(),
  correction: z
    .object({ originalAmountCents: z.int(), reason: z.string() })
    .nullable()
    .default(null),
});

const feeLineSchema = missionLineSchema.extend({
  kind: z.literal('fee'),
  feeKind: z.enum(['transfer', 'ended_assignment', 'waiting']).default('transfer'),
  /** How the mission ended, if a dispatcher closed it. */
  outcome: closureOutcomeSchema.nullable().default(null),
  waitingMinutes: z.int().nullable().default(null),
});
export type FeeLine = z.infer<typeof feeLineSchema>;

const expenseLineSchema = missionLineSchema.extend({
  kind: z.literal('expense'),
  category: expenseSchema.shape.category,
  receiptPhotoId: idSchema,
  isReceiptMissing: z.boolean().default(false),
});
export type ExpenseLine = z.infer<typeof expenseLineSchema>;

const manualLineSchema = baseLineSchema.extend({
  kind: z.literal('manual'),
  description: z.string(),
  isTaxable: z.boolean(),
});
export type ManualLine = z.infer<typeof manualLineSchema>;

export const invoiceLineSchema = z.discriminatedUnion('kind', [
  feeLineSchema,
  expenseLineSchema,
  manualLineSchema,
]);
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type MissionLine = FeeLine | ExpenseLine;

export const priceCorrectionSchema = z.object({
  priceCents: priceCentsSchema,
  reason: createRequiredTextSchema('Say why the price changes.', MAX_LINE_TEXT_LENGTH),
});
type PriceCorrection = z.infer<typeof priceCorrectionSchema>;

export const manualLineFieldsSchema = z.object({
  description: createRequiredTextSchema('Say what this line is for.', MAX_LINE_TEXT_LENGTH),
  /** Negative for a discount or a deduction. */
  amountCents: z
    .int()
    .refine((amountCents) => amountCents !== 0, 'The amount must be more than 0.')
    .refine(
      (amountCents) => priceCentsSchema.safeParse(Math.abs(amountCents)).success,
      'The amount can’t be more than 1,000,000.',
    ),
  isTaxable: z.boolean(),
});

export const creditReasonSchema = createRequiredTextSchema(
  'Say why you are crediting this.',
  MAX_LINE_TEXT_LENGTH,
);

/** Includes `kind`, because a driver chooses an expense's id and could reuse a mission's. */
export function getLineId({ kind, sourceId }: Pick<InvoiceLine, 'kind' | 'sourceId'>): string {
  return `${kind}/${sourceId}`;
}

export function isMissionLine(line: InvoiceLine): line is MissionLine {
  return line.kind !== 'manual';
}

/** Returns what sets a fee apart from a completed transfer's, or `null` if nothing does. */
export function getFeeLabel({ feeKind, outcome, waitingMinutes }: FeeLine): string | null {
  if (feeKind === 'waiting') return waitingMinutes ? `Waiting, ${waitingMinutes} min` : 'Waiting';
  if (feeKind === 'ended_assignment') return 'Ended assignment';
  return outcome && CLOSURE_OUTCOME_LABELS[outcome];
}

/** `Lille to Antwerp` for a completed transfer, else `Wasted trip`, `Fuel` or the typed text. */
export function getLineTitle(line: InvoiceLine): string {
  if (line.kind === 'manual') return line.description;
  if (line.kind === 'expense') return EXPENSE_CATEGORY_LABELS[line.category];
  return getFeeLabel(line) ?? line.routeName;
}

/** The title, followed by the route unless that is the title. */
export function getLineDescription(line: InvoiceLine): string {
  const title = getLineTitle(line);
  return isMissionLine(line) && title !== line.routeName ? `${title} · ${line.routeName}` : title;
}

function getSortKey(line: InvoiceLine): string {
  return isMissionLine(line) ? line.date + line.missionReference : line.date;
}

export function compareLines(first: InvoiceLine, second: InvoiceLine): number {
  return getSortKey(first).localeCompare(getSortKey(second));
}

export function sumLineCents(lines: readonly InvoiceLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.amountCents, 0);
}

/** Returns how many of `lines`, counted from the first, fit on one invoice. */
export function countFittingLines(lines: readonly InvoiceLine[]): number {
  const encoder = new TextEncoder();
  const candidateLines = lines.slice(0, MAX_INVOICE_LINE_COUNT);
  let byteCount = 0;
  for (const [index, line] of candidateLines.entries()) {
    byteCount += encoder.encode(JSON.stringify(line)).length;
    if (byteCount > MAX_INVOICE_LINE_BYTES) return index;
  }
  return candidateLines.length;
}

export function correctFeeLine(line: FeeLine, { priceCents, reason }: PriceCorrection): FeeLine {
  return { ...line, amountCents: priceCents, correction: getCorrection(line, priceCents, reason) };
}
