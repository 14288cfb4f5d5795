import { formatMoney } from '@/domain';
import { DOCUMENT_LOCALE } from '../common/formatDateTime';

/** Creating a format is slow, and an invoice prints a date on each line. */
const calendarDateFormat = new Intl.DateTimeFormat(DOCUMENT_LOCALE, {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

/** `12 Jan 2027` */
export function formatDate(timestamp: number, timeZone: string): string {
  return new Date(timestamp).toLocaleDateString(DOCUMENT_LOCALE, { dateStyle: 'medium', timeZone });
}

/** A `YYYY-MM-DD` string parses as midnight in UTC. */
export function formatCalendarDate(calendarDate: string): string {
  return calendarDateFormat.format(Date.parse(calendarDate));
}

export function formatAmount(amountCents: number, currency: string): string {
  return formatMoney(amountCents, currency, DOCUMENT_LOCALE);
}
