import type { Dayjs } from 'dayjs';
import { buildCurrentMissions } from './buildCurrentMissions';
import { buildEndedMissions } from './buildEndedMissions';
import { buildUpcomingMissions } from './buildUpcomingMissions';
import type { SampleMission } from './sampleMission';

/** Returns the week around `now`, in the order of the requests. */
export function buildSampleMissions(now: Dayjs): SampleMission[] {
  return [
    ...buildEndedMissions(now),
    ...buildCurrentMissions(now),
    ...buildUpcomingMissions(now),
  ].sort((first, second) => first.requestedAt - second.requestedAt);
}
