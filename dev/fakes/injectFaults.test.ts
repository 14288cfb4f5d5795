import { createMemoryMediaStore } from './createMemoryMediaStore';
import { injectFaults, type UploadFaults } from './injectFaults';

const FILE = { uri: 'file:///photo-1.jpg' };

function createStores(faults: UploadFaults) {
  const memoryStore = createMemoryMediaStore();
  return { memoryStore, faultyStore: injectFaults(memoryStore, () => faults) };
}

afterEach(() => jest.useRealTimers());

it('fails an upload with a retryable error', async () => {
  const { faultyStore } = createStores({ shouldFail: true, delayMs: 0 });

  await expect(faultyStore.put('key', FILE)).rejects.toMatchObject({ isRetryable: true });
});

it.each([
  [2999, false],
  [3000, true],
])('%d ms into a delay of 3000 ms, the file is stored: %s', async (elapsedMs, isStored) => {
  jest.useFakeTimers();
  const { memoryStore, faultyStore } = createStores({ shouldFail: false, delayMs: 3000 });

  void faultyStore.put('key', FILE);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(memoryStore.files.has('key')).toBe(isStored);
});
