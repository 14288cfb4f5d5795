import { fromWallTime, getTimeZone, toWallTime } from './timeZone';

test.each([
  ['Lille', { lat: 50.63, lng: 3.06 }, '2027-01-14T13:00'],
  ['London', { lat: 51.51, lng: -0.13 }, '2027-01-14T12:00'],
  ['New York', { lat: 40.71, lng: -74.01 }, '2027-01-14T07:00'],
  ['Sydney', { lat: -33.87, lng: 151.21 }, '2027-01-14T23:00'],
])('noon UTC has the local time of %s', (_town, position, expected) => {
  expect(toWallTime(Date.UTC(2027, 0, 14, 12), getTimeZone(position))).toBe(expected);
});

test.each([
  ['a winter time', '2027-01-14T09:00', '2027-01-14T08:00Z'],
  ['midnight', '2027-01-14T00:00', '2027-01-13T23:00Z'],
  ['the morning after the spring change', '2027-03-28T09:00', '2027-03-28T07:00Z'],
  ['a skipped time', '2027-03-28T02:30', '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31T02:30', '2027-10-31T00:30Z'],
])('%s in Paris converts to its instant', (_description, wallTime, expected) => {
  expect(fromWallTime(wallTime, 'Europe/Paris')).toBe(Date.parse(expected));
});
