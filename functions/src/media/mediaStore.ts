import { z } from 'zod';
import { firestore } from '../common/firestore';

// Only this module depends on the storage backend: replace it to use an object store.

interface MediaStore {
  /** Replaces atomically: a concurrent `read` returns the old bytes or the new, never a mix. */
  put: (key: string, bytes: Buffer) => Promise<void>;
  /** Resolves to `undefined` if nothing is stored under `key`. */
  read: (key: string) => Promise<Buffer | undefined>;
  /** Succeeds if nothing is stored under `key`. */
  remove: (key: string) => Promise<void>;
}

/** Reserves space for the other fields within Firestore's limit of 1 MiB for a document. */
const CHUNK_BYTES = 1_000_000;

const chunkSchema = z.object({ bytes: z.custom<Buffer>((value) => Buffer.isBuffer(value)) });

/** A file's head document holds its first chunk, so a photo costs one document. */
const headSchema = chunkSchema.extend({ nextChunkIds: z.array(z.string()) });
type Head = z.infer<typeof headSchema>;

const mediaCollection = firestore.collection('media');

function getHeadReference(key: string) {
  return mediaCollection.doc(encodeURIComponent(key));
}

/** Replaces the head of `key`, or deletes it for `null`, then deletes the previous chunks. */
async function replaceHead(key: string, head: Head | null): Promise<void> {
  const reference = getHeadReference(key);
  const previousHead = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (head) transaction.set(reference, head);
    else transaction.delete(reference);
    return headSchema.optional().parse(snapshot.data());
  });
  const previousChunkIds = previousHead?.nextChunkIds ?? [];
  await Promise.all(previousChunkIds.map((chunkId) => mediaCollection.doc(chunkId).delete()));
}

export const mediaStore: MediaStore = {
  put: async (key, bytes) => {
    // One request for each chunk, since a request's size is limited too. The head is written last.
    const nextChunkIds: string[] = [];
    for (let offset = CHUNK_BYTES; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = { bytes: bytes.subarray(offset, offset + CHUNK_BYTES) };
      const reference = await mediaCollection.add(chunk);
      nextChunkIds.push(reference.id);
    }
    await replaceHead(key, { bytes: bytes.subarray(0, CHUNK_BYTES), nextChunkIds });
  },

  // A read-only transaction sees one snapshot, even if the file is replaced meanwhile.
  read: (key) =>
    firestore.runTransaction(
      async (transaction) => {
        const headSnapshot = await transaction.get(getHeadReference(key));
        if (!headSnapshot.exists) return undefined;

        const head = headSchema.parse(headSnapshot.data());
        const snapshots = await Promise.all(
          head.nextChunkIds.map((chunkId) => transaction.get(mediaCollection.doc(chunkId))),
        );
        const nextChunks = snapshots.map((snapshot) => chunkSchema.parse(snapshot.data()).bytes);
        return Buffer.concat([head.bytes, ...nextChunks]);
      },
      { readOnly: true },
    ),

  remove: (key) => replaceHead(key, null),
};
