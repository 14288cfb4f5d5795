import { z } from 'zod';
import { parseDocument, type CollectionName, type DocumentOf } from '@/domain';
import type { CollectionQuery, DocumentQuery } from '@/src/services/Database';
import { parseJson } from '@/src/services/parseJson';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { getUserStorageKey } from '../storageKeys';

/** Android cannot read back a row of about 2 MB. */
const MAX_ENTRY_LENGTH = 600_000;
const MAX_TOTAL_LENGTH = 4_000_000;

const entrySchema = z.object({
  savedAt: z.number(),
  documents: z.array(z.unknown()).default([]),
  /** True if `documents` is only the leading part of the result. */
  isPartial: z.boolean().default(false),
  count: z.int().optional(),
});

/** Returns the leading `documents` whose JSON fits in `MAX_ENTRY_LENGTH`. */
function takeFittingDocuments<Document>(documents: Document[]): Document[] {
  let totalLength = 0;
  const overflowIndex = documents.findIndex((document) => {
    totalLength += JSON.stringify(document).length;
    return totalLength > MAX_ENTRY_LENGTH;
  });
  return overflowIndex === -1 ? documents : documents.slice(0, overflowIndex);
}

function getCountKey(userId: string, query: CollectionQuery): string {
  return `${getEntryKey(userId, query)}/count`;
}

function getEntryKey(userId: string, query: DocumentQuery): string {
  return getUserStorageKey(userId, 'queries', JSON.stringify(query));
}

/** Keeps the last result of each query for each user, so that the app opens offline. */
export function createQueryCache(storage: KeyValueStorage) {
  async function getEntryKeys(userId: string): Promise<string[]> {
    const prefix = getUserStorageKey(userId, 'queries', '');
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** On a full disk the previous entry stays. Nothing is lost, because the server has the data. */
  async function writeEntry(key: string, entry: Partial<z.infer<typeof entrySchema>>) {
    await storage.setItem(key, JSON.stringify({ ...entry, savedAt: Date.now() })).catch(() => {});
  }

  return {
    /** An entry that no longer matches its schema is a cache miss. */
    async readResult(userId: string, query: DocumentQuery) {
      try {
        const json = await storage.getItem(getEntryKey(userId, query));
        if (json === null) return undefined;
        const { documents, isPartial } = entrySchema.parse(JSON.parse(json));
        return {
          documents: documents.map((document) => parseDocument(query.collection, document)),
          isPartial,
        };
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
      const storedDocuments = takeFittingDocuments(documents);
      await writeEntry(getEntryKey(userId, query), {
        documents: storedDocuments,
        isPartial: storedDocuments.length < documents.length,
      });
    },

    async readCount(userId: string, query: CollectionQuery): Promise<number | undefined> {
      return parseJson(entrySchema, await storage.getItem(getCountKey(userId, query)))?.count;
    },

    writeCount(userId: string, query: CollectionQuery, count: number): Promise<void> {
      return writeEntry(getCountKey(userId, query), { count });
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
