import type { ListenerEffectAPI, UnknownAction } from '@reduxjs/toolkit';
import type { AppDispatch, AppStartListening, RootState } from '@/src/createStore';
import type { StoreExtra } from '@/src/store/api/apiContext';

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreExtra>;

interface SerialListener {
  /** The effect runs when the result of any of these changes. */
  selectors: ((state: RootState) => unknown)[];
  /** It also runs after the actions that this matches. */
  matcher?: (action: UnknownAction) => boolean;
  effect: (listenerApi: ListenerApi) => void | Promise<void>;
}

/** Never runs `effect` concurrently. Triggers that arrive during a run cause one more run. */
export function startSerialListener(
  startListening: AppStartListening,
  { selectors, matcher, effect }: SerialListener,
): void {
  let isRunning = false;
  let isTriggered = false;

  startListening({
    predicate: (action, state, previousState) =>
      matcher?.(action) || selectors.some((select) => select(previousState) !== select(state)),
    effect: async (_action, listenerApi) => {
      isTriggered = true;
      if (isRunning) return;
      isRunning = true;
      try {
        while (isTriggered && !listenerApi.signal.aborted) {
          isTriggered = false;
          await effect(listenerApi);
        }
      } finally {
        isRunning = false;
      }
    },
  });
}
