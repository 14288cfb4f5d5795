import { skipToken } from '@reduxjs/toolkit/query/react';
import type { CollectionName, DocumentOf } from '../../../domain';
import type { DocumentQuery } from '../../services/Database';
import { api } from '../../store/api/api';
import { retryFailedQueries } from '../../store/api/retryFailedQueries';
import { useAppDispatch } from '../useStore';
import type { QueryResult } from './QueryResult';

/** Subscribes to `query`, starting from its stored result. `null` skips the subscription. */
export function useDocuments<Name extends CollectionName>(
  query: DocumentQuery<Name> | null,
): QueryResult<DocumentOf<Name>[]> {
  const dispatch = useAppDispatch();
  const { currentData } = api.useWatchDocumentsQuery(query ? query : skipToken);
  return {
    data: currentData?.documents as DocumentOf<Name>[] | undefined,
    error: currentData?.error,
    retry: () => dispatch(retryFailedQueries()),
  };
}
