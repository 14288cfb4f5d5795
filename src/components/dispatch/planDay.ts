import dayjs from 'dayjs';
import {
  getPickupTime,
  hasStatus,
  MINUTE_MS,
  STARTED_STATUSES,
  type Mission,
  type PlanDay,
  type ScheduledTrip,
} from '@/domain';
import {
  formatDuration,
  formatTime,
  fromCalendarDate,
  toCalendarDate,
} from '@/src/formatting/dates';

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const longDayFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** Returns the calendar date `date` in the phone's time zone. */
export function toPlanDay(date: string): PlanDay {
  const start = dayjs(date);
  return { date, startAt: start.valueOf(), endAt: start.add(1, 'day').valueOf() };
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the date on which an open mission is worked on: today, once it has started or is due. */
export function getWorkDate(mission: Mission, now: number): string {
  return toCalendarDate(hasStatus(mission, STARTED_STATUSES) ? now : getPickupTime(mission, now));
}

/** Returns the first date that has one of the open `missions`, or else today. */
export function findFirstWorkDate(missions: readonly Mission[], now: number): string {
  const hasStarted = missions.some((mission) => hasStatus(mission, STARTED_STATUSES));
  const pickupTimes = missions.map((mission) => getPickupTime(mission, now));
  return toCalendarDate(hasStarted || missions.length === 0 ? now : Math.min(...pickupTimes));
}

/** `Tue` */
export function formatWeekday(date: string): string {
  return weekdayFormat.format(fromCalendarDate(date));
}

/** `Today, Tue 12 Jan` or `Wed 13 Jan`. */
export function formatPlanDate(date: string, now: number): string {
  const text = longDayFormat.format(fromCalendarDate(date));
  return date === toCalendarDate(now) ? `Today, ${text}` : text;
}

/** Returns a row's estimated pickup and drop-off times, each in its stop's time zone. */
export function formatTripTimes({ mission, startAt, endAt }: ScheduledTrip) {
  return {
    text: formatTime(startAt, mission.pickup),
    caption: `to ${formatTime(endAt, mission.drop)}`,
  };
}

/** As `formatDuration`, but at least `1 min`, since the board's clock is too slow for seconds. */
export function formatBoardDuration(durationMs: number): string {
  return formatDuration(Math.max(durationMs, MINUTE_MS));
}
