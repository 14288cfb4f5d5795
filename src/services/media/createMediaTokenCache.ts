import { MEDIA_URL_LIFETIME_MS, MINUTE_MS } from '../../../domain';

/** Every URL that is handed out stays valid for at least this long. */
const MIN_REMAINING_LIFETIME_MS = 5 * MINUTE_MS;

type RequestToken = (scope: string, idToken: string) => Promise<string>;

interface CacheEntry {
  token: Promise<string>;
  idToken: string;
  renewAt: number;
}

/** Shares one `requestToken` call for each scope among the callers that hold the same ID token. */
export function createMediaTokenCache(requestToken: RequestToken): { getToken: RequestToken } {
  const entriesByScope = new Map<string, CacheEntry>();

  return {
    getToken: (scope, idToken) => {
      const entry = entriesByScope.get(scope);
      if (entry?.idToken === idToken && Date.now() < entry.renewAt) return entry.token;

      const token = requestToken(scope, idToken).catch((error: unknown) => {
        entriesByScope.delete(scope);
        throw error;
      });
      const renewAt = Date.now() + MEDIA_URL_LIFETIME_MS - MIN_REMAINING_LIFETIME_MS;
      entriesByScope.set(scope, { token, idToken, renewAt });
      return token;
    },
  };
}
