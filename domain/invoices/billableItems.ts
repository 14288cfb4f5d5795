import type { Expense } from '../expenses/expense';
import { getRouteName, type Mission } from '../missions/mission';
import type { MissionPrice } from '../missions/missionPrice';
import { getPlateLabel } from '../vehicles/vehicle';
import { compareLines, MAX_INVOICE_LINE_COUNT, type InvoiceLine } from './invoiceLine';
import { isDateInPeriod, type InvoicePeriod } from './invoicePeriod';

interface EndedMission {
  mission: Mission;
  /** In the logistics organization's time zone. */
  missionEndDate: string;
}

/** A fee or an expense that a driver is owed, with the line that bills it. */
export interface BillableItem extends EndedMission {
  source: MissionPrice | Expense;
  driverId: string;
  currency: string;
  line: InvoiceLine;
}

/** The items of one draft. */
export interface DraftPlan {
  driverId: string;
  currency: string;
  items: BillableItem[];
}

interface BillingRecords {
  missions: readonly Mission[];
  prices: readonly MissionPrice[];
  expenses: readonly Expense[];
}

function getMissionFields(mission: Mission) {
  return {
    missionId: mission.id,
    missionReference: mission.reference,
    routeName: getRouteName(mission),
    plate: getPlateLabel(mission.vehicle),
  };
}

function toFeeItem(price: MissionPrice, endedMission: EndedMission): BillableItem {
  const line: InvoiceLine = {
    ...getMissionFields(endedMission.mission),
    kind: 'fee',
    sourceId: price.id,
    date: endedMission.missionEndDate,
    amountCents: price.priceCents,
    correction: null,
  };
  return {
    ...endedMission,
    source: price,
    driverId: price.driverId,
    currency: price.currency,
    line,
  };
}

function toExpenseItem(expense: Expense, endedMission: EndedMission): BillableItem {
  const line: InvoiceLine = {
    ...getMissionFields(endedMission.mission),
    kind: 'expense',
    sourceId: expense.id,
    date: expense.spentAt,
    amountCents: expense.amountCents,
    category: expense.category,
    receiptPhotoId: expense.receiptPhotoId,
  };
  return {
    ...endedMission,
    source: expense,
    driverId: expense.ownerId,
    currency: expense.currency,
    line,
  };
}

function indexEndedMissions(missions: readonly Mission[], timeZone: string) {
  // The Swedish date format is `YYYY-MM-DD`.
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const endedMissions = new Map<string, EndedMission>();
  for (const mission of missions) {
    if (mission.endedAt === null) continue;
    endedMissions.set(mission.id, { mission, missionEndDate: dateFormat.format(mission.endedAt) });
  }
  return endedMissions;
}

/** A completed mission pays its fee and its expenses, and a cancelled one only its expenses. */
export function getBillableItems(records: BillingRecords, timeZone: string): BillableItem[] {
  const endedMissions = indexEndedMissions(records.missions, timeZone);
  const feeItems = records.prices.flatMap((price) => {
    const endedMission = endedMissions.get(price.id);
    return endedMission?.mission.status === 'completed' ? [toFeeItem(price, endedMission)] : [];
  });
  const expenseItems = records.expenses.flatMap((expense) => {
    const endedMission = endedMissions.get(expense.missionId);
    return endedMission ? [toExpenseItem(expense, endedMission)] : [];
  });
  return [...feeItems, ...expenseItems].sort((first, second) =>
    compareLines(first.line, second.line),
  );
}

/** The mission's end counts too, or a toll of 31 January on a trip that ends in February is missed. */
export function isItemInPeriod(item: BillableItem, period: InvoicePeriod): boolean {
  return isDateInPeriod(item.line.date, period) || isDateInPeriod(item.missionEndDate, period);
}

/** Plans a draft for each driver and currency. Items beyond the line limit start another draft. */
export function planDrafts(items: readonly BillableItem[]): DraftPlan[] {
  const plans: DraftPlan[] = [];
  const latestPlans = new Map<string, DraftPlan>();
  for (const item of items) {
    const { driverId, currency } = item;
    const key = `${driverId}/${currency}`;
    let plan = latestPlans.get(key);
    if (!plan || plan.items.length === MAX_INVOICE_LINE_COUNT) {
      plan = { driverId, currency, items: [] };
      latestPlans.set(key, plan);
      plans.push(plan);
    }
    plan.items.push(item);
  }
  return plans;
}
