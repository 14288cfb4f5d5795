import { z } from 'zod';
import {
  createTextSchema,
  findAddressTowns,
  findNearestTown,
  findPlacesByName,
  formatCoordinates,
  getDistanceMeters,
  MAX_ADDRESS_LENGTH,
  placeSchema,
  searchPlaces,
  toPlaceKey,
  type Coordinates,
  type ListedPlace,
  type Place,
} from '@/domain';
import { getPlaceList } from './placeList';

/** Within this distance of where it started, a pin is still in the town that the user chose. */
const SAME_TOWN_METERS = 5000;

export type Pin = Pick<Place, 'lat' | 'lng' | 'precision'>;

/** A place that the user has yet to confirm. */
export interface PlaceDraft {
  pin: Pin | null;
  address: string;
  locality: string;
}

export function toPlaceDraft({ lat, lng, precision, address, locality }: Place): PlaceDraft {
  return { pin: { lat, lng, precision }, address, locality };
}

/** Opens the map on the town of `address`, or on `currentPlace` if nothing is typed. */
export function createMapDraft(address: string, currentPlace: Place | null): PlaceDraft {
  if (currentPlace && address === '') return toPlaceDraft(currentPlace);
  const [suggestion] = searchPlaces(getPlaceList(), address);
  if (!suggestion) return { pin: null, address, locality: '' };
  return toPlaceDraft({ ...suggestion, precision: 'locality' });
}

export const placeDraftSchema = z
  .object({
    pin: placeSchema
      .pick({ lat: true, lng: true, precision: true })
      .nullable()
      .refine((pin) => pin !== null, 'Tap the map to drop a pin.'),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    locality: placeSchema.shape.locality,
  })
  .refine(({ pin, address }) => address !== '' || pin?.precision === 'exact', {
    path: ['address'],
    message: 'Enter the address, or drop a pin.',
  })
  .transform(({ pin, address, locality }): Place => ({
    ...pin,
    locality,
    address: address || formatCoordinates(pin),
  }));

export function suggestLocality({ pin, locality }: PlaceDraft, position: Coordinates): string {
  if (pin && getDistanceMeters(pin, position) < SAME_TOWN_METERS) return locality;
  return findNearestTown(getPlaceList(), position)?.name ?? '';
}

/** A typed town further than this from the pin is another place, not the pin's own district. */
const OTHER_TOWN_METERS = 15_000;

type PinnedTown = Pick<PlaceDraft, 'pin' | 'locality'>;

/** Returns the first of `towns`, unless `pin` is in one of them. */
function findOtherTown(pin: Pin | null, towns: ListedPlace[]): PinnedTown | undefined {
  const [town] = towns;
  if (!town || (pin && towns.some((each) => getDistanceMeters(pin, each) < OTHER_TOWN_METERS))) {
    return undefined;
  }
  return { pin: { lat: town.lat, lng: town.lng, precision: 'locality' }, locality: town.locality };
}

function getStreetWords(address: string, locality: string): string[] {
  const townWords = toPlaceKey(locality).split(' ');
  const words = toPlaceKey(address).match(/\p{L}{4,}/gu) ?? [];
  return words.filter((word) => !townWords.includes(word));
}

/**
 * Returns the pin and town for `address`, retyped since the user placed the pin of `pinnedDraft`.
 * The pin moves to another town that `address` names, and is no longer exact for another street.
 */
export function followAddress(pinnedDraft: PlaceDraft, address: string): PinnedTown {
  const { pin, locality } = pinnedDraft;
  const findTowns = (text: string) => findAddressTowns(getPlaceList(), text, pin ?? undefined);
  const towns = findTowns(address);
  const hasTownChanged = towns[0]?.name !== findTowns(pinnedDraft.address)[0]?.name;
  const otherTown = hasTownChanged ? findOtherTown(pin, towns) : undefined;
  if (otherTown) return otherTown;

  const pinnedWords = getStreetWords(pinnedDraft.address, locality);
  const words = getStreetWords(address, locality);
  const isOtherStreet =
    pinnedWords.length > 0 && words.length > 0 && !words.some((word) => pinnedWords.includes(word));
  return { pin: pin && isOtherStreet ? { ...pin, precision: 'locality' } : pin, locality };
}

/** Returns the centre of the town `locality` if `pin` is elsewhere, and otherwise `pin`. */
export function followLocality(pin: Pin | null, locality: string): Pin | null {
  const towns = findPlacesByName(getPlaceList(), locality, pin ?? undefined);
  return findOtherTown(pin, towns)?.pin ?? pin;
}
