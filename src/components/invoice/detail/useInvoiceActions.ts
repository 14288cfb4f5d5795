import { formatMoney, getFirstName, type Invoice } from '@/domain';
import { useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';

/** The dispatcher's actions on a whole invoice. None can be undone, so each asks first. */
export function useInvoiceActions({ id: invoiceId, driver, totalCents, currency }: Invoice) {
  const closeScreen = useCloseScreen();
  const { confirm, showSuccess } = useOverlays();
  const issueInvoice = useCallable('issueInvoice');
  const markInvoicePaid = useCallable('markInvoicePaid');
  const deleteInvoice = useCallable('deleteInvoice');
  const total = formatMoney(totalCents, currency);

  const issuance = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Issue this invoice for ${total}?`,
      message: `It gets the next number, and ${getFirstName(driver.name)} can see it. You can’t change it afterwards.`,
      confirmLabel: 'Issue',
    });
    if (!isConfirmed) return;
    await issueInvoice({ invoiceId });
    showSuccess('Invoice issued');
  });

  const payment = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Mark as paid?',
      message: `This records that you have paid ${total} to ${driver.name}. Keyroute doesn’t send any money.`,
      confirmLabel: 'Mark paid',
    });
    if (!isConfirmed) return;
    await markInvoicePaid({ invoiceId });
    showSuccess('Marked as paid');
  });

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'Its missions and expenses can be invoiced again. Any price corrections are lost.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteInvoice({ invoiceId });
    closeScreen();
    showSuccess('Draft deleted');
  });

  return { issuance, payment, deletion };
}
