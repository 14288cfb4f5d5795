import { z } from 'zod';
import { calendarDateSchema, DAY_MS } from '../common';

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

/** Returns a format that writes an instant as its `YYYY-MM-DD` date in `timeZone`, as Swedish does. */
export function createCalendarDateFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countCalendarDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
