import { getEnergyLevelLabel, type InspectionDetails, type VehicleDetails } from '@/domain';
import { formatKilometers } from '@/src/formatting/formatKilometers';

/** `value` is `null` if the driver did not record it. */
interface Reading {
  label: string;
  value: string | null;
}

function describePresence(isPresent: boolean | null): string | null {
  if (isPresent === null) return null;
  return isPresent ? 'Present' : 'Missing';
}

export function getGaugeReadings(
  { odometerKm, fuelPercent }: InspectionDetails,
  vehicle: VehicleDetails,
): Reading[] {
  return [
    { label: 'Odometer', value: odometerKm === null ? null : formatKilometers(odometerKm) },
    { label: getEnergyLevelLabel(vehicle), value: fuelPercent === null ? null : `${fuelPercent}%` },
  ];
}

export function getEquipmentReadings(inspection: InspectionDetails): Reading[] {
  return [
    { label: 'Keys', value: inspection.keyCount?.toString() ?? null },
    { label: 'Papers', value: describePresence(inspection.hasPapers) },
    { label: 'Charging cable', value: describePresence(inspection.hasChargingCable) },
  ];
}

/** Describes each item that both inspections recorded with different values. */
export function describeEquipmentChanges(
  departure: InspectionDetails,
  arrival: InspectionDetails,
): string[] {
  const arrivalReadings = getEquipmentReadings(arrival);
  return getEquipmentReadings(departure).flatMap(({ label, value }, index) => {
    const arrivalValue = arrivalReadings[index]?.value;
    if (!value || !arrivalValue || value === arrivalValue) return [];
    return `${label}: ${value.toLowerCase()} at departure, ${arrivalValue.toLowerCase()} at arrival`;
  });
}
