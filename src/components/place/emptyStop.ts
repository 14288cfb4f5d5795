import type { Stop } from '../../../domain';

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
