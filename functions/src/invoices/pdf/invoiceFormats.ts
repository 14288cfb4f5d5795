import { formatMoney } from '@/domain';
import { DOCUMENT_LOCALE } from '@/functions/src/common/formatDateTime';

/** `12 Jan 2027` */
export function formatDate(timestamp: number, timeZone: string): string {
  return new Date(timestamp).toLocaleDateString(DOCUMENT_LOCALE, { dateStyle: 'medium', timeZone });
}

/** A `YYYY-MM-DD` string parses as midnight in UTC. */
export function formatCalendarDate(calendarDate: string): string {
  return formatDate(Date.parse(calendarDate), 'UTC');
}

export function formatAmount(amountCents: number, currency: string): string {
  return formatMoney(amountCents, currency, DOCUMENT_LOCALE);
}
