import type { Expense } from '../expenses/expense';
import { getPayableExpenseCents, isDecided, type ExpenseReview } from '../expenses/expenseReview';
import type { Photo } from '../inspections/photo';
import { hasReceiptArrived } from '../invoices/billableItems';
import type { Mission } from '../missions/mission';
import type { MissionPrice } from '../missions/missionPrice';
import { hasStatus } from '../missions/missionStatus';
import { createCharge, getExpenseChargeId, type ClientCharge } from './clientCharge';
import { getPricedDistanceKm, getQuote } from './quote';
import { getWaitingId, getWaitingTotal, type WaitingPeriod } from './waiting';

/** A mission with every document that holds one of its amounts. */
export interface MissionAccounts {
  mission: Mission;
  charges: ClientCharge[];
  fees: MissionPrice[];
  expenses: Expense[];
  reviews: ExpenseReview[];
  receipts: Photo[];
}

/** A cancelled mission has neither a price nor a fee to pay. */
export function isMissionBillable(mission: Mission): boolean {
  return hasStatus(mission, ['completed', 'closed']);
}

export function findById<Document extends { id: string }>(
  documents: readonly Document[],
  id: string,
): Document | undefined {
  return documents.find((document) => document.id === id);
}

/** Returns `documents` with `document` in place of the one under `id`. `null` removes that one. */
export function replaceById<Document extends { id: string }>(
  documents: readonly Document[],
  id: string,
  document: Document | null,
): Document[] {
  const otherDocuments = documents.filter((other) => other.id !== id);
  return document ? [...otherDocuments, document] : otherDocuments;
}

/** Returns what the driver is owed for `expense`. An invoice line can allow a missing receipt. */
export function getExpenseCostCents(
  { reviews, receipts }: MissionAccounts,
  expense: Expense,
): number {
  const receipt = findById(receipts, expense.receiptPhotoId);
  const isAllowed = hasReceiptArrived(receipt) || expense.invoiceId !== null;
  return getPayableExpenseCents(expense, findById(reviews, expense.id), isAllowed) ?? 0;
}

/** The currency in which the client is billed for this mission. */
export function getBillingCurrency({
  mission,
  charges,
}: Pick<MissionAccounts, 'mission' | 'charges'>): string {
  return findById(charges, mission.id)?.currency ?? mission.currency;
}

export function createWaitingCharge(
  accounts: MissionAccounts,
  amount: Pick<ClientCharge, 'amountCents' | 'waitingMinutes'>,
): ClientCharge {
  const id = getWaitingId(accounts.mission.id);
  const currency = getBillingCurrency(accounts);
  return createCharge(accounts.mission, { id, kind: 'waiting', currency, ...amount });
}

/** The waiting pay goes to the driver of `fee`, the mission's own fee. */
export function createWaitingFee(
  mission: Mission,
  fee: MissionPrice,
  { amountCents, waitingMinutes }: Pick<ClientCharge, 'amountCents' | 'waitingMinutes'>,
): MissionPrice {
  return {
    ...fee,
    id: getWaitingId(mission.id),
    kind: 'waiting',
    priceCents: amountCents,
    waitingMinutes,
    payableAt: mission.endedAt,
    feeChanges: [],
    correction: null,
    invoiceId: null,
  };
}

export function createExpenseCharge(
  accounts: MissionAccounts,
  expenseId: string,
  amountCents: number,
): ClientCharge {
  const id = getExpenseChargeId(expenseId);
  const currency = getBillingCurrency(accounts);
  return createCharge(accounts.mission, { id, kind: 'expense', expenseId, amountCents, currency });
}

