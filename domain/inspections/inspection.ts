import { z } from 'zod';
import { MAX_NOTE_LENGTH, ownedDocumentSchema, timestampSchema } from '../common';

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
