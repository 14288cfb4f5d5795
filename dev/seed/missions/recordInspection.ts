import { randomUUID } from 'node:crypto';
import {
  CHECKLIST_ANGLES,
  getDistanceMeters,
  getInspectionId,
  SECOND_MS,
  type Damage,
  type Inspection,
  type InspectionKind,
  type Mission,
} from '@/domain';
import { getOwnerFields, recordPhotos, type RecordContext, type SamplePhoto } from './recordPhotos';

const DEFAULT_DEPARTURE_KM = 50_000;
const FUEL_PERCENT: Record<InspectionKind, number> = { departure: 75, arrival: 60 };
const PHOTO_INTERVAL_MS = 20 * SECOND_MS;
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

export interface OdometerPlan {
  departureKm: number;
  drivenKm: number;
}

interface InspectionOptions {
  hasDamage?: boolean;
  odometer?: OdometerPlan;
}

function getDefaultOdometer({ pickup, drop }: Mission): OdometerPlan {
  const drivenKm = Math.round(getDistanceMeters(pickup, drop) * ROAD_KM_PER_STRAIGHT_METER);
  return { departureKm: DEFAULT_DEPARTURE_KM, drivenKm };
}

/** Writes a complete inspection with a sample photo for each angle. */
export async function recordInspection(
  context: RecordContext,
  kind: InspectionKind,
  { hasDamage = false, odometer = getDefaultOdometer(context.mission) }: InspectionOptions = {},
): Promise<void> {
  const { driver, mission, occurredAt = Date.now() } = context;
  const inspection: Inspection = {
    ...getOwnerFields(context),
    id: getInspectionId(mission.id, kind, driver.id),
    kind,
    odometerKm: odometer.departureKm + (kind === 'arrival' ? odometer.drivenKm : 0),
    odometerUnit: null,
    fuelPercent: FUEL_PERCENT[kind],
    keyCount: 2,
    hasPapers: true,
    hasChargingCable: mission.vehicle.energyType === 'electric' ? true : null,
    notes: '',
    completedAt: occurredAt,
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
  const firstTakenAt = occurredAt - photos.length * PHOTO_INTERVAL_MS;
  await recordPhotos(
    context,
    photos.map((photo, index) => ({ ...photo, takenAt: firstTakenAt + index * PHOTO_INTERVAL_MS })),
  );
}
