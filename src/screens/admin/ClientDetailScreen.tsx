import type { Organization } from '@/domain';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import { getTimeZoneCity } from '@/src/components/organization/timeZones';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  NavHeader,
  Screen,
  Section,
  usePhoneCall,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';

const LINKS = [
  {
    routeName: 'OrganizationFleet',
    title: 'Fleet',
    subtitle: 'Vehicles to transfer',
    icon: 'car-outline',
  },
  {
    routeName: 'Members',
    title: 'Members',
    subtitle: 'Who can request and track',
    icon: 'people-outline',
  },
  {
    routeName: 'SavedPlaces',
    title: 'Saved places',
    subtitle: 'Usual pickups and drop-offs',
    icon: 'bookmark-outline',
  },
] as const;

function OrganizationDetailsCard({ organization }: { organization: Organization }) {
  const { phone, address, taxId, timeZone } = organization;
  const callPhone = usePhoneCall();
  return (
    <Card>
      <DetailRow label="Address" value={address} />
      <DetailRow label="VAT or tax ID" value={taxId} />
      <DetailRow label="Time zone" value={getTimeZoneCity(timeZone)} />
      {phone !== null && (
        <Button
          label={`Call ${phone}`}
          icon="call"
          variant="secondary"
          size="small"
          onPress={() => callPhone(phone)}
        />
      )}
    </Card>
  );
}

export function ClientDetailScreen({ navigation, route }: ScreenProps<'ClientDetail'>) {
  const { organizationId } = route.params;
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit details"
      onPress={() => navigation.navigate('EditOrganization', { organizationId })}
    />
  );
  const footer = (
    <ActionBar>
      <Button
        label="Invite people"
        icon="person-add"
        onPress={() => navigation.navigate('InviteMembers', { organizationId })}
      />
    </ActionBar>
  );

  return (
    <OrganizationBoundary organizationId={organizationId} title="Client">
      {(organization) => (
        <Screen
          header={<NavHeader title={organization.name} subtitle="Client" trailing={editButton} />}
          footer={footer}
        >
          <ListCard>
            {LINKS.map(({ routeName, icon, ...text }) => (
              <ListRow
                key={routeName}
                {...text}
                leading={<IconTile icon={icon} />}
                onPress={() => navigation.navigate(routeName, { organizationId })}
              />
            ))}
          </ListCard>
          <Section title="Details">
            <OrganizationDetailsCard organization={organization} />
          </Section>
        </Screen>
      )}
    </OrganizationBoundary>
  );
}
