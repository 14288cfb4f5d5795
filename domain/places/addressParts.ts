import { toPlaceKey, type PlaceList } from './placeList';

/** Punctuation, or a word with a digit: a house number or a postcode. */
const PART_SEPARATOR = /[,;\n]| [-–] |[^\s,;]*\d[^\s,;]*/;
const TEXT_AFTER_POSTCODE = /\d{4} \D.*/;

/** `6700 Arlon` and `1012 LG Amsterdam`. A number that starts the address is a house number. */
const TOWN_AFTER_POSTCODE = /\D\d{4,5} (?:[A-Z]{2} )?([^\d,;]+)/;
/** `Washington, DC 20500` */
const TOWN_BEFORE_STATE = /([^\d,;]+?),? ([A-Z]{2}) \d{5}(?:-\d{4})?(?:,|$)/;

const MAX_NAME_WORD_COUNT = 5;

/** Common words in street names that are also the names of towns. */
const STREET_KEYS = ['rue', 'street', 'place', 'plaza', 'van'].map(toPlaceKey);

/** Names that addresses use besides the English one and the ISO code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AT: ['Österreich'],
  BE: ['Belgique', 'België', 'Belgien'],
  CH: ['Suisse', 'Schweiz'],
  DE: ['Deutschland', 'Allemagne'],
  ES: ['España', 'Espagne'],
  GB: ['UK', 'England', 'Scotland', 'Wales'],
  IT: ['Italia', 'Italie'],
  NL: ['Holland', 'Nederland', 'Pays-Bas', 'The Netherlands'],
  PL: ['Polska'],
  US: ['USA', 'United States'],
};

/** `18 rue des Tisserands, 59000 Lille` gives `rue des Tisserands` and `Lille`. */
export function splitAddress(address: string): string[] {
  return address
    .split(PART_SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => toPlaceKey(part) !== '');
}

/** Returns the ISO code of the country that ends `address`, with or without a comma before it. */
export function findNamedCountry(list: PlaceList, address: string): string | undefined {
  const addressKey = ` ${toPlaceKey(address.replace(/[,;]/g, ' '))}`;
  const lastPart = splitAddress(address).at(-1);
  return Object.entries(list.regionNames)
    .map(([regionCode, regionName]) => ({ countryCode: regionCode.slice(0, 2), regionName }))
    .find(({ countryCode, regionName }) => {
      const names = [regionName, ...(COUNTRY_ALIASES[countryCode] ?? [])];
      return (
        lastPart === countryCode ||
        names.some((name) => addressKey.endsWith(` ${toPlaceKey(name)}`))
      );
    })?.countryCode;
}

export function findNamedState(address: string): string | undefined {
  return TOWN_BEFORE_STATE.exec(address)?.[2];
}

/** Returns the key of each part that may be the town: beside the postcode, then from the end. */
export function getPartKeys(list: PlaceList, address: string): string[] {
  const postcodeTown = (TOWN_BEFORE_STATE.exec(address) ?? TOWN_AFTER_POSTCODE.exec(address))?.[1];
  const parts = splitAddress(address).reverse();
  // `Luxembourg` and `Holland` are also the names of towns.
  const countryParts = parts[0] && findNamedCountry(list, parts[0]) ? parts.splice(0, 1) : [];
  const townParts = postcodeTown ? [postcodeTown, ...parts] : [...parts, ...countryParts];
  return [...new Set(townParts.map(toPlaceKey))];
}

/** Returns the key of each run of words in `part`: later runs first, then longer ones. */
function getWordRunKeys(part: string): string[] {
  const words = toPlaceKey(part).split(' ');
  const keys: string[] = [];
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - MAX_NAME_WORD_COUNT); start < end; start++) {
      keys.push(words.slice(start, end).join(' '));
    }
  }
  return keys.filter((key) => !STREET_KEYS.includes(key));
}

/** Returns the keys of the phrases inside the parts of `address`, the likeliest town first. */
export function getPhraseKeys(address: string): string[] {
  // What precedes a postcode is the street, which is often named after another town.
  const townText = TEXT_AFTER_POSTCODE.exec(address)?.[0] ?? address;
  const postcodeTown = TOWN_AFTER_POSTCODE.exec(address)?.[1];
  const parts = postcodeTown ? [postcodeTown] : splitAddress(townText).reverse();
  return [...new Set(parts.flatMap(getWordRunKeys))];
}
