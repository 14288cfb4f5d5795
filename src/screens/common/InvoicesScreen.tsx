import { OwnInvoiceList } from '@/src/components/invoice/OwnInvoiceList';
import { AppHeader, Screen } from '@/src/components/ui';
import { useActiveRole, useSession } from '@/src/hooks/useSession';

/** The Invoices tab of a driver, and of a client's admin. */
export function InvoicesScreen() {
  const { user } = useSession();
  const { appRole, membership } = useActiveRole();
  return (
    <Screen header={<AppHeader title="Invoices" />} isScrollable={false}>
      {appRole === 'client' ? (
        <OwnInvoiceList kind="client" counterpartyId={membership.organizationId} />
      ) : (
        <OwnInvoiceList kind="driver" counterpartyId={user.id} />
      )}
    </Screen>
  );
}
