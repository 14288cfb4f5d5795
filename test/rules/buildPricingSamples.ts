import { randomUUID } from 'node:crypto';
import { createMissionRecord, type Mission } from '@/domain';
import {
  buildClientCharge,
  buildExpenseReview,
  buildMissionAccounts,
  buildMonthlyTotals,
  buildRateCard,
} from '../support/pricingBuilders';
import type { Fields } from './ruleFixtures';

/** The entries of `buildSampleDocuments` for the collections that hold prices and totals. */
export function buildPricingSamples(mission: Mission, driverId: string) {
  const { id: missionId, logisticsOrgId, clientOrgId } = mission;
  const charge = buildClientCharge({ missionId, logisticsOrgId, clientOrgId });
  const review = buildExpenseReview({ id: randomUUID(), missionId, logisticsOrgId, driverId });
  const rateCard = buildRateCard({ logisticsOrgId, organizationId: clientOrgId });
  const accounts = buildMissionAccounts({ mission: { ...mission, endedAt: Date.now() } });
  const backfill = { id: logisticsOrgId, cursor: null };
  return {
    clientCharges: [charge, { amountCents: 1 }],
    expenseReviews: [review, { decision: 'approved' }],
    ledgerBackfills: [backfill, { cursor: missionId }],
    ledgerRecords: [createMissionRecord(accounts, 'UTC')!, { isOnTime: true }],
    monthlyTotals: [buildMonthlyTotals('2027-01', { logisticsOrgId }), { month: '2027-02' }],
    rateCards: [rateCard, { perKmCents: 1 }],
  } satisfies Record<string, [Fields, object]>;
}
