import { buildExpense, buildMission } from '@/test/support/builders';
import {
  buildClientCharge,
  buildExpenseReview,
  buildMissionAccounts,
} from '@/test/support/pricingBuilders';
import { applyExpenseReview, applyPriceOverride, applyWaitingCorrection } from './accountChanges';

const missionId = 'mission-1';

describe('applyPriceOverride', () => {
  const command = { missionId, expectedAmountCents: 20_000, amountCents: 18_000, reason: 'Late' };

  it('stores the reason with the calculated amount', () => {
    expect(applyPriceOverride(buildMissionAccounts(), command).charges).toMatchObject([
      { amountCents: 18_000, correction: { originalAmountCents: 20_000, reason: 'Late' } },
    ]);
  });

  it('changes nothing when it is replayed', () => {
    const accounts = applyPriceOverride(buildMissionAccounts(), command);

    expect(applyPriceOverride(accounts, command)).toEqual(accounts);
  });

  it('sets a first price in the mission’s currency', () => {
    const accounts = buildMissionAccounts({ charges: [] });

    const { charges } = applyPriceOverride(accounts, { ...command, expectedAmountCents: null });

    expect(charges).toMatchObject([{ amountCents: 18_000, currency: 'EUR', correction: null }]);
  });

  it.each([
    ['amount_changed', { amountCents: 25_000 }],
    ['amount_invoiced', { invoiceId: 'invoice-1' }],
  ])('throws %s for a stored charge with %j', (code, fields) => {
    const accounts = buildMissionAccounts({ charges: [buildClientCharge(fields)] });

    expect(() => applyPriceOverride(accounts, command)).toThrow(code);
  });
});

describe('applyWaitingCorrection', () => {
  const command = {
    missionId,
    expectedChargeCents: 0,
    expectedPayCents: 0,
    chargeCents: 1800,
    payCents: 1200,
    reason: 'Gate closed',
  };
  const accounts = applyWaitingCorrection(buildMissionAccounts(), command);
  const nextCommand = { ...command, expectedChargeCents: 1800, expectedPayCents: 1200 };

  it('adds a charge and a payable fee', () => {
    expect([accounts.charges[1], accounts.fees[1]]).toMatchObject([
      { kind: 'waiting', amountCents: 1800 },
      { kind: 'waiting', priceCents: 1200, payableAt: accounts.mission.endedAt },
    ]);
  });

  it('removes an amount that is set to 0', () => {
    const { charges } = applyWaitingCorrection(accounts, { ...nextCommand, chargeCents: 0 });

    expect(charges).toMatchObject([{ kind: 'transfer' }]);
  });

  it('keeps a colleague’s change to the amount that the sender did not edit', () => {
    const staleCommand = { ...nextCommand, expectedPayCents: 0, payCents: 0, chargeCents: 900 };

    expect(applyWaitingCorrection(accounts, staleCommand).fees).toEqual(accounts.fees);
  });

  it('is refused while the mission is open', () => {
    const openAccounts = buildMissionAccounts({ mission: buildMission({ status: 'in_transit' }) });

    expect(() => applyWaitingCorrection(openAccounts, command)).toThrow('mission_not_ended');
  });
});

describe('applyExpenseReview', () => {
  const accounts = buildMissionAccounts({ expenses: [buildExpense()] });
  const command = {
    missionId,
    expenseId: 'expense-1',
    expectedAmountCents: 2000,
    expectedRebilledCents: null,
    approvedAmountCents: 2000,
    rebilledCents: null,
    reason: 'Snacks are not covered',
  };

  it.each([
    [2000, 'approved'],
    [1500, 'adjusted'],
    [0, 'rejected'],
  ])('an approved amount of %i is the decision %s', (approvedAmountCents, decision) => {
    const { reviews } = applyExpenseReview(accounts, { ...command, approvedAmountCents });

    expect(reviews).toMatchObject([{ decision, approvedAmountCents }]);
  });

  it('requires a reason for another amount than the claimed one', () => {
    const adjustment = { ...command, approvedAmountCents: 1500, reason: null };

    expect(() => applyExpenseReview(accounts, adjustment)).toThrow('reason_required');
  });

  it('rebills the given amount in the client’s currency', () => {
    const expenses = [buildExpense({ currency: 'CHF' })];

    const { charges } = applyExpenseReview(
      { ...accounts, expenses },
      { ...command, rebilledCents: 2150 },
    );

    expect(charges[1]).toMatchObject({ kind: 'expense', amountCents: 2150, currency: 'EUR' });
  });

  it('never rebills a rejected expense', () => {
    const rejection = { ...command, approvedAmountCents: 0, rebilledCents: 2000 };

    expect(applyExpenseReview(accounts, rejection).charges).toEqual(accounts.charges);
  });

  it('does not undo a rejection that the sender has not seen', () => {
    const reviews = [buildExpenseReview({ decision: 'rejected', approvedAmountCents: 0 })];

    expect(() => applyExpenseReview({ ...accounts, reviews }, command)).toThrow('amount_changed');
  });

  it('refuses to reject an invoiced expense', () => {
    const expenses = [buildExpense({ invoiceId: 'invoice-1' })];
    const rejection = { ...command, approvedAmountCents: 0 };

    expect(() => applyExpenseReview({ ...accounts, expenses }, rejection)).toThrow(
      'amount_invoiced',
    );
  });
});
