import type { VehicleDetails } from './vehicle';

export type VehicleIdentity = Pick<VehicleDetails, 'plate' | 'vin'>;

/**
 * Reduces a plate to its runs of letters and digits. `GT-482-LM` equals `GT482LM`, while `K AB 123`
 * and `KA B 123` stay different.
 */
export function getPlateIdentity(plate: string | null): string {
  return (plate?.toUpperCase().match(/\p{L}+|\p{N}+/gu) ?? []).join('-');
}

/** Marks each candidate whose plate or VIN is among `existingVehicles` or the accepted candidates before it. */
export function markDuplicates<Candidate extends VehicleIdentity>(
  candidates: readonly Candidate[],
  existingVehicles: readonly VehicleIdentity[],
): { vehicle: Candidate; duplicateField: keyof VehicleIdentity | null }[] {
  const plates = new Set(existingVehicles.map(({ plate }) => getPlateIdentity(plate)));
  const vins = new Set(existingVehicles.map(({ vin }) => vin));

  return candidates.map((vehicle) => {
    const plate = getPlateIdentity(vehicle.plate);
    if (plate !== '' && plates.has(plate)) return { vehicle, duplicateField: 'plate' };
    if (vehicle.vin !== null && vins.has(vehicle.vin)) return { vehicle, duplicateField: 'vin' };
    plates.add(plate);
    vins.add(vehicle.vin);
    return { vehicle, duplicateField: null };
  });
}
