import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  getCounterparty,
  getErrorMessage,
  getInvoiceTitle,
  getIssueRefusal,
  getLineId,
  listCreditableLines,
  type Invoice,
} from '@/domain';
import { BillingDetails } from '@/src/components/invoice/detail/BillingDetails';
import {
  InvoiceActionBar,
  useIsAwaitingDispatcher,
} from '@/src/components/invoice/detail/InvoiceActionBar';
import { InvoiceSummary } from '@/src/components/invoice/detail/InvoiceSummary';
import { LineList } from '@/src/components/invoice/detail/LineList';
import { LineRow } from '@/src/components/invoice/detail/LineRow';
import { LineSheet } from '@/src/components/invoice/detail/LineSheet';
import { MissingAddressNotice } from '@/src/components/invoice/detail/MissingAddressNotice';
import { TotalCard } from '@/src/components/invoice/detail/TotalCard';
import { UninvoicedNotice } from '@/src/components/invoice/detail/UninvoicedNotice';
import { useInvoiceRole, usePdfAction } from '@/src/components/invoice/invoiceHooks';
import { FailedEmails } from '@/src/components/organization/FailedEmails';
import {
  Button,
  IconButton,
  NavHeader,
  Notice,
  QueryScreen,
  Screen,
  useAction,
  useOverlays,
} from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryInvoice } from '@/src/store/queries/invoiceQueries';

function DeleteDraftButton({ draft }: { draft: Invoice }) {
  const closeScreen = useCloseScreen();
  const { confirm, showSuccess } = useOverlays();
  const deleteInvoice = useCallable('deleteInvoice');
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message:
        'Its fees and expenses can be invoiced again. Lines that you added by hand are lost.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteInvoice({ invoiceId: draft.id, expectedRevision: draft.revision });
    closeScreen();
    showSuccess('Draft deleted');
  });
  return <IconButton icon="trash-outline" label="Delete draft" onPress={deletion.run} />;
}

/** It offers sharing whenever the action bar has other buttons. */
function InvoiceHeader({ invoice }: { invoice: Invoice }) {
  const role = useInvoiceRole(invoice);
  const isAwaitingDispatcher = useIsAwaitingDispatcher(invoice);
  const sharing = usePdfAction(invoice, 'sharePdf');
  return (
    <NavHeader
      title={getInvoiceTitle(invoice)}
      subtitle={role === 'dispatcher' ? getCounterparty(invoice).name : invoice.company.name}
      trailing={
        <>
          {invoice.status === 'draft' && <DeleteDraftButton draft={invoice} />}
          {isAwaitingDispatcher && (
            <IconButton
              icon="share-outline"
              label="Share PDF"
              isLoading={sharing.isRunning}
              onPress={sharing.run}
            />
          )}
        </>
      }
    />
  );
}

function IssueRefusalNotice({ draft }: { draft: Invoice }) {
  const navigation = useNavigation();
  const refusalCode = getIssueRefusal(draft);
  if (!refusalCode) return null;
  return (
    <Notice
      color="warning"
      icon="alert-circle"
      title="Not ready to issue"
      message={getErrorMessage(refusalCode)}
    >
      {refusalCode === 'billing_details_missing' && (
        <Button
          label="Add billing details"
          variant="secondary"
          size="small"
          onPress={() =>
            navigation.navigate('BillingSettings', { organizationId: draft.logisticsOrgId })
          }
        />
      )}
    </Notice>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }) {
  const navigation = useNavigation();
  const isDispatcher = useInvoiceRole(invoice) === 'dispatcher';
  const [openedLineId, setOpenedLineId] = useState<string | null>(null);
  const { id: invoiceId, kind, lines } = invoice;
  const openedLine = lines.find((line) => getLineId(line) === openedLineId);
  const isDraft = invoice.status === 'draft';

  return (
    <Screen
      header={<InvoiceHeader invoice={invoice} />}
      footer={<InvoiceActionBar invoice={invoice} />}
      isScrollable={false}
    >
      <LineList
        invoice={invoice}
        lines={lines}
        header={
          <>
            <TotalCard invoice={invoice} />
            {isDraft && <IssueRefusalNotice draft={invoice} />}
            {isDraft && <MissingAddressNotice draft={invoice} />}
            {isDraft && <UninvoicedNotice draft={invoice} />}
            {isDispatcher && kind === 'client' && !isDraft && (
              <FailedEmails filter={{ invoiceId }} />
            )}
          </>
        }
        renderLine={(line) => (
          <LineRow invoice={invoice} line={line} onPress={() => setOpenedLineId(getLineId(line))} />
        )}
        footer={
          <>
            <InvoiceSummary invoice={invoice} />
            {isDispatcher && listCreditableLines(invoice).length > 0 && (
              <Button
                label="Credit note"
                icon="arrow-undo-outline"
                variant="secondary"
                size="small"
                onPress={() => navigation.navigate('CreditNote', { kind, invoiceId })}
              />
            )}
            <BillingDetails invoice={invoice} />
          </>
        }
      />
      {openedLine && (
        <LineSheet invoice={invoice} line={openedLine} onClose={() => setOpenedLineId(null)} />
      )}
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const result = useDocument(queryInvoice(route.params.kind, route.params.invoiceId));
  return (
    <QueryScreen title="Invoice" subject="this invoice" result={result}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryScreen>
  );
}
