import {
  getRateCardId,
  type ClientCharge,
  type ExpenseReview,
  type RateCard,
  type Rates,
} from '@/domain';
import { buildMission } from './builders';

/** 50 EUR plus 1 EUR a km, at least 85 EUR. Waiting costs 36 EUR an hour after 15 minutes. */
export function buildRates(overrides: Partial<Rates> = {}): Rates {
  return {
    currency: 'EUR',
    baseCents: 5000,
    perKmCents: 100,
    minimumCents: 8500,
    waitingPerHourCents: 3600,
    graceMinutes: 15,
    wastedTripCents: 6000,
    isRebillingExpenses: false,
    ...overrides,
  };
}

/** The company's default client prices, unless `overrides` name another card. */
export function buildRateCard(overrides: Partial<RateCard> = {}): RateCard {
  const { logisticsOrgId = buildMission().logisticsOrgId, kind = 'client' } = overrides;
  const key = { kind, organizationId: overrides.organizationId ?? logisticsOrgId };
  return {
    id: getRateCardId(key),
    logisticsOrgId,
    ...key,
    ...buildRates(),
    revision: 0,
    lastEdit: null,
    ...overrides,
  };
}

/** The price of the default mission, 200 EUR, which is not billable yet. */
export function buildClientCharge(overrides: Partial<ClientCharge> = {}): ClientCharge {
  const { id, clientOrgId, logisticsOrgId } = buildMission();
  const { missionId = id } = overrides;
  return {
    id: missionId,
    kind: 'transfer',
    missionId,
    clientOrgId,
    logisticsOrgId,
    amountCents: 20_000,
    currency: 'EUR',
    correction: null,
    billableAt: null,
    invoiceId: null,
    rates: null,
    distanceKm: null,
    waitingMinutes: null,
    expenseId: null,
    ...overrides,
  };
}

/** The pending review of the default expense. */
export function buildExpenseReview(overrides: Partial<ExpenseReview> = {}): ExpenseReview {
  const { id: missionId, logisticsOrgId, updatedAt } = buildMission();
  return {
    id: 'expense-1',
    missionId,
    logisticsOrgId,
    driverId: 'driver-1',
    decision: 'pending',
    approvedAmountCents: 2000,
    currency: 'EUR',
    reason: null,
    createdAt: updatedAt,
    ...overrides,
  };
}
