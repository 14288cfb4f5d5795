import {
  expenseFormSchema,
  toAmountText,
  type Expense,
  type Mission,
  type Photo,
} from '../../../domain';
import { useDraft } from '../../hooks/driver/useDraft';
import { useDraftValidation } from '../../hooks/driver/useDraftValidation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { saveExpense } from '../../sync/actions';
import { getExpenseDraftKey } from '../driver/draftKeys';
import { useDriverAction } from '../driver/useDriverAction';
import { toLocalPhoto } from '../inspection/Thumbnail';

export interface ExpenseFormProps {
  mission: Mission;
  /** The mission's photos, which include the saved receipts. */
  photos: readonly Photo[];
  /** The expense to edit. Without it, the form adds one. */
  expense: Expense | undefined;
}

export function useExpenseForm({ mission, photos, expense }: ExpenseFormProps, today: string) {
  const closeScreen = useCloseScreen();
  const runAction = useDriverAction();
  const draft = useDraft(getExpenseDraftKey(mission.id, expense?.id), {
    category: expense?.category ?? null,
    amount: expense ? toAmountText(expense.amountCents) : '',
    currency: expense?.currency ?? mission.currency,
    spentAt: expense?.spentAt ?? today,
  });
  const newReceiptId = draft.photoIds.at(-1);
  const receipt = newReceiptId
    ? toLocalPhoto(mission.id, newReceiptId)
    : photos.find((photo) => photo.id === expense?.receiptPhotoId);
  const hasReceipt = receipt !== undefined;
  const validation = useDraftValidation(expenseFormSchema, { ...draft.values, hasReceipt });

  /** Stores the date too, so that a draft finished tomorrow keeps today's. */
  function setValues(changes: Partial<typeof draft.values>) {
    draft.setValues({ spentAt: draft.values.spentAt, ...changes });
  }

  function submitForm() {
    const values = validation.validate();
    if (!values) return;
    const { category, amount: amountCents, currency, spentAt } = values;
    const fields = { id: expense?.id, category, amountCents, currency, spentAt };
    if (runAction(saveExpense(draft.key, fields))) closeScreen();
  }

  return { ...validation, draft, receipt, setValues, submitForm };
}
