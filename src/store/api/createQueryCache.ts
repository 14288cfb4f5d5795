import { z } from 'zod';
import { parseDocument, type CollectionName, type DocumentOf } from '@/domain';
import type { DocumentQuery } from '@/src/services/Database';
import { parseJson } from '@/src/services/parseJson';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { getUserStorageKey } from '../storageKeys';

/** Android cannot read back a row of about 2 MB. */
const MAX_ENTRY_LENGTH = 600_000;
const MAX_TOTAL_LENGTH = 4_000_000;

const entrySchema = z.object({ savedAt: z.number(), documents: z.array(z.unknown()) });

function getEntryKey(userId: string, query: DocumentQuery): string {
  return getUserStorageKey(userId, 'queries', JSON.stringify(query));
}

/** Keeps the last result of each query for each user, so that the app opens offline. */
export function createQueryCache(storage: KeyValueStorage) {
  async function getEntryKeys(userId: string): Promise<string[]> {
    const prefix = getUserStorageKey(userId, 'queries', '');
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    /** An entry that no longer matches its schema is a cache miss. */
    async readResult(userId: string, query: DocumentQuery) {
      try {
        const json = await storage.getItem(getEntryKey(userId, query));
        if (json === null) return undefined;
        const { documents } = entrySchema.parse(JSON.parse(json));
        return documents.map((document) => parseDocument(query.collection, document));
      } catch {
        return undefined;
      }
    },

    /** Stores the leading part of a result that exceeds `MAX_ENTRY_LENGTH`. */
    async writeResult(
      userId: string,
      query: DocumentQuery,
      documents: DocumentOf<CollectionName>[],
    ): Promise<void> {
      const json = JSON.stringify({ savedAt: Date.now(), documents });
      if (json.length > MAX_ENTRY_LENGTH) {
        return this.writeResult(
          userId,
          query,
          documents.slice(0, Math.floor(documents.length / 2)),
        );
      }
      // On a full disk the previous result stays. Nothing is lost: the server has this one.
      await storage.setItem(getEntryKey(userId, query), json).catch(() => undefined);
    },

    removeResult(userId: string, query: DocumentQuery): Promise<void> {
      return storage.removeItem(getEntryKey(userId, query));
    },

    /** Deletes the oldest entries beyond `MAX_TOTAL_LENGTH`, except those of `activeQueries`. */
    async evictResults(userId: string, activeQueries: DocumentQuery[]): Promise<void> {
      const activeKeys = new Set(activeQueries.map((query) => getEntryKey(userId, query)));
      const inactiveKeys = (await getEntryKeys(userId)).filter((key) => !activeKeys.has(key));
      const newestFirst = (await storage.multiGet(inactiveKeys))
        .map(([key, json]) => ({
          key,
          length: json?.length ?? 0,
          savedAt: parseJson(entrySchema, json)?.savedAt ?? 0,
        }))
        .sort((first, second) => second.savedAt - first.savedAt);

      let totalLength = 0;
      for (const entry of newestFirst) {
        totalLength += entry.length;
        if (totalLength > MAX_TOTAL_LENGTH) await storage.removeItem(entry.key);
      }
    },

    async clearUser(userId: string): Promise<void> {
      await storage.multiRemove(await getEntryKeys(userId));
    },
  };
}

export type QueryCache = ReturnType<typeof createQueryCache>;
