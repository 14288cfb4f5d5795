import { ENDED_STATUSES, OPEN_STATUSES } from '../../../domain';
import type { ListQuery } from '../../services/Database';

export function queryOpenDriverMissions(
  logisticsOrgId: string,
  driverId: string,
): ListQuery<'missions'> {
  return {
    collection: 'missions',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['driverId', '==', driverId],
      ['status', 'in', OPEN_STATUSES],
    ],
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
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['driverId', '==', driverId],
      ['status', 'in', ENDED_STATUSES],
    ],
    orderBy: ['endedAt', 'desc'],
    limit: 20,
  };
}
