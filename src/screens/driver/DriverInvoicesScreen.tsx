import { OwnInvoiceList } from '@/src/components/invoice/OwnInvoiceList';
import { NavHeader, Screen } from '@/src/components/ui';

export function DriverInvoicesScreen() {
  return (
    <Screen header={<NavHeader title="Your invoices" />} isScrollable={false}>
      <OwnInvoiceList />
    </Screen>
  );
}
