import dayjs from 'dayjs';
import type { InvoicePeriod } from '../../domain';
import { formatDate, formatDay, fromCalendarDate } from './dates';

const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });

/** `January 2027` for a whole month, and else `11 Jan – 17 Jan 2027`. */
export function formatPeriod({ periodStart, periodEnd }: InvoicePeriod): string {
  const start = fromCalendarDate(periodStart);
  const end = fromCalendarDate(periodEnd);
  if (start === end) return formatDate(start);

  const isWholeMonth = dayjs(start).date() === 1 && dayjs(start).endOf('month').isSame(end, 'day');
  return isWholeMonth ? monthFormat.format(start) : `${formatDay(start)} – ${formatDate(end)}`;
}
