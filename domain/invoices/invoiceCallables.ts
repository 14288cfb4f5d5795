import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common';

const invoiceActionSchema = z.object({ invoiceId: idSchema });

export const invoiceCallables = {
  generateInvoices: {
    input: z.object({
      logisticsOrgId: idSchema,
      /** `null` generates for every driver. */
      driverId: idSchema.nullable(),
      periodStart: calendarDateSchema,
      periodEnd: calendarDateSchema,
    }),
    output: z.object({ invoiceIds: z.array(idSchema) }),
  },
  issueInvoice: { input: invoiceActionSchema, output: z.null() },
  markInvoicePaid: { input: invoiceActionSchema, output: z.null() },
};
