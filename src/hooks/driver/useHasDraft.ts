import type { DraftKey } from '../../sync/outbox/draft';
import { selectDraft } from '../../sync/outbox/outboxSelectors';
import { useAppSelector } from '../useStore';

/** Unlike `useDraft`, it does not re-render the caller while the draft is edited. */
export function useHasDraft(draftKey: DraftKey): boolean {
  return useAppSelector((state) => selectDraft(state, draftKey) !== undefined);
}
