import type { Mission } from '@/domain';
import type { IdQuery, ListQuery } from '@/src/services/Database';

type MissionIds = Pick<Mission, 'id' | 'logisticsOrgId' | 'clientOrgId'>;

/** More than the amounts of any one mission. */
const MAX_AMOUNT_COUNT = 500;

const REVIEW_PAGE_SIZE = 25;
const MAX_MONTH_COUNT = 12;

/** A client has at most its own card, and a logistics organization one of each kind. */
export function queryRateCards(
  logisticsOrgId: string,
  organizationId: string,
): ListQuery<'rateCards'> {
  return {
    collection: 'rateCards',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['organizationId', '==', organizationId],
    ],
    limit: 2,
  };
}

/** For the mission's client and its dispatchers. */
export function queryMissionCharges(mission: MissionIds): ListQuery<'clientCharges'> {
  return {
    collection: 'clientCharges',
    filters: [
      ['logisticsOrgId', '==', mission.logisticsOrgId],
      ['clientOrgId', '==', mission.clientOrgId],
      ['missionId', '==', mission.id],
    ],
    limit: MAX_AMOUNT_COUNT,
  };
}

/** A dispatcher passes `null` for `driverId`, and a driver their own id. */
function filterByMissionAndDriver(
  mission: Omit<MissionIds, 'clientOrgId'>,
  driverId: string | null,
) {
  const filters = [
    ['logisticsOrgId', '==', mission.logisticsOrgId],
    ['missionId', '==', mission.id],
    ...(driverId ? [['driverId', '==', driverId] as const] : []),
  ] as const;
  return { filters, limit: MAX_AMOUNT_COUNT };
}

/** Misses a format version 1 fee, which has no stored `missionId`: see `queryMissionPrice`. */
export function queryMissionFees(
  mission: MissionIds,
  driverId: string | null,
): ListQuery<'missionPrices'> {
  return { collection: 'missionPrices', ...filterByMissionAndDriver(mission, driverId) };
}

export function queryExpenseReviews(
  mission: Omit<MissionIds, 'clientOrgId'>,
  driverId: string | null,
): ListQuery<'expenseReviews'> {
  return { collection: 'expenseReviews', ...filterByMissionAndDriver(mission, driverId) };
}

/** For dispatchers, oldest first. */
export function queryPendingReviews(logisticsOrgId: string): ListQuery<'expenseReviews'> {
  return {
    collection: 'expenseReviews',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['decision', '==', 'pending'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: REVIEW_PAGE_SIZE,
  };
}

export function queryExpense(expenseId: string): IdQuery<'expenses'> {
  return { collection: 'expenses', id: expenseId };
}

/** For dispatchers. A month without any ended mission has no document. */
export function queryMonthlyTotals(
  logisticsOrgId: string,
  months: readonly string[],
): ListQuery<'monthlyTotals'> {
  return {
    collection: 'monthlyTotals',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['month', 'in', months],
    ],
    limit: MAX_MONTH_COUNT,
  };
}
