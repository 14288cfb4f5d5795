import dayjs from 'dayjs';
import { HOUR_MS, type DriverDay, type PlanDay } from '@/domain';

const DEFAULT_START_HOUR = 7;
const DEFAULT_END_HOUR = 19;
const MAX_INTERVAL_COUNT = 6;

export interface TimeAxis {
  startAt: number;
  endAt: number;
  /** The start of each labelled hour. */
  ticks: number[];
}

/** Spans the working hours, and any trip of `driverDays` outside them. */
export function getTimeAxis(day: PlanDay, driverDays: readonly DriverDay[]): TimeAxis {
  const trips = driverDays.flatMap(({ fixedTrips, plannedTrips }) => [
    ...fixedTrips,
    ...plannedTrips,
  ]);
  const getHourStart = (hour: number) => dayjs(day.startAt).hour(hour).valueOf();
  const firstAt = Math.min(getHourStart(DEFAULT_START_HOUR), ...trips.map((trip) => trip.departAt));
  const lastAt = Math.max(getHourStart(DEFAULT_END_HOUR), ...trips.map((trip) => trip.endAt));

  const startAt = dayjs(Math.max(firstAt, day.startAt)).startOf('hour').valueOf();
  const hourCount = Math.ceil((Math.min(lastAt, day.endAt) - startAt) / HOUR_MS);
  const stepHours = Math.ceil(hourCount / MAX_INTERVAL_COUNT);
  const ticks = Array.from(
    { length: Math.ceil(hourCount / stepHours) },
    (_, index) => startAt + index * stepHours * HOUR_MS,
  );
  return { startAt, endAt: startAt + hourCount * HOUR_MS, ticks };
}

/** Returns the position of `timestamp` on `axis`, clamped to 0 to 100. */
export function getAxisPercent({ startAt, endAt }: TimeAxis, timestamp: number): number {
  return Math.min(Math.max((timestamp - startAt) / (endAt - startAt), 0), 1) * 100;
}

export function isOnAxis({ startAt, endAt }: TimeAxis, timestamp: number): boolean {
  return timestamp >= startAt && timestamp <= endAt;
}
