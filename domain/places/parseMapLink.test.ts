import { parseCoordinates } from './parseCoordinates';

const GOOGLE = 'https://www.google.com/maps';

test.each([
  [
    'a Google place',
    `${GOOGLE}/place/Tour+Eiffel/@48.9,2.3,17z/data=!4m6!3m5!8m2!3d48.8584!4d2.2945!16z`,
  ],
  ['a Google map view', `${GOOGLE}/@48.8584,2.2945,17z`],
  ['a Google search', `${GOOGLE}/search/?api=1&query=48.8584%2C2.2945`],
  ['a Google dropped pin', `${GOOGLE}/search/48.8584,+2.2945?entry=tts`],
  ['a Google link without a scheme', 'maps.google.com/?q=48.8584,2.2945'],
  [
    'a Google route by parameters',
    `${GOOGLE}/dir/?api=1&origin=50.6,3.1&destination=48.8584,2.2945`,
  ],
  ['a Google route to coordinates', `${GOOGLE}/dir/50.6,3.1/48.8584,2.2945/@49.7,2.7,8z`],
  [
    'a Google route to a place',
    `${GOOGLE}/dir/50.6,3.1/Tour+Eiffel/@49.7,2.7,8z/data=!2m2!1d3.1!2d50.6!2m2!1d2.2945!2d48.8584`,
  ],
  ['an Apple pin', 'https://maps.apple.com/?sll=50.6,3.1&ll=48.8584,2.2945&q=Dropped%20Pin'],
  ['an Apple place', 'https://maps.apple.com/place?coordinate=48.8584%2C2.2945&name=Tour'],
  ['an Apple route', 'https://maps.apple.com/?saddr=50.6,3.1&daddr=48.8584,2.2945'],
  ['a Waze link', 'https://waze.com/ul?ll=48.8584%2C2.2945&navigate=yes'],
  ['a Waze scheme', 'waze://?ll=48.8584,2.2945'],
  [
    'a Waze route',
    'https://www.waze.com/live-map/directions?from=ll.50.6%2C3.1&to=ll.48.8584%2C2.2945',
  ],
  ['a geo link', 'geo:48.8584,2.2945;u=35'],
  ['a labelled geo link', 'geo:0,0?q=48.8584,2.2945(Tour%20Eiffel)'],
  ['a link inside a message', 'Tour Eiffel\nhttps://maps.google.com/?q=48.8584, 2.2945 gate B'],
  ['a link that ends a sentence', 'It is at https://maps.google.com/?q=48.8584,2.2945.'],
  ['a link cut inside an escape', 'https://maps.apple.com/?ll=48.8584,2.2945&q=Caf%C'],
])('%s gives the position of its destination', (_, link) => {
  expect(parseCoordinates(link)).toEqual({ isValid: true, value: { lat: 48.8584, lng: 2.2945 } });
});

test('a link keeps negative degrees', () => {
  expect(parseCoordinates('geo:-34.6037,-58.3816')).toEqual({
    isValid: true,
    value: { lat: -34.6037, lng: -58.3816 },
  });
});

test.each([
  'https://maps.app.goo.gl/AbC123',
  'https://goo.gl/maps/AbC123',
  'https://maps.apple/p/AbC123',
  'https://waze.com/ul/hu09tunqu9',
])('%s is rejected as a short link', (link) => {
  expect(parseCoordinates(link)).toEqual({ isValid: false, code: 'map_link_shortened' });
});

test.each([
  'geo:0,0?q=18+rue+des+Tisserands',
  'https://maps.google.com/?q=12,+5th+Avenue',
  `${GOOGLE}/dir/Lille/Paris/@49.7,2.7,8z`,
])('%s is rejected as a link without a position', (link) => {
  expect(parseCoordinates(link)).toEqual({ isValid: false, code: 'map_link_without_position' });
});
