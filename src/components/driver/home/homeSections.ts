import dayjs from 'dayjs';
import { getExpectedPickupTime, STEPS } from '@/domain';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';

/** In display order. */
const SECTION_TITLES = [
  'Needs attention',
  'New offers',
  'Overdue',
  'In progress',
  'Today',
  'Ready to complete',
  'Upcoming',
] as const;
type SectionTitle = (typeof SECTION_TITLES)[number];

function getSectionTitle(summary: DriverMissionSummary, now: number): SectionTitle {
  const { mission, currentStep, interruption, isSigned } = summary;
  if (interruption) return 'Needs attention';
  if (mission.status === 'assigned') return 'New offers';
  const isSignedFor = mission.status === 'delivered' && isSigned;
  if (isSignedFor || currentStep === STEPS.complete) return 'Ready to complete';
  if (mission.deadline < now && mission.status !== 'delivered') return 'Overdue';
  if (currentStep >= STEPS.pickupNavigation) return 'In progress';
  return dayjs(getExpectedPickupTime(mission)).isAfter(now, 'day') ? 'Upcoming' : 'Today';
}

export function getHomeSections(summaries: readonly DriverMissionSummary[], now: number) {
  return SECTION_TITLES.map((title) => ({
    title,
    summaries: summaries.filter((summary) => getSectionTitle(summary, now) === title),
  })).filter((section) => section.summaries.length > 0);
}

/**
 * Returns the started mission that was last edited on this phone. If none was, it prefers the
 * furthest that is not yet delivered, because a delivered one can wait.
 */
export function findMissionToResume(summaries: readonly DriverMissionSummary[]) {
  const getProgress = ({ mission, currentStep }: DriverMissionSummary) =>
    mission.status === 'delivered' ? 0 : currentStep;
  return summaries
    .filter(({ currentStep, interruption }) => currentStep > 0 && !interruption)
    .sort(
      (first, second) =>
        second.lastEditedAt - first.lastEditedAt || getProgress(second) - getProgress(first),
    )
    .at(0);
}
