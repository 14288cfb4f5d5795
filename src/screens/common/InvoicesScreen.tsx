import { OwnInvoiceList } from '@/src/components/invoice/OwnInvoiceList';
import { AppHeader, Screen } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { CompanyInvoicesScreen } from '../admin/CompanyInvoicesScreen';

export function InvoicesScreen() {
  const { appRole } = useActiveRole();
  if (appRole === 'dispatcher') return <CompanyInvoicesScreen />;
  return (
    <Screen header={<AppHeader title="Invoices" />} isScrollable={false}>
      <OwnInvoiceList />
    </Screen>
  );
}
