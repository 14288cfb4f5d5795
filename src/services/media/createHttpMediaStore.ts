import { z } from 'zod';
import {
  AppError,
  errorCodeSchema,
  getMediaScope,
  MEDIA_URL_LIFETIME_MS,
  MINUTE_MS,
  type ErrorCode,
} from '@/domain';
import type { MediaStore } from '../backendServices';
import { parseJson } from '../parseJson';
import { runWithTimeout } from '../runWithTimeout';
import type { LocalFile } from '../storageServices';

/** At 100 kbit/s, this is enough for one photo of 1.4 MB. */
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface HttpResponse {
  status: number;
  body: string;
}

const errorBodySchema = z.object({ code: errorCodeSchema });

/** For a response that the media function did not write. Any other status maps to `server`. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  // A captive portal answers every request with its own page.
  200: 'network',
  413: 'media_too_large',
};

/** Runs `request` with a timeout. Rejects with an `AppError` unless the body fits `bodySchema`. */
async function runMediaRequest<Body>(
  request: (signal: AbortSignal) => Promise<HttpResponse>,
  bodySchema: z.ZodType<Body>,
  timeoutMs?: number,
): Promise<Body> {
  const { status, body } = await runWithTimeout(request, timeoutMs).catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError('network', String(cause), { cause });
  });

  const result = parseJson(bodySchema, body);
  if (status === 200 && result !== undefined) return result;

  const code = parseJson(errorBodySchema, body)?.code ?? ERROR_CODE_BY_STATUS[status];
  throw new AppError(code ?? 'server', `The media request failed with HTTP status ${status}.`);
}

/** Sends `file` as the body of a POST, and resolves for every HTTP status. */
export type UploadFile = (
  file: LocalFile,
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<HttpResponse>;

interface HttpMediaStoreOptions {
  /** The URL that the functions' names are appended to, without a trailing slash. */
  functionsUrl: string;
  getIdToken: () => Promise<string>;
  uploadFile: UploadFile;
}

const tokenBodySchema = z.object({ token: z.string() });

/** The function confirms a write by repeating its key, which no other server's reply does. */
function createConfirmationSchema(key: string) {
  return z.object({ key: z.literal(key) });
}

function createRequest(method: 'POST' | 'DELETE', url: string, idToken: string) {
  return async (signal: AbortSignal): Promise<HttpResponse> => {
    const headers = { Authorization: `Bearer ${idToken}` };
    const response = await fetch(url, { method, headers, signal });
    return { status: response.status, body: await response.text() };
  };
}

/** Every URL that is handed out stays valid for at least this long. */
const MIN_REMAINING_LIFETIME_MS = 5 * MINUTE_MS;

type RequestToken = (scope: string, idToken: string) => Promise<string>;

interface CacheEntry {
  token: Promise<string>;
  idToken: string;
  renewAt: number;
}

/** Shares one `requestToken` call for each scope among the callers that hold the same ID token. */
function createMediaTokenCache(requestToken: RequestToken): { getToken: RequestToken } {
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

/** The app's side of the `handleMediaRequest` function. */
export function createHttpMediaStore({
  functionsUrl,
  getIdToken,
  uploadFile,
}: HttpMediaStoreOptions): MediaStore {
  const filesUrl = `${functionsUrl}/handleMediaRequest/files`;
  const tokensUrl = `${functionsUrl}/handleMediaRequest/tokens`;

  const tokenCache = createMediaTokenCache(async (scope, idToken) => {
    const request = createRequest('POST', `${tokensUrl}/${scope}`, idToken);
    const { token } = await runMediaRequest(request, tokenBodySchema);
    return token;
  });

  return {
    put: async (key, file, callerSignal) => {
      const idToken = await getIdToken();
      const headers = { Authorization: `Bearer ${idToken}`, 'Content-Type': 'image/jpeg' };
      await runMediaRequest(
        (timeoutSignal) => {
          const signal = callerSignal
            ? AbortSignal.any([timeoutSignal, callerSignal])
            : timeoutSignal;
          return uploadFile(file, `${filesUrl}/${key}`, { headers, signal });
        },
        createConfirmationSchema(key),
        UPLOAD_TIMEOUT_MS,
      );
    },
    getUrl: async (key) => {
      const token = await tokenCache.getToken(getMediaScope(key), await getIdToken());
      return `${filesUrl}/${key}?token=${token}`;
    },
    remove: async (key) => {
      const request = createRequest('DELETE', `${filesUrl}/${key}`, await getIdToken());
      await runMediaRequest(request, createConfirmationSchema(key));
    },
  };
}
