import { toSearchKey } from '../common';
import { getTownSpellings } from '../places/getTownSpellings';
import { getVehicleName } from '../vehicles/vehicle';
import type { Mission } from './mission';

const MIN_KEY_LENGTH = 2;
const MAX_KEY_LENGTH = 20;
const MAX_WORD_COUNT = 6;

/** People quote a VIN by its last characters. */
const VIN_SUFFIX_LENGTHS = [6, 7, 8];

type SearchableMission = Pick<
  Mission,
  'reference' | 'clientReference' | 'clientOrgName' | 'driverName' | 'vehicle' | 'pickup' | 'drop'
>;

function toKey(text: string): string {
  return [...toSearchKey(text)].slice(0, MAX_KEY_LENGTH).join('');
}

function splitWords(text: string): string[] {
  return text
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(toKey)
    .filter((word) => word !== '');
}

/** A search may start at any word: `GT-482-LM` gives `gt482lm`, `482lm` and `lm`. */
function getTextTerms(text: string): string[] {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT);
  return words.map((_, index) => toKey(words.slice(index).join('')));
}

function getMissionTerms(mission: SearchableMission): string[] {
  const { plate, vin } = mission.vehicle;
  const texts = [
    mission.reference,
    mission.clientReference,
    mission.clientOrgName,
    mission.driverName,
    plate,
    vin,
    ...VIN_SUFFIX_LENGTHS.map((length) => vin?.slice(-length)),
    getVehicleName(mission.vehicle),
    ...getTownSpellings(mission.pickup.locality),
    ...getTownSpellings(mission.drop.locality),
  ];
  return texts.flatMap((text) => getTextTerms(text ?? ''));
}

function getPrefixes(term: string): string[] {
  const characters = [...term];
  return characters
    .map((_, index) => characters.slice(0, index + 1).join(''))
    .slice(MIN_KEY_LENGTH - 1);
}

export function getMissionSearchKeys(mission: SearchableMission): string[] {
  return [...new Set(getMissionTerms(mission).flatMap(getPrefixes))];
}

/**
 * Returns the keys of which every match of `text` has one in `Mission.searchKeys`: the text without
 * its spaces, and its longest word. It is empty while `text` is too short to search by.
 */
export function getQueryKeys(text: string): string[] {
  const [longestWord = ''] = splitWords(text).sort((first, second) => second.length - first.length);
  return [...new Set([toKey(text), longestWord])].filter((key) => key.length >= MIN_KEY_LENGTH);
}

/** True if `text` as a whole, or each of its words, starts a word of the mission. */
export function isSearchMatch(mission: SearchableMission, text: string): boolean {
  const terms = getMissionTerms(mission);
  const isPrefix = (key: string) => terms.some((term) => term.startsWith(key));
  return isPrefix(toKey(text)) || splitWords(text).every(isPrefix);
}
