import type { LinkService } from '@/src/services/deviceServices';
import { devSettings } from '../devSettings';
import { previewNotice } from './previewNotice';

export const fakeLinks: LinkService = {
  openUrl: (url) => {
    const hasHandler = !url.startsWith('waze:') || devSettings.getValue().isWazeInstalled;
    if (hasHandler) previewNotice.setValue(`A phone would open ${url}`);
    return Promise.resolve(hasHandler);
  },
  openSettings: () => {
    previewNotice.setValue('A phone would open Settings. Here, permissions are in the dev menu.');
    return Promise.resolve();
  },
  // A browser has no app scheme, so the preview takes the URL from its own: `/#keyroute://…`.
  watchIncomingUrls: (onUrl) => {
    const reportHash = () => onUrl(location.hash.slice(1));
    reportHash();
    addEventListener('hashchange', reportHash);
    return () => removeEventListener('hashchange', reportHash);
  },
};
