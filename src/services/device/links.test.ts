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

test('watchIncomingUrls reports the launch URL and then each later one', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('keyroute://first');
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const onUrl = jest.fn();

  links.watchIncomingUrls(onUrl);
  await Promise.resolve();
  addEventListener.mock.lastCall?.[1]({ url: 'keyroute://second' });

  expect(onUrl.mock.calls).toEqual([['keyroute://first'], ['keyroute://second']]);
});
