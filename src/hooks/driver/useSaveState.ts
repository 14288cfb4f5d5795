import { selectSaveState, type SaveState } from '../../sync/outbox/outboxSelectors';
import { useAppSelector } from '../useStore';

export function useSaveState(): SaveState {
  return useAppSelector((state) =>
    state.tracking.hasStorageFailed ? 'failed' : selectSaveState(state),
  );
}
