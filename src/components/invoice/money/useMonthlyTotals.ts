import { useEffect, useEffectEvent } from 'react';
import type { MonthlyTotals } from '@/domain';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryMonthlyTotals } from '@/src/store/queries/pricingQueries';
import { useFocusCount } from './useFocusCount';

export const CHART_MONTH_COUNT = 6;

export type MonthTotals = Pick<MonthlyTotals, 'month' | 'clients' | 'drivers'>;

/** Returns the totals of each of `months`, in that order, also for a month without any. */
export function useMonthlyTotals(months: readonly string[]): QueryResult<MonthTotals[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(queryMonthlyTotals(logisticsOrgId, months));
  const storedTotals = result.data;
  const getTotals = (month: string) =>
    storedTotals?.find((totals) => totals.month === month) ?? { month, clients: {}, drivers: {} };
  return { ...result, data: storedTotals && months.map(getTotals) };
}

/** Has the server add earlier transfers to the totals, page by page. True while some are left. */
export function useLedgerBackfill(): boolean {
  const { logisticsOrgId } = useActiveRole().membership;
  const { data, retry } = useCallableQuery('backfillLedger', { logisticsOrgId }, useFocusCount());
  const cursor = data?.cursor;
  const requestNextPage = useEffectEvent(retry);
  useEffect(() => {
    if (cursor) requestNextPage();
  }, [cursor]);
  return Boolean(cursor);
}
