import type { Damage, DamageZone } from './damage';

export type DiagramPosition = Pick<Damage, 'x' | 'y'>;

// All values are fractions of the nose-up diagram, and follow the outlines that it draws.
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

/** The parts that lie over the panels. An inset is measured from the diagram's nearer side. */
const SIDE_PARTS = [
  { part: 'headlight', minInset: 0.14, maxInset: 0.33, minY: 0.05, maxY: 0.135 },
  { part: 'front_wheel', minInset: 0, maxInset: 0.17, minY: 0.145, maxY: 0.29 },
  { part: 'mirror', minInset: 0, maxInset: 0.13, minY: 0.32, maxY: 0.4 },
  { part: 'side_window', minInset: 0.165, maxInset: 0.25, minY: 0.35, maxY: 0.8 },
  { part: 'rear_wheel', minInset: 0, maxInset: 0.16, minY: 0.715, maxY: 0.86 },
  { part: 'tail_light', minInset: 0.14, maxInset: 0.32, minY: 0.88, maxY: 0.96 },
] as const;

/** The marker's position for a zone that is chosen by name instead of on the diagram. */
export const DAMAGE_ZONE_CENTERS: Record<DamageZone, DiagramPosition> = {
  front_bumper: { x: 0.5, y: 0.05 },
  bonnet: { x: 0.5, y: 0.18 },
  windscreen: { x: 0.5, y: 0.35 },
  roof: { x: 0.5, y: 0.68 },
  rear_window: { x: 0.5, y: 0.87 },
  rear_bumper: { x: 0.5, y: 0.96 },
  interior: { x: 0.5, y: 0.5 },
  left_headlight: { x: 0.23, y: 0.09 },
  left_front_wing: { x: 0.21, y: 0.21 },
  left_front_wheel: { x: 0.1, y: 0.22 },
  left_mirror: { x: 0.07, y: 0.36 },
  left_front_door: { x: 0.14, y: 0.47 },
  left_side_window: { x: 0.2, y: 0.56 },
  left_rear_door: { x: 0.14, y: 0.65 },
  left_rear_wheel: { x: 0.1, y: 0.79 },
  left_rear_wing: { x: 0.2, y: 0.84 },
  left_tail_light: { x: 0.23, y: 0.92 },
  right_headlight: { x: 0.77, y: 0.09 },
  right_front_wing: { x: 0.79, y: 0.21 },
  right_front_wheel: { x: 0.9, y: 0.22 },
  right_mirror: { x: 0.93, y: 0.36 },
  right_front_door: { x: 0.86, y: 0.47 },
  right_side_window: { x: 0.8, y: 0.56 },
  right_rear_door: { x: 0.86, y: 0.65 },
  right_rear_wheel: { x: 0.9, y: 0.79 },
  right_rear_wing: { x: 0.8, y: 0.84 },
  right_tail_light: { x: 0.77, y: 0.92 },
};

/** Never returns `interior`, which the roof covers: that zone is chosen by name. */
export function getDamageZone({ x, y }: DiagramPosition): DamageZone {
  const side = x < 0.5 ? 'left' : 'right';
  const inset = Math.min(x, 1 - x);
  const sidePart = SIDE_PARTS.find(
    ({ minInset, maxInset, minY, maxY }) =>
      inset >= minInset && inset <= maxInset && y >= minY && y <= maxY,
  );
  if (sidePart) return `${side}_${sidePart.part}`;

  if (y < FRONT_BUMPER_END_Y) return 'front_bumper';
  if (y >= REAR_BUMPER_START_Y) return 'rear_bumper';
  if (inset > SIDE_PANEL_WIDTH) {
    return CENTER_ZONES.find(({ endY }) => y < endY)?.zone ?? 'rear_window';
  }
  return `${side}_${SIDE_PANELS.find(({ endY }) => y < endY)?.panel ?? 'rear_wing'}`;
}
