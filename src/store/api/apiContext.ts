import type { CoreServices } from '../../services/Services';
import type { sessionSlice } from '../session/sessionSlice';
import type { QueryCache } from './createQueryCache';

/** The `extra` argument of every thunk, listener and endpoint. */
export interface StoreExtra extends CoreServices {
  queryCache: QueryCache;
}

interface ApiContext {
  extra: StoreExtra;
  getState: () => { session: ReturnType<typeof sessionSlice.reducer> };
}

/** RTK Query types an endpoint's `extra` and state as `unknown`. `createStore` supplies both. */
export function getApiContext(endpointApi: { extra: unknown; getState: () => unknown }) {
  return endpointApi as ApiContext;
}
