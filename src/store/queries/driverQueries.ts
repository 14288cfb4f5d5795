import { ENDED_STATUSES, OPEN_STATUSES, type Mission } from '@/domain';
import type { CollectionQuery, ListQuery } from '@/src/services/Database';

const MAX_RECORD_COUNT = 2000;

/** Matches the driver's missions, and those on which another driver has replaced them. */
function filterByDriver(logisticsOrgId: string, driverId: string) {
  return [
    ['logisticsOrgId', '==', logisticsOrgId],
    ['driverIds', 'array-contains', driverId],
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
    limit: 500,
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

type RecordName =
  'expenses' | 'inspections' | 'missionEvents' | 'missionProgress' | 'photos' | 'signatures';
export type RecordQuery<Name extends RecordName = RecordName> = CollectionQuery<Name>;

/** A replaced driver may read every event, but only their own records. */
export function queryDriverRecords<Name extends RecordName>(
  collection: Name,
  mission: Pick<Mission, 'id' | 'driverId'>,
  driverId: string,
): RecordQuery<Name> {
  const canReadAll = mission.driverId === driverId || collection === 'missionEvents';
  const ownerFilters = canReadAll ? [] : [['ownerId', '==', driverId] as const];
  return {
    collection,
    filters: [['missionId', '==', mission.id], ...ownerFilters],
    limit: MAX_RECORD_COUNT,
  };
}
