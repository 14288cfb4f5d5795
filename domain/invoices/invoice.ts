import { z } from 'zod';
import {
  calendarDateSchema,
  currencySchema,
  idSchema,
  revisionFieldsSchema,
  timestampSchema,
} from '../common';
import { invoiceLineSchema } from './invoiceLine';
import { vatSubtotalSchema } from './vat';

/** A driver invoice pays a driver, and a client invoice charges a client. */
export const invoiceKindSchema = z.enum(['driver', 'client']);
export type InvoiceKind = z.infer<typeof invoiceKindSchema>;

export const INVOICE_COLLECTIONS = { driver: 'invoices', client: 'clientInvoices' } as const;

/**
 * `credited` needs no payment: it is the status of an unpaid invoice whose every line was credited,
 * and of a credit note that was deducted from its unpaid invoice.
 */
const invoiceStatusSchema = z.enum(['draft', 'issued', 'paid', 'credited']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

/** The statuses in which the driver or the client's admins can read an invoice. */
export const ISSUED_INVOICE_STATUSES: InvoiceStatus[] = ['issued', 'paid', 'credited'];

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  issued: 'Issued',
  paid: 'Paid',
  credited: 'Credited',
};

const CREDIT_NOTE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  issued: 'To refund',
  paid: 'Refunded',
  credited: 'Deducted',
};

const invoicePartySchema = z.object({
  name: z.string(),
  /** The legal name, or the business that a driver trades as. */
  billingName: z.string().nullable(),
  address: z.string().nullable(),
  countryCode: z.string().nullable().default(null),
  taxId: z.string().nullable(),
  email: z.string().nullable().default(null),
});
export type InvoiceParty = z.infer<typeof invoicePartySchema>;

const creditSchema = z.object({
  invoiceId: idSchema,
  invoiceNumber: z.string(),
  issuedAt: timestampSchema,
  reason: z.string(),
  /** Whether the credited fees and expenses can go on another invoice. */
  isBillableAgain: z.boolean(),
});

const baseInvoiceSchema = revisionFieldsSchema.extend({
  id: idSchema,
  logisticsOrgId: idSchema,
  /** The parties are copies, which are refreshed for the last time when the invoice is issued. */
  company: invoicePartySchema,
  timeZone: z.string(),
  status: invoiceStatusSchema,
  invoiceNumber: z.string().nullable(),
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  currency: currencySchema,
  vatRatePercent: z.number().default(0),
  isReverseCharge: z.boolean().default(false),
  lines: z.array(invoiceLineSchema),
  missionIds: z.array(idSchema),
  feesTotalCents: z.int(),
  expensesTotalCents: z.int(),
  vatBreakdown: z.array(vatSubtotalSchema).default([]),
  /** Includes VAT. */
  totalCents: z.int(),
  /** The net amount that no price, expense or client charge accounts for. It is 0 on a draft. */
  adjustmentCents: z.int().default(0),
  /** Set on a credit note, whose amounts are negative. */
  credit: creditSchema.nullable().default(null),
  creditedLineIds: z.array(z.string()).default([]),
  creditNotes: z
    .array(z.object({ id: idSchema, invoiceNumber: z.string().nullable(), totalCents: z.int() }))
    .default([]),
  /** Set once the issued invoice's PDF is stored. */
  pdfKey: z.string().nullable(),
  createdAt: timestampSchema,
  issuedAt: timestampSchema.nullable(),
  paidAt: timestampSchema.nullable(),
});

export const driverInvoiceSchema = baseInvoiceSchema.extend({
  kind: z.literal('driver').default('driver'),
  driverId: idSchema,
  driver: invoicePartySchema,
});
export type DriverInvoice = z.infer<typeof driverInvoiceSchema>;

export const clientInvoiceSchema = baseInvoiceSchema.extend({
  kind: z.literal('client'),
  clientOrgId: idSchema,
  client: invoicePartySchema,
  paymentTermDays: z.int(),
  iban: z.string().nullable(),
  legalMentions: z.string().nullable(),
  /** `null` on a draft and on a credit note. */
  dueDate: calendarDateSchema.nullable(),
  /** The result of `getDueCents`, stored so that a query can sum it. */
  dueCents: z.int(),
  remindedAt: timestampSchema.nullable(),
});
export type ClientInvoice = z.infer<typeof clientInvoiceSchema>;

export type Invoice = DriverInvoice | ClientInvoice;

/** Returns the driver or the client. */
export function getCounterparty(invoice: Invoice): InvoiceParty {
  return invoice.kind === 'driver' ? invoice.driver : invoice.client;
}

export function getCounterpartyId(invoice: Invoice): string {
  return invoice.kind === 'driver' ? invoice.driverId : invoice.clientOrgId;
}

/** The company sells to its clients, and buys from its drivers. */
export function getInvoiceParties(invoice: Invoice): { seller: InvoiceParty; buyer: InvoiceParty } {
  return invoice.kind === 'driver'
    ? { seller: invoice.driver, buyer: invoice.company }
    : { seller: invoice.company, buyer: invoice.client };
}

export function getLegalName({ name, billingName }: InvoiceParty): string {
  return billingName ?? name;
}

/** `Draft invoice`, `Invoice INV-0001` or `Credit note 2027-0413`. */
export function getInvoiceTitle({ credit, invoiceNumber }: Invoice): string {
  if (invoiceNumber === null) return 'Draft invoice';
  return `${credit ? 'Credit note' : 'Invoice'} ${invoiceNumber}`;
}

export function getInvoiceStatusLabel({ credit, status }: Invoice): string {
  return (credit ? CREDIT_NOTE_STATUS_LABELS : INVOICE_STATUS_LABELS)[status];
}

/** A client invoice's number starts with its year, and its sequence continues across years. */
export function formatInvoiceNumber(
  kind: InvoiceKind,
  sequenceNumber: number,
  issueDate: string,
): string {
  const prefix = kind === 'driver' ? 'INV' : issueDate.slice(0, 4);
  return `${prefix}-${String(sequenceNumber).padStart(4, '0')}`;
}

/** Returns the total less the invoice's credit notes. */
export function getUncreditedCents({ totalCents, creditNotes }: Invoice): number {
  return creditNotes.reduce((sumCents, creditNote) => sumCents + creditNote.totalCents, totalCents);
}

/** Returns what is left to pay. It is negative for a credit note that awaits its refund. */
export function getDueCents(invoice: Invoice): number {
  return invoice.status === 'issued' ? getUncreditedCents(invoice) : 0;
}

/** `today` is a calendar date. An invoice is not overdue on its due date. */
export function isInvoiceOverdue(invoice: Invoice, today: string): boolean {
  if (invoice.kind === 'driver' || invoice.dueDate === null) return false;
  return invoice.status === 'issued' && invoice.dueDate < today;
}
