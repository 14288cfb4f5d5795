import { useNavigation } from '@react-navigation/native';
import { OwnInvoiceList } from '@/src/components/invoice/OwnInvoiceList';
import { AppHeader, ListCard, ListRow, Screen } from '@/src/components/ui';
import { useActiveRole, useSession } from '@/src/hooks/useSession';

/** The Invoices tab of a driver, and of a client's admin. */
export function InvoicesScreen() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { appRole, membership } = useActiveRole();
  if (appRole === 'dispatcher') {
    return (
      <Screen header={<AppHeader title="Invoices" />}>
        <ListCard>
          <ListRow
            title="Client invoices"
            onPress={() => navigation.navigate('CompanyInvoices', { kind: 'client' })}
          />
          <ListRow
            title="Driver invoices"
            onPress={() => navigation.navigate('CompanyInvoices', { kind: 'driver' })}
          />
        </ListCard>
      </Screen>
    );
  }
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
