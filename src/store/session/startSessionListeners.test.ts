import { createStore } from '@/src/createStore';
import { createFakeCoreServices } from '@/test/support/fakes/createFakeCoreServices';
import { SESSION_STORAGE_KEY } from '../storageKeys';

jest.useFakeTimers();

test('the app opens signed out if the stored session is unreadable', async () => {
  const services = createFakeCoreServices();
  await services.storage.setItem(SESSION_STORAGE_KEY, '{"user":{"id":"dri');

  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().session).toMatchObject({ isRestored: true, user: null });
});
