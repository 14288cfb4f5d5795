import { skipToken } from '@reduxjs/toolkit/query/react';
import type { CallableInput, CallableName, CallableOutput } from '@/domain';
import { callableQueryApi } from '@/src/store/api/callableQueryApi';
import type { QueryResult } from './QueryResult';
import { useRefetch } from './useRefetch';

/**
 * Reads through the idempotent callable `name`. The result is not live: the call repeats on mount,
 * on reconnection, and when `refreshKey` changes. A `null` input skips it.
 */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name> | null,
  refreshKey?: unknown,
): QueryResult<CallableOutput<Name>> {
  const isSkipped = input === null;
  const { currentData, error, isFetching, refetch } = callableQueryApi.useQueryFunctionQuery(
    isSkipped ? skipToken : { name, input },
  );
  useRefetch({ isFetching, refetch }, refreshKey, isSkipped);

  return {
    data: currentData as CallableOutput<Name> | undefined,
    error: error && ('isRetryable' in error ? error : { code: 'unexpected', isRetryable: false }),
    retry: () => void refetch(),
  };
}
