import { getFullAddress } from '../places/address';
import { formatCoordinates } from '../places/coordinates';
import type { Stop, StopKind } from '../places/place';
import {
  ENERGY_TYPE_LABELS,
  getPlateLabel,
  getVehicleName,
  type VehicleDetails,
} from '../vehicles/vehicle';
import { REQUEST_FIELD_LABELS, type RequestChange } from './requestChange';

export interface ChangeDescription {
  label: string;
  previousText: string;
  newText: string;
}

/** Formats `timestamp` for the reader, in the time zone of the mission's stop of `stopKind`. */
type TimeFormatter = (timestamp: number, stopKind: StopKind) => string;

function describeValues<Value>(
  label: string,
  change: { previousValue: Value; newValue: Value },
  formatValue: (value: Value) => string | null,
): ChangeDescription {
  return {
    label,
    previousText: formatValue(change.previousValue) || 'None',
    newText: formatValue(change.newValue) || 'None',
  };
}

function formatVehicle(vehicle: VehicleDetails): string {
  return [getVehicleName(vehicle), getPlateLabel(vehicle)].join(', ');
}

function formatContact({ contactName, contactPhone, contactEmail }: Stop): string {
  return [contactName, contactPhone, contactEmail].filter(Boolean).join(', ');
}

function hasDifferentTexts({ previousText, newText }: ChangeDescription): boolean {
  return previousText !== newText;
}

function describeChange(change: RequestChange, formatTime: TimeFormatter): ChangeDescription[] {
  const label = REQUEST_FIELD_LABELS[change.field];
  switch (change.field) {
    case 'vehicle': {
      const name = describeValues(label, change, formatVehicle);
      if (hasDifferentTexts(name)) return [name];
      return [
        describeValues('VIN', change, ({ vin }) => vin),
        describeValues('Colour', change, ({ color }) => color),
        describeValues(
          'Energy',
          change,
          ({ energyType }) => energyType && ENERGY_TYPE_LABELS[energyType],
        ),
        describeValues('Odometer unit', change, ({ odometerUnit }) => odometerUnit),
        describeValues('Plate country', change, ({ plateCountry }) => plateCountry),
      ];
    }
    case 'pickup':
    case 'drop': {
      const address = describeValues(label, change, getFullAddress);
      return [
        hasDifferentTexts(address)
          ? address
          : describeValues(`${label} pin`, change, formatCoordinates),
        describeValues(`${label} contact`, change, formatContact),
      ];
    }
    case 'earliestPickup':
      return [describeValues(label, change, (timestamp) => formatTime(timestamp, 'pickup'))];
    case 'deadline':
      return [describeValues(label, change, (timestamp) => formatTime(timestamp, 'drop'))];
    case 'clientReference':
    case 'notes':
      return [describeValues<string | null>(label, change, (text) => text)];
  }
}

/** Returns the old and new text of each value that differs, for screens and emails. */
export function describeRequestChanges(
  changes: readonly RequestChange[],
  formatTime: TimeFormatter,
): ChangeDescription[] {
  return changes.flatMap((change) => describeChange(change, formatTime)).filter(hasDifferentTexts);
}
