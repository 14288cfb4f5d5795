import { z } from 'zod';
import {
  amountReasonSchema,
  createAmountTextSchema,
  expenseSchema,
  formatMoney,
  toAmountText,
  type Expense,
} from '@/domain';
import { AmountField, FormSheet, FormTextField, useAppForm } from '@/src/components/ui';

interface DecisionSheetProps {
  expense: Expense;
  onDecide: (approvedAmountCents: number, reason: string) => Promise<void>;
  onClose: () => void;
}

const REASON_FIELD = { name: 'reason', label: 'Reason', hint: 'The driver sees this.' } as const;

function describeClaim({ amountCents, currency }: Expense): string {
  return `The driver claimed ${formatMoney(amountCents, currency)}`;
}

export function AdjustSheet({ expense, onDecide, onClose }: DecisionSheetProps) {
  const form = useAppForm({
    schema: z.object({
      amountCents: createAmountTextSchema(expense.currency).pipe(expenseSchema.shape.amountCents),
      reason: amountReasonSchema,
    }),
    defaultValues: { amountCents: toAmountText(expense.amountCents), reason: '' },
    onSubmit: ({ amountCents, reason }) => onDecide(amountCents, reason),
  });
  return (
    <FormSheet
      title="Adjust the amount"
      subtitle={describeClaim(expense)}
      form={form}
      submitLabel="Approve this amount"
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="amountCents"
        Field={AmountField}
        label={`Amount in ${expense.currency}`}
      />
      <FormTextField form={form} {...REASON_FIELD} />
    </FormSheet>
  );
}

export function RejectSheet({ expense, onDecide, onClose }: DecisionSheetProps) {
  const form = useAppForm({
    schema: z.object({ reason: amountReasonSchema }),
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onDecide(0, reason),
  });
  return (
    <FormSheet
      title="Reject this expense"
      subtitle={describeClaim(expense)}
      form={form}
      submitLabel="Reject expense"
      submitVariant="danger"
      onClose={onClose}
    >
      <FormTextField form={form} {...REASON_FIELD} />
    </FormSheet>
  );
}
