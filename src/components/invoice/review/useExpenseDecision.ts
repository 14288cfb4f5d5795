import { useState } from 'react';
import {
  createAmountTextSchema,
  findById,
  getBillingCurrency,
  getExpenseChargeId,
  isDecided,
  isMissionBillable,
  rebilledCentsSchema,
  toAmountText,
  type ClientCharge,
  type Expense,
  type ExpenseReview,
  type Mission,
} from '@/domain';
import { useCallable } from '@/src/hooks/data/useCallable';

export interface ReviewSubject {
  expense: Expense;
  mission: Mission;
  /** The mission's. */
  charges: ClientCharge[];
  review: ExpenseReview | undefined;
}

/** Returns the invoice that bills the expense, whose amount then cannot change. */
export function findBillingInvoice({ expense, charges }: ReviewSubject) {
  if (expense.invoiceId) return { kind: 'driver', invoiceId: expense.invoiceId } as const;
  const invoiceId = findById(charges, getExpenseChargeId(expense.id))?.invoiceId;
  return invoiceId ? ({ kind: 'client', invoiceId } as const) : null;
}

export type ExpenseDecision = ReturnType<typeof useExpenseDecision>;

/** Holds the choice to rebill, and sends it with the decision and the amounts on screen. */
export function useExpenseDecision({ expense, mission, charges, review }: ReviewSubject) {
  const reviewExpense = useCallable('reviewExpense');
  const charge = findById(charges, getExpenseChargeId(expense.id));
  const billingCurrency = getBillingCurrency({ mission, charges });
  const approvedCents = review?.approvedAmountCents ?? expense.amountCents;
  const isRebilledByRates =
    !isDecided(review) &&
    isMissionBillable(mission) &&
    findById(charges, mission.id)?.rates?.isRebillingExpenses === true;

  const [rebillChoice, setRebillChoice] = useState<boolean>();
  const [rebilledText, setRebilledText] = useState(charge ? toAmountText(charge.amountCents) : '');
  const [hasValidated, setHasValidated] = useState(false);
  const isRebilled = rebillChoice ?? (charge !== undefined || isRebilledByRates);
  const isAmountRequired = isRebilled && expense.currency !== billingCurrency;
  const typedAmount = createAmountTextSchema(billingCurrency)
    .pipe(rebilledCentsSchema)
    .safeParse(rebilledText);

  function getRebilledCents(approvedAmountCents: number): number | null {
    if (!isRebilled || approvedAmountCents === 0) return null;
    if (isAmountRequired) return typedAmount.data ?? null;
    // A draft may have corrected the stored amount, which then stays.
    const isUnchanged = approvedAmountCents === approvedCents;
    return charge && isUnchanged ? charge.amountCents : approvedAmountCents;
  }

  return {
    billingCurrency,
    isRebilled,
    isAmountRequired,
    isChargeInvoiced: Boolean(charge?.invoiceId),
    rebilledText,
    rebilledError:
      hasValidated && isAmountRequired ? typedAmount.error?.issues[0]?.message : undefined,
    setRebillChoice,
    setRebilledText,
    /** Returns `false`, and shows why, if the rebilled amount is required but invalid. */
    validateRebilling: () => {
      setHasValidated(true);
      return !isAmountRequired || typedAmount.success;
    },
    /** An `approvedAmountCents` of 0 rejects the expense. */
    sendDecision: (approvedAmountCents: number, reason?: string) =>
      reviewExpense({
        missionId: mission.id,
        expenseId: expense.id,
        expectedAmountCents: approvedCents,
        expectedRebilledCents: charge?.amountCents ?? null,
        approvedAmountCents,
        rebilledCents: getRebilledCents(approvedAmountCents),
        reason,
      }),
  };
}
