import type { AppThunk } from '@/src/createStore';
import { queryMission, queryPhotos } from '@/src/store/queries/missionQueries';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';
import { isUnsent } from '../outbox/command';
import {
  selectCommands,
  selectStoredMissions,
  selectUnsentCaptures,
} from '../outbox/outboxSelectors';
import {
  captureUpdated,
  commandRetried,
  missionsReceived,
  storedMissionUpdated,
} from '../outbox/outboxSlice';
import {
  selectOpenMissions,
  selectServerDocuments,
  selectServerRecord,
  selectWatchResult,
} from './snapshotSelectors';
import { selectViewedMissionIds } from './viewedMissionsSlice';

/** Stores the open missions from the list query, and each other mission from its own query. */
function storeMissionSnapshots(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const storedMissions = selectStoredMissions(state);
    const openMissions = selectOpenMissions(state);
    const unlistedIds = [...Object.keys(storedMissions), ...selectViewedMissionIds(state)].filter(
      (id) => !openMissions.some((mission) => mission.id === id),
    );

    const changedMissions = unlistedIds
      .flatMap((id) => selectServerDocuments(state, queryMission(id)))
      .concat(openMissions)
      .filter((mission) => {
        const storedCopy = storedMissions[mission.id]?.mission;
        // A result from the query cache can be older than the stored copy.
        return mission !== storedCopy && mission.updatedAt >= (storedCopy?.updatedAt ?? 0);
      });
    if (changedMissions.length > 0) dispatch(missionsReceived(changedMissions));

    for (const id of unlistedIds) {
      const result = selectWatchResult(state, queryMission(id));
      const isRevoked = result?.error?.code === 'permission_denied' && !result.documents;
      if (isRevoked && selectIsAuthenticated(state)) {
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
      const photos = selectServerDocuments(getState(), queryPhotos(missionId));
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

/** Updates the outbox with what the server's snapshots show. */
export function applySnapshots(): AppThunk {
  return (dispatch) => {
    dispatch(storeMissionSnapshots());
    dispatch(resolveFailedUploads());
    dispatch(repeatUndoneDeletions());
  };
}
