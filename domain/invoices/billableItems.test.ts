import { buildExpense, buildMission, buildMissionPrice } from '../../test/support/builders';
import type { Expense } from '../expenses/expense';
import type { Mission } from '../missions/mission';
import { getBillableItems, isItemInPeriod, planDrafts } from './billableItems';
import { MAX_INVOICE_LINE_COUNT } from './invoiceLine';

function getItems(mission: Partial<Mission>, expenses: Expense[], timeZone = 'Europe/Brussels') {
  const endedAt = Date.parse('2027-01-12T15:00Z');
  const missions = [buildMission({ status: 'completed', endedAt, ...mission })];
  return getBillableItems({ missions, prices: [buildMissionPrice()], expenses }, timeZone);
}

describe('getBillableItems', () => {
  it('bills the fee and the expenses of a completed mission', () => {
    expect(getItems({}, [buildExpense()])).toMatchObject([
      { line: { kind: 'fee', amountCents: 15_000 } },
      { line: { kind: 'expense', amountCents: 2000 } },
    ]);
  });

  it('bills only the expenses of a cancelled mission', () => {
    const items = getItems({ status: 'cancelled' }, [buildExpense()]);

    expect(items).toMatchObject([{ line: { kind: 'expense' } }]);
  });

  it('bills nothing of an open mission', () => {
    expect(getItems({ status: 'delivered', endedAt: null }, [buildExpense()])).toEqual([]);
  });

  it('bills a replaced driver’s expense to that driver', () => {
    const items = getItems({}, [buildExpense({ ownerId: 'driver-2' })]);

    expect(items.map((item) => item.driverId)).toEqual(['driver-1', 'driver-2']);
  });

  it.each([
    ['America/Los_Angeles', '2027-01-31'],
    ['Europe/Brussels', '2027-02-01'],
  ])('dates a fee by the day in %s', (timeZone, expectedDate) => {
    const items = getItems({ endedAt: Date.parse('2027-01-31T23:30Z') }, [], timeZone);

    expect(items).toMatchObject([{ line: { date: expectedDate } }]);
  });
});

describe('isItemInPeriod', () => {
  it.each([
    ['2027-02-16', false],
    ['2027-02-17', true],
    ['2027-02-18', false],
  ])('for %s and a receipt of 17 February in Los Angeles returns %s', (date, expected) => {
    const mission = { endedAt: Date.parse('2027-02-20T12:00Z') };
    const expense = buildExpense({ spentAt: '2027-02-17' });
    const [item] = getItems(mission, [expense], 'America/Los_Angeles');

    expect(isItemInPeriod(item!, { periodStart: date, periodEnd: date })).toBe(expected);
  });

  it('includes an earlier expense whose mission ended in the period', () => {
    const mission = { endedAt: Date.parse('2027-02-01T12:00Z') };
    const [item] = getItems(mission, [buildExpense({ spentAt: '2027-01-31' })]);

    expect(isItemInPeriod(item!, { periodStart: '2027-02-01', periodEnd: '2027-02-28' })).toBe(
      true,
    );
  });
});

describe('planDrafts', () => {
  it('plans one draft for each driver and currency', () => {
    const expenses = [buildExpense({ currency: 'PLN' }), buildExpense({ ownerId: 'driver-2' })];

    expect(planDrafts(getItems({}, [...expenses, buildExpense()]))).toMatchObject([
      { driverId: 'driver-1', currency: 'EUR' },
      { driverId: 'driver-1', currency: 'PLN' },
      { driverId: 'driver-2', currency: 'EUR' },
    ]);
  });

  it('starts another draft after the line limit', () => {
    const expenses = Array.from({ length: MAX_INVOICE_LINE_COUNT }, () => buildExpense());

    const plans = planDrafts(getItems({}, expenses));

    expect(plans.map((plan) => plan.items.length)).toEqual([MAX_INVOICE_LINE_COUNT, 1]);
  });
});
