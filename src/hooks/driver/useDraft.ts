import type { LocalFile } from '@/src/services/storageServices';
import { addDraftPhoto, discardDraft, removeDraftPhoto, updateDraft } from '@/src/sync/actions';
import type { DraftKey } from '@/src/sync/outbox/draft';
import { selectDraft } from '@/src/sync/outbox/outboxSelectors';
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
