import { Linking } from 'react-native';
import { links } from './links';

const WAZE_URL = 'waze://?ll=51.2,4.4&navigate=yes';

test('openUrl resolves to true when an app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  expect(await links.openUrl(WAZE_URL)).toBe(true);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));

  expect(await links.openUrl(WAZE_URL)).toBe(false);
});
