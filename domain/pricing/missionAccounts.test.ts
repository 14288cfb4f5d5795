import {
  buildExpense,
  buildMission,
  buildMissionPrice,
  buildPhoto,
  buildStop,
} from '@/test/support/builders';
import {
  buildClientCharge,
  buildExpenseReview,
  buildMissionAccounts,
  buildRates,
} from '@/test/support/pricingBuilders';
import { MINUTE_MS } from '../common';
import { createTransferCharge } from './clientCharge';
import { addWaitingAmounts, settleAccounts, type MissionAccounts } from './missionAccounts';

function settle(overrides: Partial<MissionAccounts> = {}) {
  return settleAccounts(buildMissionAccounts(overrides));
}

describe('the price', () => {
  const openMission = buildMission({ status: 'requested' });
  const charge = createTransferCharge(openMission, buildRates());
  const movedMission = { ...openMission, drop: buildStop({ lat: 43.3, lng: 5.4 }) };

  it('is billable from the end of a completed mission', () => {
    const { mission, charges } = settle();

    expect(charges).toMatchObject([{ billableAt: mission.endedAt }]);
  });

  it('is not billable for a cancelled mission', () => {
    const mission = buildMission({ status: 'cancelled', endedAt: 1 });

    expect(settle({ mission }).charges).toMatchObject([{ billableAt: null }]);
  });

  it('is not billable if it is 0', () => {
    const charges = [buildClientCharge({ amountCents: 0 })];

    expect(settle({ charges }).charges).toMatchObject([{ billableAt: null }]);
  });

  it('follows a changed route at the stored rates', () => {
    const { charges } = settle({ mission: movedMission, charges: [charge] });

    expect(charges).toEqual([createTransferCharge(movedMission, buildRates())]);
  });

  it('records that a changed route replaced a dispatcher’s price', () => {
    const correction = { originalAmountCents: charge.amountCents, reason: 'Discount' };
    const charges = [{ ...charge, amountCents: 9000, correction }];

    expect(settle({ mission: movedMission, charges }).charges).toMatchObject([
      { correction: { originalAmountCents: 9000, reason: 'The route changed.' } },
    ]);
  });
});

describe('an expense', () => {
  const receipts = [buildPhoto({ id: 'receipt-1', angle: 'receipt', uploadState: 'uploaded' })];
  const rebillingCharge = buildClientCharge({
    rates: buildRates({ isRebillingExpenses: true }),
    billableAt: 1,
  });

  function listRebilledCents(overrides: Partial<MissionAccounts>): number[] {
    const defaults = { charges: [rebillingCharge], expenses: [buildExpense()], receipts };
    const { charges } = settle({ ...defaults, ...overrides });
    return charges.filter(({ kind }) => kind === 'expense').map(({ amountCents }) => amountCents);
  }

  it('awaits a review once its mission has ended', () => {
    expect(settle({ expenses: [buildExpense()] }).reviews).toMatchObject([{ decision: 'pending' }]);
  });

  it('awaits no review while its mission is open', () => {
    const mission = buildMission({ status: 'in_transit' });

    expect(settle({ mission, expenses: [buildExpense()] }).reviews).toEqual([]);
  });

  it('awaits no review if it was invoiced before reviews existed', () => {
    expect(settle({ expenses: [buildExpense({ invoiceId: 'invoice-1' })] }).reviews).toEqual([]);
  });

  it('is rebilled at cost without a review if the rates say so', () => {
    expect(listRebilledCents({})).toEqual([2000]);
  });

  it('is not rebilled by default', () => {
    expect(listRebilledCents({ charges: [buildClientCharge()] })).toEqual([]);
  });

  it('is never converted from another currency', () => {
    expect(listRebilledCents({ expenses: [buildExpense({ currency: 'CHF' })] })).toEqual([]);
  });

  it('is not rebilled without its receipt', () => {
    expect(listRebilledCents({ receipts: [] })).toEqual([]);
  });

  it('is not rebilled after a dispatcher approved it without rebilling', () => {
    const reviews = [buildExpenseReview({ decision: 'approved' })];

    expect(listRebilledCents({ reviews })).toEqual([]);
  });
});

describe('waiting', () => {
  const accounts = buildMissionAccounts({
    charges: [buildClientCharge({ rates: buildRates() })],
    fees: [buildMissionPrice({ waitingRate: { waitingPerHourCents: 2400, graceMinutes: 30 } })],
  });

  function addWaiting(driverId: string, minutes: number) {
    const periods = [{ driverId, durationMs: minutes * MINUTE_MS }];
    const { charges, fees } = addWaitingAmounts(accounts, periods);
    return { chargeCents: charges[1]?.amountCents, payCents: fees[1]?.priceCents };
  }

  it('is charged and paid, each at its own rate and grace period', () => {
    expect(addWaiting('driver-1', 45)).toEqual({ chargeCents: 1800, payCents: 600 });
  });

  it('adds nothing within the grace period', () => {
    expect(addWaiting('driver-1', 15)).toEqual({});
  });

  it('by a replaced driver is not paid to the last driver', () => {
    expect(addWaiting('driver-2', 45)).toEqual({ chargeCents: 1800 });
  });
});
