import { removeLoneSurrogates, toSearchKey } from './text';

test.each([
  ['K AB 123', 'kab123'],
  ['KA-B 123', 'kab123'],
  ['Saint-Étienne', 'saintetienne'],
  ['Łódź', 'lodz'],
  ['Gießen', 'giessen'],
])('the search key of %s is %s', (text, expected) => {
  expect(toSearchKey(text)).toBe(expected);
});

test('removeLoneSurrogates removes half an emoji and keeps a whole one', () => {
  const data = { notes: ['Bay 12 \uD83D', '\uDE97 Keys 🚗'], count: 2 };
  expect(removeLoneSurrogates(data)).toEqual({ notes: ['Bay 12 ', ' Keys 🚗'], count: 2 });
});
