import { OwnInvoiceList } from '@/src/components/invoice/OwnInvoiceList';
import { NavHeader, Screen } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';

export function DriverInvoicesScreen() {
  const { user } = useSession();
  return (
    <Screen header={<NavHeader title="Your invoices" />} isScrollable={false}>
      <OwnInvoiceList kind="driver" counterpartyId={user.id} />
    </Screen>
  );
}
