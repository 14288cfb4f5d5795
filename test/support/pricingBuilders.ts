import {
  getRateCardId,
  type ClientCharge,
  type ExpenseReview,
  type MissionAccounts,
  type MonthlyTotals,
  type PartyTotals,
  type RateCard,
  type Rates,
} from '@/domain';
import { buildMission, buildMissionPrice } from './builders';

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

/** A completed mission with a fee of 150 EUR and a price of 200 EUR that is not settled yet. */
export function buildMissionAccounts(overrides: Partial<MissionAccounts> = {}): MissionAccounts {
  return {
    mission: buildMission({ status: 'completed', endedAt: Date.parse('2027-01-12T15:00Z') }),
    charges: [buildClientCharge()],
    fees: [buildMissionPrice()],
    expenses: [],
    reviews: [],
    receipts: [],
    ...overrides,
  };
}

/** Ten transfers, nine of them on time, with a revenue of 2,000 EUR and a cost of 1,500 EUR. */
export function buildPartyTotals(name: string, overrides: Partial<PartyTotals> = {}): PartyTotals {
  return {
    name,
    transferCount: 10,
    deliveredCount: 10,
    onTimeCount: 9,
    currencies: { EUR: { revenueCents: 200_000, costCents: 150_000 } },
    ...overrides,
  };
}

export function buildMonthlyTotals(
  month: string,
  overrides: Partial<MonthlyTotals> = {},
): MonthlyTotals {
  const { logisticsOrgId = buildMission().logisticsOrgId } = overrides;
  return {
    id: `${logisticsOrgId}_${month}`,
    logisticsOrgId,
    month,
    clients: { 'client-org': buildPartyTotals('Belvoie Rental') },
    drivers: { 'driver-1': buildPartyTotals('Tomas Verbeke') },
    ...overrides,
  };
}
