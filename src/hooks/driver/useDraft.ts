import { shallowEqual } from 'react-redux';
import type { LocalFile } from '@/src/services/storageServices';
import { addDraftPhoto, discardDraft, removeDraftPhoto, updateDraft } from '@/src/sync/actions';
import type { Draft, DraftKey } from '@/src/sync/outbox/draft';
import { selectDraft, selectMissionDrafts } from '@/src/sync/outbox/outboxSelectors';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Binds a form to its autosaved draft. `Values` must be JSON. */
export function useDraft<Values extends object>(draftKey: DraftKey, initialValues: Values) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, draftKey));
  const values: Values = { ...initialValues, ...draft?.values };
  return {
    key: draftKey,
    values,
    photoIds: draft?.photoIds ?? [],
    isDirty: draft !== undefined,
    setValues: (changes: Partial<Values>) => dispatch(updateDraft(draftKey, changes)),
    addPhoto: (file: LocalFile) => dispatch(addDraftPhoto(draftKey, file)),
    removePhoto: (photoId: string) => dispatch(removeDraftPhoto(draftKey, photoId)),
    discard: () => dispatch(discardDraft(draftKey)),
  };
}

export function useHasDraft(draftKey: DraftKey): boolean {
  return useAppSelector((state) => selectDraft(state, draftKey) !== undefined);
}

/** The mission's drafts whose `name` starts with one of `namePrefixes`. */
export function useMissionDrafts(missionId: string, ...namePrefixes: string[]): Draft[] {
  const drafts = useAppSelector((state) => selectMissionDrafts(state, missionId), shallowEqual);
  return drafts.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

/** The drafts that can be submitted until the mission ends. A damage locks with its inspection. */
export function useOpenDrafts(missionId: string): Draft[] {
  return useMissionDrafts(missionId, 'expense', 'problem');
}
