import type { Expense } from '../expenses/expense';
import { getPayableExpenseCents, type ExpenseReview } from '../expenses/expenseReview';
import type { Photo } from '../inspections/photo';
import { getRouteName, type Mission } from '../missions/mission';
import type { MissionPrice } from '../missions/missionPrice';
import type { ClientCharge } from '../pricing/clientCharge';
import { getPlateLabel } from '../vehicles/vehicle';
import {
  compareLines,
  countFittingLines,
  type ExpenseLine,
  type FeeLine,
  type MissionLine,
} from './invoiceLine';
import { createCalendarDateFormat, isDateInPeriod, type InvoicePeriod } from './invoicePeriod';

/** An amount that a driver is owed or that a client owes, with the line that bills it. */
export interface BillableItem {
  line: MissionLine;
  /** The id of the driver or of the client organization. */
  counterpartyId: string;
  currency: string;
  /** The day on which the amount became payable, in the logistics organization's time zone. */
  payableDate: string;
  /** An expense without a receipt is invoiced only if a dispatcher allows it. */
  needsApproval: boolean;
  mission: Mission;
  /** The documents that `line` was made from, to detect a change before it is invoiced. */
  source: MissionPrice | Expense | ClientCharge;
  review?: ExpenseReview;
}

/** The items of one draft. */
export interface DraftPlan {
  counterpartyId: string;
  currency: string;
  items: BillableItem[];
}

type DocumentsById<Document> = ReadonlyMap<string, Document>;

interface DriverRecords {
  prices: readonly MissionPrice[];
  expenses: readonly Expense[];
  missions: DocumentsById<Mission>;
  reviews: DocumentsById<ExpenseReview>;
  receipts: DocumentsById<Photo>;
}

interface ClientRecords {
  charges: readonly ClientCharge[];
  missions: DocumentsById<Mission>;
  expenses: DocumentsById<Expense>;
  receipts: DocumentsById<Photo>;
}

export function hasReceiptArrived(receipt: Photo | undefined): boolean {
  return receipt?.uploadState === 'uploaded';
}

function getMissionFields(mission: Mission) {
  return {
    missionId: mission.id,
    missionReference: mission.reference,
    clientReference: mission.clientReference,
    routeName: getRouteName(mission),
    plate: getPlateLabel(mission.vehicle),
  };
}

function getFeeFields(
  source: MissionPrice | ClientCharge,
  feeKind: FeeLine['feeKind'],
  mission: Mission,
) {
  return {
    ...getMissionFields(mission),
    kind: 'fee',
    sourceId: source.id,
    feeKind,
    outcome: mission.closure?.outcome ?? null,
    waitingMinutes: source.waitingMinutes,
    correction: source.correction,
  } satisfies Partial<FeeLine>;
}

function getExpenseFields(expense: Expense, mission: Mission, receipts: DocumentsById<Photo>) {
  return {
    ...getMissionFields(mission),
    kind: 'expense',
    date: expense.spentAt,
    category: expense.category,
    receiptPhotoId: expense.receiptPhotoId,
    isReceiptMissing: !hasReceiptArrived(receipts.get(expense.receiptPhotoId)),
  } satisfies Partial<ExpenseLine>;
}

function sortItems(items: BillableItem[]): BillableItem[] {
  return items.sort((first, second) => compareLines(first.line, second.line));
}

/** A transfer's fee is payable once its mission is completed or closed, but not if it is cancelled. */
function getPayableAt(price: MissionPrice, mission: Mission): number | null {
  if (price.kind !== 'transfer') return price.payableAt;
  return mission.status === 'completed' || mission.status === 'closed' ? mission.endedAt : null;
}

