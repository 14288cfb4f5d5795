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

/** A `permission_denied` response also proves that the server is reachable. */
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
        // `networkChanged` starts the queues, so it follows `connectionRestored`, which holds uploads.
        dispatch(networkChanged(isNetworkConnected));
      });
      await take(appStopped.match).finally(unsubscribe);
    },
  });

  // A connection can pass no traffic. This probes until the server responds or the network disconnects.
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
