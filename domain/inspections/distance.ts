import { z } from 'zod';

const KM_PER_MILE = 1.609344;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

/** Returns whole kilometres. `fromKm` restores a whole number of miles exactly. */
export function toKm(distance: number, unit: DistanceUnit): number {
  return Math.round(unit === 'mi' ? distance * KM_PER_MILE : distance);
}

/** Returns a whole number of `unit`. */
export function fromKm(distanceKm: number, unit: DistanceUnit): number {
  return Math.round(unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm);
}

/** `50,125 km` or `31,146 mi`, in the runtime's locale unless `locale` is given. */
export function formatDistance(distanceKm: number, unit: DistanceUnit, locale?: string): string {
  return `${fromKm(distanceKm, unit).toLocaleString(locale)} ${unit}`;
}
