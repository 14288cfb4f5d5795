import { onRequest } from 'firebase-functions/https';
import { getTransferAppUrl, parseTransferLinkPath, type TransferLink } from '@/domain';
import { logFailure } from '../common/logFailure';
import { region } from '../common/region';
import { html } from './html';
import { renderMessagePage } from './pageLayout';
import { sendUnavailablePage, serveTrackingRoute } from './trackingRoutes';

/** Splits `/track/{token}` or `/track/{token}/{fileName}`. */
const TRACKING_PATH_PATTERN = /^\/track\/([\w-]{1,64})(?:\/([\w.]+))?$/;

/** The pages run no script and load nothing from elsewhere, and their URLs are secrets. */
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Reads nothing, because the app checks the user's access. */
function renderOpenAppPage(link: TransferLink): string {
  const appUrl = getTransferAppUrl(link);
  const content = {
    title: 'Open this transfer',
    message: 'It opens in the Keyroute app. On a computer, use this email’s link on your phone.',
    action: html`<a class="button" href="${appUrl}">Open the app</a>`,
  };
  return renderMessagePage(content, `0; url=${appUrl}`);
}

/** Serves the pages that need no account. Its memory is for building a report. */
export const handlePageRequest = onRequest(
  { region, memory: '1GiB', concurrency: 20, timeoutSeconds: 120 },
  async (request, response) => {
    response.set(PAGE_HEADERS);
    const transferLink = parseTransferLinkPath(request.path.slice(1));
    const [, token, fileName] = TRACKING_PATH_PATTERN.exec(request.path) ?? [];
    try {
      if (transferLink) response.send(renderOpenAppPage(transferLink));
      else if (token) await serveTrackingRoute(response, token, fileName);
      else sendUnavailablePage(response);
    } catch (error) {
      logFailure(error, { functionName: 'handlePageRequest' });
      const content = { title: 'This page didn’t load', message: 'Try again in a moment.' };
      response.status(500).send(renderMessagePage(content));
    }
  },
);
