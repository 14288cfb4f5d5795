import type { AppErrorData } from '@/domain';

export interface QueryResult<Data> {
  /** `undefined` until the first result, from the phone's cache or the server. */
  data: Data | undefined;
  error: AppErrorData | undefined;
  retry: () => void;
  /** The number of matches that are missing from `data` because they fail their schema. */
  unreadableCount?: number;
  /** True if the query reached its limit, so that more documents may match. */
  isTruncated?: boolean;
}

/** Joins named results into one, which has data once all of them do. */
export function combineResults<Data extends Record<string, unknown>>(results: {
  [Key in keyof Data]: QueryResult<Data[Key]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(results);
  const hasData = entries.every(([, result]) => result.data !== undefined);
  const data = Object.fromEntries(entries.map(([key, result]) => [key, result.data])) as Data;
  return {
    data: hasData ? data : undefined,
    error: entries.find(([, result]) => result.error)?.[1].error,
    unreadableCount: entries.reduce((sum, [, result]) => sum + (result.unreadableCount ?? 0), 0),
    isTruncated: entries.some(([, result]) => result.isTruncated),
    retry: () => entries.forEach(([, result]) => result.retry()),
  };
}
