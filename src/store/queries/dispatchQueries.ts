import { missionFlagSchema, OPEN_STATUSES, type Mission } from '@/domain';
import type { ListQuery } from '@/src/services/Database';
import type { TimeRange } from './missionListQueries';

const MAX_OPEN_MISSION_COUNT = 5000;
const MAX_ENDED_MISSION_COUNT = 1000;
const MAX_DRIVER_COUNT = 1000;

/** The board, the map and every driver's availability all derive from this one subscription. */
export function queryOpenMissions(logisticsOrgId: string): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['status', 'in', OPEN_STATUSES],
    ],
    orderBy: ['earliestPickup', 'asc'],
    limit: MAX_OPEN_MISSION_COUNT,
  };
}

/** The missions that ended in `range`, cancelled ones included, whenever they were picked up. */
export function queryEndedMissions(
  logisticsOrgId: string,
  range: TimeRange,
): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['endedAt', '>=', range.startAt],
      ['endedAt', '<', range.endAt],
    ],
    orderBy: ['endedAt', 'desc'],
    limit: MAX_ENDED_MISSION_COUNT,
  };
}

/** Includes ended missions: a cancelled one is flagged if its driver reports that they have the car. */
export function queryFlaggedMissions(logisticsOrgId: string): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['flags', 'array-contains-any', missionFlagSchema.options],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: MAX_ENDED_MISSION_COUNT,
  };
}

export function queryPendingPhotos(missionId: string): ListQuery<'photos'> {
  return {
    collection: 'photos',
    filters: [
      ['missionId', '==', missionId],
      ['uploadState', '==', 'pending'],
    ],
    limit: 200,
  };
}

/** Without `driverId`, it lists every driver's profile, which only a dispatcher may do. */
export function queryDriverProfiles(
  logisticsOrgId: string,
  driverId?: string,
): ListQuery<'driverProfiles'> {
  const byOrganization = ['logisticsOrgId', '==', logisticsOrgId] as const;
  return {
    collection: 'driverProfiles',
    filters: driverId ? [byOrganization, ['driverId', '==', driverId]] : [byOrganization],
    limit: MAX_DRIVER_COUNT,
  };
}

export function queryDeclineReason(
  mission: Pick<Mission, 'id' | 'logisticsOrgId'>,
  commandId: string,
): ListQuery<'declineReasons'> {
  return {
    collection: 'declineReasons',
    filters: [
      ['logisticsOrgId', '==', mission.logisticsOrgId],
      ['missionId', '==', mission.id],
      ['commandId', '==', commandId],
    ],
    limit: 1,
  };
}
