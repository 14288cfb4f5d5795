import { useState } from 'react';
import type { CollectionName, DocumentOf } from '@/domain';
import type { CollectionQuery } from '@/src/services/Database';
import { useDocuments } from './documentHooks';
import type { QueryResult } from './QueryResult';

export interface PagedResult<Item> extends QueryResult<Item[]> {
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Treats `query.limit` as the page size. Each page widens the subscription, so all rows stay live. */
export function usePagedDocuments<Name extends CollectionName>(
  query: CollectionQuery<Name>,
): PagedResult<DocumentOf<Name>> {
  const queryKey = JSON.stringify(query);
  const [paging, setPaging] = useState({ queryKey, limit: query.limit });
  const limit = paging.queryKey === queryKey ? paging.limit : query.limit;

  const current = useDocuments({ ...query, limit });
  const previous = useDocuments(
    limit > query.limit && !current.data ? { ...query, limit: limit - query.limit } : null,
  );
  const matchCount = (current.data?.length ?? 0) + (current.unreadableCount ?? 0);

  return {
    ...current,
    data: current.data ?? previous.data,
    isLoadingMore: previous.data !== undefined && !current.error,
    loadMore: () => {
      if (matchCount === limit) setPaging({ queryKey, limit: limit + query.limit });
    },
  };
}
