import type { UnknownAction } from '@reduxjs/toolkit';
import { toAppErrorData } from '@/domain';
import type { CoreServices } from '@/src/services/Services';
import { requestFailed } from '../connectivity/connectivitySlice';
import type { sessionSlice } from '../session/sessionSlice';
import type { QueryCache } from './createQueryCache';

/** The `extra` argument of every thunk, listener and endpoint. */
export interface StoreExtra extends CoreServices {
  queryCache: QueryCache;
  /** For each failed listener, the function that subscribes it again. */
  queryRetries: Set<() => void>;
}

export interface ApiContext {
  dispatch: (action: UnknownAction) => unknown;
  extra: StoreExtra;
  getState: () => { session: ReturnType<typeof sessionSlice.reducer> };
}

type EndpointApi = Record<keyof ApiContext, unknown>;

/** RTK Query types an endpoint's `extra` and state as `unknown`. `createStore` supplies both. */
export function getApiContext(endpointApi: EndpointApi): ApiContext {
  return endpointApi as ApiContext;
}

/** Runs an endpoint's request, and returns its outcome in the form that RTK Query expects. */
export async function runRequest<Data>(
  endpointApi: EndpointApi,
  request: (extra: StoreExtra) => Promise<Data>,
) {
  const { dispatch, extra } = getApiContext(endpointApi);
  try {
    return { data: await request(extra) };
  } catch (cause) {
    extra.errorReporter.reportError(cause, 'request');
    const error = toAppErrorData(cause);
    if (error.isRetryable) dispatch(requestFailed());
    return { error };
  }
}
