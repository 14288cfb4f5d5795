import { buildExpense, buildMission, buildMissionPrice } from '@/test/support/builders';
import {
  buildExpenseReview,
  buildMissionAccounts,
  buildPartyTotals,
} from '@/test/support/pricingBuilders';
import { createMissionRecord } from './ledger';
import { settleAccounts, type MissionAccounts } from './missionAccounts';
import { hasMargin, sumLedgerRecords } from './monthlyTotals';

function buildRecord(overrides: Partial<MissionAccounts> = {}, timeZone = 'Europe/Paris') {
  return createMissionRecord(settleAccounts(buildMissionAccounts(overrides)), timeZone)!;
}

test('a transfer counts for its client and for its driver', () => {
  const totals = {
    transferCount: 1,
    currencies: { EUR: { revenueCents: 20_000, costCents: 15_000 } },
  };

  expect(sumLedgerRecords([buildRecord()])).toMatchObject([
    { month: '2027-01', clients: { 'client-org': totals }, drivers: { 'driver-1': totals } },
  ]);
});

test('the month is that of the mission’s end in the company’s time zone', () => {
  const mission = buildMission({ status: 'completed', endedAt: Date.parse('2027-01-31T23:30Z') });

  expect(sumLedgerRecords([buildRecord({ mission })])).toMatchObject([{ month: '2027-02' }]);
});

test('an expense in another currency has its own total', () => {
  const expenses = [buildExpense({ currency: 'PLN' })];
  const reviews = [buildExpenseReview({ decision: 'approved', currency: 'PLN' })];

  const [totals] = sumLedgerRecords([buildRecord({ expenses, reviews })]);

  expect(totals?.clients['client-org']?.currencies).toEqual({
    EUR: { revenueCents: 20_000, costCents: 15_000 },
    PLN: { revenueCents: 0, costCents: 2000 },
  });
});

test('the pay for an ended assignment counts for the replaced driver', () => {
  const endedFee = buildMissionPrice({
    id: 'ended',
    kind: 'ended_assignment',
    driverId: 'driver-2',
    priceCents: 4000,
  });

  const [totals] = sumLedgerRecords([buildRecord({ fees: [buildMissionPrice(), endedFee] })]);

  expect(totals?.drivers['driver-2']).toMatchObject({
    transferCount: 0,
    currencies: { EUR: { revenueCents: 0, costCents: 4000 } },
  });
});

test('a replaced record leaves only the difference', () => {
  const correctedRecord = buildRecord({ fees: [buildMissionPrice({ priceCents: 16_000 })] });

  const [difference] = sumLedgerRecords([correctedRecord], [buildRecord()]);

  expect(difference?.clients['client-org']).toMatchObject({
    transferCount: 0,
    currencies: { EUR: { revenueCents: 0, costCents: 1000 } },
  });
});

describe('hasMargin', () => {
  it.each(['EUR', 'GBP'])('is false in %s for a revenue in GBP and a cost in EUR', (currency) => {
    const currencies = {
      EUR: { revenueCents: 0, costCents: 15_000 },
      GBP: { revenueCents: 20_000, costCents: 0 },
    };

    expect(hasMargin(buildPartyTotals('Rentago', { currencies }), currency)).toBe(false);
  });

  it('is true in spite of a toll in another currency', () => {
    const currencies = {
      EUR: { revenueCents: 20_000, costCents: 15_000 },
      CHF: { revenueCents: 0, costCents: 4000 },
    };

    expect(hasMargin(buildPartyTotals('Rentago', { currencies }), 'EUR')).toBe(true);
  });
});
