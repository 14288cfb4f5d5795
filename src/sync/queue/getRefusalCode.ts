import { toAppErrorData, type ErrorCode } from '@/domain';
import type { RootState } from '@/src/createStore';
import { selectIsAuthenticated } from '@/src/store/session/sessionSlice';

/** Returns `null` if repeating the request that failed with `error` can succeed. */
export function getRefusalCode(error: unknown, state: RootState): ErrorCode | null {
  const { code, isRetryable } = toAppErrorData(error);
  // An expired session is refused everything, which says nothing about the request.
  const isAuthenticationError = code === 'unauthenticated' || !selectIsAuthenticated(state);
  return isRetryable || isAuthenticationError || code === 'rate_limited' ? null : code;
}
