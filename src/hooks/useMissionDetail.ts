import { useEffect, useEffectEvent } from 'react';
import { MISSION_FORMAT_VERSION, type Mission, type MissionRecords } from '@/domain';
import {
  queryInspections,
  queryMission,
  queryMissionEvents,
  queryPhotos,
  queryPublicEvents,
  queryPublicPhotos,
  querySignatures,
} from '@/src/store/queries/missionQueries';
import { useDocument, useDocuments } from './data/documentHooks';
import { combineResults, type QueryResult } from './data/QueryResult';
import { useCallable } from './data/useCallable';
import { useServices } from './useServices';
import { useActiveRole } from './useSession';
import { useIsOffline } from './useStore';

export interface MissionDetail {
  mission: Mission;
  records: MissionRecords;
}

/** Returns the `ownerId` for queries of `mission`'s records: only a replaced driver needs one. */
export function useRecordOwnerId(mission: Mission | undefined): string | undefined {
  const { appRole, membership } = useActiveRole();
  const isReplacedDriver = appRole === 'driver' && mission?.driverId !== membership.userId;
  return isReplacedDriver ? (membership.userId ?? undefined) : undefined;
}

/** Subscribes to the records that the user's role may read. */
export function useMissionRecords(mission: Mission | undefined): QueryResult<MissionRecords> {
  const isClient = useActiveRole().appRole === 'client';
  const ownerId = useRecordOwnerId(mission);
  const queries = mission && {
    inspections: queryInspections(mission.id, ownerId),
    photos: isClient ? queryPublicPhotos(mission.id) : queryPhotos(mission.id, ownerId),
    signatures: querySignatures(mission.id, ownerId),
    events: isClient ? queryPublicEvents(mission.id) : queryMissionEvents(mission.id),
  };
  return combineResults({
    inspections: useDocuments(queries?.inspections ?? null),
    photos: useDocuments(queries?.photos ?? null),
    signatures: useDocuments(queries?.signatures ?? null),
    events: useDocuments(queries?.events ?? null),
  });
}

/** Subscribes to a mission and its records, except `missionProgress`, which changes constantly. */
export function useMissionDetail(missionId: string): QueryResult<MissionDetail> {
  const mission = useDocument(queryMission(missionId));
  return combineResults({ mission, records: useMissionRecords(mission.data) });
}

/** Has the server fill in the `problems` of a version 1 mission. The listener delivers the result. */
export function useMissionUpgrade({ id: missionId, formatVersion }: Mission): void {
  const { errorReporter } = useServices();
  const upgradeMission = useCallable('upgradeMission');
  const shouldUpgrade = !useIsOffline() && formatVersion < MISSION_FORMAT_VERSION;
  const upgrade = useEffectEvent(() =>
    upgradeMission({ missionId }).catch((error) =>
      errorReporter.reportError(error, 'upgradeMission'),
    ),
  );
  useEffect(() => {
    if (shouldUpgrade) void upgrade();
  }, [missionId, shouldUpgrade]);
}
