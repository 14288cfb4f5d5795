import { CAR_DIAGRAM_VIEW_BOX } from '../missions/carDiagram';
import { DAMAGE_ZONE_CENTERS, getDamageZone } from './damageZones';

test.each(Object.entries(DAMAGE_ZONE_CENTERS).filter(([zone]) => zone !== 'interior'))(
  'the centre of %s is in that zone',
  (zone, center) => {
    expect(getDamageZone(center)).toBe(zone);
  },
);

test.each([
  [{ x: 0, y: 0 }, 'front_bumper'],
  [{ x: 1, y: 1 }, 'rear_bumper'],
  [{ x: 0, y: 0.5 }, 'left_front_door'],
  [{ x: 1, y: 0.6 }, 'right_rear_door'],
])('the edge position %j belongs to %s', (position, expectedZone) => {
  expect(getDamageZone(position)).toBe(expectedZone);
});

test.each([
  ['left_front_wheel', 24, 83],
  ['right_rear_wheel', 176, 299],
  ['left_mirror', 14, 137],
  ['right_headlight', 152, 30],
  ['left_tail_light', 45, 353],
  ['right_side_window', 160, 240],
])('the drawn %s, at (%d, %d) of the view box, is that zone', (expectedZone, x, y) => {
  const { width, height } = CAR_DIAGRAM_VIEW_BOX;

  expect(getDamageZone({ x: x / width, y: y / height })).toBe(expectedZone);
});
