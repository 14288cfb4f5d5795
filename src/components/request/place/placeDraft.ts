import { z } from 'zod';
import {
  createTextSchema,
  findNearestTown,
  formatCoordinates,
  getDistanceMeters,
  MAX_ADDRESS_LENGTH,
  placeSchema,
  searchPlaces,
  type Coordinates,
  type Place,
  type Stop,
} from '@/domain';
import { getPlaceList } from './placeList';

/** A form's stop before anything is chosen. Its blank texts fail `stopSchema`. */
export const EMPTY_STOP: Stop = {
  address: '',
  locality: '',
  lat: 0,
  lng: 0,
  precision: 'locality',
  contactName: '',
  contactPhone: '',
};

export function hasPlace(stop: Stop): boolean {
  return stop.address !== '';
}

export function hasContact(stop: Stop): boolean {
  return stop.contactName !== '';
}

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
