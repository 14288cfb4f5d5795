import {
  formatDayLines,
  formatDuration,
  formatRelativeDay,
  formatTime,
  fromCalendarDate,
  toCalendarDate,
} from './dates';

jest.useFakeTimers({ now: new Date(2027, 0, 12, 23, 30) });

test.each([
  [new Date(2027, 0, 12, 0, 5), 'Today'],
  [new Date(2027, 0, 13, 0, 5), 'Tomorrow'],
  [new Date(2027, 0, 11, 23, 55), 'Yesterday'],
])('%s is %s', (date, expected) => {
  expect(formatRelativeDay(date.getTime())).toBe(expected);
});

test('a day in another year shows its year', () => {
  expect(formatRelativeDay(new Date(2026, 0, 12).getTime())).toContain('2026');
});

test.each([
  [-500, '0 s'],
  [12_000, '12 s'],
  [330_000, '5 min'],
  [7_200_000, '2 h'],
  [259_200_000, '3 days'],
])('a duration of %i ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('a calendar date is unchanged by a round trip through a timestamp', () => {
  expect(toCalendarDate(fromCalendarDate('2027-02-17'))).toBe('2027-02-17');
});

describe('a stop in another time zone', () => {
  const KIRITIMATI = { lat: 1.87, lng: -157.43 };
  const NOON_UTC = Date.UTC(2027, 0, 12, 12);

  test('shows its local time and names the time zone', () => {
    expect(formatTime(NOON_UTC, KIRITIMATI)).toMatch(/^02:00.*GMT\+14$/);
  });

  test('counts days from its own midnight', () => {
    const localEvening = Date.UTC(2027, 0, 12, 9);

    expect(formatRelativeDay(NOON_UTC, localEvening, KIRITIMATI)).toBe('Tomorrow');
  });
});

test('formatDayLines puts an earlier year on the second line', () => {
  const lines = formatDayLines(new Date(2026, 11, 30).getTime());
  expect(lines).toEqual([expect.not.stringContaining('2026'), '2026']);
});
