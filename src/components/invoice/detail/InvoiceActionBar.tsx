import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatMoney,
  getCounterparty,
  getDueCents,
  getIssueRefusal,
  type ClientInvoice,
  type Invoice,
} from '@/domain';
import { ActionBar, Button, OfflineHint, useAction, useOverlays } from '@/src/components/ui';
import { toCalendarDate } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';
import { useInvoiceRole, usePdfAction, useToday } from '../invoiceHooks';
import { IssueSheet } from './IssueSheet';
import { ManualLineSheet } from './ManualLineSheet';

interface InvoiceButtonProps<Document extends Invoice = Invoice> {
  invoice: Document;
  isDisabled: boolean;
}

function PrintButton({ invoice, isDisabled }: InvoiceButtonProps) {
  const printing = usePdfAction(invoice, 'printPdf');
  return (
    <Button
      label="Print"
      icon="print-outline"
      variant="secondary"
      isDisabled={isDisabled}
      isLoading={printing.isRunning}
      onPress={printing.run}
    />
  );
}

function ShareButton({ invoice, isDisabled }: InvoiceButtonProps) {
  const sharing = usePdfAction(invoice, 'sharePdf');
  return (
    <Button
      className="flex-1"
      label="Share PDF"
      icon="share-outline"
      isDisabled={isDisabled}
      isLoading={sharing.isRunning}
      onPress={sharing.run}
    />
  );
}

function RemindButton({ invoice, isDisabled }: InvoiceButtonProps<ClientInvoice>) {
  const { confirm, showSuccess } = useOverlays();
  const sendInvoiceReminder = useCallable('sendInvoiceReminder');
  const { id: invoiceId, client, remindedAt } = invoice;
  const today = useToday();
  const isRemindedToday = remindedAt !== null && toCalendarDate(remindedAt) === today;
  const reminder = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Send a reminder?',
      message: `It goes to ${client.email ?? `the admins of ${client.name}`}, with the invoice and the amount due.`,
      confirmLabel: 'Send',
    });
    if (!isConfirmed) return;
    await sendInvoiceReminder({ invoiceId });
    showSuccess('Reminder sent');
  });
  return (
    <Button
      label={isRemindedToday ? 'Reminded' : 'Remind'}
      variant="secondary"
      isDisabled={isDisabled || isRemindedToday}
      isLoading={reminder.isRunning}
      onPress={reminder.run}
    />
  );
}

function MarkPaidButton({ invoice, isDisabled }: InvoiceButtonProps) {
  const { confirm, showSuccess } = useOverlays();
  const markInvoicePaid = useCallable('markInvoicePaid');
  const state = invoice.credit ? 'refunded' : 'paid';
  const payment = useAction(async () => {
    const amount = formatMoney(Math.abs(getDueCents(invoice)), invoice.currency);
    const { name } = getCounterparty(invoice);
    const isIncoming = invoice.credit ? invoice.kind === 'driver' : invoice.kind === 'client';
    const transfer = isIncoming ? `received ${amount} from ${name}` : `paid ${amount} to ${name}`;
    const isConfirmed = await confirm({
      title: `Mark as ${state}?`,
      message: `This records that you have ${transfer}. Keyroute doesn’t move any money.`,
      confirmLabel: `Mark ${state}`,
    });
    if (!isConfirmed) return;
    await markInvoicePaid({ invoiceId: invoice.id, expectedRevision: invoice.revision });
    showSuccess(`Marked as ${state}`);
  });
  return (
    <Button
      className="flex-1"
      label={`Mark ${state}`}
      icon="checkmark"
      isDisabled={isDisabled}
      isLoading={payment.isRunning}
      onPress={payment.run}
    />
  );
}

/** Only dispatchers can read a draft, so it needs no role check. */
export function useIsAwaitingDispatcher(invoice: Invoice): boolean {
  const role = useInvoiceRole(invoice);
  return invoice.status === 'draft' || (invoice.status === 'issued' && role === 'dispatcher');
}

export function InvoiceActionBar({ invoice }: { invoice: Invoice }) {
  const isOffline = useIsOffline();
  const isAwaitingDispatcher = useIsAwaitingDispatcher(invoice);
  const [openSheet, setOpenSheet] = useState<'line' | 'issue' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const buttonProps = { invoice, isDisabled: isOffline };

  function renderButtons(): ReactNode {
    if (invoice.status === 'draft') {
      return (
        <>
          <Button
            label="Add line"
            variant="secondary"
            isDisabled={isOffline}
            onPress={() => setOpenSheet('line')}
          />
          <Button
            className="flex-1"
            label="Issue invoice"
            icon="paper-plane-outline"
            isDisabled={isOffline || getIssueRefusal(invoice) !== null}
            onPress={() => setOpenSheet('issue')}
          />
        </>
      );
    }
    const canRemind = isAwaitingDispatcher && invoice.kind === 'client' && getDueCents(invoice) > 0;
    return (
      <>
        {canRemind ? (
          <RemindButton invoice={invoice} isDisabled={isOffline} />
        ) : (
          <PrintButton {...buttonProps} />
        )}
        {isAwaitingDispatcher ? (
          <MarkPaidButton {...buttonProps} />
        ) : (
          <ShareButton {...buttonProps} />
        )}
      </>
    );
  }

  return (
    <ActionBar>
      {isOffline && <OfflineHint />}
      <View className="flex-row gap-2">{renderButtons()}</View>
      {openSheet === 'line' && (
        <ManualLineSheet draft={invoice} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {openSheet === 'issue' && <IssueSheet draft={invoice} onClose={closeSheet} />}
    </ActionBar>
  );
}
