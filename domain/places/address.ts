import townNames from '@/assets/places/townNames.json';
import { toSearchKey } from '../common';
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

const TOWN_KEY_GROUPS = Object.values(townNames).map((names) => names.map(toSearchKey));

/** Appends `locality`, unless `address` names that town in any language: `Ghent` is `Gent`. */
export function getFullAddress({ address, locality }: Pick<Place, 'address' | 'locality'>): string {
  const localityKey = toSearchKey(locality);
  const townKeys = TOWN_KEY_GROUPS.find((keys) => keys.includes(localityKey)) ?? [localityKey];
  const hasTown = address.split(PART_SEPARATOR).some((part) => endsWithTown(part, townKeys));
  return hasTown || address === locality ? address : `${address}, ${locality}`;
}
