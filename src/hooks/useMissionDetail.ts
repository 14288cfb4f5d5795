import type { Mission, MissionRecords } from '@/domain';
import {
  queryInspections,
  queryMission,
  queryMissionEvents,
  queryPhotos,
  querySignatures,
} from '@/src/store/queries/missionQueries';
import { useDocument, useDocuments } from './data/documentHooks';
import { combineResults, type QueryResult } from './data/QueryResult';

export interface MissionDetail {
  mission: Mission;
  records: MissionRecords;
}

export function useMissionRecords(missionId: string): QueryResult<MissionRecords> {
  return combineResults({
    inspections: useDocuments(queryInspections(missionId)),
    photos: useDocuments(queryPhotos(missionId)),
    signatures: useDocuments(querySignatures(missionId)),
    events: useDocuments(queryMissionEvents(missionId)),
  });
}

/** Subscribes to a mission and its records, except `missionProgress`, which changes constantly. */
export function useMissionDetail(missionId: string): QueryResult<MissionDetail> {
  return combineResults({
    mission: useDocument(queryMission(missionId)),
    records: useMissionRecords(missionId),
  });
}
