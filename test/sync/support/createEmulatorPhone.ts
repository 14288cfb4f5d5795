import { waitUntil } from '@/dev/waitUntil';
import { MINUTE_MS, SECOND_MS, type Mission } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import type { CoreServices } from '@/src/services/Services';
import { appStopped } from '@/src/store/lifecycle';
import { retryRequested } from '@/src/sync/actions';
import { selectDriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { selectIsOutboxRestored, selectSaveState } from '@/src/sync/outbox/outboxSelectors';
import { selectHasSendableWork } from '@/src/sync/queue/selectQueueCounts';
import { selectQueueItems } from '@/src/sync/queue/selectQueueItems';
import { launchDriverApp } from '@/test/support/driver/launchDriverApp';
import { storeMission, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import { createDeviceServices, type Disk } from './createDeviceServices';
import { createFaultyNetwork } from './createFaultyNetwork';

const QUEUE_TIMEOUT_MS = 4 * MINUTE_MS;
const RECONNECT_INTERVAL_MS = 5 * SECOND_MS;

export type EmulatorPhone = Awaited<ReturnType<typeof createEmulatorPhone>>;

/** The app's real store and queues, with the real rules, functions and media store behind them. */
export async function createEmulatorPhone(company: TestCompany, disk?: Disk) {
  const { driver, logisticsOrg } = company;
  const network = createFaultyNetwork({ ...driver, mediaStore: createTestMediaStore(driver) });
  let device = createDeviceServices(disk);
  const getServices = (): CoreServices => ({ ...device, ...network.services, auth: driver.auth });

  async function launchApp() {
    const launchedStore = await launchDriverApp(getServices(), driver, logisticsOrg.id);
    await waitUntil(() => selectIsOutboxRestored(launchedStore.getState()));
    return launchedStore;
  }
  let store = await launchApp();

  const getQueueItems = () => selectQueueItems(store.getState());
  const isIdle = () => !selectHasSendableWork(store.getState());

  /** Skips every backoff, until nothing more can be sent or `shouldStop` returns true. */
  async function runQueues(shouldStop = () => false): Promise<void> {
    await waitUntil(() => {
      const { attempts, editDebounce } = store.getState();
      const isWaiting = Object.values(attempts).some(({ phase }) => phase === 'backoff');
      if (isWaiting || editDebounce.isHeld) store.dispatch(retryRequested());
      return isIdle() || shouldStop();
    }, QUEUE_TIMEOUT_MS);
  }

  /**
   * Under concurrent writes the emulator can corrupt its gRPC listen stream, and Node's SDK then
   * backs off for a minute. Reconnecting ends that backoff.
   */
  function waitForSnapshot<Value>(getValue: () => Value | Promise<Value>) {
    const timer = setInterval(() => void driver.database.reconnect(), RECONNECT_INTERVAL_MS);
    return waitUntil(getValue).finally(() => clearInterval(timer));
  }

  return {
    network,
    getQueueItems,
    getServices,
    isIdle,
    runQueues,
    waitForSnapshot,
    getState: () => store.getState(),
    dispatch: <Result>(thunk: AppThunk<Result>) => store.dispatch(thunk),
    getMission: (missionId: string) => selectDriverMission(store.getState(), missionId),
    stopApp: () => store.dispatch(appStopped()),

    /** Stores a mission for the driver, and resolves once the phone has it. */
    async receiveMission(overrides?: Partial<Mission>): Promise<Mission> {
      const mission = await storeMission(company, overrides);
      await waitForSnapshot(() => selectDriverMission(store.getState(), mission.id));
      return mission;
    },

    /** Requests in flight still reach the server, but the killed app can no longer store anything. */
    async restartApp(): Promise<void> {
      await waitUntil(() => selectSaveState(store.getState()) === 'saved');
      device = createDeviceServices(device);
      store.dispatch(appStopped());
      store = await launchApp();
    },
  };
}
