import { MINUTE_MS } from '@/domain';
import type { AppStartListening } from '@/src/createStore';
import { appStarted } from '../lifecycle';
import { api } from './api';

/** Eviction starts after start-up, when the home screen's queries are active. */
const FIRST_EVICTION_DELAY_MS = MINUTE_MS;
const EVICTION_INTERVAL_MS = 30 * MINUTE_MS;

export function startEvictionListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { delay, getState, signal, extra: { queryCache } }) => {
      await delay(FIRST_EVICTION_DELAY_MS);
      while (!signal.aborted) {
        const { user } = getState().session;
        const activeQueries = api.util.selectCachedArgsForQuery(getState(), 'watchDocuments');
        if (user) await queryCache.evictResults(user.id, activeQueries);
        await delay(EVICTION_INTERVAL_MS);
      }
    },
  });
}
