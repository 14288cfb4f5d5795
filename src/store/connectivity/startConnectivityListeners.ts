import { SECOND_MS, toAppErrorData } from '@/domain';
import type { AppStartListening } from '@/src/createStore';
import type { Database } from '@/src/services/Database';
import { appStarted, appStopped } from '../lifecycle';
import {
  connectionLost,
  connectionRestored,
  networkChanged,
  requestFailed,
  selectIsOffline,
} from './connectivitySlice';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

/** A refusal is an answer too, so it counts as reachable. */
async function isServerReachable(database: Database, userId: string): Promise<boolean> {
  try {
    await database.getDocument({ collection: 'users', id: userId });
    return true;
  } catch (error) {
    return !toAppErrorData(error).isRetryable;
  }
}

export function startConnectivityListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, getState, take, extra: { network } }) => {
      const unsubscribe = network.watchConnection((isNetworkConnected) => {
        if (isNetworkConnected === getState().connectivity.isNetworkConnected) return;
        dispatch(isNetworkConnected ? connectionRestored() : connectionLost(Date.now()));
        // This releases the queues, so it follows the action that puts the position ahead of them.
        dispatch(networkChanged(isNetworkConnected));
      });
      await take(appStopped.match).finally(unsubscribe);
    },
  });

  // A link can exist and pass no traffic. This probes until the server answers or the link drops.
  let isProbing = false;
  startListening({
    actionCreator: requestFailed,
    effect: async (_action, { delay, dispatch, getState, pause, extra: { database } }) => {
      const { user } = getState().session;
      if (isProbing || !user) return;
      isProbing = true;
      const isNetworkConnected = () => getState().connectivity.isNetworkConnected;
      while (isNetworkConnected() && !(await pause(isServerReachable(database, user.id)))) {
        dispatch(connectionLost(Date.now()));
        await delay(PROBE_INTERVAL_MS);
      }
      isProbing = false;
      if (isNetworkConnected() && selectIsOffline(getState())) dispatch(connectionRestored());
    },
  });

  startListening({
    actionCreator: connectionRestored,
    effect: (_action, { extra: { database } }) => database.reconnect(),
  });
}
