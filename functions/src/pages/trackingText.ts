import {
  DAY_MS,
  getFirstName,
  getStatusTime,
  getTimeZone,
  hasStatus,
  isStatusContradicted,
  MINUTE_MS,
  toWallTime,
  UNSTARTED_STATUSES,
  type ArrivalEstimate,
  type ClosureOutcome,
  type Mission,
  type Stop,
} from '@/domain';
import { DOCUMENT_LOCALE } from '../common/formatDateTime';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

export interface Headline {
  lead: string;
  /** Shown large. */
  time?: string;
  verdict?: { text: string; tone: Tone };
  note?: string;
}

export interface Milestone {
  label: string;
  time: string | null;
  state: 'done' | 'current' | 'upcoming';
}

/** The dispatcher's reason and the vehicle's address are for members only. */
const CLOSURE_NOTES: Record<ClosureOutcome, string> = {
  wasted_trip: 'The car could not be collected.',
  left_at_garage: 'The car could not continue, and was left at a garage.',
  returned_to_pickup: 'The car was taken back to where it was collected.',
  delivered_unsigned: 'The car was delivered, and nobody signed for it.',
};

export function formatTime(timestamp: number, stop: Stop): string {
  return toWallTime(timestamp, getTimeZone(stop)).slice(-'00:00'.length);
}

/** Returns `today`, `tomorrow`, `yesterday` or `Tue 12 Jan`, in the time zone of `stop`. */
function formatDay(timestamp: number, stop: Stop, now: number): string {
  const timeZone = getTimeZone(stop);
  const getMidnight = (instant: number) =>
    Date.parse(toWallTime(instant, timeZone).replace(/T.*/, ''));
  const dayCount = (getMidnight(timestamp) - getMidnight(now)) / DAY_MS;
  if (Math.abs(dayCount) <= 1) {
    return new Intl.RelativeTimeFormat(DOCUMENT_LOCALE, { numeric: 'auto' }).format(
      dayCount,
      'day',
    );
  }
  const options = { weekday: 'short', day: 'numeric', month: 'short', timeZone } as const;
  return new Date(timestamp).toLocaleDateString(DOCUMENT_LOCALE, options);
}

/** Omits the day if it is today. */
export function formatDayAndTime(timestamp: number, stop: Stop, now: number): string {
  const day = formatDay(timestamp, stop, now);
  const time = formatTime(timestamp, stop);
  return day === 'today' ? time : `${time} ${day}`;
}

function formatWait(durationMs: number): string {
  const minuteCount = Math.max(Math.round(durationMs / MINUTE_MS), 1);
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `In ${hourCount} h ${minuteCount % 60} min` : `In ${minuteCount} min`;
}

/** A vehicle may have stopped since a stale position, so it cannot be called on time. */
function getVerdict(
  { arrivalAt, isAtRisk, isStale }: ArrivalEstimate,
  deadline: number,
): Headline['verdict'] {
  if (arrivalAt > deadline) return { text: 'Running late', tone: 'warning' };
  if (isAtRisk) return { text: 'May be late', tone: 'warning' };
  return isStale ? undefined : { text: 'On time', tone: 'success' };
}

/** Returns the one time that matters most to the person who waits for the vehicle. */
export function getHeadline(
  mission: Mission,
  estimate: ArrivalEstimate | null,
  now: number,
): Headline {
  const { pickup, drop, deadline, logisticsOrgName } = mission;
  const describeArrival = (verb: string, timestamp: number, preposition: string) => ({
    lead: `Your car ${verb} ${drop.locality} ${formatDay(timestamp, drop, now)} ${preposition}`,
    time: formatTime(timestamp, drop),
  });

  if (isStatusContradicted(mission)) {
    return {
      lead: 'An update is on its way',
      note: `${logisticsOrgName} is confirming where the car is.`,
    };
  }
  if (mission.closure) {
    return { lead: 'This transfer has ended', note: CLOSURE_NOTES[mission.closure.outcome] };
  }
  if (mission.status === 'cancelled') {
    return { lead: 'This transfer was cancelled', note: 'Nobody will collect the car.' };
  }
  if (hasStatus(mission, ['delivered', 'completed'])) {
    return describeArrival('arrived in', getStatusTime(mission, 'delivered') ?? now, 'at');
  }
  if (estimate) {
    return {
      ...describeArrival('reaches', estimate.arrivalAt, 'at about'),
      verdict: getVerdict(estimate, deadline),
      note: formatWait(estimate.arrivalAt - now),
    };
  }
  if (now > deadline) {
    const verdict = { text: 'Delayed', tone: 'warning' } as const;
    return {
      ...describeArrival('was due in', deadline, 'by'),
      verdict,
      note: `Ask ${logisticsOrgName}`,
    };
  }
  const note = hasStatus(mission, UNSTARTED_STATUSES) ? `Still in ${pickup.locality}` : undefined;
  return { ...describeArrival('is due in', deadline, 'by'), note };
}

/** An ended mission lists only the milestones that it reached. */
export function listMilestones(
  mission: Mission,
  estimate: ArrivalEstimate | null,
  now: number,
): Milestone[] {
  const { pickup, drop, status, driverName } = mission;
  const formatStatusTime = (reachedStatus: Mission['status'], stop: Stop) => {
    const timestamp = getStatusTime(mission, reachedStatus);
    return timestamp === null ? null : formatDayAndTime(timestamp, stop, now);
  };
  const pickupTime = formatStatusTime('picked_up', pickup);
  const startTime = formatStatusTime('in_transit', pickup);
  const completionTime = formatStatusTime('completed', drop);
  const isOnTheWay = status === 'in_transit';

  const milestones: Milestone[] = [
    { label: 'Booked', time: formatDayAndTime(mission.createdAt, pickup, now), state: 'done' },
    pickupTime
      ? { label: `Checked and picked up in ${pickup.locality}`, time: pickupTime, state: 'done' }
      : {
          label: `Pickup in ${pickup.locality}`,
          time: `From ${formatDayAndTime(mission.earliestPickup, pickup, now)}`,
          state: 'upcoming',
        },
    {
      label: startTime && driverName ? `On the way with ${getFirstName(driverName)}` : 'On the way',
      time: isOnTheWay && startTime ? `Since ${startTime}` : startTime,
      state: (isOnTheWay && 'current') || (startTime ? 'done' : 'upcoming'),
    },
    completionTime
      ? { label: `Signed for in ${drop.locality}`, time: completionTime, state: 'done' }
      : {
          label: 'Check the car and sign',
          time: estimate && `About ${formatDayAndTime(estimate.arrivalAt, drop, now)}`,
          state: status === 'delivered' ? 'current' : 'upcoming',
        },
  ];
  return mission.endedAt === null ? milestones : milestones.filter(({ state }) => state === 'done');
}
