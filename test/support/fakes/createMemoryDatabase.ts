import { createObservable } from '@/dev/fakes/createObservable';
import { parseDocument, parseDocuments, type CollectionName, type DocumentOf } from '@/domain';
import type { CollectionQuery, Database, DocumentQuery } from '@/src/services/Database';

export type DocumentsByCollection = { [Name in CollectionName]?: readonly DocumentOf<Name>[] };
type Fields = Record<string, unknown>;

function matchesFilter(
  document: Fields,
  [field, operator, operand]: CollectionQuery['filters'][0],
) {
  const value = document[field] as string;
  const values: unknown[] = [value].flat();
  switch (operator) {
    case '==':
      return value === operand;
    case '<':
      return value < operand!;
    case '<=':
      return value <= operand!;
    case '>':
      return value > operand!;
    case '>=':
      return value >= operand!;
    case 'array-contains':
      return values.includes(operand);
    case 'in':
    case 'array-contains-any':
      return operand.some((candidate) => values.includes(candidate));
  }
}

/** Evaluates the app's queries over documents in memory. It applies no security rules. */
export function createMemoryDatabase() {
  const documentsByPath = new Map<string, Fields>();
  const version = createObservable(0);

  function findMatches(query: DocumentQuery): Fields[] {
    const documents = [...documentsByPath]
      .filter(([path]) => path.startsWith(`${query.collection}/`))
      .map(([, document]) => document);
    if ('id' in query) return documents.filter((document) => document.id === query.id);

    const [field, direction] = query.orderBy ?? ['id', 'asc'];
    const matches = documents
      .filter((document) => query.filters.every((filter) => matchesFilter(document, filter)))
      .sort((first, second) => (first[field]! < second[field]! ? -1 : 1));
    return (direction === 'asc' ? matches : matches.reverse()).slice(0, query.limit);
  }

  function runQuery<Name extends CollectionName>(query: DocumentQuery<Name>) {
    return findMatches(query).map((document) => parseDocument(query.collection, document));
  }

  const database: Database = {
    watchDocuments: (query, onResult) =>
      version.watchValue(() => {
        const snapshots = findMatches(query).map((fields) => ({
          id: String(fields.id),
          data: () => fields,
        }));
        const { documents, unreadableIds } = parseDocuments(query.collection, snapshots);
        onResult(documents, unreadableIds);
      }),
    getDocument: (query) => Promise.resolve(runQuery(query)[0] ?? null),
    countDocuments: (query) => Promise.resolve(findMatches(query).length),
    writeDocuments: (writes) => {
      for (const { collection, id, fields, serverTimeField } of writes) {
        const path = `${collection}/${id}`;
        const serverFields = serverTimeField && { [serverTimeField]: Date.now() };
        if (fields)
          documentsByPath.set(path, { ...documentsByPath.get(path), ...fields, ...serverFields });
        else documentsByPath.delete(path);
      }
      version.setValue(version.getValue() + 1);
      return Promise.resolve();
    },
    reconnect: () => Promise.resolve(),
  };

  /** Stores documents as the server would, and notifies the listeners. */
  function storeDocuments(documentsByCollection: DocumentsByCollection) {
    for (const [collection, documents] of Object.entries(documentsByCollection)) {
      for (const document of documents)
        documentsByPath.set(`${collection}/${document.id}`, document);
    }
    version.setValue(version.getValue() + 1);
  }

  return { ...database, runQuery, storeDocuments };
}
