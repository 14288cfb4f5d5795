import {
  getMissionProgressId,
  PUBLIC_EVENT_TYPES,
  PUBLIC_PHOTO_ANGLES,
  type Mission,
} from '@/domain';
import type { DocumentQuery, IdQuery, ListQuery } from '@/src/services/Database';

/** For each collection of one mission. The detail screen says when a result reaches it. */
export const MAX_RECORD_COUNT = 5000;

export function queryMission(missionId: string): IdQuery<'missions'> {
  return { collection: 'missions', id: missionId };
}

/** The document exists only while the mission has a driver. */
export function queryMissionPrice(missionId: string): IdQuery<'missionPrices'> {
  return { collection: 'missionPrices', id: missionId };
}

export function queryEndedAssignments(
  mission: Pick<Mission, 'id' | 'logisticsOrgId'>,
): ListQuery<'endedAssignments'> {
  return {
    collection: 'endedAssignments',
    filters: [
      ['logisticsOrgId', '==', mission.logisticsOrgId],
      ['missionId', '==', mission.id],
    ],
    limit: MAX_RECORD_COUNT,
  };
}

/** A replaced driver may read only their own records, and so must pass `ownerId`. */
function filterRecords(missionId: string, ownerId?: string) {
  const missionFilter = ['missionId', '==', missionId] as const;
  return {
    filters: ownerId ? [missionFilter, ['ownerId', '==', ownerId] as const] : [missionFilter],
    limit: MAX_RECORD_COUNT,
  };
}

export function queryInspections(missionId: string, ownerId?: string): ListQuery<'inspections'> {
  return { collection: 'inspections', ...filterRecords(missionId, ownerId) };
}

export function queryPhotos(missionId: string, ownerId?: string): ListQuery<'photos'> {
  return { collection: 'photos', ...filterRecords(missionId, ownerId) };
}

/** The photos that a client may read, which are all but those of problem reports. */
export function queryPublicPhotos(missionId: string): ListQuery<'photos'> {
  const query = queryPhotos(missionId);
  return { ...query, filters: [...query.filters, ['angle', 'in', PUBLIC_PHOTO_ANGLES]] };
}

export function queryExpenses(missionId: string, ownerId?: string): ListQuery<'expenses'> {
  return { collection: 'expenses', ...filterRecords(missionId, ownerId) };
}

export function querySignatures(missionId: string, ownerId?: string): ListQuery<'signatures'> {
  return { collection: 'signatures', ...filterRecords(missionId, ownerId) };
}

/** One document for each driver that the mission has had. */
export function queryMissionProgress(
  missionId: string,
  ownerId?: string,
): ListQuery<'missionProgress'> {
  return { collection: 'missionProgress', ...filterRecords(missionId, ownerId) };
}

/** The tracks for a live view. A listener by id is billed one rule lookup less for each position. */
export function queryLiveTracks(
  { id, driverId, driverIds }: Mission,
  ownerId?: string,
): DocumentQuery<'missionProgress'> {
  if (driverId === null || driverIds.length > 1) return queryMissionProgress(id, ownerId);
  return { collection: 'missionProgress', id: getMissionProgressId(id, driverId) };
}

export function queryMissionEvents(missionId: string): ListQuery<'missionEvents'> {
  return {
    collection: 'missionEvents',
    filters: [['missionId', '==', missionId]],
    limit: MAX_RECORD_COUNT,
  };
}

/** The events that a client may read, which are all but problem reports and their replies. */
export function queryPublicEvents(missionId: string): ListQuery<'missionEvents'> {
  const query = queryMissionEvents(missionId);
  return { ...query, filters: [...query.filters, ['type', 'in', PUBLIC_EVENT_TYPES]] };
}

/** The one track point that is nearest to `time` on the given side. */
export function queryAdjacentTrackPoint(
  missionId: string,
  time: number,
  side: 'before' | 'after',
): ListQuery<'trackPoints'> {
  return {
    collection: 'trackPoints',
    filters: [
      ['missionId', '==', missionId],
      ['recordedAt', side === 'before' ? '<=' : '>', time],
    ],
    orderBy: ['recordedAt', side === 'before' ? 'desc' : 'asc'],
    limit: 1,
  };
}
