import { getFullAddress } from './address';

test.each([
  ['Zeilmakerskaai 42', 'Gent'],
  ['12 rue de Lille', 'Lille'],
  ['10 Oxford Street', 'Oxford'],
  ['3 impasse Marseillan', 'Illan'],
])('%s is followed by its town %s', (address, locality) => {
  expect(getFullAddress({ address, locality })).toBe(`${address}, ${locality}`);
});

test.each([
  ['Zeilmakerskaai 42, Ghent', 'Gent'],
  ['18 rue des Tisserands 59000 LILLE Cedex 2', 'Lille'],
  ['Rue de la Gare 1, 6700 Arlon, Luxembourg', 'Arlon'],
  ['Damrak 1, 1012 LG Amsterdam, Holland', 'Amsterdam'],
  ['1 avenue du Pont, Villeneuve d’Ascq', "Villeneuve-d'Ascq"],
  ['Köln', 'Köln'],
])('%s already names its town %s', (address, locality) => {
  expect(getFullAddress({ address, locality })).toBe(address);
});
