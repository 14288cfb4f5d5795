import { useNavigation } from '@react-navigation/native';
import { getRoleLabel } from '@/domain';
import { IconTile, ListCard, ListRow, Section, Text } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { useMemberRemoval } from './useMemberRemoval';

/** The active organization's rows in Settings. A dispatcher has the Manage tab for the rest. */
export function OrganizationSection() {
  const navigation = useNavigation();
  const { membership, appRole } = useActiveRole();
  const { organizationId } = membership;
  const leaving = useMemberRemoval(membership);
  const isClient = appRole === 'client';
  const isClientAdmin = isClient && membership.role === 'admin';

  return (
    <Section title="Organization">
      <ListCard>
        <ListRow
          title={membership.organizationName}
          subtitle={appRole === 'driver' ? 'Driver' : getRoleLabel(membership)}
          leading={<IconTile icon="business-outline" />}
          trailing={
            <Text variant="labelStrong" color="accent">
              Switch
            </Text>
          }
          onPress={() => navigation.navigate('OrganizationPicker')}
        />
        {isClientAdmin && (
          <ListRow
            title="Company details"
            leading={<IconTile icon="create-outline" />}
            onPress={() => navigation.navigate('EditOrganization', { organizationId })}
          />
        )}
        {isClientAdmin && (
          <ListRow
            title="Members"
            leading={<IconTile icon="people-outline" />}
            onPress={() => navigation.navigate('Members', { organizationId })}
          />
        )}
        {isClient && (
          <ListRow
            title="Saved places"
            leading={<IconTile icon="bookmark-outline" />}
            onPress={() => navigation.navigate('SavedPlaces', { organizationId })}
          />
        )}
        {isClient && (
          <ListRow
            title="Export transfers"
            leading={<IconTile icon="download-outline" />}
            onPress={() => navigation.navigate('ExportTransfers')}
          />
        )}
        <ListRow
          title="Enter an invite code"
          leading={<IconTile icon="key-outline" />}
          onPress={() => navigation.navigate('JoinOrganization')}
        />
        <ListRow
          title="Leave organization"
          leading={<IconTile icon="exit-outline" color="textSecondary" />}
          trailing={null}
          onPress={leaving.run}
        />
      </ListCard>
    </Section>
  );
}
