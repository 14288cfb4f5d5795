import dayjs from 'dayjs';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type InvoicePeriod } from '@/domain';

// All of these use the device's locale and time zone. Creating a format is slow, so each is shared.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** `09:30` */
export function formatTime(timestamp: number): string {
  return timeFormat.format(timestamp);
}

/** `14 Jan 2027` */
export function formatDate(timestamp: number): string {
  return dateFormat.format(timestamp);
}

/** `14 Jan`, with the year unless it is the current one. */
export function formatDay(timestamp: number): string {
  return dayjs().isSame(timestamp, 'year') ? dayFormat.format(timestamp) : formatDate(timestamp);
}

/** `Today`, `Tomorrow`, `Yesterday` or `14 Jan`. */
export function formatRelativeDay(timestamp: number, now = Date.now()): string {
  const dayOffset = dayjs(timestamp).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  return DAY_NAMES_BY_OFFSET[dayOffset] ?? formatDay(timestamp);
}

/** `14 Jan, 09:30` */
export function formatDateTime(timestamp: number): string {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** `09:30` on the day of `referenceTimestamp`, which defaults to now, and else `14 Jan, 09:30`. */
export function formatShortDateTime(timestamp: number, referenceTimestamp = Date.now()): string {
  const isSameDay = dayjs(timestamp).isSame(referenceTimestamp, 'day');
  return isSameDay ? formatTime(timestamp) : formatDateTime(timestamp);
}

/** `12 s`, `5 min`, `2 h` or `3 days`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  const hours = Math.round(durationMs / HOUR_MS);
  return hours < 48 ? `${hours} h` : `${Math.round(hours / 24)} days`;
}

export function toCalendarDate(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

/** Returns local noon of `calendarDate`, which formats as that date in every time zone. */
export function fromCalendarDate(calendarDate: string): number {
  return dayjs(calendarDate).hour(12).valueOf();
}

const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });

/** `January 2027` for a whole month, and else `11 Jan – 17 Jan 2027`. */
export function formatPeriod({ periodStart, periodEnd }: InvoicePeriod): string {
  const start = fromCalendarDate(periodStart);
  const end = fromCalendarDate(periodEnd);
  if (start === end) return formatDate(start);

  const isWholeMonth = dayjs(start).date() === 1 && dayjs(start).endOf('month').isSame(end, 'day');
  return isWholeMonth ? monthFormat.format(start) : `${formatDay(start)} – ${formatDate(end)}`;
}
