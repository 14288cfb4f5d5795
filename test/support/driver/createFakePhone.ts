import { AppError, type CallableInput, type CallableName, type ErrorCode } from '@/domain';
import type { AppDispatch, AppStore, AppThunk } from '@/src/createStore';
import type { DocumentQuery, DocumentWrite } from '@/src/services/Database';
import { appStopped } from '@/src/store/lifecycle';
import { roleSelected, signedIn } from '@/src/store/session/sessionSlice';
import { selectDriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { selectQueueItems } from '@/src/sync/queue/selectQueueItems';
import { buildMission, buildUser } from '../builders';
import { createFakeCoreServices } from '../fakes/createFakeCoreServices';
import type { DocumentsByCollection } from '../fakes/createMemoryDatabase';
import { launchDriverApp } from './launchDriverApp';

export const MISSION_ID = 'mission-1';
export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;

const runningStores: AppStore[] = [];
beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  runningStores.splice(0).forEach((store) => store.dispatch(appStopped()));
  jest.useRealTimers();
});

/** Lets the listeners run, and advances the clock by `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createError(code: ErrorCode): AppError {
  return new AppError(code, 'Injected by the test.');
}

/** The app's real store on fake services and fake timers, with `driver-1` signed in. */
export async function createFakePhone(documents: DocumentsByCollection = {}) {
  const { database: server, ...fakes } = createFakeCoreServices();
  const { isNetworkConnected } = fakes.network;
  server.storeDocuments({ missions: [buildMission()], ...documents });
  fakes.auth.userId.setValue('driver-1');

  const activeQueries = new Set<DocumentQuery>();
  const watchDocuments: typeof server.watchDocuments = (query, onResult, onError) => {
    activeQueries.add(query);
    const unsubscribe = server.watchDocuments(
      query,
      (...result) => isNetworkConnected.getValue() && onResult(...result),
      onError,
    );
    return () => {
      activeQueries.delete(query);
      unsubscribe();
    };
  };
  const writeDocuments = jest.fn((writes: readonly DocumentWrite[]) =>
    isNetworkConnected.getValue()
      ? server.writeDocuments(writes)
      : Promise.reject(createError('network')),
  );
  const reconnect = () => Promise.resolve(server.storeDocuments({}));
  const services = {
    ...fakes,
    database: { ...server, reconnect, watchDocuments, writeDocuments },
    mediaStore: { ...fakes.mediaStore, put: jest.fn(fakes.mediaStore.put) },
  };

  async function launchApp(): Promise<AppStore> {
    const launchedStore = await launchDriverApp(services, buildUser(), 'logistics-org');
    runningStores.push(launchedStore);
    await advanceTime();
    return launchedStore;
  }
  let store = await launchApp();
  const dispatch = ((action: never) => store.dispatch(action)) as AppDispatch;

  function getSentInputs<Name extends CallableName>(name: Name) {
    const calls = services.functions.call.mock.calls as [CallableName, CallableInput<Name>][];
    return calls.filter(([calledName]) => calledName === name).map(([, input]) => input);
  }

  return {
    server,
    services,
    dispatch,
    getState: () => store.getState(),
    getMission: (missionId = MISSION_ID) => selectDriverMission(store.getState(), missionId)!,
    getActiveQueries: () => [...activeQueries],
    getQueueItems: () => selectQueueItems(store.getState()),
    getSentInputs,
    getSentActions: () => getSentInputs('transitionMission').map(({ action }) => action),

    /** Dispatches `thunk`, and lets the queues do all that they can without time passing. */
    async runAction<Result>(thunk: AppThunk<Result>): Promise<Awaited<Result>> {
      const result = await dispatch(thunk);
      await advanceTime();
      return result;
    },
    async setLink(isLinked: boolean): Promise<void> {
      isNetworkConnected.setValue(isLinked);
      await advanceTime();
    },
    async signIn(userId: string): Promise<void> {
      services.auth.userId.setValue(userId);
      dispatch(signedIn(buildUser({ id: userId })));
      dispatch(roleSelected({ organizationId: 'logistics-org', appRole: 'driver' }));
      await advanceTime();
    },
    stopApp: () => dispatch(appStopped()),
    async restartApp(): Promise<void> {
      dispatch(appStopped());
      store = await launchApp();
    },
  };
}

export async function createOfflinePhone(documents?: DocumentsByCollection): Promise<FakePhone> {
  const phone = await createFakePhone(documents);
  await phone.setLink(false);
  return phone;
}

/** Makes the server refuse every batch that writes to `collection`, as the rules would. */
export function refuseWrites(phone: FakePhone, collection: DocumentWrite['collection']): void {
  phone.services.database.writeDocuments.mockImplementation((writes) =>
    writes.some((write) => write.collection === collection)
      ? Promise.reject(createError('permission_denied'))
      : phone.server.writeDocuments(writes),
  );
}
