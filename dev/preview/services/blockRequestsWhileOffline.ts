import { devSettings } from '../devSettings';

/**
 * Fails each `fetch` to another origin while `isOffline` is set, and aborts the open ones, which
 * include Firestore's listener stream. The browser's own offline mode would also block a reload.
 */
export function blockRequestsWhileOffline(): void {
  let connection = new AbortController();
  devSettings.watchValue(({ isOffline }) => {
    if (isOffline) connection.abort(new TypeError('Failed to fetch: isOffline is set.'));
    else if (connection.signal.aborted) connection = new AbortController();
  });

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (new URL(request.url).origin === window.location.origin) return browserFetch(request);
    return browserFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };
}
