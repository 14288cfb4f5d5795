import { randomUUID } from 'node:crypto';
import {
  CHECKLIST_ANGLES,
  getDistanceMeters,
  getInspectionId,
  type Damage,
  type Inspection,
  type InspectionKind,
  type Mission,
} from '../../../domain';
import { getOwnerFields, recordPhotos, type RecordContext, type SamplePhoto } from './recordPhotos';

const DEPARTURE_READINGS = { odometerKm: 50_000, fuelPercent: 75 };
const ARRIVAL_FUEL_PERCENT = 60;
const ROAD_KM_PER_STRAIGHT_METER = 0.0011;

/** The arrival damage is the scratch that the `left_scratched` sample shows. */
const SAMPLE_DAMAGE: Record<InspectionKind, Omit<Damage, 'id'>> = {
  departure: {
    zone: 'right_front_door',
    type: 'scratch',
    severity: 'minor',
    note: 'Two light marks near the sill, shown to the branch staff.',
    x: 0.86,
    y: 0.46,
  },
  arrival: {
    zone: 'left_rear_door',
    type: 'scratch',
    severity: 'minor',
    note: 'About 15 cm, paint only.',
    x: 0.14,
    y: 0.64,
  },
};

function getArrivalReadings({ pickup, drop }: Mission) {
  const drivenKm = Math.round(getDistanceMeters(pickup, drop) * ROAD_KM_PER_STRAIGHT_METER);
  return {
    odometerKm: DEPARTURE_READINGS.odometerKm + drivenKm,
    fuelPercent: ARRIVAL_FUEL_PERCENT,
  };
}

/** Writes a complete inspection with a sample photo for each angle. */
export async function recordInspection(
  context: RecordContext,
  kind: InspectionKind,
  hasDamage = false,
): Promise<void> {
  const { driver, mission } = context;
  const inspection: Inspection = {
    ...getOwnerFields(context),
    ...(kind === 'departure' ? DEPARTURE_READINGS : getArrivalReadings(mission)),
    id: getInspectionId(mission.id, kind, driver.id),
    kind,
    keyCount: 2,
    hasPapers: true,
    hasChargingCable: mission.vehicle.energyType === 'electric' ? true : null,
    notes: '',
    completedAt: Date.now(),
  };
  await driver.database.writeDocuments([
    { collection: 'inspections', id: inspection.id, fields: inspection },
  ]);

  const { lat, lng } = kind === 'departure' ? mission.pickup : mission.drop;
  const commonFields = { inspectionId: inspection.id, lat, lng };
  const isLeftScratched = hasDamage && kind === 'arrival';
  const photos = CHECKLIST_ANGLES.map((angle): SamplePhoto => {
    const sample = angle === 'left' && isLeftScratched ? 'left_scratched' : angle;
    return { ...commonFields, angle, sample };
  });
  if (hasDamage) {
    const damage = { id: randomUUID(), ...SAMPLE_DAMAGE[kind] };
    photos.push({ ...commonFields, angle: 'damage', sample: 'damage', damage });
  }
  await recordPhotos(context, photos);
}
