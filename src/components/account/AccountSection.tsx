import { useNavigation } from '@react-navigation/native';
import { IconTile, ListCard, ListRow, Section } from '@/src/components/ui';
import { useIsFormerDriver } from './accountHooks';
import { useSignOut } from './useSignOut';

export function AccountSection() {
  const navigation = useNavigation();
  const isFormerDriver = useIsFormerDriver();
  const signOut = useSignOut();

  return (
    <Section title="Account">
      <ListCard>
        {isFormerDriver && (
          <ListRow
            title="Your invoices"
            subtitle="From your time as a driver"
            leading={<IconTile icon="receipt-outline" />}
            onPress={() => navigation.navigate('DriverInvoices')}
          />
        )}
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" color="textSecondary" />}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="trash-outline" color="danger" />}
          trailing={null}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Section>
  );
}
