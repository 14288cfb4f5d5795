import { missionFlagSchema, OPEN_STATUSES, type Mission } from '@/domain';
import type { ListQuery } from '@/src/services/Database';

export const MAX_OPEN_MISSION_COUNT = 500;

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

/** Includes ended missions: a cancelled one is flagged if its driver drove on without signal. */
export function queryFlaggedMissions(logisticsOrgId: string): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['flags', 'array-contains-any', missionFlagSchema.options],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit: 50,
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

export function queryFailedEmails(
  mission: Pick<Mission, 'id' | 'logisticsOrgId'>,
): ListQuery<'emailLogs'> {
  return {
    collection: 'emailLogs',
    filters: [
      ['logisticsOrgId', '==', mission.logisticsOrgId],
      ['missionId', '==', mission.id],
      ['state', '==', 'failed'],
    ],
    limit: 20,
  };
}
