import { z } from 'zod';
import { calendarDateSchema, currencySchema, idSchema, timestampSchema } from '../common';

export const invoiceSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  logisticsOrgId: idSchema,
  status: z.enum(['draft', 'issued', 'paid']),
  invoiceNumber: z.string().nullable(),
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  currency: currencySchema,
  missionIds: z.array(idSchema),
  feesTotalCents: z.int(),
  expensesTotalCents: z.int(),
  totalCents: z.int(),
  pdfKey: z.string().nullable(),
  createdAt: timestampSchema,
  issuedAt: timestampSchema.nullable(),
  paidAt: timestampSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;
