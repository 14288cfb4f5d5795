import { MAX_ADDRESS_LENGTH } from '../common';
import {
  findNamedCountry,
  findNamedState,
  getPartKeys,
  getPhraseKeys,
  splitAddress,
} from './addressParts';
import { getDistanceMeters, type Coordinates } from './coordinates';
import type { SavedPlace } from './place';
import {
  getCandidateEntries,
  getListedPlace,
  toPlaceKey,
  type ListedPlace,
  type PlaceList,
} from './placeList';

export interface PlaceSuggestion extends ListedPlace {
  /** The user's own text if they typed an address, and otherwise the place's name. */
  address: string;
}

const MAX_SUGGESTION_COUNT = 8;
/** One letter matches thousands of places. Only the most important are ranked by distance. */
const MAX_CANDIDATE_COUNT = 40;

/** These multiply a place's position in the list when only part of its name was typed. */
const PREFIX_PENALTY = 40;
const LATER_WORD_PENALTY = 400;

/** Added before multiplying, so that neither the top ranks nor the shortest distances dominate. */
const RANK_OFFSET = 300;
const DISTANCE_OFFSET_METERS = 10_000;

/** `Aéroport de Lille` is listed as `Lille Airport`. */
const LEADING_AIRPORT_WORD =
  /^(?:a[eé]roporto?|aeropuerto|airport|flughafen|luchthaven) (?:d[ei] |d['’])?(.+)/i;

interface Match {
  placeIndex: number;
  penalty: number;
}

/** Orders `matches` by importance, and also by distance if `near` is given. */
function rankMatches(list: PlaceList, matches: Match[], near?: Coordinates): ListedPlace[] {
  const getRank = ({ placeIndex, penalty }: Match) => (placeIndex + 1) * penalty;
  const candidates = matches
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      (match, index, all) =>
        all.findIndex(({ placeIndex }) => placeIndex === match.placeIndex) === index,
    )
    .map((match) => ({ ...match, place: getListedPlace(list, match.placeIndex) }));
  if (!near) return candidates.map(({ place }) => place);

  return candidates
    .map(({ place, placeIndex, penalty }) => {
      const distance = getDistanceMeters(near, place) + DISTANCE_OFFSET_METERS;
      return { place, score: (placeIndex + RANK_OFFSET) * penalty * distance ** 2 };
    })
    .sort((first, second) => first.score - second.score)
    .map(({ place }) => place);
}

/** Finds the places with a name, or a word of a name, that starts with `text`. */
function findByPrefix(list: PlaceList, text: string, near?: Coordinates): ListedPlace[] {
  const prefix = toPlaceKey(text);
  const matches = getCandidateEntries(list, prefix).flatMap(({ key, placeIndex }) => {
    if (key === prefix) return { placeIndex, penalty: 1 };
    if (key.startsWith(prefix)) return { placeIndex, penalty: PREFIX_PENALTY };
    return key.includes(` ${prefix}`) ? { placeIndex, penalty: LATER_WORD_PENALTY } : [];
  });
  return rankMatches(list, matches, near);
}

function findByKey(list: PlaceList, key: string, near?: Coordinates): ListedPlace[] {
  const matches = getCandidateEntries(list, key)
    .filter((entry) => entry.key === key)
    .map(({ placeIndex }) => ({ placeIndex, penalty: 1 }));
  return rankMatches(list, matches, near);
}

/** Finds the places whose whole name, other name or airport code is `name`, the largest first. */
export function findPlacesByName(list: PlaceList, name: string, near?: Coordinates): ListedPlace[] {
  return findByKey(list, toPlaceKey(name), near);
}

/** Applies `predicate` unless it would reject every place. */
function preferPlaces(places: ListedPlace[], predicate: (place: ListedPlace) => boolean) {
  return places.some(predicate) ? places.filter(predicate) : places;
}

/** Returns, for each of `keys` that names a place, its places in the region that `address` names. */
function findInAddress(list: PlaceList, address: string, keys: string[], near?: Coordinates) {
  const countryCode = findNamedCountry(list, address);
  const stateCode = findNamedState(address);
  return keys
    .map((key) => {
      // In an address, `STR` is Stuttgart's airport, but `Str.` is a street.
      const code = key.toUpperCase();
      const places = findByKey(list, key, near).filter(
        ({ airportCode }) => airportCode !== code || address.includes(code),
      );
      const placesInState = preferPlaces(places, (place) => place.stateCode === stateCode);
      return preferPlaces(placesInState, (place) => place.countryCode === countryCode);
    })
    .filter((places) => places.length > 0);
}

/** Finds the places named by the part of `address` that is most likely its town. Never a street. */
export function findAddressTowns(
  list: PlaceList,
  address: string,
  near?: Coordinates,
): ListedPlace[] {
  return findInAddress(list, address, getPartKeys(list, address), near)[0] ?? [];
}

/** Completes the town of an address that is still being typed: `…, 59000 Lil`. */
function completeAddress(list: PlaceList, address: string, near?: Coordinates): PlaceSuggestion[] {
  const lastPart = splitAddress(address).slice(1).at(-1);
  if (!lastPart || !address.endsWith(lastPart) || findNamedCountry(list, address)) return [];
  return findByPrefix(list, lastPart, near)
    .filter(({ name }) => toPlaceKey(name).startsWith(toPlaceKey(lastPart)))
    .map((place) => ({ ...place, address: address.slice(0, -lastPart.length) + place.name }));
}

/** A town is usually a whole part. Inside a part, it may name a street instead. */
function searchAddress(list: PlaceList, address: string, near?: Coordinates): PlaceSuggestion[] {
  const suggestPlaces = (keys: string[]) =>
    findInAddress(list, address, keys, near)
      .flat()
      .map((place) => ({ ...place, address }));
  const partMatches = suggestPlaces(getPartKeys(list, address));
  if (partMatches.length > 0) return partMatches;
  return [...completeAddress(list, address, near), ...suggestPlaces(getPhraseKeys(address))];
}

/**
 * Finds towns and airports by the start of a name, by airport code, or inside a whole address.
 * Places close to `near` rank higher.
 */
export function searchPlaces(list: PlaceList, text: string, near?: Coordinates): PlaceSuggestion[] {
  const query = text
    .trim()
    .replace(/\s*\n\s*/g, ', ')
    .slice(0, MAX_ADDRESS_LENGTH);
  if (toPlaceKey(query) === '') return [];

  const nameMatches = findByPrefix(list, query.replace(LEADING_AIRPORT_WORD, '$1 Airport'), near);
  const suggestions =
    nameMatches.length > 0
      ? nameMatches.map((place) => ({ ...place, address: place.name }))
      : searchAddress(list, query, near);
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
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