/** The client pays for every driver's waiting, and the last driver is paid for their own. */
export function addWaitingAmounts(
  accounts: MissionAccounts,
  periods: readonly WaitingPeriod[],
): MissionAccounts {
  const { mission } = accounts;
  const [charges, fees] = [[...accounts.charges], [...accounts.fees]];
  const waitingId = getWaitingId(mission.id);

  const clientRates = findById(charges, mission.id)?.rates;
  if (clientRates && !findById(charges, waitingId)) {
    const total = getWaitingTotal(periods, clientRates);
    if (total.amountCents > 0) charges.push(createWaitingCharge(accounts, total));
  }
  const fee = findById(fees, mission.id);
  if (fee?.waitingRate && !findById(fees, waitingId)) {
    const ownPeriods = periods.filter(({ driverId }) => driverId === fee.driverId);
    const total = getWaitingTotal(ownPeriods, fee.waitingRate);
    if (total.amountCents > 0) fees.push(createWaitingFee(mission, fee, total));
  }
  return { ...accounts, charges, fees };
}

/** Uses the rates stored with `charge`. A dispatcher's price was for the previous route. */
function repriceChangedRoute(mission: Mission, charge: ClientCharge): ClientCharge {
  const { rates, billableAt } = charge;
  if (!rates || billableAt !== null || charge.distanceKm === getPricedDistanceKm(mission)) {
    return charge;
  }
  const { priceCents: amountCents, distanceKm } = getQuote(rates, mission);
  const correction = charge.correction && {
    originalAmountCents: charge.amountCents,
    reason: 'The route changed.',
  };
  return { ...charge, amountCents, distanceKm, correction };
}

/** Every expense of an ended mission awaits a decision, unless it was invoiced before that. */
function settleReviews({ mission, expenses, reviews }: MissionAccounts): ExpenseReview[] {
  return expenses.flatMap((expense): ExpenseReview | [] => {
    const review = findById(reviews, expense.id);
    if (isDecided(review)) return review;
    if (mission.endedAt === null || (expense.invoiceId !== null && !review)) return [];
    return createPendingReview(mission, expense);
  });
}

export function createPendingReview(mission: Mission, expense: Expense): ExpenseReview {
  return {
    id: expense.id,
    missionId: mission.id,
    logisticsOrgId: mission.logisticsOrgId,
    driverId: expense.ownerId,
    decision: 'pending',
    approvedAmountCents: expense.amountCents,
    currency: expense.currency,
    reason: null,
    createdAt: mission.endedAt ?? mission.updatedAt,
  };
}

/** An undecided expense is rebilled at cost if the rates say so. No currency is ever converted. */
function listDefaultExpenseCharges(accounts: MissionAccounts): ClientCharge[] {
  const { mission, charges, expenses, reviews } = accounts;
  const rates = findById(charges, mission.id)?.rates;
  if (!rates?.isRebillingExpenses || !isMissionBillable(mission)) return [];

  return expenses
    .filter((expense) => expense.currency === rates.currency)
    .filter(({ id }) => !isDecided(findById(reviews, id)))
    .filter(({ id }) => !findById(charges, getExpenseChargeId(id)))
    .map((expense) =>
      createExpenseCharge(accounts, expense.id, getExpenseCostCents(accounts, expense)),
    )
    .filter((charge) => charge.amountCents > 0);
}

function settleCharge(mission: Mission, storedCharge: ClientCharge): ClientCharge {
  if (storedCharge.invoiceId !== null) return storedCharge;
  const charge = repriceChangedRoute(mission, storedCharge);
  const isDue = charge.amountCents > 0 && (charge.kind === 'expense' || isMissionBillable(mission));
  return { ...charge, billableAt: isDue ? mission.endedAt : null };
}

/**
 * Derives what follows from the mission's route, status and expenses. It is idempotent, and leaves
 * every invoiced amount as it is.
 */
export function settleAccounts(accounts: MissionAccounts): MissionAccounts {
  const { mission, expenses } = accounts;
  const charges = [...accounts.charges, ...listDefaultExpenseCharges(accounts)]
    .filter(({ expenseId, invoiceId }) => !expenseId || invoiceId || findById(expenses, expenseId))
    .map((charge) => settleCharge(mission, charge));
  return { ...accounts, charges, reviews: settleReviews(accounts) };
}
