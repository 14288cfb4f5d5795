import type { ErrorCode } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import type { LocalFile } from '@/src/services/storageServices';
import type { Capture } from '../outbox/capture';
import { getWriteId } from '../outbox/command';
import type { Draft, DraftKey } from '../outbox/draft';
import { selectCaptures, selectCommandsById, selectDraft } from '../outbox/outboxSelectors';
import { captureUpdated, draftChanged, draftRemoved } from '../outbox/outboxSlice';
import { importCapture } from './importCapture';
import type { DriverThunk } from './queueRecordChanges';

function editDraft(draftKey: DraftKey, getChanges: (draft: Draft) => Partial<Draft>): AppThunk {
  return (dispatch, getState, { createId }) => {
    const draft = selectDraft(getState(), draftKey) ?? {
      ...draftKey,
      recordId: createId(),
      values: {},
      photoIds: [],
    };
    dispatch(draftChanged({ ...draft, ...getChanges(draft) }));
  };
}

/** Merges `values`, which must be JSON, into the draft. */
export function updateDraft(draftKey: DraftKey, values: object): AppThunk {
  return editDraft(draftKey, (draft) => ({ values: { ...draft.values, ...values } }));
}

export function addDraftPhoto(
  draftKey: DraftKey,
  file: LocalFile,
): AppThunk<Promise<ErrorCode | null>> {
  return async (dispatch) => {
    const capture = await dispatch(importCapture(draftKey.missionId, file));
    if (!capture) return 'storage_failed';
    dispatch(editDraft(draftKey, ({ photoIds }) => ({ photoIds: [...photoIds, capture.id] })));
    return null;
  };
}

/** Keeps a photo that a record uses, which a draft still lists if the app was killed on saving. */
function discardUnusedCapture(id: string): AppThunk {
  return (dispatch, getState) => {
    const isUsed = getWriteId('photos', id) in selectCommandsById(getState());
    if (!isUsed) dispatch(captureUpdated({ id, state: 'discarded' }));
  };
}

export function removeDraftPhoto(draftKey: DraftKey, photoId: string): AppThunk {
  return (dispatch, getState) => {
    const photoIds = selectDraft(getState(), draftKey)?.photoIds;
    if (!photoIds?.includes(photoId)) return;
    dispatch(editDraft(draftKey, () => ({ photoIds: photoIds.filter((id) => id !== photoId) })));
    dispatch(discardUnusedCapture(photoId));
  };
}

/** Deletes the draft, and those of its photos that no record uses. */
export function discardDraft(draftKey: DraftKey): AppThunk {
  return (dispatch, getState) => {
    const photoIds = selectDraft(getState(), draftKey)?.photoIds ?? [];
    dispatch(draftRemoved(draftKey));
    for (const photoId of photoIds) dispatch(discardUnusedCapture(photoId));
  };
}

/** Calls `queueRecord` and then deletes the draft, so a second tap finds nothing to submit. */
export function submitDraft(
  draftKey: DraftKey,
  queueRecord: (recordId: string, captures: Capture[]) => DriverThunk,
): DriverThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftKey);
    if (!draft) return null;
    const captures = draft.photoIds.flatMap((id) => selectCaptures(getState())[id] ?? []);
    const errorCode = dispatch(queueRecord(draft.recordId, captures));
    if (!errorCode) dispatch(discardDraft(draftKey));
    return errorCode;
  };
}
