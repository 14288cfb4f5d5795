import { onRequest } from 'firebase-functions/https';
import { getTransferAppUrl, parseTransferLinkPath, type TransferLink } from '@/domain';
import { region } from '../common/region';
import { html } from './html';
import { renderMessagePage } from './pageLayout';
import './pageUrls';

/** The pages run no script and load nothing from elsewhere, and their URLs are secrets. */
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self' data:; font-src 'self'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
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

export const handlePageRequest = onRequest({ region }, (request, response) => {
  response.set(PAGE_HEADERS);
  const transferLink = parseTransferLinkPath(request.path.slice(1));
  if (transferLink) response.send(renderOpenAppPage(transferLink));
  else response.sendStatus(404);
});
