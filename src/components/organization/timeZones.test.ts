import { organizationDetailsSchema } from '@/domain';
import {
  getLocalCurrency,
  getLocalDistanceUnit,
  getTimeZoneCity,
  listTimeZones,
} from './timeZones';

test.each([
  ['Europe/Brussels', 'EUR'],
  ['Europe/London', 'GBP'],
  ['Europe/Oslo', 'NOK'],
  ['Europe/Warsaw', 'PLN'],
  ['America/Detroit', 'USD'],
  ['Asia/Tokyo', 'EUR'],
  ['UTC', 'EUR'],
])('the default currency in %s is %s', (timeZone, expectedCurrency) => {
  expect(getLocalCurrency(timeZone)).toBe(expectedCurrency);
});

test('a time zone is named after its city', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test('the organization schema accepts every listed time zone', () => {
  const schema = organizationDetailsSchema.shape.timeZone;

  expect(listTimeZones().filter(({ id }) => !schema.safeParse(id).success)).toEqual([]);
});

test.each([
  ['Europe/Dublin', 'km'],
  ['Europe/London', 'mi'],
  ['America/Detroit', 'mi'],
])('the default distance unit in %s is %s', (timeZone, expectedUnit) => {
  expect(getLocalDistanceUnit(timeZone)).toBe(expectedUnit);
});
