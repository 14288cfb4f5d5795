import { useNavigation } from '@react-navigation/native';
import { Icon, IconTile, ListCard, ListRow, Section } from '@/src/components/ui';
import { useIsFormerDriver, useOpenPrivacyPolicy } from './accountHooks';
import { useSignOut } from './useSignOut';

export function AccountSection() {
  const navigation = useNavigation();
  const isFormerDriver = useIsFormerDriver();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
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
          title="Privacy policy"
          leading={<IconTile icon="shield-checkmark-outline" />}
          trailing={<Icon name="open-outline" />}
          onPress={openPrivacyPolicy}
        />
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
