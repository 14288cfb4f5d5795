import { OwnInvoiceList } from '../../components/invoice/OwnInvoiceList';
import { NavHeader, Screen } from '../../components/ui';

export function DriverInvoicesScreen() {
  return (
    <Screen header={<NavHeader title="Your invoices" />} isScrollable={false}>
      <OwnInvoiceList />
    </Screen>
  );
}
