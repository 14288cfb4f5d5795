import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  createExpenseFormSchema,
  EXPENSE_CATEGORY_LABELS,
  getMarkedCurrency,
  getRouteName,
  isDateOutsideMission,
  toAmountText,
  type Expense,
  type Mission,
  type Photo,
} from '@/domain';
import { CameraDeniedNotice } from '@/src/components/inspection/camera/cameraPermission';
import { toLocalPhoto } from '@/src/components/inspection/photos/Thumbnail';
import { EXPENSE_ICONS } from '@/src/components/mission/ExpenseList';
import {
  AmountField,
  Chip,
  ChipGroup,
  CurrencySheet,
  DateTimeField,
  DeleteRecordButton,
  DraftScreen,
  FieldError,
  Notice,
  Section,
  toOptions,
  useDriverAction,
} from '@/src/components/ui';
import { formatDate, fromCalendarDate, toCalendarDate } from '@/src/formatting/dates';
import { useDraft } from '@/src/hooks/driver/useDraft';
import { useDraftValidation } from '@/src/hooks/driver/useDraftValidation';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useNow } from '@/src/hooks/useNow';
import { deleteExpense, saveExpense } from '@/src/sync/actions';
import { getExpenseDraftKey } from '@/src/sync/outbox/draft';
import { ReceiptField } from './ReceiptField';

const MAX_AMOUNT_TEXT_LENGTH = 20;

const CATEGORY_OPTIONS = toOptions(EXPENSE_CATEGORY_LABELS).map((option) => ({
  ...option,
  icon: EXPENSE_ICONS[option.value],
}));

interface CurrencyChipProps {
  value: string;
  onChange: (currency: string) => void;
}

function CurrencyChip(props: CurrencyChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={props.value}
        aria-label={`Currency: ${props.value}`}
        trailingIcon="chevron-down"
        isSelected={false}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <CurrencySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ExpenseFormProps {
  mission: Mission;
  /** The mission's photos, which include the saved receipts. */
  photos: readonly Photo[];
  /** The expense to edit. Without it, the form adds one. */
  expense: Expense | undefined;
}

function useExpenseForm({ mission, photos, expense }: ExpenseFormProps, today: string) {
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
  const schema = createExpenseFormSchema(draft.values.currency);
  const validation = useDraftValidation(schema, { ...draft.values, hasReceipt });

  /** Also stores `spentAt`, so that the default date does not change when the draft is resumed. */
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

export function ExpenseForm(props: ExpenseFormProps) {
  const { mission, expense } = props;
  const now = useNow();
  const form = useExpenseForm(props, toCalendarDate(now));
  const { draft, setValues } = form;

  return (
    <DraftScreen
      title={expense ? 'Edit expense' : 'Add expense'}
      subtitle={getRouteName(mission)}
      draft={draft}
      hasErrors={form.hasErrors}
      submitLabel="Save expense"
      onSubmit={form.submitForm}
    >
      <CameraDeniedNotice />
      <Section title="Category">
        <ChipGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={draft.values.category}
          onChange={(category) => setValues({ category })}
        />
        <FieldError message={form.getError('category')} />
      </Section>
      <Section title="Amount">
        <AmountField
          label="Amount"
          isLabelHidden
          size="amount"
          enterKeyHint="done"
          maxLength={MAX_AMOUNT_TEXT_LENGTH}
          value={draft.values.amount}
          error={form.getError('amount')}
          onChangeText={(amount) =>
            setValues({ amount, currency: getMarkedCurrency(amount) ?? draft.values.currency })
          }
          trailing={
            <CurrencyChip
              value={draft.values.currency}
              onChange={(currency) => setValues({ currency })}
            />
          }
        />
        <DateTimeField
          label="Date"
          mode="date"
          maximumDate={dayjs(now).endOf('day').toDate()}
          value={fromCalendarDate(draft.values.spentAt)}
          onChange={(timestamp) => setValues({ spentAt: toCalendarDate(timestamp) })}
        />
        {isDateOutsideMission(draft.values.spentAt, mission, now) && (
          <Notice
            color="warning"
            icon="calendar"
            title="Check the date"
            message={`This mission’s pickup is on ${formatDate(mission.earliestPickup)}. Dispatch will see that the date is different.`}
          />
        )}
      </Section>
      <Section title="Receipt · Required">
        <ReceiptField
          draftKey={draft.key}
          receipt={form.receipt}
          error={form.getError('hasReceipt')}
        />
      </Section>
      {expense && (
        <DeleteRecordButton
          recordName="expense"
          deleteAction={deleteExpense(mission.id, expense.id)}
          onDeleted={draft.discard}
        />
      )}
    </DraftScreen>
  );
}
