import { z } from 'zod';
import { getMediaScope, MINUTE_MS } from '../../../domain';
import type { LocalFile } from '../FileStore';
import type { MediaStore } from '../MediaStore';
import { createMediaTokenCache } from './createMediaTokenCache';
import { runMediaRequest, type HttpResponse } from './runMediaRequest';

/** At 100 kbit/s, this is enough for one photo of 1.4 MB. */
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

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
