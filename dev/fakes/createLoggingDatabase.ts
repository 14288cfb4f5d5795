import type { Database, DocumentQuery, DocumentWrite } from '@/src/services/Database';

const COUNTED_DOCUMENTS_PER_READ = 1000;

/** One request, or one update of a listener. The rules are evaluated once for each. */
export type DatabaseOperation =
  | { kind: 'read'; query: DocumentQuery; billedReadCount: number }
  | { kind: 'write'; writes: readonly DocumentWrite[] };

export interface DatabaseLog {
  operations: DatabaseOperation[];
  listenerCount: number;
}

/** The adapter keeps the identity of an unchanged document. A removed one is billed too. */
function countChanges(previous: { id: string }[], documents: { id: string }[]): number {
  const previousDocuments = new Set(previous);
  const ids = new Set(documents.map(({ id }) => id));
  const changed = documents.filter((document) => !previousDocuments.has(document));
  return changed.length + previous.filter(({ id }) => !ids.has(id)).length;
}

/** Adds each operation of `database` to `log`, with its document reads as Firestore bills them. */
export function createLoggingDatabase(database: Database, log: DatabaseLog): Database {
  function logRead(query: DocumentQuery, documentCount: number): void {
    log.operations.push({ kind: 'read', query, billedReadCount: Math.max(1, documentCount) });
  }

  return {
    ...database,
    watchDocuments: (query, onResult, ...handlers) => {
      let previous: { id: string }[] | undefined;
      log.listenerCount += 1;
      const unsubscribe = database.watchDocuments(
        query,
        (documents, unreadableIds) => {
          const changeCount = countChanges(previous ?? [], documents);
          if (!previous || changeCount > 0) logRead(query, changeCount);
          previous = documents;
          onResult(documents, unreadableIds);
        },
        ...handlers,
      );
      return () => {
        log.listenerCount -= 1;
        unsubscribe();
      };
    },
    getDocument: (query) => {
      logRead(query, 1);
      return database.getDocument(query);
    },
    countDocuments: async (query) => {
      const documentCount = await database.countDocuments(query);
      logRead(query, Math.ceil(documentCount / COUNTED_DOCUMENTS_PER_READ));
      return documentCount;
    },
    writeDocuments: (writes) => {
      log.operations.push({ kind: 'write', writes });
      return database.writeDocuments(writes);
    },
  };
}
