import { AppError, getPhotoKey, MINUTE_MS } from '@/domain';
import { REQUEST_TIMEOUT_MS } from '../runWithTimeout';
import { createHttpMediaStore, UPLOAD_TIMEOUT_MS, type UploadFile } from './createHttpMediaStore';

const FUNCTIONS_URL = 'https://functions.example';
const KEY = getPhotoKey({ id: 'photo-1', missionId: 'mission-1' });
const FILE_URL = `${FUNCTIONS_URL}/handleMediaRequest/files/${KEY}`;
const FILE = { uri: 'file:///photo-1.jpg' };
const PORTAL_PAGE = '<html>Sign in to the car park’s Wi-Fi</html>';

/** The mocked server confirms every upload, and issues `token-1`, `token-2` and so on. */
function createStore() {
  let tokenCount = 0;
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(() => Promise.resolve(Response.json({ token: `token-${++tokenCount}` })));
  const getIdToken = jest.fn(() => Promise.resolve('id-token'));
  const uploadFile: jest.MockedFunction<UploadFile> = jest.fn();
  uploadFile.mockResolvedValue({ status: 200, body: JSON.stringify({ key: KEY }) });
  const store = createHttpMediaStore({ functionsUrl: FUNCTIONS_URL, getIdToken, uploadFile });
  return { store, fetchMock, getIdToken, uploadFile };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('put', () => {
  it('aborts the upload with the caller’s signal', async () => {
    const { store, uploadFile } = createStore();

    await store.put(KEY, FILE, AbortSignal.abort());

    expect(uploadFile.mock.lastCall?.[2].signal.aborted).toBe(true);
  });

  it('sends the file as a JPEG with the ID token', async () => {
    const { store, uploadFile } = createStore();

    await store.put(KEY, FILE);

    expect(uploadFile).toHaveBeenCalledWith(FILE, FILE_URL, {
      headers: { Authorization: 'Bearer id-token', 'Content-Type': 'image/jpeg' },
      signal: expect.any(AbortSignal),
    });
  });

  it.each([
    ['a captive portal’s page', 'network', 200, PORTAL_PAGE],
    ['a captive portal’s JSON', 'network', 200, '{"key":"login"}'],
    ['an empty reply', 'network', 200, ''],
    ['a proxy’s refusal', 'server', 403, 'Forbidden'],
    ['a crash', 'server', 500, 'Internal Server Error'],
    ['the platform’s size limit', 'media_too_large', 413, 'Request Entity Too Large'],
    ['the function’s refusal', 'media_conflict', 409, '{"code":"media_conflict"}'],
  ])('reports %s as %s', async (_, code, status, body) => {
    const { store, uploadFile } = createStore();
    uploadFile.mockResolvedValue({ status, body });

    await expect(store.put(KEY, FILE)).rejects.toMatchObject({ code });
  });

  it.each([
    [new TypeError('Network request failed'), 'network'],
    [new AppError('file_missing', 'No such file.'), 'file_missing'],
  ])('reports the rejection %p as %s', async (error, code) => {
    const { store, uploadFile } = createStore();
    uploadFile.mockRejectedValue(error);

    await expect(store.put(KEY, FILE)).rejects.toMatchObject({ code });
  });
});

describe('getUrl', () => {
  it('shares one authorization between concurrent calls for a mission', async () => {
    const { store, fetchMock } = createStore();
    const otherKey = getPhotoKey({ id: 'photo-2', missionId: 'mission-1' }, 'thumbnail');

    await Promise.all([store.getUrl(KEY), store.getUrl(otherKey)]);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it('authorizes each mission separately', async () => {
    const { store } = createStore();
    await store.getUrl(getPhotoKey({ id: 'photo-2', missionId: 'mission-2' }));

    expect(await store.getUrl(KEY)).toBe(`${FILE_URL}?token=token-2`);
  });

  it.each([
    ['reuses', 9, 'token-1'],
    ['renews', 10, 'token-2'],
  ])('%s an authorization after %d minutes', async (_, minuteCount, expectedToken) => {
    const { store } = createStore();
    await store.getUrl(KEY);

    jest.advanceTimersByTime(minuteCount * MINUTE_MS);

    expect(await store.getUrl(KEY)).toBe(`${FILE_URL}?token=${expectedToken}`);
  });

  it('never reuses another user’s authorization', async () => {
    const { store, getIdToken } = createStore();
    await store.getUrl(KEY);

    getIdToken.mockResolvedValue('id-token-of-another-user');

    expect(await store.getUrl(KEY)).toBe(`${FILE_URL}?token=token-2`);
  });

  it('asks again after a failed authorization', async () => {
    const { store, fetchMock } = createStore();
    fetchMock.mockResolvedValueOnce(new Response(PORTAL_PAGE));
    await expect(store.getUrl(KEY)).rejects.toThrow();

    expect(await store.getUrl(KEY)).toBe(`${FILE_URL}?token=token-1`);
  });
});

it.each([
  ['put', UPLOAD_TIMEOUT_MS],
  ['getUrl', REQUEST_TIMEOUT_MS],
  ['remove', REQUEST_TIMEOUT_MS],
] as const)('%s times out after %d ms without a reply', async (method, timeoutMs) => {
  const { store, fetchMock, uploadFile } = createStore();
  fetchMock.mockReturnValue(new Promise(() => {}));
  uploadFile.mockReturnValue(new Promise(() => {}));

  const result = store[method](KEY, FILE).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(await result).toMatchObject({ code: 'timeout', isRetryable: true });
});
