import type { Mission } from '@/domain';
import type { AppThunk, RootState } from '@/src/createStore';
import { queryMission } from '@/src/store/queries/missionQueries';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';
import { isUnsent } from '../outbox/command';
import {
  selectCommands,
  selectOutbox,
  selectServerRecord,
  selectStoredRecords,
  selectUnsentCaptures,
} from '../outbox/outboxSelectors';
import {
  captureUpdated,
  commandRetried,
  missionsReceived,
  storedMissionUpdated,
} from '../outbox/outboxSlice';
import { retryDeniedWork } from './resolveConflicts';
import {
  selectMemberships,
  selectOpenMissions,
  selectUnlistedMissionIds,
  selectWatchResult,
} from './snapshotSelectors';
import { selectViewedMissionIds } from './viewedMissionsSlice';

/** A listener reports a lost permission late or never, so the membership is checked too. */
function selectIsRemoved(state: RootState, { logisticsOrgId }: Mission): boolean {
  const memberships =
    selectMemberships(state)?.filter(({ organizationId }) => organizationId === logisticsOrgId) ??
    [];
  return memberships.length > 0 && memberships.every(({ status }) => status !== 'active');
}

function selectIsReadRefused(state: RootState, missionId: string): boolean {
  const result = selectWatchResult(state, queryMission(missionId));
  return (
    result?.error?.code === 'permission_denied' && !result.documents && selectIsAuthenticated(state)
  );
}

/** Stores the open missions from the list query, and each other mission from its own query. */
export function applyMissionSnapshots(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { missions: storedMissions, userId } = selectOutbox(state);
    const viewedIds = selectViewedMissionIds(state);
    const unlistedIds = selectUnlistedMissionIds(state);

    const changedMissions = unlistedIds
      .flatMap((id) => (selectWatchResult(state, queryMission(id))?.documents ?? []) as Mission[])
      .concat(selectOpenMissions(state))
      .filter((mission) => {
        const storedMission = storedMissions[mission.id];
        if (selectIsRemoved(state, mission)) return false;
        if (!storedMission) return mission.driverId === userId || viewedIds.includes(mission.id);
        const isChanged = mission !== storedMission.mission || !storedMission.hasAccess;
        // A result from the query cache can be older than the stored copy.
        return isChanged && mission.updatedAt >= storedMission.mission.updatedAt;
      });
    if (changedMissions.length > 0) dispatch(missionsReceived(changedMissions));
    for (const { id } of changedMissions) {
      if (storedMissions[id]?.hasAccess === false) dispatch(retryDeniedWork(id));
    }

    for (const [id, { mission, hasAccess }] of Object.entries(storedMissions)) {
      const isRefused = unlistedIds.includes(id) && selectIsReadRefused(state, id);
      if (hasAccess && (isRefused || selectIsRemoved(state, mission))) {
        dispatch(storedMissionUpdated({ id, hasAccess: false }));
      }
    }
  };
}

/** Drops a failed upload once the server has the photo, or its lost file is marked as failed. */
function resolveFailedUploads(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, missionId, errorCode } of selectUnsentCaptures(getState())) {
      if (!errorCode) continue;
      const { photos } = selectStoredRecords(getState(), missionId);
      const uploadState = photos.find((photo) => photo.id === id)?.uploadState;
      const isLost = uploadState === 'failed' && errorCode === 'file_missing';
      if (uploadState === 'uploaded' || isLost)
        dispatch(captureUpdated({ id, state: 'discarded' }));
    }
  };
}

/** A write that timed out can still arrive after its document's deletion, and recreate it. */
function repeatUndoneDeletions(): AppThunk {
  return (dispatch, getState) => {
    for (const command of selectCommands(getState())) {
      if (command.type !== 'write' || !command.isDeletion || isUnsent(command)) continue;
      const { collection, document } = command.record;
      if (selectServerRecord(getState(), collection, document)) {
        dispatch(commandRetried({ id: command.id }));
      }
    }
  };
}

/** The saved step is not the driver's input, so this phone's replaces another phone's unasked. */
function retryOutdatedSteps(): AppThunk {
  return (dispatch, getState) => {
    for (const command of selectCommands(getState())) {
      if (command.type !== 'write' || command.state !== 'refused') continue;
      const { collection, document } = command.record;
      const serverRevision = selectServerRecord(getState(), collection, document)?.revision ?? 0;
      if (collection === 'missionProgress' && serverRevision > document.revision) {
        dispatch(commandRetried({ id: command.id, minRevision: serverRevision + 1 }));
      }
    }
  };
}

/** Updates the queue with what the server's records show. */
export function applyRecordSnapshots(): AppThunk {
  return (dispatch) => {
    dispatch(resolveFailedUploads());
    dispatch(repeatUndoneDeletions());
    dispatch(retryOutdatedSteps());
  };
}
