import type { IdQuery, ListQuery } from '@/src/services/Database';

export function queryMission(missionId: string): IdQuery<'missions'> {
  return { collection: 'missions', id: missionId };
}

/** The document exists only while the mission has a driver. */
export function queryMissionPrice(missionId: string): IdQuery<'missionPrices'> {
  return { collection: 'missionPrices', id: missionId };
}

function filterByMission(missionId: string) {
  return { filters: [['missionId', '==', missionId]], limit: 500 } as const;
}

export function queryInspections(missionId: string): ListQuery<'inspections'> {
  return { collection: 'inspections', ...filterByMission(missionId) };
}

export function queryPhotos(missionId: string): ListQuery<'photos'> {
  return { collection: 'photos', ...filterByMission(missionId) };
}

export function queryExpenses(missionId: string): ListQuery<'expenses'> {
  return { collection: 'expenses', ...filterByMission(missionId) };
}

export function querySignatures(missionId: string): ListQuery<'signatures'> {
  return { collection: 'signatures', ...filterByMission(missionId) };
}

export function queryMissionEvents(missionId: string): ListQuery<'missionEvents'> {
  return { collection: 'missionEvents', ...filterByMission(missionId) };
}

/** One document for each driver that the mission has had. */
export function queryMissionProgress(missionId: string): ListQuery<'missionProgress'> {
  return { collection: 'missionProgress', ...filterByMission(missionId) };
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
