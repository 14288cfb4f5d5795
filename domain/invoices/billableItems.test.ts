import {
  buildExpense,
  buildMission,
  buildMissionPrice,
  buildPhoto,
} from '../../test/support/builders';
import { buildClientCharge, buildExpenseReview } from '../../test/support/pricingBuilders';
import type { Expense } from '../expenses/expense';
import type { ExpenseReview } from '../expenses/expenseReview';
import type { Photo } from '../inspections/photo';
import type { Mission } from '../missions/mission';
import type { MissionPrice } from '../missions/missionPrice';
import type { ClientCharge } from '../pricing/clientCharge';
import { getClientItems, getDriverItems, isItemInPeriod, planDrafts } from './billableItems';
import { getLineTitle, MAX_INVOICE_LINE_COUNT } from './invoiceLine';

const ENDED_AT = Date.parse('2027-01-12T15:00Z');
const RECEIPT = buildPhoto({ id: buildExpense().receiptPhotoId, uploadState: 'uploaded' });
const WASTED_TRIP = {
  status: 'closed',
  closure: { outcome: 'wasted_trip', place: buildMission().pickup, reason: 'No car' },
} as const;

interface TestRecords {
  mission?: Partial<Mission>;
  prices?: MissionPrice[];
  expenses?: Expense[];
  reviews?: ExpenseReview[];
  receipts?: Photo[];
  timeZone?: string;
}

function indexById<Document extends { id: string }>(documents: Document[]) {
  return new Map(documents.map((document) => [document.id, document]));
}

function indexMission(overrides?: Partial<Mission>) {
  return indexById([buildMission({ status: 'completed', endedAt: ENDED_AT, ...overrides })]);
}

function getItems(records: TestRecords) {
  const {
    prices = [buildMissionPrice()],
    expenses = [],
    reviews = [],
    receipts = [RECEIPT],
  } = records;
  const missions = indexMission(records.mission);
  return getDriverItems(
    { missions, prices, expenses, reviews: indexById(reviews), receipts: indexById(receipts) },
    records.timeZone ?? 'Europe/Brussels',
  );
}

function getExpenseItems(records: TestRecords) {
  return getItems({ prices: [], expenses: [buildExpense()], ...records });
}

describe('getDriverItems', () => {
  it('bills the fee and the expenses of a completed mission', () => {
    expect(getItems({ expenses: [buildExpense()] })).toMatchObject([
      { line: { kind: 'fee', amountCents: 15_000 } },
      { line: { kind: 'expense', amountCents: 2000 } },
    ]);
  });

  it('bills only the expenses of a cancelled mission', () => {
    const items = getItems({ mission: { status: 'cancelled' }, expenses: [buildExpense()] });

    expect(items).toMatchObject([{ line: { kind: 'expense' } }]);
  });

  it('bills nothing of an open mission', () => {
    const mission = { status: 'delivered', endedAt: null } as const;

    expect(getItems({ mission, expenses: [buildExpense()] })).toEqual([]);
  });

  it('titles the fee of a closed mission with its outcome', () => {
    const [item] = getItems({ mission: WASTED_TRIP });

    expect(getLineTitle(item!.line)).toBe('Wasted trip');
  });

  it('bills the pay for an ended assignment while its mission is still open', () => {
    const price = buildMissionPrice({ kind: 'ended_assignment', payableAt: ENDED_AT });

    const items = getItems({ mission: { status: 'accepted', endedAt: null }, prices: [price] });

    expect(items).toMatchObject([{ line: { feeKind: 'ended_assignment', date: '2027-01-12' } }]);
  });

  it('titles waiting with its minutes', () => {
    const price = buildMissionPrice({ kind: 'waiting', payableAt: ENDED_AT, waitingMinutes: 45 });

    const [item] = getItems({ prices: [price] });

    expect(getLineTitle(item!.line)).toBe('Waiting, 45 min');
  });

  it('bills a replaced driver’s expense to that driver', () => {
    const items = getItems({ expenses: [buildExpense({ ownerId: 'driver-2' })] });

    expect(items.map((item) => item.counterpartyId)).toEqual(['driver-1', 'driver-2']);
  });

  it.each([
    ['America/Los_Angeles', '2027-01-31'],
    ['Europe/Brussels', '2027-02-01'],
  ])('dates a fee by the day in %s', (timeZone, expectedDate) => {
    const items = getItems({ mission: { endedAt: Date.parse('2027-01-31T23:30Z') }, timeZone });

    expect(items).toMatchObject([{ line: { date: expectedDate } }]);
  });

  it('bills an expense whose review is pending at its claimed amount', () => {
    expect(getExpenseItems({ reviews: [buildExpenseReview()] })).toMatchObject([
      { needsApproval: false, line: { amountCents: 2000 } },
    ]);
  });

  it('bills an adjusted expense at the approved amount, with the reason', () => {
    const review = buildExpenseReview({
      decision: 'adjusted',
      approvedAmountCents: 1500,
      reason: 'Snack',
    });

    expect(getExpenseItems({ reviews: [review] })).toMatchObject([
      { line: { amountCents: 1500, correction: { originalAmountCents: 2000, reason: 'Snack' } } },
    ]);
  });

  it('omits a rejected expense', () => {
    expect(getExpenseItems({ reviews: [buildExpenseReview({ decision: 'rejected' })] })).toEqual(
      [],
    );
  });

  it.each([
    ['is missing', []],
    ['is pending', [{ ...RECEIPT, uploadState: 'pending' as const }]],
    ['has failed', [{ ...RECEIPT, uploadState: 'failed' as const }]],
  ])('marks and holds an expense whose receipt %s', (_description, receipts) => {
    expect(getExpenseItems({ receipts })).toMatchObject([
      { needsApproval: true, line: { isReceiptMissing: true } },
    ]);
  });

  it('releases an approved expense without a receipt, and keeps its mark', () => {
    const reviews = [buildExpenseReview({ decision: 'approved' })];

    expect(getExpenseItems({ receipts: [], reviews })).toMatchObject([
      { needsApproval: false, line: { isReceiptMissing: true } },
    ]);
  });
});

