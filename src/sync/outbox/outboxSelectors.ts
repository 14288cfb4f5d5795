import { createSelector } from '@reduxjs/toolkit';
import { AppError } from '@/domain';
import type { RootState } from '@/src/createStore';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';
import { getWriteId, isUnsent, sortCommands, type RecordCollection } from './command';
import { getDraftId, type Draft, type DraftKey } from './draft';
import { EMPTY_OUTBOX } from './outboxSlice';
import { EMPTY_RECORDS } from './storedRecords';

export type SaveState = 'saved' | 'saving' | 'failed';

export function selectIsOutboxRestored({ outbox, session }: RootState): boolean {
  return outbox.userId === session.user?.id;
}

/** Empty unless the loaded outbox is the signed-in user's. Every other selector builds on this. */
export function selectOutbox(state: RootState) {
  return selectIsOutboxRestored(state) ? state.outbox : EMPTY_OUTBOX;
}

export function selectDriverId(state: RootState): string {
  const { userId } = selectOutbox(state);
  if (!userId) throw new AppError('unauthenticated', 'outbox.userId is not the signed-in user.');
  return userId;
}

export function selectSaveState({ outbox, save }: RootState): SaveState {
  if (save.hasFailed) return 'failed';
  return outbox === save.savedOutbox ? 'saved' : 'saving';
}

export function selectCanSend(state: RootState): boolean {
  return (
    selectIsOutboxRestored(state) &&
    selectIsAuthenticated(state) &&
    state.connectivity.isNetworkConnected
  );
}

export function selectStoredMissions(state: RootState) {
  return selectOutbox(state).missions;
}

export function selectStoredRecords(state: RootState, missionId: string) {
  return selectOutbox(state).records[missionId] ?? EMPTY_RECORDS;
}

/** Returns the server's version of one of the driver's records, if the phone has received it. */
export function selectServerRecord(
  state: RootState,
  collection: RecordCollection,
  { id, missionId }: { id: string; missionId: string },
) {
  return selectStoredRecords(state, missionId)[collection].find((record) => record.id === id);
}

export function selectCaptures(state: RootState) {
  return selectOutbox(state).captures;
}

export function selectCommandsById(state: RootState) {
  return selectOutbox(state).commands;
}

export function selectDraft(state: RootState, draftKey: DraftKey) {
  return selectOutbox(state).drafts[getDraftId(draftKey)];
}

export function selectMissionDrafts(state: RootState, missionId: string): Draft[] {
  return Object.values(selectOutbox(state).drafts).filter((draft) => draft.missionId === missionId);
}

/** Every command, in queue order. */
export const selectCommands = createSelector([selectCommandsById], sortCommands);

export const selectUnsentCommands = createSelector([selectCommands], (commands) =>
  commands.filter(isUnsent),
);

/** The captures that the server still needs. It excludes those of drafts and of deleted photos. */
export const selectUnsentCaptures = createSelector(
  [selectCaptures, selectCommandsById],
  (captures, commands) =>
    Object.values(captures)
      .filter(({ id, state, hasDocument }) => {
        const write = commands[getWriteId('photos', id)];
        const isCommitted = write?.type === 'write' ? !write.isDeletion : hasDocument;
        return isCommitted && (state === 'raw' || state === 'resized');
      })
      .sort((first, second) => first.takenAt - second.takenAt),
);

export function selectHasUnsentWork(state: RootState, missionId: string): boolean {
  const commands = selectUnsentCommands(state).filter((command) => command.state !== 'held');
  return [...commands, ...selectUnsentCaptures(state)].some(
    (entry) => entry.missionId === missionId,
  );
}
