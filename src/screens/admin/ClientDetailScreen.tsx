import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Organization } from '@/domain';
import { ClientFigures } from '@/src/components/invoice/money/ClientFigures';
import { ShortcutList, ShortcutTiles } from '@/src/components/invoice/money/Shortcuts';
import { RateSummaryCard } from '@/src/components/invoice/rates/RateSummaryCard';
import { MissionListItem } from '@/src/components/mission/MissionListItem';
import { useRateCard } from '@/src/components/mission/price/priceHooks';
import { ArchiveClientControl } from '@/src/components/organization/ClientStatus';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import { getTimeZoneCity } from '@/src/components/organization/timeZones';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  IconButton,
  NavHeader,
  QueryBoundary,
  Screen,
  Section,
  SectionLabel,
  Text,
  usePhoneCall,
} from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { ALL_MISSIONS, queryMissions } from '@/src/store/queries/missionListQueries';

const RECENT_TRANSFER_COUNT = 4;

interface ClientProps {
  client: Organization;
}

function ClientHeader({ client }: ClientProps) {
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { id: organizationId, name, phone } = client;
  return (
    <NavHeader
      title={name}
      subtitle="Client"
      trailing={
        <View className="flex-row gap-2">
          {phone !== null && (
            <IconButton
              icon="call-outline"
              label={`Call ${phone}`}
              onPress={() => callPhone(phone)}
            />
          )}
          <IconButton
            icon="create-outline"
            label="Edit details"
            onPress={() => navigation.navigate('EditOrganization', { organizationId })}
          />
        </View>
      }
    />
  );
}

function RecentTransfers({ client }: ClientProps) {
  const navigation = useNavigation();
  const { membership } = useActiveRole();
  const query = queryMissions(membership, { ...ALL_MISSIONS, clientOrgId: client.id });
  const result = useDocuments({ ...query, limit: RECENT_TRANSFER_COUNT });
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <SectionLabel title="Recent transfers" />
        {result.isTruncated && (
          <Button
            label="See all"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('MissionSearch', { clientOrgId: client.id })}
          />
        )}
      </View>
      <QueryBoundary result={result} subject="transfers">
        {(missions) =>
          missions.length === 0 ? (
            <Text variant="label" color="textSecondary" className="px-1 pt-2">
              None yet. Invite the client’s people, or enter a request for them.
            </Text>
          ) : (
            missions.map((mission) => (
              <MissionListItem key={mission.id} mission={mission} isClientHidden />
            ))
          )
        }
      </QueryBoundary>
    </View>
  );
}

function ClientRates({ client: { id: organizationId, logisticsOrgId } }: ClientProps) {
  const navigation = useNavigation();
  const { data } = combineResults({
    ownCard: useRateCard(logisticsOrgId, { kind: 'client', organizationId }),
    defaultCard: useRateCard(logisticsOrgId, { kind: 'client', organizationId: logisticsOrgId }),
  });
  if (!data) return null;
  return (
    <RateSummaryCard
      title={!data.ownCard && data.defaultCard ? 'Default prices' : 'Rate card'}
      rates={data.ownCard ?? data.defaultCard}
      emptyMessage="Not set. With prices, this client sees a quote and you can invoice them."
      onPress={() => navigation.navigate('RateCard', { kind: 'client', organizationId })}
    />
  );
}

function ClientPage({ client }: ClientProps) {
  const navigation = useNavigation();
  const { id: organizationId, name } = client;
  const isArchived = client.archivedAt !== null;
  const params = { organizationId };

  return (
    <Screen
      header={<ClientHeader client={client} />}
      footer={
        !isArchived && (
          <ActionBar>
            <Button
              label="New request"
              icon="add"
              onPress={() => navigation.navigate('NewRequest', { clientOrgId: organizationId })}
            />
          </ActionBar>
        )
      }
    >
      {isArchived && <ArchiveClientControl client={client} />}
      <View className="gap-2">
        <ClientFigures client={client} />
        <ShortcutTiles
          shortcuts={[
            {
              label: 'Fleet',
              icon: 'car-sport',
              onPress: () => navigation.navigate('OrganizationFleet', params),
            },
            {
              label: 'Members',
              icon: 'people',
              onPress: () => navigation.navigate('Members', params),
            },
            {
              label: 'Places',
              icon: 'bookmark',
              onPress: () => navigation.navigate('SavedPlaces', params),
            },
          ]}
        />
        <RecentTransfers client={client} />
      </View>
      <ClientRates client={client} />
      <ShortcutList
        shortcuts={[
          {
            label: 'Invite people',
            icon: 'person-add',
            onPress: () => navigation.navigate('InviteMembers', params),
          },
          {
            label: 'Billing details',
            icon: 'card',
            onPress: () => navigation.navigate('BillingSettings', params),
          },
          {
            label: 'Export transfers',
            icon: 'download',
            onPress: () =>
              navigation.navigate('ExportTransfers', { client: { id: organizationId, name } }),
          },
        ]}
      />
      <Section title="Details">
        <Card>
          <DetailRow label="Address" value={client.address} />
          <DetailRow label="Phone" value={client.phone} />
          <DetailRow label="VAT or tax ID" value={client.taxId} />
          <DetailRow label="Time zone" value={getTimeZoneCity(client.timeZone)} />
        </Card>
      </Section>
    </Screen>
  );
}

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>) {
  return (
    <OrganizationBoundary organizationId={route.params.organizationId} title="Client">
      {(client) => <ClientPage client={client} />}
    </OrganizationBoundary>
  );
}
