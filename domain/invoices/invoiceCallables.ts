import { z } from 'zod';
import { editCommandSchema, idSchema } from '../common';
import { billingFieldsSchema } from './billingSettings';
import { invoiceKindSchema } from './invoice';
import {
  creditReasonSchema,
  invoiceLineSchema,
  manualLineFieldsSchema,
  MAX_INVOICE_LINE_COUNT,
  priceCorrectionSchema,
} from './invoiceLine';
import { invoicePeriodSchema } from './invoicePeriod';

const invoiceActionSchema = z.object({ invoiceId: idSchema });
const draftCommandSchema = invoiceActionSchema.extend(editCommandSchema.shape);

/** A result of `getLineId`. */
const lineIdSchema = z.string().max(300);
const lineIdsSchema = z.array(lineIdSchema).min(1).max(MAX_INVOICE_LINE_COUNT);

const invoiceScopeSchema = invoicePeriodSchema.safeExtend({
  logisticsOrgId: idSchema,
  kind: invoiceKindSchema.default('driver'),
  /** Selects one driver for the `driver` kind. `null` selects every driver. */
  driverId: idSchema.nullable().default(null),
  /** Selects one client for the `client` kind. `null` selects every client. */
  clientOrgId: idSchema.nullable().default(null),
});

export const invoiceCallables = {
  generateInvoices: {
    input: invoiceScopeSchema,
    output: z.object({
      /** Empty when there is nothing to invoice. */
      invoiceIds: z.array(idSchema),
      /** Expenses that were left out because their receipts never arrived. */
      heldExpenseCount: z.int(),
      /** Documents that were left out because they fail their schema. */
      unreadableCount: z.int(),
    }),
  },
  listUninvoicedLines: {
    input: invoiceActionSchema,
    output: z.object({
      /** The oldest ones, up to the line limit of an invoice. */
      lines: z.array(invoiceLineSchema),
      isTruncated: z.boolean(),
      /** The expenses among `lines` that have no receipt. Adding one allows it. */
      heldLineIds: z.array(lineIdSchema),
    }),
  },
  addInvoiceLines: {
    input: draftCommandSchema.extend({ lineIds: lineIdsSchema }),
    output: z.null(),
  },
  removeInvoiceLine: {
    input: draftCommandSchema.extend({ lineId: lineIdSchema }),
    output: z.null(),
  },
  correctInvoicePrice: {
    input: draftCommandSchema.extend({ lineId: lineIdSchema, ...priceCorrectionSchema.shape }),
    output: z.null(),
  },
  saveManualLine: {
    input: draftCommandSchema.extend({ sourceId: idSchema, ...manualLineFieldsSchema.shape }),
    output: z.null(),
  },
  deleteInvoice: { input: draftCommandSchema, output: z.null() },
  issueInvoice: {
    input: draftCommandSchema.pick({ invoiceId: true, expectedRevision: true }),
    output: z.null(),
  },
  markInvoicePaid: {
    input: draftCommandSchema.pick({ invoiceId: true, expectedRevision: true }),
    output: z.null(),
  },
  sendInvoiceReminder: { input: invoiceActionSchema, output: z.null() },
  issueCreditNote: {
    input: invoiceActionSchema.extend({
      /** Chosen by the app, so that a retry issues no second note. */
      creditNoteId: idSchema,
      lineIds: lineIdsSchema,
      reason: creditReasonSchema,
      isBillableAgain: z.boolean(),
    }),
    output: z.null(),
  },
  prepareInvoicePdf: { input: invoiceActionSchema, output: z.object({ pdfKey: z.string() }) },
  exportInvoiceLines: {
    input: invoiceScopeSchema.safeExtend({ decimalSeparator: z.enum(['.', ',']) }),
    output: z.object({ csv: z.string(), unreadableCount: z.int() }),
  },
  saveBillingSettings: {
    input: editCommandSchema.extend({
      logisticsOrgId: idSchema,
      partyId: idSchema,
      ...billingFieldsSchema.shape,
    }),
    output: z.null(),
  },
};
