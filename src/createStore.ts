import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { CoreServices } from './services/Services';
import { api } from './store/api/api';
import type { StoreExtra } from './store/api/apiContext';
import { createQueryCache } from './store/api/createQueryCache';
import { startEvictionListener } from './store/api/startEvictionListener';
import { connectivitySlice } from './store/connectivity/connectivitySlice';
import { serverStatusSlice, startServerStatusListeners } from './store/connectivity/serverStatus';
import { startConnectivityListeners } from './store/connectivity/startConnectivityListeners';
import { appStarted, appStopped } from './store/lifecycle';
import { sessionSlice } from './store/session/sessionSlice';
import { startSessionListeners } from './store/session/startSessionListeners';
import { startBackgroundWorkListeners } from './sync/backgroundWork';
import { viewedMissionsSlice } from './sync/missions/viewedMissionsSlice';
import { outboxSlice } from './sync/outbox/outboxSlice';
import { saveSlice } from './sync/outbox/saveSlice';
import { attemptsSlice } from './sync/queue/attemptsSlice';
import { editDebounceSlice } from './sync/queue/editDebounce';
import { startSyncListeners } from './sync/startSyncListeners';
import { startTrackingListeners } from './tracking/startTrackingListeners';
import { trackingSlice } from './tracking/trackingSlice';

const rootReducer = combineSlices(
  api,
  attemptsSlice,
  connectivitySlice,
  editDebounceSlice,
  outboxSlice,
  saveSlice,
  serverStatusSlice,
  sessionSlice,
  viewedMissionsSlice,
  trackingSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreExtra>;
export type AppStore = ReturnType<typeof createStore>;

/** Creates the store and starts its listeners. Dispatching `appStopped` cancels them all. */
export function createStore(services: CoreServices) {
  const extra: StoreExtra = {
    ...services,
    queryCache: createQueryCache(services.storage),
    queryRetries: new Set(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({
    extra,
    onError: (error) => services.errorReporter.reportError(error, 'listener'),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state, with every loaded document, on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  startSessionListeners(listeners.startListening);
  startConnectivityListeners(listeners.startListening);
  startServerStatusListeners(listeners.startListening);
  startEvictionListener(listeners.startListening);
  startSyncListeners(listeners.startListening, services.storage);
  startBackgroundWorkListeners(listeners.startListening);
  startTrackingListeners(listeners.startListening);
  listeners.startListening({
    actionCreator: appStopped,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      listeners.clearListeners();
    },
  });

  store.dispatch(appStarted());
  return store;
}