/** Returns the payable fees, and the expenses of ended missions that were not rejected. */
export function getDriverItems(records: DriverRecords, timeZone: string): BillableItem[] {
  const dateFormat = createCalendarDateFormat(timeZone);

  const feeItems = records.prices.flatMap((price): BillableItem[] => {
    const mission = records.missions.get(price.missionId);
    const payableAt = mission ? getPayableAt(price, mission) : null;
    if (!mission || payableAt === null) return [];

    const date = dateFormat.format(payableAt);
    const line = {
      ...getFeeFields(price, price.kind, mission),
      date,
      amountCents: price.priceCents,
    };
    const { driverId: counterpartyId, currency } = price;
    return [
      {
        line,
        counterpartyId,
        currency,
        payableDate: date,
        needsApproval: false,
        mission,
        source: price,
      },
    ];
  });

  const expenseItems = records.expenses.flatMap((expense): BillableItem[] => {
    const mission = records.missions.get(expense.missionId);
    const review = records.reviews.get(expense.id);
    if (!mission?.endedAt || review?.decision === 'rejected') return [];

    const fields = getExpenseFields(expense, mission, records.receipts);
    const payableCents = getPayableExpenseCents(expense, review, !fields.isReceiptMissing);
    const line: ExpenseLine = {
      ...fields,
      sourceId: expense.id,
      amountCents: payableCents ?? expense.amountCents,
      correction:
        review?.decision === 'adjusted'
          ? { originalAmountCents: expense.amountCents, reason: review.reason ?? '' }
          : null,
    };
    return [
      {
        line,
        counterpartyId: expense.ownerId,
        currency: expense.currency,
        payableDate: dateFormat.format(mission.endedAt),
        needsApproval: payableCents === null,
        mission,
        source: expense,
        review,
      },
    ];
  });

  return sortItems([...feeItems, ...expenseItems]);
}

export function getClientItems(records: ClientRecords, timeZone: string): BillableItem[] {
  const dateFormat = createCalendarDateFormat(timeZone);

  function getLine(charge: ClientCharge, mission: Mission, date: string): MissionLine | undefined {
    const { id, kind, amountCents, expenseId } = charge;
    if (kind !== 'expense') return { ...getFeeFields(charge, kind, mission), date, amountCents };

    const expense = records.expenses.get(expenseId ?? '');
    const fields = expense && getExpenseFields(expense, mission, records.receipts);
    return fields && { ...fields, sourceId: id, amountCents, correction: null };
  }

  const items = records.charges.flatMap((charge): BillableItem[] => {
    const mission = records.missions.get(charge.missionId);
    if (!mission || charge.billableAt === null) return [];

    const payableDate = dateFormat.format(charge.billableAt);
    const line = getLine(charge, mission, payableDate);
    if (!line) return [];
    const { clientOrgId: counterpartyId, currency } = charge;
    return [
      {
        line,
        counterpartyId,
        currency,
        payableDate,
        needsApproval: false,
        mission,
        source: charge,
      },
    ];
  });
  return sortItems(items);
}

/** `payableDate` counts too, or a toll of 31 January on a trip that ends in February is missed. */
export function isItemInPeriod(item: BillableItem, period: InvoicePeriod): boolean {
  return isDateInPeriod(item.line.date, period) || isDateInPeriod(item.payableDate, period);
}

/** Plans a draft for each counterparty and currency. Items that do not fit start another draft. */
export function planDrafts(items: readonly BillableItem[]): DraftPlan[] {
  const groups = new Map<string, DraftPlan>();
  for (const item of items) {
    const { counterpartyId, currency } = item;
    const key = `${counterpartyId}/${currency}`;
    const group = groups.get(key) ?? { counterpartyId, currency, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(splitPlan);
}

function splitPlan(plan: DraftPlan): DraftPlan[] {
  const { items } = plan;
  const itemCount = countFittingLines(items.map((item) => item.line));
  if (itemCount === items.length) return [plan];
  return [
    { ...plan, items: items.slice(0, itemCount) },
    ...splitPlan({ ...plan, items: items.slice(itemCount) }),
  ];
}
