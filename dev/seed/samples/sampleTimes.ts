import dayjs, { type Dayjs } from 'dayjs';
import { MINUTE_MS } from '@/domain';

const ROUNDING_MS = 5 * MINUTE_MS;

/** `time` is `HH:mm` in this computer's time zone, which is also the preview's. */
export function getTimeOnDay(now: Dayjs, dayOffset: number, time: string): number {
  return dayjs(`${now.add(dayOffset, 'day').format('YYYY-MM-DD')}T${time}`).valueOf();
}

/** Returns `now` plus `minuteOffset`, rounded down to five minutes. */
export function getTimeFromNow(now: Dayjs, minuteOffset: number): number {
  const time = now.add(minuteOffset, 'minute').valueOf();
  return time - (time % ROUNDING_MS);
}
