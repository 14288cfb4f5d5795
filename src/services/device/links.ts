import { Linking } from 'react-native';
import type { LinkService } from '../deviceServices';

export const links: LinkService = {
  // `openURL` rejects when no app handles the URL. `canOpenURL` answers only for declared schemes.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
  watchIncomingUrls: (onUrl) => {
    void Linking.getInitialURL().then((url) => url && onUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
