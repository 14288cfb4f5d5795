import encodedPlaceList from '../../assets/places/places.json';
import { getPlaceList } from '../../src/components/request/place/placeList';
import { buildSavedPlace } from '../../test/support/buildSavedPlace';
import { decodePlaceList, getListedPlace, toPlaceKey } from './placeList';
import { findPlacesByName, searchPlaces, searchSavedPlaces } from './searchPlaces';

function findFirst(text: string) {
  return searchPlaces(getPlaceList(), text)[0];
}

test.each([
  ['koln', 'Köln'],
  ['koeln', 'Köln'],
  ['cologne', 'Köln'],
  ['KÖLN', 'Köln'],
  ['münchen', 'München'],
  ['munich', 'München'],
  ['saint etienne', 'Saint-Étienne'],
  ['St. Etienne', 'Saint-Étienne'],
  ['wolfsburg', 'Wolfsburg'],
  ['antwerp', 'Antwerpen'],
  ['lodz', 'Łódź'],
  ['frankfurt', 'Frankfurt am Main'],
])('the spelling %j finds %s', (text, name) => {
  expect(findFirst(text)?.name).toBe(name);
});

test.each([
  ['CDG', 'CDG'],
  ['cdg', 'CDG'],
  ['schiphol', 'AMS'],
  ['brussels airport', 'BRU'],
  ['Aéroport de Lille', 'LIL'],
  ['flughafen münchen', 'MUC'],
  ['Terminal 2, CDG', 'CDG'],
])('%j finds the airport %s', (text, airportCode) => {
  expect(findFirst(text)?.airportCode).toBe(airportCode);
});

test('a large city outranks a village whose whole name is its prefix', () => {
  expect(findFirst('par')?.name).toBe('Paris');
});

test('an exact name is found although many larger places start with it', () => {
  const names = searchPlaces(getPlaceList(), 'as').map(({ name }) => name);
  expect(names).toContain('As');
});

test('towns of one name are told apart by their country', () => {
  const suggestions = searchPlaces(getPlaceList(), 'lille').filter(({ name }) => name === 'Lille');

  expect(suggestions.map(({ region }) => region)).toEqual(['France', 'Belgium']);
});

test('a country after the town selects that country', () => {
  expect(findFirst('Lille, Belgium')?.region).toBe('Belgium');
});

test.each([
  ['18 rue des Tisserands, 59000 Lille', 'Lille'],
  ['18 rue des tisserands lille', 'Lille'],
  ['12 rue de Paris, 59810 Lesquin', 'Lesquin'],
  ['12 rue de Paris Lesquin, France', 'Lesquin'],
  ['BP 12, 59777 Lille Cedex 3', 'Lille'],
  ['Berliner Ring 2, D-38440 Wolfsburg, Deutschland', 'Wolfsburg'],
  ['Köln, Aachener Str. 5', 'Köln'],
  ['Damrak 1, 1012 LG Amsterdam', 'Amsterdam'],
  ['Damrak 1, 1012 LG Amsterdam, NL', 'Amsterdam'],
  ['10 London Road, Reading RG1 5AG', 'Reading'],
  ['Rue de la Gare 1, 6700 Arlon, Luxembourg', 'Arlon'],
  ['6700 Arlon, Luxembourg', 'Arlon'],
  ['Avenue de la Gare 1, L-1611 Luxembourg', 'Luxembourg'],
  ['Damrak 1, 1012 LG Amsterdam, Holland', 'Amsterdam'],
  ['1600 Pennsylvania Ave NW, Washington, DC 20500', 'Washington, D.C.'],
  ['Via Roma 4, 20121 Milano MI', 'Milano'],
])('the address %j is kept, and located in %s', (address, locality) => {
  expect(findFirst(address)).toMatchObject({ address, locality });
});

test('a state code selects the town in that state', () => {
  expect(findFirst('389 Congress St, Portland, ME 04101')?.region).toBe('ME, United States');
});

test('a country that is also a town name is not offered for an unlisted village', () => {
  expect(findFirst('Dorpsstraat 1, 9999 XX Stitswerd, Holland')).toBeUndefined();
});

test.each(['Ashford', 'Newport'])('each town named %s has its own region', (name) => {
  const regions = findPlacesByName(getPlaceList(), name).map(({ region }) => region);

  expect(regions.length).toBeGreaterThan(1);
  expect(new Set(regions).size).toBe(regions.length);
});

test('of two towns with one name, the one beside the other stop ranks first', () => {
  const southampton = { lat: 50.9, lng: -1.4 };

  expect(searchPlaces(getPlaceList(), 'Newport', southampton)[0]?.lat).toBe(50.7);
});

test('a city outranks a small namesake that is only slightly nearer', () => {
  const brussels = { lat: 50.85, lng: 4.35 };

  expect(searchPlaces(getPlaceList(), 'Lille', brussels)[0]?.countryCode).toBe('FR');
});

test('decoding the list normalizes no name', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');

  decodePlaceList(encodedPlaceList);

  expect(normalize).not.toHaveBeenCalled();
});

test('the generated keys match the current toPlaceKey', () => {
  const list = getPlaceList();
  const staleNames = list.keyRows.flatMap((row, placeIndex) => {
    const { name } = getListedPlace(list, placeIndex);
    const [key] = row ? decodeURIComponent(row).split(';') : [name.toLowerCase()];
    return key === toPlaceKey(name) ? [] : name;
  });

  expect(staleNames).toEqual([]);
});

test('a street named after a town does not stand in for an unlisted village', () => {
  expect(findFirst('4 route de Paris, 80200 Éterpigny')).toBeUndefined();
});

test('an unfinished town is completed in the address', () => {
  expect(findFirst('Berliner Ring 2, 38440 Wolfsbu')?.address).toBe(
    'Berliner Ring 2, 38440 Wolfsburg',
  );
});

test('an address pasted on several lines becomes one line', () => {
  expect(findFirst('Zeilmakerskaai 42\n2000 Antwerpen')?.address).toBe(
    'Zeilmakerskaai 42, 2000 Antwerpen',
  );
});

test.each(['', ' - ', '18 rue des Tisserands', 'zzqx', '(*[\\'])('%j finds nothing', (text) => {
  expect(searchPlaces(getPlaceList(), text)).toEqual([]);
});

const PLACES = [buildSavedPlace({ name: 'Dépôt Nord' })];

test.each(['', 'depot', 'tisserands', 'delorme', 'lille, nord'])(
  '%j matches the saved place',
  (text) => {
    expect(searchSavedPlaces(PLACES, text)).toEqual(PLACES);
  },
);

test('every typed word must match', () => {
  expect(searchSavedPlaces(PLACES, 'depot sud')).toEqual([]);
});
