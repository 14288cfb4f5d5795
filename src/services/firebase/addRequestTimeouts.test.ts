import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { HOUR_MS } from '@/domain';
import { REQUEST_TIMEOUT_MS } from '../runWithTimeout';
import { addRequestTimeouts } from './addRequestTimeouts';
import { CALLABLE_TIMEOUT_MS, createFunctionClient } from './createFunctionClient';

const FUNCTIONS_URL = 'http://127.0.0.1:1/functions';
const FIRESTORE_URL = 'http://127.0.0.1:1';

const silentFetch = jest.fn<Promise<Response>, Parameters<typeof fetch>>(
  () => new Promise(() => {}),
);
const timedFetch = addRequestTimeouts(silentFetch, FUNCTIONS_URL);
const isLastRequestAborted = () => silentFetch.mock.lastCall?.[1]?.signal?.aborted ?? false;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  { timeoutMs: undefined, expectedMs: CALLABLE_TIMEOUT_MS },
  { timeoutMs: REQUEST_TIMEOUT_MS, expectedMs: REQUEST_TIMEOUT_MS },
])('a callable request with timeoutMs $timeoutMs', ({ timeoutMs, expectedMs }) => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(timedFetch);
    const functions = getFunctions(initializeApp({ projectId: 'demo-keyroute' }), FUNCTIONS_URL);
    void Promise.allSettled([createFunctionClient(functions).call('getServerTime', {}, timeoutMs)]);
  });

  test(`is still open before ${expectedMs} ms`, async () => {
    await jest.advanceTimersByTimeAsync(expectedMs - 1);

    expect(isLastRequestAborted()).toBe(false);
  });

  test(`is aborted after ${expectedMs} ms`, async () => {
    await jest.advanceTimersByTimeAsync(expectedMs + 1);

    expect(isLastRequestAborted()).toBe(true);
  });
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
