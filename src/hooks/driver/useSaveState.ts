import { useEffect, useState } from 'react';
import type { RootState } from '@/src/createStore';
import { selectSaveState, type SaveState } from '@/src/sync/outbox/outboxSelectors';
import { useAppSelector, useAppStore } from '../useStore';

const DEBOUNCE_DELAY_MS = 250;

function selectOverallSaveState(state: RootState): SaveState {
  return state.tracking.hasStorageFailed ? 'failed' : selectSaveState(state);
}

export function useHasSaveFailed(): boolean {
  return useAppSelector((state) => selectOverallSaveState(state) === 'failed');
}

/**
 * Ignores the few milliseconds of `saving` after each write. It debounces outside React, because
 * every render restarts the background render of a mission's next step.
 */
export function useDebouncedSaveState(): SaveState {
  const store = useAppStore();
  const [saveState, setSaveState] = useState(() => selectOverallSaveState(store.getState()));

  useEffect(() => {
    let latestState: SaveState | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleUpdate() {
      const newState = selectOverallSaveState(store.getState());
      if (newState === latestState) return;
      latestState = newState;
      clearTimeout(timer);
      timer = setTimeout(() => setSaveState(newState), DEBOUNCE_DELAY_MS);
    }

    scheduleUpdate();
    const unsubscribe = store.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return saveState;
}
