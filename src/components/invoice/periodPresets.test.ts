import dayjs from 'dayjs';
import { getPeriodPresets, getUninvoicedPeriod } from './periodPresets';

test.each([
  ['lastMonth', '2027-01-09', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisMonth', '2027-01-09', '2027-01-01', '2027-01-31'],
  ['lastWeek', '2027-01-17', '2027-01-04', '2027-01-10'],
  ['lastWeek', '2027-01-18', '2027-01-11', '2027-01-17'],
] as const)('%s on %s runs from %s to %s', (preset, today, periodStart, periodEnd) => {
  expect(getPeriodPresets(dayjs(today))[preset]).toEqual({ periodStart, periodEnd });
});

test.each([
  ['2027-01-04', '2027-01-01', '2027-01-31'],
  ['2026-12-20', '2026-12-01', '2026-12-31'],
  ['2026-10-20', '2026-10-01', '2026-12-31'],
])(
  'on 9 January, work since %s is invoiced from %s to %s',
  (oldestDate, periodStart, periodEnd) => {
    const period = getUninvoicedPeriod(dayjs(oldestDate).valueOf(), dayjs('2027-01-09'));

    expect(period).toEqual({ periodStart, periodEnd });
  },
);
