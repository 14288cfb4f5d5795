import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common';

const damageZoneSchema = z.enum([
  'front_bumper',
  'bonnet',
  'windscreen',
  'roof',
  'rear_window',
  'rear_bumper',
  'left_front_wing',
  'left_front_door',
  'left_rear_door',
  'left_rear_wing',
  'right_front_wing',
  'right_front_door',
  'right_rear_door',
  'right_rear_wing',
]);
export type DamageZone = z.infer<typeof damageZoneSchema>;

/** Stored on each close-up. Close-ups of one damage share its `id`. */
export const damageSchema = z.object({
  id: idSchema,
  zone: damageZoneSchema,
  type: z.enum(['scratch', 'dent', 'crack', 'other']),
  severity: z.enum(['minor', 'moderate', 'severe']),
  note: z.string().max(MAX_NOTE_LENGTH),
  /** The position on the nose-up diagram, as a fraction of its width (`x`) and height (`y`). */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type Damage = z.infer<typeof damageSchema>;

export const DAMAGE_SEVERITY_LABELS: Record<Damage['severity'], string> = {
  minor: 'Minor',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const DAMAGE_ZONE_LABELS: Record<DamageZone, string> = {
  front_bumper: 'Front bumper',
  bonnet: 'Bonnet',
  windscreen: 'Windscreen',
  roof: 'Roof',
  rear_window: 'Rear window',
  rear_bumper: 'Tailgate and rear bumper',
  left_front_wing: 'Left front wing',
  left_front_door: 'Left front door',
  left_rear_door: 'Left rear door',
  left_rear_wing: 'Left rear wing',
  right_front_wing: 'Right front wing',
  right_front_door: 'Right front door',
  right_rear_door: 'Right rear door',
  right_rear_wing: 'Right rear wing',
};

/** Returns severity and type as a phrase: "Minor scratch". */
export function describeDamage({ severity, type }: Damage): string {
  return `${DAMAGE_SEVERITY_LABELS[severity]} ${type === 'other' ? 'damage' : type}`;
}

export const DAMAGE_TYPE_LABELS: Record<Damage['type'], string> = {
  scratch: 'Scratch',
  dent: 'Dent',
  crack: 'Crack',
  other: 'Other',
};

export const damageFormSchema = z.object({
  position: z.object(
    { x: damageSchema.shape.x, y: damageSchema.shape.y },
    'Tap the car where you see the damage.',
  ),
  type: z.enum(damageSchema.shape.type.options, 'Choose the type of damage.'),
  severity: z.enum(damageSchema.shape.severity.options, 'Choose how severe it is.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photoCount: z.int().min(1, 'Add a close-up of the damage.'),
});
