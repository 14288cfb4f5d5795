import { AppError } from '@/domain';
import { createStore } from '@/src/createStore';
import { createFakeCoreServices } from '@/test/support/fakes/createFakeCoreServices';
import { api } from '../api/api';
import { queryMission } from '../queries/missionQueries';
import { signedIn } from '../session/sessionSlice';
import { requestFailed, selectIsOffline } from './connectivitySlice';

const TIMEOUT_ERROR = new AppError('timeout', 'No response.');

jest.useFakeTimers();

async function startStore() {
  const services = createFakeCoreServices();
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(signedIn({ id: 'user-1', email: 'sam@okafor.example', fullName: 'Sam Okafor' }));
  return { services, store, probe: jest.spyOn(services.database, 'getDocument') };
}

test('losing the link sets the app offline', async () => {
  const { services, store } = await startStore();

  services.network.isNetworkConnected.setValue(false);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('regaining the link restarts the listeners’ connection', async () => {
  const { services } = await startStore();
  const reconnect = jest.spyOn(services.database, 'reconnect');
  services.network.isNetworkConnected.setValue(false);

  services.network.isNetworkConnected.setValue(true);

  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('a link that passes no traffic sets the app offline', async () => {
  const { probe, store } = await startStore();
  probe.mockRejectedValue(TIMEOUT_ERROR);

  store.dispatch(requestFailed());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a listener that loses its connection sets the app offline', async () => {
  const { probe, services, store } = await startStore();
  const watchDocuments = jest.spyOn(services.database, 'watchDocuments');
  void store.dispatch(api.endpoints.watchDocuments.initiate(queryMission('mission-1')));
  await jest.advanceTimersByTimeAsync(0);
  const [, , , onDisconnect] = watchDocuments.mock.lastCall!;
  probe.mockRejectedValue(TIMEOUT_ERROR);

  onDisconnect?.();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('the app returns online once a probe is answered', async () => {
  const { probe, store } = await startStore();
  probe.mockRejectedValueOnce(TIMEOUT_ERROR);

  store.dispatch(requestFailed());
  await jest.advanceTimersByTimeAsync(5000);

  expect(selectIsOffline(store.getState())).toBe(false);
});
