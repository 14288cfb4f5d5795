import { ENDED_STATUSES, OPEN_STATUSES } from '@/domain';
import type { ListQuery } from '@/src/services/Database';

function filterByDriver(logisticsOrgId: string, driverId: string) {
  return [
    ['logisticsOrgId', '==', logisticsOrgId],
    ['driverId', '==', driverId],
  ] as const;
}

export function queryOpenDriverMissions(
  logisticsOrgId: string,
  driverId: string,
): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [...filterByDriver(logisticsOrgId, driverId), ['status', 'in', OPEN_STATUSES]],
    orderBy: ['earliestPickup', 'asc'],
    limit: 100,
  };
}

export function queryEndedDriverMissions(
  logisticsOrgId: string,
  driverId: string,
): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [...filterByDriver(logisticsOrgId, driverId), ['status', 'in', ENDED_STATUSES]],
    orderBy: ['endedAt', 'desc'],
    limit: 20,
  };
}
