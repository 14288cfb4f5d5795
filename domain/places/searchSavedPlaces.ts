import type { SavedPlace } from './place';
import { toPlaceKey } from './placeList';

/** Keeps the places whose name, address or contact has a word that starts with each word of `text`. */
export function searchSavedPlaces(places: readonly SavedPlace[], text: string): SavedPlace[] {
  const toWords = (phrase: string) => phrase.split(/[^\p{L}\p{M}\p{N}]+/u).map(toPlaceKey);
  const prefixes = toWords(text);
  return places.filter(({ name, stop }) => {
    const words = toWords([name, stop.address, stop.locality, stop.contactName].join(' '));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
