import type { Mission } from '@/domain';
import type { CollectionQuery } from '@/src/services/Database';
import {
  queryExpenseReviews,
  queryMissionCharges,
  queryMissionFees,
  queryMonthlyTotals,
  queryPendingReviews,
  queryRateCards,
} from '@/src/store/queries/pricingQueries';
import {
  createTestCallers,
  listAllowedCallers,
  storeReassignedMission,
  type CallerKind,
  type TestCallers,
} from '../support/emulator/createTestCallers';
import { CLIENT_DATA_READERS } from './accessTable';

let callers: TestCallers;
let mission: Mission;

beforeAll(async () => {
  callers = await createTestCallers();
  mission = await storeReassignedMission(callers);
});

it.each<[string, CallerKind[], () => CollectionQuery]>([
  [
    'a client’s rate card',
    ['dispatcher'],
    () => queryRateCards(mission.logisticsOrgId, mission.clientOrgId),
  ],
  ['monthly totals', ['dispatcher'], () => queryMonthlyTotals(mission.logisticsOrgId, ['2027-01'])],
  ['pending reviews', ['dispatcher'], () => queryPendingReviews(mission.logisticsOrgId)],
  ['a mission’s charges', CLIENT_DATA_READERS, () => queryMissionCharges(mission)],
  ['a mission’s fees', ['dispatcher'], () => queryMissionFees(mission, null)],
  [
    'the driver’s fees',
    ['dispatcher', 'driver'],
    () => queryMissionFees(mission, mission.driverId),
  ],
  ['a mission’s reviews', ['dispatcher'], () => queryExpenseReviews(mission, null)],
  [
    'the driver’s reviews',
    ['dispatcher', 'driver'],
    () => queryExpenseReviews(mission, mission.driverId),
  ],
])('the query for %s is allowed only to %j', async (_, expectedKinds, getQuery) => {
  const allowedKinds = await listAllowedCallers(callers, (user) => user.readDocuments(getQuery()));

  expect(allowedKinds).toEqual(expectedKinds);
});
