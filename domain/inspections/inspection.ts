import { z } from 'zod';
import { MAX_NOTE_LENGTH, ownedDocumentSchema, timestampSchema } from '../common';
import type { Mission } from '../missions/mission';
import { distanceUnitSchema } from './distance';
import type { Photo } from './photo';

export const MAX_ODOMETER_KM = 9_999_999;
export const MAX_KEY_COUNT = 9;

export const odometerKmSchema = z.int().min(0).max(MAX_ODOMETER_KM);

export const inspectionKindSchema = z.enum(['departure', 'arrival']);
export type InspectionKind = z.infer<typeof inspectionKindSchema>;

export const INSPECTION_KIND_LABELS: Record<InspectionKind, string> = {
  departure: 'Departure',
  arrival: 'Arrival',
};

/** A `null` field has not been recorded. */
export const inspectionSchema = ownedDocumentSchema.extend({
  kind: inspectionKindSchema,
  odometerKm: odometerKmSchema.nullable(),
  /** Set if the driver corrected the vehicle's `odometerUnit` at departure. */
  odometerUnit: distanceUnitSchema.nullable().default(null),
  fuelPercent: z.int().min(0).max(100).nullable(),
  keyCount: z.int().min(0).max(MAX_KEY_COUNT).nullable(),
  hasPapers: z.boolean().nullable(),
  hasChargingCable: z.boolean().nullable(),
  notes: z.string().max(MAX_NOTE_LENGTH),
  completedAt: timestampSchema.nullable(),
});
export type Inspection = z.infer<typeof inspectionSchema>;

/** The id includes the driver, so a replacement never overwrites the former driver's record. */
export function getInspectionId(missionId: string, kind: InspectionKind, driverId: string): string {
  return `${missionId}_${kind}_${driverId}`;
}

export function getInspectionStop(mission: Pick<Mission, 'pickup' | 'drop'>, kind: InspectionKind) {
  return kind === 'departure' ? mission.pickup : mission.drop;
}

/** `Arrival inspection` */
export function getInspectionName(kind: InspectionKind): string {
  return `${INSPECTION_KIND_LABELS[kind]} inspection`;
}

type InspectionPhoto = Pick<Photo, 'missionId' | 'ownerId' | 'inspectionId'>;

/** Returns the kind of the inspection that a photo belongs to, if it belongs to one. */
export function findInspectionKind({ missionId, ownerId, inspectionId }: InspectionPhoto) {
  return inspectionKindSchema.options.find(
    (kind) => getInspectionId(missionId, kind, ownerId) === inspectionId,
  );
}

export function findInspectionName(photo: InspectionPhoto): string | undefined {
  const kind = findInspectionKind(photo);
  return kind && getInspectionName(kind);
}
