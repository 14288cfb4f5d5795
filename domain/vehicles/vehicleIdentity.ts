import type { VehicleDetails } from './vehicle';

export type VehicleIdentity = Pick<VehicleDetails, 'plate' | 'plateCountry' | 'vin'>;

/**
 * Reduces a plate to its runs of letters and digits. `GT-482-LM` equals `GT482LM`, while `K AB 123`
 * and `KA B 123` stay different.
 */
export function getPlateIdentity(plate: string): string {
  return (plate.toUpperCase().match(/\p{L}+|\p{N}+/gu) ?? []).join('-');
}

function areBothKnownAndDifferent(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first !== second;
}

/**
 * Returns the field that shows `first` and `second` to be one vehicle, or `null` for two vehicles.
 * Two countries can issue the same plate: French `AB-123-CD` and Italian `AB 123 CD`.
 */
export function findDuplicateField(
  first: VehicleIdentity,
  second: VehicleIdentity,
): 'plate' | 'vin' | null {
  if (first.vin !== null && first.vin === second.vin) return 'vin';
  if (first.plate === null || second.plate === null) return null;
  if (getPlateIdentity(first.plate) !== getPlateIdentity(second.plate)) return null;
  if (areBothKnownAndDifferent(first.plateCountry, second.plateCountry)) return null;

  const isSameCountry = first.plateCountry !== null && first.plateCountry === second.plateCountry;
  if (isSameCountry || first.plate === second.plate) return 'plate';
  return areBothKnownAndDifferent(first.vin, second.vin) ? null : 'plate';
}

function getIndexKeys({ plate, vin }: VehicleIdentity): string[] {
  return [vin, plate && getPlateIdentity(plate)].filter((key) => key !== null);
}

/** Finds duplicates in constant time, so that an import stays linear in its row count. */
export class VehicleIndex<Item extends VehicleIdentity> {
  private readonly vehiclesByKey = new Map<string, Set<Item>>();

  constructor(vehicles: readonly Item[] = []) {
    for (const vehicle of vehicles) this.add(vehicle);
  }

  add(vehicle: Item): void {
    for (const key of getIndexKeys(vehicle)) {
      this.vehiclesByKey.set(key, (this.vehiclesByKey.get(key) ?? new Set<Item>()).add(vehicle));
    }
  }

  /** Returns the vehicles that `identity` duplicates. A VIN match is conclusive, so it is the only one. */
  findMatches(identity: VehicleIdentity): Item[] {
    const matches = getIndexKeys(identity)
      .flatMap((key) => [...(this.vehiclesByKey.get(key) ?? [])])
      .filter((vehicle) => findDuplicateField(identity, vehicle) !== null);
    const vinMatch = matches.find(({ vin }) => vin !== null && vin === identity.vin);
    return vinMatch ? [vinMatch] : matches;
  }
}

const OPTIONAL_FIELDS = ['plate', 'plateCountry', 'vin', 'color', 'energyType'] as const;

/** Returns the values of `source` that `vehicle` lacks. The energy type `other` counts as lacking. */
export function getMissingDetails(
  vehicle: VehicleDetails,
  source: VehicleDetails,
): Partial<VehicleDetails> {
  const fields = OPTIONAL_FIELDS.filter((field) => {
    const isLacking =
      vehicle[field] === null || (field === 'energyType' && vehicle[field] === 'other');
    return isLacking && source[field] !== null && source[field] !== vehicle[field];
  });
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}
