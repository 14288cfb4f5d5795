import { defineString } from 'firebase-functions/params';
import { getTransferLinkPath, type TransferLink } from '@/domain';

export const publicPageUrl = defineString('PUBLIC_PAGE_URL', {
  description:
    'The URL of handlePageRequest, such as https://europe-west1-PROJECT.cloudfunctions.net/handlePageRequest',
});

function getPageUrl(path: string): string {
  return `${publicPageUrl.value().replace(/\/$/, '')}/${path}`;
}

/** Email clients drop a link with an app's own scheme, so it goes through a web page. */
export function getOpenTransferUrl(link: TransferLink): string {
  return getPageUrl(getTransferLinkPath(link));
}

export function getTrackingUrl(token: string): string {
  return getPageUrl(`track/${token}`);
}
