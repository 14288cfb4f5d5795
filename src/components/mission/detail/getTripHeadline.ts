import {
  getStatusTime,
  hasStatus,
  UNSTARTED_STATUSES,
  type ArrivalEstimate,
  type Mission,
} from '@/domain';
import { formatDuration } from '@/src/formatting/dates';
import type { ColorName } from '@/src/theme/colors';

interface Punctuality {
  text: string;
  color: ColorName;
}

interface TripHeadline {
  label: string;
  timestamp: number;
  punctuality?: Punctuality;
}

const ON_TIME: Punctuality = { text: 'On time', color: 'success' };
const AT_RISK: Punctuality = { text: 'At risk', color: 'warning' };
const OVERDUE: Punctuality = { text: 'Overdue', color: 'danger' };

function getDeliveryPunctuality(delayMs: number): Punctuality {
  return delayMs > 0 ? { text: `${formatDuration(delayMs)} late`, color: 'warning' } : ON_TIME;
}

function getOpenHeadline(mission: Mission, estimate: ArrivalEstimate | null): TripHeadline {
  if (hasStatus(mission, UNSTARTED_STATUSES)) {
    return { label: 'Earliest pickup', timestamp: mission.earliestPickup };
  }
  if (!estimate) return { label: 'Due by', timestamp: mission.deadline };

  const headline = { label: 'Estimated arrival', timestamp: estimate.arrivalAt };
  if (estimate.isAtRisk) return { ...headline, punctuality: AT_RISK };
  // The vehicle may have stopped since a stale position, so it cannot be called on time.
  return estimate.isStale ? headline : { ...headline, punctuality: ON_TIME };
}

/** Returns the one time that matters most in the mission's status. */
export function getTripHeadline(
  mission: Mission,
  estimate: ArrivalEstimate | null,
  now: number,
): TripHeadline {
  if (mission.status === 'cancelled') {
    return { label: 'Cancelled at', timestamp: mission.endedAt ?? mission.updatedAt };
  }
  if (hasStatus(mission, ['delivered', 'completed'])) {
    const timestamp = getStatusTime(mission, 'delivered') ?? mission.updatedAt;
    const punctuality = getDeliveryPunctuality(timestamp - mission.deadline);
    return { label: 'Arrived', timestamp, punctuality };
  }
  const headline = getOpenHeadline(mission, estimate);
  return now > mission.deadline ? { ...headline, punctuality: OVERDUE } : headline;
}
