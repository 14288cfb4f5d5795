import { Controller } from 'react-hook-form';
import { z } from 'zod';
import {
  createAmountTextSchema,
  manualLineFieldsSchema,
  toAmountText,
  type Invoice,
  type ManualLine,
} from '@/domain';
import {
  AmountField,
  FormSheet,
  FormTextField,
  ListCard,
  SegmentedControl,
  SwitchRow,
  Text,
  useEditForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useStableId } from '@/src/hooks/useServices';
import { describeDraft } from '../invoiceHooks';

const SIGN_OPTIONS = {
  driver: [
    { value: false, label: 'Extra pay' },
    { value: true, label: 'Deduction' },
  ],
  client: [
    { value: false, label: 'Charge' },
    { value: true, label: 'Discount' },
  ],
};

const PLACEHOLDERS = { driver: 'Weekend bonus', client: 'Valet cleaning' };

/** A phone's decimal keypad has no minus sign, so the sign is a choice of its own. */
function createFormSchema(currency: string) {
  return manualLineFieldsSchema.extend({
    isNegative: z.boolean(),
    amountCents: createAmountTextSchema(currency).pipe(manualLineFieldsSchema.shape.amountCents),
  });
}

interface ManualLineSheetProps {
  draft: Invoice;
  /** Omit it to add a line. */
  line?: ManualLine;
  onSaved: () => void;
  onClose: () => void;
}

export function ManualLineSheet({ draft, line, onSaved, onClose }: ManualLineSheetProps) {
  const { showSuccess } = useOverlays();
  const sourceId = useStableId(line?.sourceId);
  const saveManualLine = useCallable('saveManualLine');
  const form = useEditForm({
    schema: createFormSchema(draft.currency),
    document: draft,
    defaultValues: {
      isNegative: line !== undefined && line.amountCents < 0,
      description: line?.description ?? '',
      amountCents: line ? toAmountText(Math.abs(line.amountCents)) : '',
      isTaxable: line?.isTaxable ?? true,
    },
    describeDocument: describeDraft,
    onSubmit: async ({ isNegative, ...fields }, command) => {
      const amountCents = isNegative ? -fields.amountCents : fields.amountCents;
      await saveManualLine({ invoiceId: draft.id, sourceId, ...fields, amountCents, ...command });
      onSaved();
      showSuccess('Line saved');
    },
  });

  return (
    <FormSheet
      title={line ? 'Edit line' : 'Add a line'}
      form={form}
      submitLabel="Save line"
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="isNegative"
        render={({ field }) => (
          <SegmentedControl
            label="Type"
            options={SIGN_OPTIONS[draft.kind]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="description"
        nextName="amountCents"
        label="Description"
        placeholder={PLACEHOLDERS[draft.kind]}
      />
      <FormTextField
        form={form}
        name="amountCents"
        Field={AmountField}
        label={draft.vatRatePercent > 0 ? 'Amount before VAT' : 'Amount'}
        trailing={
          <Text variant="label" color="textMuted">
            {draft.currency}
          </Text>
        }
      />
      {draft.vatRatePercent > 0 && (
        <ListCard>
          <Controller
            control={form.control}
            name="isTaxable"
            render={({ field }) => (
              <SwitchRow
                title={`Add ${draft.vatRatePercent}% VAT`}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      )}
    </FormSheet>
  );
}
