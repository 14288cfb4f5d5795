import { toPlaceKey } from './placeList';

/** Punctuation, or a word with a digit: a house number or a postcode. */
const PART_SEPARATOR = /[,;\n]| [-–] |[^\s,;]*\d[^\s,;]*/;
const TEXT_AFTER_POSTCODE = /\d{4} \D.*/;
const MAX_NAME_WORD_COUNT = 5;

/** Common words in street names that are also the names of towns. */
const STREET_WORDS = ['rue', 'street', 'place', 'plaza', 'van'];

/** `18 rue des Tisserands, 59000 Lille` gives `rue des Tisserands` and `Lille`. */
export function splitAddress(address: string): string[] {
  return address
    .split(PART_SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => toPlaceKey(part) !== '');
}

/** Returns the key of each run of words in `part`: later runs first, then longer ones. */
function getPhraseKeys(part: string): string[] {
  const words = toPlaceKey(part).split(' ');
  const keys: string[] = [];
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - MAX_NAME_WORD_COUNT); start < end; start++) {
      keys.push(words.slice(start, end).join(' '));
    }
  }
  const streetKeys = STREET_WORDS.map(toPlaceKey);
  return keys.filter((key) => !streetKeys.includes(key));
}

/** Returns the keys that may name the town of `address`, the likeliest first. */
export function getTownKeys(address: string): string[] {
  // What precedes a postcode is the street, which is often named after another town.
  const townText = TEXT_AFTER_POSTCODE.exec(address)?.[0] ?? address;
  return splitAddress(townText).reverse().flatMap(getPhraseKeys);
}
