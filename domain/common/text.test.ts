import { toSearchKey } from './text';

test.each([
  ['K AB 123', 'kab123'],
  ['KA-B 123', 'kab123'],
  ['Saint-Étienne', 'saintetienne'],
  ['Łódź', 'lodz'],
  ['Gießen', 'giessen'],
])('the search key of %s is %s', (text, expected) => {
  expect(toSearchKey(text)).toBe(expected);
});
