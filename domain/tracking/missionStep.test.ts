import { getCurrentStep } from './missionStep';

test.each([
  ['accepted', 2, 2],
  ['in_transit', 0, 4],
  ['accepted', 5, 2],
  ['assigned', 2, 0],
] as const)('a mission that is %s with saved step %i is at step %i', (status, saved, expected) => {
  expect(getCurrentStep(status, saved)).toBe(expected);
});
