import { resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';
import { listSourceFiles } from '../listSourceFiles';
import { APP_QUERIES, listAppQueries } from './appQueries';
import { listFunctionQueries } from './listFunctionQueries';
import { getCompositeIndex, isEqualityOnly } from './queryShape';

// The emulator runs any query. Production refuses one that has no index.

const queries = [...listAppQueries(), ...listFunctionQueries()];
const compositeQueries = queries.filter(getCompositeIndex);

function isListed(index: unknown, list: readonly unknown[]): boolean {
  return list.some((entry) => isDeepStrictEqual(entry, index));
}

test('APP_QUERIES has every query function of the app', () => {
  const queryNames = listSourceFiles('src/store/queries')
    .flatMap((path) => Object.keys(jest.requireActual(resolve(path))))
    .filter((exportName) => exportName.startsWith('query'));

  expect(Object.keys(APP_QUERIES).sort()).toEqual(queryNames.sort());
});

test('a function’s query with a range or an order is one chain from getCollection', () => {
  const partialQueries = queries.filter((query) => query.collection === null);

  expect(partialQueries.filter((query) => !isEqualityOnly(query))).toEqual([]);
});

test.each([...new Set(compositeQueries.map((query) => query.origin))])(
  '%s has its composite indexes',
  (origin) => {
    const ownQueries = compositeQueries.filter((query) => query.origin === origin);

    const missingIndexes = ownQueries
      .map(getCompositeIndex)
      .filter((index) => !isListed(index, indexes));

    expect(missingIndexes).toEqual([]);
  },
);

test('every composite index serves a query', () => {
  const requiredIndexes = compositeQueries.map(getCompositeIndex);

  expect(indexes.filter((index) => !isListed(index, requiredIndexes))).toEqual([]);
});

test.each(fieldOverrides)(
  'no query without a composite index uses the exempt field $collectionGroup/$fieldPath',
  ({ collectionGroup, fieldPath }) => {
    const queriedFields = queries
      .filter((query) => !compositeQueries.includes(query))
      .filter(({ collection }) => collection === collectionGroup || collection === null)
      .flatMap(({ filters, orders }) => [...filters, ...orders])
      .map(({ field }) => field.split('.')[0]);

    expect(queriedFields).not.toContain(fieldPath);
  },
);
