import dayjs from 'dayjs';

// A month is `YYYY-MM`.

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns `monthCount` months in order, of which `lastMonth` is the last. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}

/** `December` by default, in the device's locale. */
export function formatMonth(
  month: string,
  options: Intl.DateTimeFormatOptions = { month: 'long' },
): string {
  return dayjs(`${month}-15`).toDate().toLocaleDateString(undefined, options);
}

export function getMonthPeriod(month: string) {
  const periodStart = `${month}-01`;
  return { periodStart, periodEnd: dayjs(periodStart).endOf('month').format('YYYY-MM-DD') };
}
