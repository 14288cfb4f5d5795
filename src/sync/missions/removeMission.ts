import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk } from '@/src/createStore';
import { discardDraft } from '../actions/draftActions';
import {
  selectOutbox,
  selectUnsentCaptures,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';
import { captureUpdated, missionRemoved } from '../outbox/outboxSlice';
import { getInterruption, type StoredMission } from '../outbox/storedMission';
import { createTrackStorage } from '../track/createTrackStorage';
import { selectOpenMissions } from './snapshotSelectors';
import { selectViewedMissionIds } from './viewedMissionsSlice';

function isFinished(storedMission: StoredMission, driverId: string): boolean {
  if (storedMission.isTracked) return false;
  if (getInterruption(storedMission, driverId)) return !storedMission.isPinned;
  return storedMission.mission.status === 'completed';
}

/** The first mission that has ended on the server, has no unsent work and is not being viewed. */
export const selectRemovableMissionId = createSelector(
  [
    selectOutbox,
    selectUnsentCommands,
    selectUnsentCaptures,
    selectOpenMissions,
    selectViewedMissionIds,
  ],
  ({ userId, missions }, commands, captures, openMissions, viewedMissionIds) => {
    if (!userId) return undefined;
    const retainedIds = new Set([
      ...[...commands, ...captures].map((entry) => entry.missionId),
      ...openMissions.filter(({ driverId }) => driverId === userId).map(({ id }) => id),
      ...viewedMissionIds,
    ]);
    return Object.values(missions).find(
      (storedMission) =>
        !retainedIds.has(storedMission.mission.id) && isFinished(storedMission, userId),
    )?.mission.id;
  },
);

/** Deletes the phone's records, drafts, uploaded files and track of `missionId`. */
export function removeMission(missionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { userId, captures, drafts } = selectOutbox(getState());
    if (!userId) return;
    for (const draft of Object.values(drafts)) {
      if (draft.missionId === missionId) dispatch(discardDraft(draft));
    }
    for (const capture of Object.values(captures)) {
      const isUploaded = capture.missionId === missionId && capture.state === 'uploaded';
      if (isUploaded) dispatch(captureUpdated({ id: capture.id, state: 'discarded' }));
    }
    dispatch(missionRemoved(missionId));
    await createTrackStorage(services, { userId, missionId }).deleteTrack();
  };
}
