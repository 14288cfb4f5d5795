import { parseOdometerKm } from './parseOdometerKm';

test.each([
  ['50000', 50_000],
  ['50 000', 50_000],
  ['50\u202f000', 50_000],
  ['50.000', 50_000],
  ['50,000 km', 50_000],
  ['50’000', 50_000],
  [' 50000KM ', 50_000],
  ['050000', 50_000],
  ['1.234.567', 1_234_567],
  ['0', 0],
])('%j is %d km', (text, expectedKm) => {
  expect(parseOdometerKm(text)).toEqual({ isValid: true, value: expectedKm });
});

test.each([
  ['', 'odometer_required'],
  [' km', 'odometer_required'],
  ['50000.5', 'odometer_has_decimals'],
  ['50.000,4 km', 'odometer_has_decimals'],
  ['9999999 mi', 'odometer_too_large'],
  ['-5', 'odometer_invalid'],
  ['5e4', 'odometer_invalid'],
  ['50.0000', 'odometer_invalid'],
  ['10000000', 'odometer_too_large'],
])('%j is refused with %s', (text, expectedCode) => {
  expect(parseOdometerKm(text)).toEqual({ isValid: false, code: expectedCode });
});

test.each([
  ['31,200', 'mi', 50_212],
  ['31,200 miles', 'km', 50_212],
  ['31200mi', 'km', 50_212],
  ['31,200 km', 'mi', 31_200],
] as const)('%j in a field of %s is %d km', (text, unit, expectedKm) => {
  expect(parseOdometerKm(text, unit)).toEqual({ isValid: true, value: expectedKm });
});
