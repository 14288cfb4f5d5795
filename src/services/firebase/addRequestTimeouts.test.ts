import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { HOUR_MS } from '@/domain';
import { REQUEST_TIMEOUT_MS } from '../runWithTimeout';
import { addRequestTimeouts, CALLABLE_TIMEOUT_MS } from './addRequestTimeouts';
import { createFunctionClient } from './createFunctionClient';

const FUNCTIONS_URL = 'http://127.0.0.1:1/functions';
const FIRESTORE_URL = 'http://127.0.0.1:1';

const silentFetch = jest.fn<Promise<Response>, Parameters<typeof fetch>>(
  () => new Promise(() => {}),
);
const timedFetch = addRequestTimeouts(silentFetch, FUNCTIONS_URL);
const isLastRequestAborted = () => silentFetch.mock.lastCall?.[1]?.signal?.aborted ?? false;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a callable request of the SDK is aborted at its timeout', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(timedFetch);
  const functions = getFunctions(initializeApp({ projectId: 'demo-keyroute' }), FUNCTIONS_URL);
  const result = createFunctionClient(functions).call('getServerTime', {});

  await Promise.allSettled([result, jest.advanceTimersByTimeAsync(CALLABLE_TIMEOUT_MS + 1)]);

  expect(isLastRequestAborted()).toBe(true);
});

test('a Firestore write is aborted at its timeout', () => {
  void timedFetch(`${FIRESTORE_URL}/v1/projects/demo/databases/(default)/documents:commit`);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(isLastRequestAborted()).toBe(true);
});

test('the listeners’ stream is never aborted', () => {
  void timedFetch(`${FIRESTORE_URL}/google.firestore.v1.Firestore/Listen/channel?VER=8`);

  jest.advanceTimersByTime(HOUR_MS);

  expect(isLastRequestAborted()).toBe(false);
});