describe('getClientItems', () => {
  function getChargeItems(charge: Partial<ClientCharge>, mission?: Partial<Mission>) {
    const records = {
      charges: [buildClientCharge({ billableAt: ENDED_AT, ...charge })],
      missions: indexMission(mission),
      expenses: indexById([buildExpense({ amountCents: 10_000, currency: 'PLN' })]),
      receipts: indexById([RECEIPT]),
    };
    return getClientItems(records, 'Europe/Brussels');
  }

  it('bills a transfer with its plate, route and order number', () => {
    expect(getChargeItems({}, { clientReference: 'PO-5512' })).toMatchObject([
      { line: { plate: 'GT-482-LM', routeName: 'Lille to Antwerp', clientReference: 'PO-5512' } },
    ]);
  });

  it('rebills an expense in another currency at the amount of its charge', () => {
    const charge = { kind: 'expense', expenseId: buildExpense().id, amountCents: 2350 } as const;

    expect(getChargeItems(charge)).toMatchObject([
      { currency: 'EUR', line: { kind: 'expense', amountCents: 2350, receiptPhotoId: RECEIPT.id } },
    ]);
  });

  it('titles the price of a closed transfer with its outcome', () => {
    const [item] = getChargeItems({}, WASTED_TRIP);

    expect(getLineTitle(item!.line)).toBe('Wasted trip');
  });

  it('titles waiting with its minutes', () => {
    const [item] = getChargeItems({ kind: 'waiting', waitingMinutes: 45 });

    expect(getLineTitle(item!.line)).toBe('Waiting, 45 min');
  });

  it('omits a charge that is not billable yet', () => {
    expect(getChargeItems({ billableAt: null })).toEqual([]);
  });
});

describe('isItemInPeriod', () => {
  it.each([
    ['2027-02-16', false],
    ['2027-02-17', true],
    ['2027-02-18', false],
  ])('for %s and a receipt of 17 February in Los Angeles returns %s', (date, expected) => {
    const [item] = getExpenseItems({
      mission: { endedAt: Date.parse('2027-02-20T12:00Z') },
      expenses: [buildExpense({ spentAt: '2027-02-17' })],
      timeZone: 'America/Los_Angeles',
    });

    expect(isItemInPeriod(item!, { periodStart: date, periodEnd: date })).toBe(expected);
  });

  it('includes an earlier expense whose mission ended in the period', () => {
    const [item] = getExpenseItems({
      mission: { endedAt: Date.parse('2027-02-01T12:00Z') },
      expenses: [buildExpense({ spentAt: '2027-01-31' })],
    });

    expect(isItemInPeriod(item!, { periodStart: '2027-02-01', periodEnd: '2027-02-28' })).toBe(
      true,
    );
  });
});

describe('planDrafts', () => {
  it('plans one draft for each driver and currency', () => {
    const expenses = [
      buildExpense({ currency: 'PLN' }),
      buildExpense({ ownerId: 'driver-2' }),
      buildExpense(),
    ];

    expect(planDrafts(getItems({ expenses }))).toMatchObject([
      { counterpartyId: 'driver-1', currency: 'EUR' },
      { counterpartyId: 'driver-1', currency: 'PLN' },
      { counterpartyId: 'driver-2', currency: 'EUR' },
    ]);
  });

  it('starts another draft after the line limit', () => {
    const expenses = Array.from({ length: MAX_INVOICE_LINE_COUNT }, () => buildExpense());

    const plans = planDrafts(getItems({ expenses }));

    expect(plans.map((plan) => plan.items.length)).toEqual([MAX_INVOICE_LINE_COUNT, 1]);
  });
});
