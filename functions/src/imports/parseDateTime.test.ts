import { parseDateTime } from './parseDateTime';

const NOW = Date.UTC(2026, 11, 20);

test.each([
  ['2027-01-13 09:30', '2027-01-13', '09:30'],
  ['2027-01-13T09:30:00', '2027-01-13', '09:30'],
  ['20270113', '2027-01-13', null],
  ['13/01/2027 9h30', '2027-01-13', '09:30'],
  ['13.01.27, 9.30 Uhr', '2027-01-13', '09:30'],
  ['1/13/27 2:30 PM', '2027-01-13', '14:30'],
  ['1/13/2027 12:00:00 a.m.', '2027-01-13', '00:00'],
  ['13/01 14h', '2027-01-13', '14:00'],
  ['13-Jan-27', '2027-01-13', null],
  ['Wed 13 Jan 09:30', '2027-01-13', '09:30'],
  ['January 13th, 2027 at 9am', '2027-01-13', '09:00'],
  ['mar. 12 janv. 2027 à 9h', '2027-01-12', '09:00'],
  ['13. März 2027', '2027-03-13', null],
  ['13 de enero de 2027', '2027-01-13', null],
  ['13 stycznia 2027', '2027-01-13', null],
  ['09:30 13/01/2027', '2027-01-13', '09:30'],
  ['46400.375', '2027-01-13', '09:00'],
  ['0,375', null, '09:00'],
  ['17:00', null, '17:00'],
])('%s is %s at %s', (text, date, time) => {
  expect(parseDateTime(text, 'day_first', NOW)).toEqual({ date, time, utcOffset: null });
});

test.each([
  ['day_first', '2027-02-01'],
  ['month_first', '2027-01-02'],
] as const)('01/02/2027 in the order %s is %s', (order, date) => {
  expect(parseDateTime('01/02/2027', order)?.date).toBe(date);
});

test.each([
  ['2027-01-13T09:30Z', 'Z'],
  ['2027-01-13T09:30:00-05:00', '-05:00'],
])('%s keeps its UTC offset', (text, utcOffset) => {
  expect(parseDateTime(text, 'day_first')?.utcOffset).toBe(utcOffset);
});

test.each([
  '31/02/2027',
  '13/01/2027 25:00',
  '13/01/2027 morning',
  '09:00-12:00',
  'ASAP',
  'Monday',
])('%s is rejected', (text) => {
  expect(parseDateTime(text, 'day_first')).toBeNull();
});
