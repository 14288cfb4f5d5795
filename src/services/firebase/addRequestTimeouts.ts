import { z } from 'zod';
import { parseJson } from '../parseJson';
import { REQUEST_TIMEOUT_MS } from '../runWithTimeout';

/** The body is the only part of a callable's request in which its caller can state a timeout. */
const callableBodySchema = z.object({ data: z.object({ timeoutMs: z.number() }) });

/** Firestore's REST calls and Auth's. The listeners' stream has no `/v1/`, and stays open. */
const REST_URL_PATTERN = /\/v1\/(projects\/|accounts:|token)/;

/**
 * Wraps `fetch` to abort a Firebase request that has timed out. The SDK takes no abort signal, and
 * Android allows five requests to a host, so five abandoned ones would block every later request.
 */
export function addRequestTimeouts(baseFetch: typeof fetch, functionsUrl: string): typeof fetch {
  function getTimeoutMs(url: string, body: unknown): number | undefined {
    if (url.startsWith(functionsUrl) && typeof body === 'string') {
      return parseJson(callableBodySchema, body)?.data.timeoutMs;
    }
    return REST_URL_PATTERN.test(url) ? REQUEST_TIMEOUT_MS : undefined;
  }

  return (input, options) => {
    const timeoutMs =
      typeof input === 'string' && !options?.signal && getTimeoutMs(input, options?.body);
    if (!timeoutMs) return baseFetch(input, options);
    // The timer is never cleared, because the body can stall after the headers have arrived.
    const controller = new AbortController();
    setTimeout(() => controller.abort(), timeoutMs);
    return baseFetch(input, { ...options, signal: controller.signal });
  };
}
