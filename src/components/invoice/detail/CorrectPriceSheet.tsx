import {
  createParsedTextSchema,
  getFirstName,
  parseAmountCents,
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
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';

const formSchema = priceCorrectionSchema.extend({
  priceCents: createParsedTextSchema(parseAmountCents).pipe(priceCentsSchema),
});

interface CorrectPriceSheetProps {
  draft: Invoice;
  line: FeeLine;
  onCorrected: () => void;
  onClose: () => void;
}

export function CorrectPriceSheet({ draft, line, onCorrected, onClose }: CorrectPriceSheetProps) {
  const { showSuccess } = useOverlays();
  const correctInvoicePrice = useCallable('correctInvoicePrice');
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      priceCents: toAmountText(line.amountCents),
      reason: line.correction?.reason ?? '',
    },
    onSubmit: async (correction) => {
      await correctInvoicePrice({ invoiceId: draft.id, missionId: line.missionId, ...correction });
      onCorrected();
      showSuccess('Price saved');
    },
  });

  return (
    <FormSheet
      title="Correct the price"
      subtitle={line.routeName}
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
        hint={`${getFirstName(draft.driver.name)} sees this on the invoice.`}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
