import type { z } from 'zod';
import { AppError } from '../errors';
import { getExpenseChargeId, getCorrection, setTransferPrice } from './clientCharge';
import {
  createExpenseCharge,
  createPendingReview,
  createWaitingCharge,
  createWaitingFee,
  findById,
  isMissionBillable,
  replaceById,
  type MissionAccounts,
} from './missionAccounts';
import type { pricingCallables } from './pricingCallables';
import { getWaitingId } from './waiting';

// A dispatcher's changes to a mission's amounts. Each states the amounts that its sender saw.

type Command<Name extends keyof typeof pricingCallables> = z.output<
  (typeof pricingCallables)[Name]['input']
>;

interface AmountChange {
  name: string;
  storedCents: number | null;
  expectedCents: number | null;
  nextCents: number | null;
  invoiceId: string | null | undefined;
}

/** A replay passes, because its `nextCents` is already stored. */
function assertAmountCanChange(change: AmountChange): void {
  const { name, storedCents, expectedCents, nextCents, invoiceId } = change;
  if (storedCents === nextCents) return;
  if (storedCents !== expectedCents) {
    throw new AppError('amount_changed', `The ${name} is ${storedCents}, not ${expectedCents}.`);
  }
  if (invoiceId) throw new AppError('amount_invoiced', `The ${name} is on invoice ${invoiceId}.`);
}

export function applyPriceOverride(
  accounts: MissionAccounts,
  { amountCents, expectedAmountCents, reason }: Command<'overridePrice'>,
): MissionAccounts {
  const { mission, charges } = accounts;
  if (mission.status === 'cancelled') {
    throw new AppError('mission_cancelled', `Mission ${mission.id} is cancelled.`);
  }
  const charge = findById(charges, mission.id);
  assertAmountCanChange({
    name: 'price',
    storedCents: charge?.amountCents ?? null,
    expectedCents: expectedAmountCents,
    nextCents: amountCents,
    invoiceId: charge?.invoiceId,
  });
  if (charge?.invoiceId) return accounts;
  const nextCharge = setTransferPrice(mission, charge, { amountCents, reason });
  return { ...accounts, charges: replaceById(charges, mission.id, nextCharge) };
}

type WaitingCommand = Command<'correctWaiting'>;

function correctWaitingCharge(accounts: MissionAccounts, command: WaitingCommand) {
  const { chargeCents: amountCents, reason } = command;
  const id = getWaitingId(accounts.mission.id);
  const charge =
    findById(accounts.charges, id) ??
    createWaitingCharge(accounts, { amountCents: 0, waitingMinutes: null });
  if ([charge.amountCents, command.expectedChargeCents].includes(amountCents)) {
    return accounts.charges;
  }
  assertAmountCanChange({
    name: 'waiting charge',
    storedCents: charge.amountCents,
    expectedCents: command.expectedChargeCents,
    nextCents: amountCents,
    invoiceId: charge.invoiceId,
  });
  const correction = getCorrection(charge, amountCents, reason);
  const nextCharge = amountCents > 0 ? { ...charge, amountCents, correction } : null;
  return replaceById(accounts.charges, id, nextCharge);
}

function correctWaitingFee({ mission, fees }: MissionAccounts, command: WaitingCommand) {
  const { payCents: priceCents, reason } = command;
  const id = getWaitingId(mission.id);
  const storedFee = findById(fees, id);
  if ([storedFee?.priceCents ?? 0, command.expectedPayCents].includes(priceCents)) return fees;

  const transferFee = findById(fees, mission.id);
  if (!transferFee) throw new AppError('not_found', `Mission ${mission.id} has no fee.`);
  const fee =
    storedFee ?? createWaitingFee(mission, transferFee, { amountCents: 0, waitingMinutes: null });
  assertAmountCanChange({
    name: 'waiting pay',
    storedCents: fee.priceCents,
    expectedCents: command.expectedPayCents,
    nextCents: priceCents,
    invoiceId: fee.invoiceId,
  });
  const correction = getCorrection({ ...fee, amountCents: fee.priceCents }, priceCents, reason);
  return replaceById(fees, id, priceCents > 0 ? { ...fee, priceCents, correction } : null);
}

/** Changes only an amount that the sender edited. An amount of 0 removes its invoice line. */
export function applyWaitingCorrection(
  accounts: MissionAccounts,
  command: WaitingCommand,
): MissionAccounts {
  if (!isMissionBillable(accounts.mission)) {
    throw new AppError('mission_not_ended', `Mission ${command.missionId} is not billable.`);
  }
  return {
    ...accounts,
    charges: correctWaitingCharge(accounts, command),
    fees: correctWaitingFee(accounts, command),
  };
}

/** An `approvedAmountCents` of 0 rejects the expense, and any but the claimed amount adjusts it. */
export function applyExpenseReview(
  accounts: MissionAccounts,
  command: Command<'reviewExpense'>,
): MissionAccounts {
  const { mission, charges, reviews } = accounts;
  const { expenseId, approvedAmountCents } = command;
  const rebilledCents = approvedAmountCents === 0 ? null : command.rebilledCents;
  const expense = findById(accounts.expenses, expenseId);
  if (!expense) throw new AppError('not_found', `Expense ${expenseId} does not exist.`);
  if (mission.endedAt === null) {
    throw new AppError('mission_not_ended', `Mission ${mission.id} is still open.`);
  }

  const review = findById(reviews, expenseId) ?? createPendingReview(mission, expense);
  assertAmountCanChange({
    name: 'approved amount',
    storedCents: review.approvedAmountCents,
    expectedCents: command.expectedAmountCents,
    nextCents: approvedAmountCents,
    invoiceId: expense.invoiceId,
  });
  const chargeId = getExpenseChargeId(expenseId);
  const charge = findById(charges, chargeId);
  assertAmountCanChange({
    name: 'rebilled amount',
    storedCents: charge?.amountCents ?? null,
    expectedCents: command.expectedRebilledCents,
    nextCents: rebilledCents,
    invoiceId: charge?.invoiceId,
  });

  const isAsClaimed = approvedAmountCents === expense.amountCents;
  if (!isAsClaimed && !command.reason) {
    throw new AppError('reason_required', 'A changed amount needs a reason.', { field: 'reason' });
  }
  const changedDecision = approvedAmountCents === 0 ? 'rejected' : 'adjusted';
  const nextReview = {
    ...review,
    decision: isAsClaimed ? 'approved' : changedDecision,
    approvedAmountCents,
    reason: isAsClaimed ? null : command.reason,
  } as const;
  const nextCharge =
    rebilledCents === null ? null : createExpenseCharge(accounts, expenseId, rebilledCents);
  const isChargeUnchanged = rebilledCents === (charge?.amountCents ?? null);
  return {
    ...accounts,
    reviews: replaceById(reviews, expenseId, nextReview),
    charges: isChargeUnchanged ? charges : replaceById(charges, chargeId, nextCharge),
  };
}
