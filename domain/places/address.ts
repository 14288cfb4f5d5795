import { toSearchKey } from '../common';
import { getTownSpellings } from './getTownSpellings';
import type { Place } from './place';

/** Commas, house numbers, postcodes and the French `Cedex` suffix. */
const PART_SEPARATOR = /[,;(\n]| [-–] |[^\s,;]*\d[^\s,;]*|\bcedex\b/i;

/** A town after one of these words is part of a street's name: `rue de Lille`. */
const PREPOSITION_KEYS = ['d', 'de', 'du', 'di', 'of', 'van', 'von'];

function toWordKeys(text: string): string[] {
  return text
    .split(/[\s'’-]+/)
    .map(toSearchKey)
    .filter(Boolean);
}

function endsWithTown(addressPart: string, townKeys: readonly string[]): boolean {
  const words = toWordKeys(addressPart);
  return words.some(
    (_, index) =>
      townKeys.includes(words.slice(index).join('')) &&
      !PREPOSITION_KEYS.includes(words[index - 1] ?? ''),
  );
}

/** Appends `locality`, unless `address` names that town in any language: `Ghent` is `Gent`. */
export function getFullAddress({ address, locality }: Pick<Place, 'address' | 'locality'>): string {
  const townKeys = getTownSpellings(locality).map(toSearchKey);
  const hasTown = address.split(PART_SEPARATOR).some((part) => endsWithTown(part, townKeys));
  return hasTown || address === locality ? address : `${address}, ${locality}`;
}
