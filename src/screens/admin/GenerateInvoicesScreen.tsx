import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { AppError, formatCount, type CallableOutput } from '@/domain';
import {
  InvoiceScopeFields,
  useInvoiceScopeForm,
} from '@/src/components/invoice/InvoiceScopeFields';
import { BottomSheet, Button, FormScreen, Notice, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';

type GenerationResult = CallableOutput<'generateInvoices'>;

const EXPLANATIONS = {
  driver: { title: 'Drivers don’t see drafts', items: 'completed missions and expenses' },
  client: { title: 'Clients don’t see drafts', items: 'priced transfers and rebilled expenses' },
};

function describeDraftCount({ invoiceIds }: GenerationResult): string {
  if (invoiceIds.length === 0) return 'No drafts were made';
  return `${formatCount(invoiceIds.length, 'draft')} ready to review`;
}

/** Says what generating left out, before the dispatcher goes on to the drafts. */
function OmissionSheet({ result, onClose }: { result: GenerationResult; onClose: () => void }) {
  const { heldExpenseCount, unreadableCount } = result;
  return (
    <BottomSheet
      title={describeDraftCount(result)}
      onClose={onClose}
      footer={<Button label="Continue" onPress={onClose} />}
    >
      {heldExpenseCount > 0 && (
        <Notice
          color="warning"
          icon="receipt"
          title={`${formatCount(heldExpenseCount, 'expense')} left out`}
          message="No receipt has arrived. To pay without one, approve the expense in Review expenses, or add it on the driver’s draft."
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          color="danger"
          icon="alert-circle"
          title={`${formatCount(unreadableCount, 'record')} couldn’t be read`}
          message="That work isn’t invoiced yet, and nothing is lost. Tell whoever runs Keyroute for you."
        />
      )}
    </BottomSheet>
  );
}

export function GenerateInvoicesScreen({ route }: ScreenProps<'GenerateInvoices'>) {
  const { kind } = route.params;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const [partialResult, setPartialResult] = useState<GenerationResult | null>(null);
  const generateInvoices = useCallable('generateInvoices');

  function openDrafts({ invoiceIds }: GenerationResult) {
    const [invoiceId] = invoiceIds;
    if (invoiceIds.length === 1)
      closeScreen(StackActions.replace('InvoiceDetail', { kind, invoiceId }));
    if (invoiceIds.length > 1)
      closeScreen(StackActions.popTo('CompanyInvoices', { kind, status: 'draft' }));
  }

  const form = useInvoiceScopeForm(route.params, async (scope) => {
    const result = await generateInvoices(scope);
    if (result.heldExpenseCount + result.unreadableCount > 0) return setPartialResult(result);
    if (result.invoiceIds.length === 0)
      throw new AppError('nothing_to_invoice', 'invoiceIds is empty.');
    openDrafts(result);
    showSuccess(describeDraftCount(result));
  });

  const { title, items } = EXPLANATIONS[kind];
  return (
    <FormScreen
      title={`Invoice ${kind}s`}
      form={form}
      submitLabel="Generate drafts"
      hasErrorSummary
    >
      <InvoiceScopeFields kind={kind} form={form} />
      <Notice
        color="accent"
        icon="information-circle"
        title={title}
        message={`You get one for each ${kind} and currency, with the ${items} that aren’t invoiced yet.`}
      />
      {partialResult && (
        <OmissionSheet
          result={partialResult}
          onClose={() => {
            setPartialResult(null);
            openDrafts(partialResult);
          }}
        />
      )}
    </FormScreen>
  );
}
