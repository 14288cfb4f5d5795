import type { CollectionName, DocumentOf } from '../../../domain';
import type { IdQuery } from '../../services/Database';
import { selectCachedDocument } from '../../store/api/selectCachedDocument';
import { useAppSelector } from '../useStore';
import type { QueryResult } from './QueryResult';
import { useDocuments } from './useDocuments';

/** Subscribes to one document. A document that does not exist is a `not_found` error. */
export function useDocument<Name extends CollectionName>(
  query: IdQuery<Name> | null,
): QueryResult<DocumentOf<Name>> {
  const { data, error, retry } = useDocuments(query);
  const isLoading = !data && !error;
  const cachedDocument = useAppSelector((state) =>
    query && isLoading ? selectCachedDocument(state, query) : undefined,
  );
  return {
    data: data?.[0] ?? cachedDocument,
    error: data?.length === 0 ? { code: 'not_found', isRetryable: false } : error,
    retry,
  };
}
