import { z } from 'zod';
import { idSchema, ownedDocumentSchema, timestampSchema } from '../common';
import { coordinatesSchema } from '../places/coordinates';
import { damageSchema } from './damage';

export const PHOTO_LONG_EDGE_PX = 1600;

/** In the order of one walk around the car. */
export const EXTERIOR_ANGLES = [
  'front',
  'front_left',
  'left',
  'rear_left',
  'rear',
  'rear_right',
  'right',
  'front_right',
] as const;
export const REQUIRED_ANGLES = [...EXTERIOR_ANGLES, 'dashboard'] as const;
export const CHECKLIST_ANGLES = [...REQUIRED_ANGLES, 'interior'] as const;
export type ChecklistAngle = (typeof CHECKLIST_ANGLES)[number];

const photoAngleSchema = z.enum([...CHECKLIST_ANGLES, 'damage', 'receipt', 'problem']);
export type PhotoAngle = z.infer<typeof photoAngleSchema>;

export const PHOTO_ANGLE_LABELS: Record<PhotoAngle, string> = {
  front: 'Front',
  front_left: 'Front left',
  left: 'Left',
  rear_left: 'Rear left',
  rear: 'Rear',
  rear_right: 'Rear right',
  right: 'Right',
  front_right: 'Front right',
  dashboard: 'Dashboard',
  interior: 'Interior',
  damage: 'Damage',
  receipt: 'Receipt',
  problem: 'Problem',
};

/** The fields that the driver writes. */
export const photoOwnerFieldsSchema = ownedDocumentSchema.extend({
  angle: photoAngleSchema,
  inspectionId: idSchema.nullable(),
  expenseId: idSchema.nullable(),
  missionEventId: idSchema.nullable(),
  takenAt: timestampSchema,
  lat: coordinatesSchema.shape.lat.nullable(),
  lng: coordinatesSchema.shape.lng.nullable(),
  damage: damageSchema.nullable(),
});

/** The server's fields are absent from the stored document until the server first writes them. */
export const photoSchema = photoOwnerFieldsSchema.extend({
  storageKey: z.string().nullable().default(null),
  sha256: z.string().nullable().default(null),
  uploadState: z.enum(['pending', 'uploaded', 'failed']).default('pending'),
});
export type Photo = z.infer<typeof photoSchema>;

/**
 * Returns the angles of one camera session: `firstAngle`, the exterior angles after it, then the
 * remaining ones. It excludes `takenAngles`. If `firstAngle` is taken, the session is that retake alone.
 */
export function getSessionAngles(
  firstAngle: ChecklistAngle,
  takenAngles: readonly PhotoAngle[],
): ChecklistAngle[] {
  if (takenAngles.includes(firstAngle)) return [firstAngle];
  const laterAngles = EXTERIOR_ANGLES.slice(CHECKLIST_ANGLES.indexOf(firstAngle));
  const orderedAngles = new Set([firstAngle, ...laterAngles, ...CHECKLIST_ANGLES]);
  return [...orderedAngles].filter((angle) => !takenAngles.includes(angle));
}
