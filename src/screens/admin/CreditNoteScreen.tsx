import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  creditReasonSchema,
  formatCount,
  formatMoney,
  getCounterparty,
  getCreditLineFields,
  getLineId,
  listCreditableLines,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import { LineList } from '@/src/components/invoice/detail/LineList';
import { LineRow } from '@/src/components/invoice/detail/LineRow';
import {
  BottomSheet,
  Button,
  FormScreen,
  FormTextField,
  Icon,
  ListCard,
  Notice,
  PickerField,
  QueryScreen,
  SwitchRow,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryInvoice } from '@/src/store/queries/invoiceQueries';

const TITLE = 'Credit note';

const formSchema = z.object({
  lineIds: z.array(z.string()).min(1, 'Choose at least one line.'),
  reason: creditReasonSchema,
  isBillableAgain: z.boolean(),
});

interface LineChoiceFieldProps {
  invoice: Invoice;
  lines: readonly InvoiceLine[];
  value: readonly string[];
  error: string | undefined;
  onChange: (lineIds: readonly string[]) => void;
}

function LineChoiceField({ invoice, lines, value, error, onChange }: LineChoiceFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isAllSelected = value.length === lines.length;
  const isWholeInvoice = value.length === invoice.lines.length;

  function renderLine(line: InvoiceLine) {
    const lineId = getLineId(line);
    const isChecked = value.includes(lineId);
    return (
      <LineRow
        invoice={invoice}
        line={line}
        isChecked={isChecked}
        actionIcon={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={26}
            color={isChecked ? 'accent' : 'textMuted'}
          />
        }
        onPress={() =>
          onChange(isChecked ? value.filter((id) => id !== lineId) : [...value, lineId])
        }
      />
    );
  }

  return (
    <>
      <PickerField
        label="What to credit"
        text={
          isWholeInvoice
            ? 'The whole invoice'
            : `${value.length} of ${formatCount(invoice.lines.length, 'line')}`
        }
        icon="list-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title="What to credit"
          isScrollable={false}
          onClose={() => setIsOpen(false)}
          footer={
            <View className="flex-row gap-2">
              <Button
                label={isAllSelected ? 'Select none' : 'Select all'}
                variant="secondary"
                onPress={() => onChange(isAllSelected ? [] : lines.map(getLineId))}
              />
              <Button className="flex-1" label="Done" onPress={() => setIsOpen(false)} />
            </View>
          }
        >
          <LineList invoice={invoice} lines={lines} renderLine={renderLine} />
        </BottomSheet>
      )}
    </>
  );
}

function describeEffect({ kind, status }: Invoice): string {
  const effect =
    status === 'paid'
      ? 'The invoice is paid, so this is refunded.'
      : 'This is deducted from the amount due.';
  const delivery = kind === 'client' ? ' is emailed to the client,' : '';
  return `${effect} The credit note gets the next number,${delivery} and can’t be undone.`;
}

function CreditNoteForm({ invoice }: { invoice: Invoice }) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const creditNoteId = useStableId();
  const issueCreditNote = useCallable('issueCreditNote');
  const { id: invoiceId, kind, currency } = invoice;
  const creditableLines = listCreditableLines(invoice);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { lineIds: creditableLines.map(getLineId), reason: '', isBillableAgain: false },
    onSubmit: async (values) => {
      await issueCreditNote({ invoiceId, creditNoteId, ...values });
      closeScreen(StackActions.replace('InvoiceDetail', { kind, invoiceId: creditNoteId }));
      showSuccess('Credit note issued');
    },
  });
  const selectedIds = new Set(useWatch({ control: form.control, name: 'lineIds' }));
  const selectedLines = creditableLines.filter((line) => selectedIds.has(getLineId(line)));
  const creditCents = 0 - getCreditLineFields(invoice, selectedLines).totalCents;
  const { name } = getCounterparty(invoice);

  return (
    <FormScreen
      title={TITLE}
      subtitle={`${invoice.invoiceNumber} · ${name}`}
      form={form}
      submitLabel="Issue credit note"
    >
      <Controller
        control={form.control}
        name="lineIds"
        render={({ field, fieldState }) => (
          <LineChoiceField
            invoice={invoice}
            lines={creditableLines}
            value={selectedLines.map(getLineId)}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Wrong price agreed"
        hint={`${name} sees this on the credit note.`}
        enterKeyHint="done"
      />
      <ListCard>
        <Controller
          control={form.control}
          name="isBillableAgain"
          render={({ field }) => (
            <SwitchRow
              title="Invoice these again"
              subtitle="To correct a price or an address. The fees and expenses return to the next draft."
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
      <Notice
        color="violet"
        icon="arrow-undo"
        title={`You credit ${formatMoney(creditCents, currency)}`}
        message={describeEffect(invoice)}
      />
    </FormScreen>
  );
}

export function CreditNoteScreen({ route }: ScreenProps<'CreditNote'>) {
  const result = useDocument(queryInvoice(route.params.kind, route.params.invoiceId));
  return (
    <QueryScreen title={TITLE} subject="this invoice" result={result}>
      {(invoice) => <CreditNoteForm invoice={invoice} />}
    </QueryScreen>
  );
}
