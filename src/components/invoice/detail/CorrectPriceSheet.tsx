import {
  createAmountTextSchema,
  getCounterparty,
  getLineDescription,
  getLineId,
  priceCentsSchema,
  priceCorrectionSchema,
  toAmountText,
  type FeeLine,
  type Invoice,
} from '@/domain';
import {
  AmountField,
  FormSheet,
  FormTextField,
  Text,
  useEditForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { describeDraft } from '../invoiceHooks';

interface CorrectPriceSheetProps {
  draft: Invoice;
  line: FeeLine;
  onSaved: () => void;
  onClose: () => void;
}

export function CorrectPriceSheet({ draft, line, onSaved, onClose }: CorrectPriceSheetProps) {
  const { showSuccess } = useOverlays();
  const correctInvoicePrice = useCallable('correctInvoicePrice');
  const form = useEditForm({
    schema: priceCorrectionSchema.extend({
      priceCents: createAmountTextSchema(draft.currency).pipe(priceCentsSchema),
    }),
    document: draft,
    defaultValues: {
      priceCents: toAmountText(line.amountCents),
      reason: line.correction?.reason ?? '',
    },
    describeDocument: describeDraft,
    onSubmit: async (correction, command) => {
      const lineId = getLineId(line);
      await correctInvoicePrice({ invoiceId: draft.id, lineId, ...correction, ...command });
      onSaved();
      showSuccess('Price saved');
    },
  });

  return (
    <FormSheet
      title="Correct the price"
      subtitle={getLineDescription(line)}
      form={form}
      submitLabel="Save price"
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="priceCents"
        nextName="reason"
        Field={AmountField}
        label="Price"
        icon="pricetag-outline"
        selectTextOnFocus
        trailing={
          <Text variant="label" color="textMuted">
            {draft.currency}
          </Text>
        }
      />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Waited two hours at pickup"
        hint={`${getCounterparty(draft).name} sees this on the invoice.`}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
