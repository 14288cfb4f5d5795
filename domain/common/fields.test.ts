import { emailSchema, idSchema, phoneSchema, toDialableNumber } from './fields';

test('an email address is accepted in any letter case and with surrounding spaces', () => {
  expect(emailSchema.parse('  Elise@Belvoie.Example ')).toBe('elise@belvoie.example');
});

describe.each([
  ['06 39 98 41 07', '0639984107'],
  ['+33 6 39 98 41 07', '+33639984107'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['+33 06 39 98 41 07', '+33639984107'],
  ['+39 06 6988 4857', '+390669884857'],
  ['(212) 555-0142', '2125550142'],
  ['+49 30/23125-000', '+493023125000'],
])('phone number %s', (phone, dialableNumber) => {
  test('is stored as typed', () => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  });

  test(`dials ${dialableNumber}`, () => {
    expect(toDialableNumber(phone)).toBe(dialableNumber);
  });
});

test.each(['', '12', 'call reception 0612345678'])('%j is not a phone number', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});

test('an id cannot contain a path separator', () => {
  expect(idSchema.safeParse('mission/photos').success).toBe(false);
});
