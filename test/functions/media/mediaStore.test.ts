import { randomBytes, randomUUID } from 'node:crypto';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { getInvoicePdfKey } from '@/domain';
import { serverMediaStore } from './serverMediaStore';

const MULTI_CHUNK_BYTE_COUNT = 2_100_000;

let key: string;

beforeEach(() => {
  key = getInvoicePdfKey(randomUUID());
});

afterEach(() => serverMediaStore.remove(key));

it.each([1, 1_000_000, 1_000_001, 5_000_000])(
  'reads back a file of %d bytes',
  async (byteCount) => {
    const bytes = randomBytes(byteCount);
    await serverMediaStore.put(key, bytes);

    const storedBytes = await serverMediaStore.read(key);

    expect(storedBytes?.equals(bytes)).toBe(true);
  },
);

it('reads a removed file as undefined', async () => {
  await serverMediaStore.put(key, Buffer.from('draft'));

  await serverMediaStore.remove(key);

  expect(await serverMediaStore.read(key)).toBeUndefined();
});

it('removes a missing file without failing', async () => {
  await expect(serverMediaStore.remove(key)).resolves.toBeUndefined();
});

it.each([
  ['replaced', () => serverMediaStore.put(key, Buffer.from('issued'))],
  ['removed', () => serverMediaStore.remove(key)],
])('leaves no chunk of a %s file', async (_, discardFile) => {
  const mediaCollection = adminFirestore.collection('media');
  await serverMediaStore.put(key, randomBytes(MULTI_CHUNK_BYTE_COUNT));
  const head = await mediaCollection.doc(encodeURIComponent(key)).get();
  const chunkIds: string[] = head.get('nextChunkIds');

  await discardFile();

  const chunks = await Promise.all(chunkIds.map((id) => mediaCollection.doc(id).get()));
  expect(chunks.map((chunk) => chunk.exists)).toEqual([false, false]);
});
