import dayjs from 'dayjs';
import {
  DAY_MS,
  fromWallTime,
  getTimeZone,
  getUtcOffsetMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toWallTime,
  type Coordinates,
  type InvoicePeriod,
} from '@/domain';

// These use the device's locale. They use the time zone of `stop` if it is given, else the device's.

const FORMAT_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit' },
  zonedTime: { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' },
  day: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} as const;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Creating a format is slow, so each is cached. */
function getFormat(name: keyof typeof FORMAT_OPTIONS, stop?: Coordinates): Intl.DateTimeFormat {
  const options = { ...FORMAT_OPTIONS[name], ...(stop && { timeZone: getTimeZone(stop) }) };
  const key = `${name} ${options.timeZone}`;
  const format = formats.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formats.set(key, format);
  return format;
}

/** Returns the local date and time at `stop`, as `2027-01-14T09:00`. */
export function toLocalTime(timestamp: number, stop?: Coordinates): string {
  if (stop) return toWallTime(timestamp, getTimeZone(stop));
  return dayjs(timestamp).format('YYYY-MM-DDTHH:mm');
}

/** The inverse of `toLocalTime`. */
export function fromLocalTime(localTime: string, stop?: Coordinates): number {
  return stop ? fromWallTime(localTime, getTimeZone(stop)) : dayjs(localTime).valueOf();
}

/** Whether the local time at `stop` differs from the device's at `timestamp`. */
export function hasTimeDifference(timestamp: number, stop?: Coordinates): boolean {
  if (!stop) return false;
  return getUtcOffsetMs(timestamp, getTimeZone(stop)) !== dayjs(timestamp).utcOffset() * MINUTE_MS;
}

export function toCalendarDate(timestamp: number, stop?: Coordinates): string {
  return toLocalTime(timestamp, stop).slice(0, 'YYYY-MM-DD'.length);
}

/** `09:30`, or `09:30 CET` if the device shows another time. */
export function formatTime(timestamp: number, stop?: Coordinates): string {
  const name = hasTimeDifference(timestamp, stop) ? 'zonedTime' : 'time';
  return getFormat(name, stop).format(timestamp);
}

/** `14 Jan 2027` */
export function formatDate(timestamp: number, stop?: Coordinates): string {
  return getFormat('date', stop).format(timestamp);
}

function isInCurrentYear(timestamp: number, stop?: Coordinates): boolean {
  return dayjs().isSame(toCalendarDate(timestamp, stop), 'year');
}

/** `14 Jan`, with the year unless it is the current one. */
export function formatDay(timestamp: number, stop?: Coordinates): string {
  return getFormat(isInCurrentYear(timestamp, stop) ? 'day' : 'date', stop).format(timestamp);
}

/** For a narrow column: `14 Jan`, and under it the time, or the year unless it is the current one. */
export function formatDayLines(timestamp: number): [string, string] {
  const detailFormat = getFormat(isInCurrentYear(timestamp) ? 'time' : 'year');
  return [getFormat('day').format(timestamp), detailFormat.format(timestamp)];
}

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function getDayOffset(timestamp: number, referenceTimestamp: number, stop?: Coordinates): number {
  const toUtcMidnight = (instant: number) => Date.parse(toCalendarDate(instant, stop));
  return (toUtcMidnight(timestamp) - toUtcMidnight(referenceTimestamp)) / DAY_MS;
}

/** `Today`, `Tomorrow`, `Yesterday` or `14 Jan`. */
export function formatRelativeDay(timestamp: number, now = Date.now(), stop?: Coordinates): string {
  return DAY_NAMES_BY_OFFSET[getDayOffset(timestamp, now, stop)] ?? formatDay(timestamp, stop);
}

/** `14 Jan, 09:30` */
export function formatDateTime(timestamp: number, stop?: Coordinates): string {
  return `${formatDay(timestamp, stop)}, ${formatTime(timestamp, stop)}`;
}

/** `09:30` on the day of `referenceTimestamp`, which defaults to now, and else `14 Jan, 09:30`. */
export function formatShortDateTime(
  timestamp: number,
  referenceTimestamp = Date.now(),
  stop?: Coordinates,
): string {
  const isSameDay = getDayOffset(timestamp, referenceTimestamp, stop) === 0;
  return isSameDay ? formatTime(timestamp, stop) : formatDateTime(timestamp, stop);
}

/** `12 s`, `5 min`, `2 h` or `3 days`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  const hours = Math.round(durationMs / HOUR_MS);
  return hours < 48 ? `${hours} h` : `${Math.round(hours / 24)} days`;
}

/** Returns local noon of `calendarDate`, which formats as that date in every time zone. */
export function fromCalendarDate(calendarDate: string): number {
  return dayjs(calendarDate).hour(12).valueOf();
}

/** `January 2027` for a whole month, and else `11 Jan – 17 Jan 2027`. */
export function formatPeriod({ periodStart, periodEnd }: InvoicePeriod): string {
  const start = fromCalendarDate(periodStart);
  const end = fromCalendarDate(periodEnd);
  if (start === end) return formatDate(start);

  const isWholeMonth = dayjs(start).date() === 1 && dayjs(start).endOf('month').isSame(end, 'day');
  return isWholeMonth
    ? getFormat('month').format(start)
    : `${formatDay(start)} – ${formatDate(end)}`;
}
