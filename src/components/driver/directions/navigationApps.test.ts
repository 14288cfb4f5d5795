import { buildStop } from '@/test/support/builders';
import { GOOGLE_MAPS, WAZE } from './navigationApps';

const exactPlace = buildStop({ lat: 50.6329, lng: -3.0586 });
const townPlace = buildStop({ address: 'Quai A&B 7', locality: 'Liège', precision: 'locality' });

test.each([
  ['ios', 'comgooglemaps://?daddr=50.6329,-3.0586&directionsmode=driving'],
  ['android', 'google.navigation:q=50.6329,-3.0586'],
] as const)('Google Maps on %s gets exact coordinates in its own scheme', (os, expectedUrl) => {
  expect(GOOGLE_MAPS.getLinks(exactPlace, os).appUrl).toBe(expectedUrl);
});

test('Waze gets exact coordinates', () => {
  expect(WAZE.getLinks(exactPlace, 'ios').appUrl).toBe('waze://?ll=50.6329,-3.0586&navigate=yes');
});

test('a place with only its town’s coordinates is handed over as encoded text', () => {
  expect(WAZE.getLinks(townPlace, 'ios').appUrl).toBe(
    'waze://?q=Quai%20A%26B%207%2C%20Li%C3%A8ge&navigate=yes',
  );
});

test('a town that ends the address is not repeated', () => {
  const place = { ...townPlace, address: 'Quai 7, Liege' };

  expect(GOOGLE_MAPS.getLinks(place, 'android').appUrl).toBe(
    'google.navigation:q=Quai%207%2C%20Liege',
  );
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
] as const)('the install link on %s leads to %s', (os, expectedHost) => {
  expect(new URL(WAZE.getLinks(exactPlace, os).installUrl).host).toBe(expectedHost);
});
