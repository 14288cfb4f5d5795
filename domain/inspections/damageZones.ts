import type { Damage, DamageZone } from './damage';

export type DiagramPosition = Pick<Damage, 'x' | 'y'>;

// All values are fractions of the nose-up diagram, and follow the seams that it draws.
const SIDE_PANEL_WIDTH = 0.25;
const FRONT_BUMPER_END_Y = 0.09;
const REAR_BUMPER_START_Y = 0.93;

const CENTER_ZONES = [
  { zone: 'bonnet', endY: 0.27 },
  { zone: 'windscreen', endY: 0.43 },
  { zone: 'roof', endY: 0.82 },
] as const;

const SIDE_PANELS = [
  { panel: 'front_wing', endY: 0.32 },
  { panel: 'front_door', endY: 0.57 },
  { panel: 'rear_door', endY: 0.74 },
] as const;

/** Where the marker goes when a zone is chosen by name instead of on the diagram. */
export const DAMAGE_ZONE_CENTERS: Record<DamageZone, DiagramPosition> = {
  front_bumper: { x: 0.5, y: 0.05 },
  bonnet: { x: 0.5, y: 0.18 },
  windscreen: { x: 0.5, y: 0.35 },
  roof: { x: 0.5, y: 0.62 },
  rear_window: { x: 0.5, y: 0.87 },
  rear_bumper: { x: 0.5, y: 0.96 },
  left_front_wing: { x: 0.14, y: 0.21 },
  left_front_door: { x: 0.14, y: 0.45 },
  left_rear_door: { x: 0.14, y: 0.65 },
  left_rear_wing: { x: 0.14, y: 0.83 },
  right_front_wing: { x: 0.86, y: 0.21 },
  right_front_door: { x: 0.86, y: 0.45 },
  right_rear_door: { x: 0.86, y: 0.65 },
  right_rear_wing: { x: 0.86, y: 0.83 },
};

export function getDamageZone({ x, y }: DiagramPosition): DamageZone {
  if (y < FRONT_BUMPER_END_Y) return 'front_bumper';
  if (y >= REAR_BUMPER_START_Y) return 'rear_bumper';

  const isCenter = x > SIDE_PANEL_WIDTH && x < 1 - SIDE_PANEL_WIDTH;
  if (isCenter) return CENTER_ZONES.find(({ endY }) => y < endY)?.zone ?? 'rear_window';

  const panel = SIDE_PANELS.find(({ endY }) => y < endY)?.panel ?? 'rear_wing';
  return x < 0.5 ? `left_${panel}` : `right_${panel}`;
}
