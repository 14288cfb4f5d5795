import townNames from '@/assets/places/townNames.json';
import { toSearchKey } from '../common';

/** Each key is a country code, a space and the town's name in the source data. */
const SPELLINGS_BY_KEY = new Map(
  Object.entries(townNames).flatMap(([id, names]) => {
    const spellings = [...new Set([...names, id.slice('XX '.length)])];
    return spellings.map((spelling) => [toSearchKey(spelling), spellings] as const);
  }),
);

/** Returns the names of the town `locality` in other languages too: `Gent`, `Ghent` and `Gand`. */
export function getTownSpellings(locality: string): string[] {
  return SPELLINGS_BY_KEY.get(toSearchKey(locality)) ?? [locality];
}
