import { randomUUID } from 'node:crypto';
import type { Mission } from '@/domain';
import { buildClientCharge, buildExpenseReview, buildRateCard } from '../support/pricingBuilders';
import type { Fields } from './ruleFixtures';

/** The entries of `buildSampleDocuments` for the collections that hold prices and totals. */
export function buildPricingSamples(mission: Mission, driverId: string) {
  const { id: missionId, logisticsOrgId, clientOrgId } = mission;
  const charge = buildClientCharge({ missionId, logisticsOrgId, clientOrgId });
  const review = buildExpenseReview({ id: randomUUID(), missionId, logisticsOrgId, driverId });
  const rateCard = buildRateCard({ logisticsOrgId, organizationId: clientOrgId });
  return {
    clientCharges: [charge, { amountCents: 1 }],
    expenseReviews: [review, { decision: 'approved' }],
    rateCards: [rateCard, { perKmCents: 1 }],
  } satisfies Record<string, [Fields, object]>;
}
