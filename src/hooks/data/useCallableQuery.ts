import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import type { CallableInput, CallableName, CallableOutput } from '@/domain';
import { callableQueryApi } from '@/src/store/api/callableQueryApi';
import { useIsOffline } from '../useStore';
import type { QueryResult } from './QueryResult';

/**
 * Reads through the idempotent callable `name`. The result is not live: the call repeats on mount,
 * on reconnection, and when `refreshKey` changes. A `null` input skips it.
 */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name> | null,
  refreshKey?: unknown,
): QueryResult<CallableOutput<Name>> {
  const isOffline = useIsOffline();
  const isSkipped = input === null;
  const { currentData, error, refetch } = callableQueryApi.useQueryFunctionQuery(
    isSkipped ? skipToken : { name, input },
  );
  useEffect(() => {
    if (!isSkipped && !isOffline) void refetch();
  }, [isSkipped, isOffline, refetch, refreshKey]);

  return {
    data: currentData as CallableOutput<Name> | undefined,
    error: error && ('isRetryable' in error ? error : { code: 'unexpected', isRetryable: false }),
    retry: () => void refetch(),
  };
}
