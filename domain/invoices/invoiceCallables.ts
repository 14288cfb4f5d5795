import { z } from 'zod';
import { idSchema } from '../common';
import { invoiceLineSchema, MAX_INVOICE_LINE_COUNT, priceCorrectionSchema } from './invoiceLine';
import { invoicePeriodSchema } from './invoicePeriod';

const invoiceActionSchema = z.object({ invoiceId: idSchema });

/** A result of `getLineId`. */
const lineIdSchema = z.string().max(300);

export const invoiceCallables = {
  generateInvoices: {
    input: invoicePeriodSchema.safeExtend({
      logisticsOrgId: idSchema,
      /** `null` generates for every driver. */
      driverId: idSchema.nullable(),
    }),
    /** Empty when there is nothing to invoice. */
    output: z.object({ invoiceIds: z.array(idSchema) }),
  },
  listUninvoicedLines: {
    input: invoiceActionSchema,
    output: z.object({ lines: z.array(invoiceLineSchema) }),
  },
  addInvoiceLines: {
    input: invoiceActionSchema.extend({
      lineIds: z.array(lineIdSchema).min(1).max(MAX_INVOICE_LINE_COUNT),
    }),
    output: z.null(),
  },
  removeInvoiceLine: {
    input: invoiceActionSchema.extend({ lineId: lineIdSchema }),
    output: z.null(),
  },
  correctInvoicePrice: {
    input: invoiceActionSchema.extend({ missionId: idSchema, ...priceCorrectionSchema.shape }),
    output: z.null(),
  },
  deleteInvoice: { input: invoiceActionSchema, output: z.null() },
  issueInvoice: { input: invoiceActionSchema, output: z.null() },
  markInvoicePaid: { input: invoiceActionSchema, output: z.null() },
  prepareInvoicePdf: { input: invoiceActionSchema, output: z.object({ pdfKey: z.string() }) },
  exportInvoiceLines: {
    input: invoicePeriodSchema.safeExtend({
      logisticsOrgId: idSchema,
      decimalSeparator: z.enum(['.', ',']),
    }),
    output: z.object({ csv: z.string() }),
  },
};
