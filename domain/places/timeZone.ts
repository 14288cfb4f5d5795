import lookUpTimeZone from '@photostructure/tz-lookup';
import { DAY_MS, MINUTE_MS } from '../common';
import type { Coordinates } from './coordinates';

/** Returns the IANA time zone at a position. A stop's time zone is derived, never stored. */
export function getTimeZone({ lat, lng }: Coordinates): string {
  return lookUpTimeZone(lat, lng);
}

const wallTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Creating a format is slow, so each time zone's is cached. */
function getWallTimeFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallTimeFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
  wallTimeFormats.set(timeZone, format);
  return format;
}

/**
 * Returns the local date and time in `timeZone`, as `2027-01-14T09:00`. It uses `Intl`, because the
 * time zone plugin of dayjs gives wrong dates on Hermes.
 */
export function toWallTime(timestamp: number, timeZone: string): string {
  const text = getWallTimeFormat(timeZone).format(timestamp);
  const [day, month, year, hour, minute] = text.match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const minuteStart = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return Date.parse(`${toWallTime(timestamp, timeZone)}Z`) - minuteStart;
}

/**
 * The inverse of `toWallTime`. At a daylight saving change, a repeated time gives its first
 * occurrence and a skipped time gives the hour after it.
 */
export function fromWallTime(wallTime: string, timeZone: string): number {
  const utcTimestamp = Date.parse(`${wallTime}Z`);
  const withEarlierOffset = utcTimestamp - getUtcOffsetMs(utcTimestamp - DAY_MS, timeZone);
  const withLaterOffset = utcTimestamp - getUtcOffsetMs(utcTimestamp + DAY_MS, timeZone);
  const timestamp = [withEarlierOffset, withLaterOffset].find(
    (candidate) => toWallTime(candidate, timeZone) === wallTime,
  );
  return timestamp ?? withEarlierOffset;
}
