import { formatCount } from '../common';
import { formatDistance, fromKm, type DistanceUnit } from '../inspections/distance';
import type { Inspection } from '../inspections/inspection';
import { getEnergyLevelLabel, type VehicleDetails } from '../vehicles/vehicle';

/** A signed text must read the same on every phone and on the server. */
export const STATEMENT_LOCALE = 'en-GB';

/** Something that a reader must see before anything tells them that the vehicle is in order. */
export interface ConditionFinding {
  severity: 'loss' | 'remark';
  /** A headline: `1 key lost`. */
  text: string;
  /** The same in the signed sentence: `1 of its 2 keys missing`. */
  clause?: string;
}

/** One item as both inspections recorded it. A text is `null` if the item was not recorded. */
export interface ConditionReading {
  item: 'odometer' | 'energy' | 'keys' | 'papers' | 'cable';
  label: string;
  departureText: string | null;
  arrivalText: string | null;
  changeText: string | null;
  finding: ConditionFinding | null;
}

type Inspections = Record<'departure' | 'arrival', Inspection | null>;

/** Hermes on iOS lacks `signDisplay`. */
function formatSigned(value: number): string {
  const magnitude = Math.abs(value).toLocaleString(STATEMENT_LOCALE);
  if (value === 0) return magnitude;
  return value > 0 ? `+${magnitude}` : `−${magnitude}`;
}

function compareValues<Value>(
  { departure, arrival }: Inspections,
  getValue: (inspection: Inspection) => Value | null,
  formatValue: (value: Value) => string,
  formatChange: (departureValue: Value, arrivalValue: Value) => string | null,
) {
  const departureValue = departure && getValue(departure);
  const arrivalValue = arrival && getValue(arrival);
  const hasBothValues = departureValue !== null && arrivalValue !== null;
  return {
    departureText: departureValue === null ? null : formatValue(departureValue),
    arrivalText: arrivalValue === null ? null : formatValue(arrivalValue),
    changeText: hasBothValues ? formatChange(departureValue, arrivalValue) : null,
  };
}

function getOdometerReading(inspections: Inspections, unit: DistanceUnit): ConditionReading {
  const texts = compareValues(
    inspections,
    ({ odometerKm }) => odometerKm,
    (odometerKm) => formatDistance(odometerKm, unit, STATEMENT_LOCALE),
    (departureKm, arrivalKm) =>
      `${formatSigned(fromKm(arrivalKm, unit) - fromKm(departureKm, unit))} ${unit}`,
  );
  return { item: 'odometer', label: 'Odometer', ...texts, finding: null };
}

function getEnergyReading(inspections: Inspections, vehicle: VehicleDetails): ConditionReading {
  const texts = compareValues(
    inspections,
    ({ fuelPercent }) => fuelPercent,
    (percent) => `${percent}%`,
    (departurePercent, arrivalPercent) => `${formatSigned(arrivalPercent - departurePercent)}%`,
  );
  return { item: 'energy', label: getEnergyLevelLabel(vehicle), ...texts, finding: null };
}

function createUncheckedFinding(label: string): ConditionFinding {
  return { severity: 'remark', text: `${label} not checked` };
}

function findKeyFinding({ departure, arrival }: Inspections): ConditionFinding | null {
  if (!arrival || !departure?.keyCount) return null;
  if (arrival.keyCount === null) return createUncheckedFinding('Keys');

  const lostCount = departure.keyCount - arrival.keyCount;
  if (lostCount <= 0) return null;
  return {
    severity: 'loss',
    text: `${formatCount(lostCount, 'key')} lost`,
    clause:
      departure.keyCount === 1
        ? 'its key missing'
        : `${lostCount} of its ${departure.keyCount} keys missing`,
  };
}

function getKeyReading(inspections: Inspections): ConditionReading {
  const texts = compareValues(
    inspections,
    ({ keyCount }) => keyCount,
    (keyCount) => formatCount(keyCount, 'key'),
    (departureCount, arrivalCount) => {
      if (arrivalCount === departureCount) return null;
      const difference = Math.abs(arrivalCount - departureCount);
      return `${difference} ${arrivalCount < departureCount ? 'lost' : 'added'}`;
    },
  );
  return { item: 'keys', label: 'Keys', ...texts, finding: findKeyFinding(inspections) };
}

const PRESENCE_ITEMS = [
  { item: 'papers', label: 'Papers', field: 'hasPapers' },
  { item: 'cable', label: 'Charging cable', field: 'hasChargingCable' },
] as const;
type PresenceItem = (typeof PRESENCE_ITEMS)[number];

/** An absent item is a loss only if the departure inspection recorded it as present. */
function findPresenceFinding(
  { departure, arrival }: Inspections,
  { label, field }: PresenceItem,
): ConditionFinding | null {
  const wasPresent = departure?.[field] ?? null;
  if (!arrival || arrival[field] === true || wasPresent === false) return null;
  if (arrival[field] === null) return wasPresent ? createUncheckedFinding(label) : null;
  return {
    severity: wasPresent ? 'loss' : 'remark',
    text: `${label} missing`,
    clause: `its ${label.toLowerCase()} missing`,
  };
}

function getPresenceReading(inspections: Inspections, presence: PresenceItem): ConditionReading {
  const { item, label, field } = presence;
  const texts = compareValues(
    inspections,
    (inspection) => inspection[field],
    (isPresent) => (isPresent ? 'Present' : 'Absent'),
    (wasPresent, isPresent) => {
      if (wasPresent === isPresent) return null;
      return isPresent ? 'Added' : 'Missing';
    },
  );
  return { item, label, ...texts, finding: findPresenceFinding(inspections, presence) };
}

/** Returns a reading for each item that either inspection recorded. */
export function getConditionReadings(
  inspections: Inspections,
  vehicle: VehicleDetails,
  odometerUnit: DistanceUnit,
): ConditionReading[] {
  return [
    getOdometerReading(inspections, odometerUnit),
    getEnergyReading(inspections, vehicle),
    getKeyReading(inspections),
    ...PRESENCE_ITEMS.map((presence) => getPresenceReading(inspections, presence)),
  ].filter(({ departureText, arrivalText }) => departureText !== null || arrivalText !== null);
}
