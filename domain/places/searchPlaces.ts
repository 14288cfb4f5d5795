import { MAX_ADDRESS_LENGTH, toSearchKey } from '../common';
import type { SavedPlace } from './place';
import {
  getCandidateEntries,
  getListedPlace,
  toPlaceKey,
  type ListedPlace,
  type PlaceList,
  type SearchEntry,
} from './placeList';

export interface PlaceSuggestion extends ListedPlace {
  /** The user's own text if they typed an address, and otherwise the place's name. */
  address: string;
}

export const MAX_SUGGESTION_COUNT = 8;

/** These multiply a place's position in the list when only part of its name was typed. */
const PREFIX_PENALTY = 40;
const LATER_WORD_PENALTY = 400;

/** `Aéroport de Lille` is listed as `Lille Airport`. */
const LEADING_AIRPORT_WORD =
  /^(?:a[eé]roporto?|aeropuerto|airport|flughafen|luchthaven) (?:d[ei] |d['’])?(.+)/i;

function toListedPlaces(list: PlaceList, entries: { placeIndex: number }[]): ListedPlace[] {
  const placeIndexes = [...new Set(entries.map(({ placeIndex }) => placeIndex))];
  return placeIndexes.slice(0, MAX_SUGGESTION_COUNT).map((index) => getListedPlace(list, index));
}

/**
 * One letter matches thousands of entries. `entries` are in order of importance, so after
 * `MAX_SUGGESTION_COUNT` places that start with `prefix`, only an exact match can outrank them.
 */
function findLeadingMatches(entries: SearchEntry[], prefix: string): SearchEntry[] {
  const wordPrefix = ` ${prefix}`;
  const prefixedPlaceIndexes = new Set<number>();
  const matches: SearchEntry[] = [];
  for (const entry of entries) {
    if (prefixedPlaceIndexes.size === MAX_SUGGESTION_COUNT) {
      if (entry.key === prefix) matches.push(entry);
    } else if (entry.key.startsWith(prefix)) {
      prefixedPlaceIndexes.add(entry.placeIndex);
      matches.push(entry);
    } else if (entry.key.includes(wordPrefix)) {
      matches.push(entry);
    }
  }
  return matches;
}

/** Finds the places with a name, or a word of a name, that starts with `text`. */
function findByPrefix(list: PlaceList, text: string): ListedPlace[] {
  const prefix = toPlaceKey(text);
  function getRank({ key, placeIndex }: SearchEntry): number {
    if (key === prefix) return placeIndex + 1;
    return (placeIndex + 1) * (key.startsWith(prefix) ? PREFIX_PENALTY : LATER_WORD_PENALTY);
  }
  const entries = findLeadingMatches(getCandidateEntries(list, prefix), prefix)
    .map((entry) => ({ placeIndex: entry.placeIndex, rank: getRank(entry) }))
    .sort((first, second) => first.rank - second.rank);
  return toListedPlaces(list, entries);
}

/** Finds the places named by one of `keys`, in the order of `keys`. */
function findInAddress(list: PlaceList, address: string, keys: string[]): PlaceSuggestion[] {
  // In an address, `STR` is Stuttgart's airport, but `Str.` is a street.
  function isLowerCaseAirportCode({ key, placeIndex }: SearchEntry): boolean {
    const code = key.toUpperCase();
    return getListedPlace(list, placeIndex).airportCode === code && !address.includes(code);
  }
  const entries = keys
    .flatMap((key) => getCandidateEntries(list, key).filter((entry) => entry.key === key))
    .filter((entry) => !isLowerCaseAirportCode(entry));
  return toListedPlaces(list, entries).map((place) => ({ ...place, address }));
}

/** Punctuation, or a word with a digit: a house number or a postcode. */
const PART_SEPARATOR = /[,;\n]| [-–] |[^\s,;]*\d[^\s,;]*/;
const TEXT_AFTER_POSTCODE = /\d{4} \D.*/;
const MAX_NAME_WORD_COUNT = 5;

/** Common words in street names that are also the names of towns. */
const STREET_WORDS = ['rue', 'street', 'place', 'plaza', 'van'];

/** `18 rue des Tisserands, 59000 Lille` gives `rue des Tisserands` and `Lille`. */
function splitAddress(address: string): string[] {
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
function getTownKeys(address: string): string[] {
  // What precedes a postcode is the street, which is often named after another town.
  const townText = TEXT_AFTER_POSTCODE.exec(address)?.[0] ?? address;
  return splitAddress(townText).reverse().flatMap(getPhraseKeys);
}

/** Completes the town of an address that is still being typed: `…, 59000 Lil`. */
function completeAddress(list: PlaceList, address: string): PlaceSuggestion[] {
  const lastPart = splitAddress(address).slice(1).at(-1);
  if (!lastPart || !address.endsWith(lastPart)) return [];
  return findByPrefix(list, lastPart)
    .filter(({ name }) => toPlaceKey(name).startsWith(toPlaceKey(lastPart)))
    .map((place) => ({ ...place, address: address.slice(0, -lastPart.length) + place.name }));
}

/** A town is usually a whole part, near the end. Inside a part, it may name a street instead. */
function searchAddress(list: PlaceList, address: string): PlaceSuggestion[] {
  const partKeys = splitAddress(address).reverse().map(toPlaceKey);
  const wholePartMatches = findInAddress(list, address, partKeys);
  if (wholePartMatches.length > 0) return wholePartMatches;
  const phraseMatches = findInAddress(list, address, getTownKeys(address));
  return [...completeAddress(list, address), ...phraseMatches].slice(0, MAX_SUGGESTION_COUNT);
}

/** Finds towns and airports by the start of a name, by airport code, or inside a whole address. */
export function searchPlaces(list: PlaceList, text: string): PlaceSuggestion[] {
  const query = text
    .trim()
    .replace(/\s*\n\s*/g, ', ')
    .slice(0, MAX_ADDRESS_LENGTH);
  if (toPlaceKey(query) === '') return [];

  const nameMatches = findByPrefix(list, query.replace(LEADING_AIRPORT_WORD, '$1 Airport'));
  if (nameMatches.length > 0) {
    return nameMatches.map((place) => ({ ...place, address: place.name }));
  }

  const isRegionNamed = ({ region }: ListedPlace) =>
    toSearchKey(query).endsWith(toSearchKey(region));
  const suggestions = searchAddress(list, query);
  return suggestions.some(isRegionNamed) ? suggestions.filter(isRegionNamed) : suggestions;
}

/** Keeps the places whose name, address or contact has a word that starts with each word of `text`. */
export function searchSavedPlaces(places: readonly SavedPlace[], text: string): SavedPlace[] {
  const toWords = (phrase: string) => phrase.split(/[^\p{L}\p{M}\p{N}]+/u).map(toPlaceKey);
  const prefixes = toWords(text);
  return places.filter(({ name, stop }) => {
    const words = toWords([name, stop.address, stop.locality, stop.contactName].join(' '));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
