import { DAMAGE_ZONE_CENTERS, getDamageZone } from './damageZones';

test.each(Object.entries(DAMAGE_ZONE_CENTERS))(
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
