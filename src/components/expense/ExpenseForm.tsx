import dayjs from 'dayjs';
import { EXPENSE_CATEGORY_LABELS, getRouteName } from '../../../domain';
import { fromCalendarDate, toCalendarDate } from '../../formatting/dates';
import { useNow } from '../../hooks/useNow';
import { deleteExpense } from '../../sync/actions';
import { CameraDeniedNotice } from '../camera/CameraDeniedNotice';
import { DeleteRecordButton } from '../driver/DeleteRecordButton';
import { DraftScreen } from '../driver/DraftScreen';
import { AmountField, ChipGroup, DateTimeField, FieldError, Section, toOptions } from '../ui';
import { CurrencyChip } from './CurrencyChip';
import { EXPENSE_ICONS } from './expenseIcons';
import { ReceiptField } from './ReceiptField';
import { useExpenseForm, type ExpenseFormProps } from './useExpenseForm';

const MAX_AMOUNT_TEXT_LENGTH = 20;

const CATEGORY_OPTIONS = toOptions(EXPENSE_CATEGORY_LABELS).map((option) => ({
  ...option,
  icon: EXPENSE_ICONS[option.value],
}));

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
          onChangeText={(amount) => setValues({ amount })}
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
