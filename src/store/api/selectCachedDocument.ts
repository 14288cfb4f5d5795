import type { CollectionName, DocumentOf } from '@/domain';
import type { RootState } from '@/src/createStore';
import type { IdQuery } from '@/src/services/Database';
import { api } from './api';

/** Finds a document in any loaded result, so a row opens at once, and offline. */
export function selectCachedDocument<Name extends CollectionName>(
  state: RootState,
  { collection, id }: IdQuery<Name>,
): DocumentOf<Name> | undefined {
  return api.util
    .selectCachedArgsForQuery(state, 'watchDocuments')
    .filter((query) => query.collection === collection)
    .flatMap((query) => api.endpoints.watchDocuments.select(query)(state).data?.documents ?? [])
    .find((document) => document.id === id) as DocumentOf<Name> | undefined;
}
