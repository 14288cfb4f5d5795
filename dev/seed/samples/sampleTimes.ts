import dayjs, { type Dayjs } from 'dayjs';
import { MINUTE_MS } from '../../../domain';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** `time` is `HH:mm` in this computer's time zone, which is also the preview's. */
export function getTimeOnDay(now: Dayjs, dayOffset: number, time: string): number {
  return dayjs(`${now.add(dayOffset, 'day').format('YYYY-MM-DD')}T${time}`).valueOf();
}

/** Returns `now` plus `minuteOffset`, rounded down to a quarter of an hour. */
export function getQuarterHour(now: Dayjs, minuteOffset: number): number {
  const time = now.add(minuteOffset, 'minute').valueOf();
  return time - (time % QUARTER_HOUR_MS);
}
