import { z } from 'zod';
import { idSchema, positionSchema, trackSchema, type Position, type Track } from '@/domain';
import { parseJson } from '@/src/services/parseJson';
import { runStorageOperation } from '@/src/services/runStorageOperation';
import type { CoreServices } from '@/src/services/Services';
import { getUserStorageKey } from '@/src/store/storageKeys';
import type { TrackKey } from './trackingTarget';

const CHUNK_POINT_COUNT = 50;

const chunkSchema = z.array(positionSchema.extend({ id: idSchema }));

const sendStateSchema = z.object({
  /** Periodic sends wait until this instant, which also keeps them from overlapping. */
  nextSendAt: z.number(),
  nextPointsAt: z.number().optional(),
  hasFailed: z.boolean(),
});
export type SendState = z.infer<typeof sendStateSchema>;

/** The stored track of one driver on one mission. The app and the background task share it. */
export function createTrackStorage(
  { createId, storage }: Pick<CoreServices, 'createId' | 'storage'>,
  { userId, missionId }: TrackKey,
) {
  const getKey = (name: string) => getUserStorageKey(userId, 'tracks', missionId, name);

  async function findChunkKeys(): Promise<string[]> {
    const prefix = getKey('chunks/');
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readValue<Value>(name: string, schema: z.ZodType<Value>) {
    return parseJson(schema, await storage.getItem(getKey(name)));
  }

  function writeValue(name: string, value: unknown): Promise<void> {
    return runStorageOperation(() => storage.setItem(getKey(name), JSON.stringify(value)));
  }

  /** Omits a chunk that fails to parse. */
  async function readChunks(keys: readonly string[]) {
    return (await storage.multiGet(keys)).flatMap(([key, json]) => {
      const points = parseJson(chunkSchema, json);
      return points ? [{ key, points }] : [];
    });
  }

  return {
    findChunkKeys,
    readChunks,
    readTrack: () => readValue('track', trackSchema),
    writeTrack: (track: Track) => writeValue('track', track),
    readSendState: () => readValue('sendState', sendStateSchema),
    writeSendState: (sendState: SendState) => writeValue('sendState', sendState),
    readSentVersion: () => readValue('sentVersion', z.string()),
    writeSentVersion: (version: string) => writeValue('sentVersion', version),

    /** Chunks are immutable and uniquely keyed, so recording never races with sending. */
    async appendPoints(positions: readonly Position[]): Promise<void> {
      const points = positions.map((position) => ({ ...position, id: createId() }));
      for (let index = 0; index < points.length; index += CHUNK_POINT_COUNT) {
        await writeValue(`chunks/${createId()}`, points.slice(index, index + CHUNK_POINT_COUNT));
      }
    },

    /** Deletes the stored track, except chunks that fail to parse. */
    async deleteTrack(): Promise<void> {
      const chunkKeys = (await readChunks(await findChunkKeys())).map((chunk) => chunk.key);
      await storage.multiRemove([
        ...chunkKeys,
        ...['track', 'sendState', 'sentVersion'].map(getKey),
      ]);
    },
  };
}
