import { parseVin } from './parseVin';

test.each(['wvwzzz1kzaw 123456', ' WVW-ZZZ1KZ-AW123456 ', '*WVWZZZ1KZAW123456*'])(
  'accepts %j',
  (text) => {
    expect(parseVin(text)).toEqual({ isValid: true, value: 'WVWZZZ1KZAW123456' });
  },
);

test.each([
  ['WVWZZZ1KZAW12345', 'vin_length'],
  ['1.23457E+16', 'vin_length'],
  ['WVWZZZ1KZAW12345O', 'vin_characters'],
])('rejects %j with %s', (text, code) => {
  expect(parseVin(text)).toEqual({ isValid: false, code });
});
