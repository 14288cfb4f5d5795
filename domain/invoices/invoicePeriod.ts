import { z } from 'zod';
import { calendarDateSchema } from '../common';

/** Both days are included. */
export const invoicePeriodSchema = z
  .object({ periodStart: calendarDateSchema, periodEnd: calendarDateSchema })
  .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
    path: ['periodEnd'],
    message: 'The last day can’t be before the first day.',
  });
export type InvoicePeriod = z.infer<typeof invoicePeriodSchema>;

export function isDateInPeriod(date: string, { periodStart, periodEnd }: InvoicePeriod): boolean {
  return periodStart <= date && date <= periodEnd;
}

/** Returns the shortest period that contains `dates`, which must not be empty. */
export function getEnclosingPeriod(dates: readonly string[]): InvoicePeriod {
  return {
    periodStart: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    periodEnd: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
