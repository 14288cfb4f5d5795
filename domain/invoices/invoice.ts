import { z } from 'zod';
import { calendarDateSchema, currencySchema, idSchema, timestampSchema } from '../common';
import { compareLines, invoiceLineSchema, type InvoiceLine } from './invoiceLine';
import { getEnclosingPeriod } from './invoicePeriod';

const invoiceStatusSchema = z.enum(['draft', 'issued', 'paid']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  issued: 'Issued',
  paid: 'Paid',
};

const invoicePartySchema = z.object({
  name: z.string(),
  /** The business that a driver trades as. */
  billingName: z.string().nullable(),
  address: z.string().nullable(),
  taxId: z.string().nullable(),
});
export type InvoiceParty = z.infer<typeof invoicePartySchema>;

export const invoiceSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  logisticsOrgId: idSchema,
  /** Copies, which are refreshed for the last time when the invoice is issued. */
  driver: invoicePartySchema,
  company: invoicePartySchema,
  timeZone: z.string(),
  status: invoiceStatusSchema,
  invoiceNumber: z.string().nullable(),
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  currency: currencySchema,
  lines: z.array(invoiceLineSchema),
  /** The export searches by these, since a line can be dated outside the period. */
  firstLineDate: calendarDateSchema,
  lastLineDate: calendarDateSchema,
  missionIds: z.array(idSchema),
  feesTotalCents: z.int(),
  expensesTotalCents: z.int(),
  totalCents: z.int(),
  /** Set once the issued invoice's PDF is stored. */
  pdfKey: z.string().nullable(),
  createdAt: timestampSchema,
  issuedAt: timestampSchema.nullable(),
  paidAt: timestampSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export function formatInvoiceNumber(sequenceNumber: number): string {
  return `INV-${String(sequenceNumber).padStart(4, '0')}`;
}

export function sumLineCents(lines: readonly InvoiceLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.amountCents, 0);
}

/** Returns every field of an invoice that follows from its `lines`, which must not be empty. */
export function getLineFields(lines: readonly InvoiceLine[]) {
  const sortedLines = [...lines].sort(compareLines);
  const feeLines = sortedLines.filter((line) => line.kind === 'fee');
  const { periodStart, periodEnd } = getEnclosingPeriod(lines.map((line) => line.date));
  return {
    lines: sortedLines,
    firstLineDate: periodStart,
    lastLineDate: periodEnd,
    missionIds: feeLines.map((line) => line.missionId),
    feesTotalCents: sumLineCents(feeLines),
    expensesTotalCents: sumLineCents(lines.filter((line) => line.kind === 'expense')),
    totalCents: sumLineCents(lines),
  } satisfies Partial<Invoice>;
}
