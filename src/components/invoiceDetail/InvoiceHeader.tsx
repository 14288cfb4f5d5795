import type { Invoice } from '../../../domain';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, IconButton, NavHeader } from '../ui';
import { useInvoiceActions } from './useInvoiceActions';
import { useInvoiceRole } from './useInvoiceRole';

function DispatcherAction({ invoice }: { invoice: Invoice }) {
  const isOffline = useIsOffline();
  const { deletion, payment } = useInvoiceActions(invoice);

  if (invoice.status === 'paid') return null;
  if (invoice.status === 'draft') {
    return <IconButton icon="trash-outline" label="Delete draft" onPress={deletion.run} />;
  }
  return (
    <Button
      label="Mark paid"
      variant="secondary"
      size="small"
      isDisabled={isOffline}
      isLoading={payment.isRunning}
      onPress={payment.run}
    />
  );
}

export function InvoiceHeader({ invoice }: { invoice: Invoice }) {
  const role = useInvoiceRole(invoice);
  return (
    <NavHeader
      title={invoice.invoiceNumber ?? 'Draft invoice'}
      subtitle={invoice.driver.name}
      trailing={role === 'dispatcher' && <DispatcherAction invoice={invoice} />}
    />
  );
}
