import dayjs, { type Dayjs } from 'dayjs';
import type { InvoicePeriod } from '@/domain';
import { toCalendarDate } from '@/src/formatting/dates';

export const PERIOD_PRESET_LABELS = {
  lastMonth: 'Last month',
  thisMonth: 'This month',
  lastWeek: 'Last week',
};
type PeriodPreset = keyof typeof PERIOD_PRESET_LABELS;

function toPeriod(start: Dayjs, end: Dayjs): InvoicePeriod {
  return { periodStart: toCalendarDate(start.valueOf()), periodEnd: toCalendarDate(end.valueOf()) };
}

/** A week runs from Monday to Sunday. */
export function getPeriodPresets(today = dayjs()): Record<PeriodPreset, InvoicePeriod> {
  const previousMonth = today.subtract(1, 'month');
  const previousSunday = today.subtract(1, 'day').day(0);
  return {
    lastMonth: toPeriod(previousMonth.startOf('month'), previousMonth.endOf('month')),
    thisMonth: toPeriod(today.startOf('month'), today.endOf('month')),
    lastWeek: toPeriod(previousSunday.subtract(6, 'day'), previousSunday),
  };
}

/**
 * Returns the period that bills the work since `oldestBillableAt`: every month that has ended, or
 * the current one if all of the work is from it.
 */
export function getUninvoicedPeriod(oldestBillableAt: number, today = dayjs()): InvoicePeriod {
  const firstDay = dayjs(oldestBillableAt).startOf('month');
  const lastMonth = firstDay.isBefore(today, 'month') ? today.subtract(1, 'month') : firstDay;
  return toPeriod(firstDay, lastMonth.endOf('month'));
}
