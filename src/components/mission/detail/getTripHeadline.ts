import {
  getStatusTime,
  hasStatus,
  isStatusContradicted,
  isVehicleImmobile,
  UNSTARTED_STATUSES,
  type ArrivalEstimate,
  type Mission,
  type Stop,
} from '@/domain';
import { formatDuration } from '@/src/formatting/dates';
import type { ColorName } from '@/src/theme/colors';

export interface Punctuality {
  text: string;
  color: ColorName;
}

interface TripHeadline {
  label: string;
  timestamp: number;
  /** The stop in whose time zone `timestamp` is shown. */
  stop?: Stop;
  isEstimate?: boolean;
  punctuality?: Punctuality;
}

interface Tracking {
  estimate: ArrivalEstimate | null;
  isStale: boolean;
}

const ON_TIME: Punctuality = { text: 'On time', color: 'success' };
const AT_RISK: Punctuality = { text: 'At risk', color: 'warning' };
const NOT_LIVE: Punctuality = { text: 'Not live', color: 'warning' };
const UNCONFIRMED: Punctuality = { text: 'Being checked', color: 'warning' };
const STOPPED: Punctuality = { text: 'Stopped', color: 'danger' };
const OVERDUE: Punctuality = { text: 'Overdue', color: 'danger' };

function getDeliveryPunctuality(delayMs: number): Punctuality {
  return delayMs > 0 ? { text: `${formatDuration(delayMs)} late`, color: 'warning' } : ON_TIME;
}

function getOpenHeadline(mission: Mission, { estimate }: Tracking): TripHeadline {
  const { pickup, drop } = mission;
  if (hasStatus(mission, UNSTARTED_STATUSES)) {
    return { label: 'Earliest pickup', timestamp: mission.earliestPickup, stop: pickup };
  }
  if (!estimate) return { label: 'Due by', timestamp: mission.deadline, stop: drop };
  return {
    label: 'Estimated arrival',
    timestamp: estimate.arrivalAt,
    stop: drop,
    isEstimate: true,
  };
}

function getOpenPunctuality(mission: Mission, { estimate, isStale }: Tracking, now: number) {
  if (isStatusContradicted(mission)) return UNCONFIRMED;
  if (isVehicleImmobile(mission)) return STOPPED;
  if (now > mission.deadline) return OVERDUE;
  if (isStale) return NOT_LIVE;
  if (!estimate) return undefined;
  return estimate.isAtRisk ? AT_RISK : ON_TIME;
}

/** Returns the one time that matters most in the mission's status. */
export function getTripHeadline(mission: Mission, tracking: Tracking, now: number): TripHeadline {
  if (hasStatus(mission, ['cancelled', 'closed'])) {
    const label = mission.status === 'closed' ? 'Ended at' : 'Cancelled at';
    return { label, timestamp: mission.endedAt ?? mission.updatedAt };
  }
  if (hasStatus(mission, ['delivered', 'completed'])) {
    const timestamp = getStatusTime(mission, 'delivered') ?? mission.updatedAt;
    const punctuality = getDeliveryPunctuality(timestamp - mission.deadline);
    return { label: 'Arrived', timestamp, stop: mission.drop, punctuality };
  }
  const punctuality = getOpenPunctuality(mission, tracking, now);
  return { ...getOpenHeadline(mission, tracking), punctuality };
}
