import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common';

const damageZoneSchema = z.enum([
  'front_bumper',
  'bonnet',
  'windscreen',
  'roof',
  'rear_window',
  'rear_bumper',
  'interior',
  'left_headlight',
  'left_front_wing',
  'left_front_wheel',
  'left_mirror',
  'left_front_door',
  'left_side_window',
  'left_rear_door',
  'left_rear_wheel',
  'left_rear_wing',
  'left_tail_light',
  'right_headlight',
  'right_front_wing',
  'right_front_wheel',
  'right_mirror',
  'right_front_door',
  'right_side_window',
  'right_rear_door',
  'right_rear_wheel',
  'right_rear_wing',
  'right_tail_light',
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
  interior: 'Interior',
  left_headlight: 'Left headlight',
  left_front_wing: 'Left front wing',
  left_front_wheel: 'Left front wheel',
  left_mirror: 'Left mirror',
  left_front_door: 'Left front door',
  left_side_window: 'Left side window',
  left_rear_door: 'Left rear door',
  left_rear_wheel: 'Left rear wheel',
  left_rear_wing: 'Left rear wing',
  left_tail_light: 'Left tail light',
  right_headlight: 'Right headlight',
  right_front_wing: 'Right front wing',
  right_front_wheel: 'Right front wheel',
  right_mirror: 'Right mirror',
  right_front_door: 'Right front door',
  right_side_window: 'Right side window',
  right_rear_door: 'Right rear door',
  right_rear_wheel: 'Right rear wheel',
  right_rear_wing: 'Right rear wing',
  right_tail_light: 'Right tail light',
};

export function getDamageNoun({ type }: Damage): string {
  return type === 'other' ? 'damage' : type;
}

/** Returns severity and type as a phrase: "Minor scratch". */
export function describeDamage(damage: Damage): string {
  return `${DAMAGE_SEVERITY_LABELS[damage.severity]} ${getDamageNoun(damage)}`;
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
  zone: damageZoneSchema.nullable(),
  type: z.enum(damageSchema.shape.type.options, 'Choose the type of damage.'),
  severity: z.enum(damageSchema.shape.severity.options, 'Choose how severe it is.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photoCount: z.int().min(1, 'Add a close-up of the damage.'),
});

/** The part of a damage's draft that locates it. Without `zone`, `position` decides it. */
export const damageDraftSchema = z.object({
  position: damageFormSchema.shape.position.nullish(),
  zone: damageZoneSchema.nullish(),
});
