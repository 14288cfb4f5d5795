import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount, type Membership, type Organization } from '@/domain';
import { ClientRow } from '@/src/components/organization/ClientRow';
import { TruncationNotice } from '@/src/components/organization/directoryList';
import { FailedEmails } from '@/src/components/organization/FailedEmails';
import { MEMBER_FILTERS } from '@/src/components/organization/filterMembers';
import {
  ActionBar,
  AppHeader,
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  Section,
  SectionLabel,
  StatTile,
} from '@/src/components/ui';
import { searchByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryClientOrganizations, queryMembers } from '@/src/store/queries/organizationQueries';

const TILES = [
  { filter: 'drivers', label: 'Drivers', icon: 'car-sport-outline', color: 'success' },
  { filter: 'admins', label: 'Dispatchers', icon: 'file-tray-full-outline', color: 'violet' },
  { filter: 'invited', label: 'Invited', icon: 'mail-outline', color: 'warning' },
] as const;

interface TeamSectionProps {
  organizationId: string;
  /** `undefined` until they have loaded. */
  members: Membership[] | undefined;
}

function TeamSection({ organizationId, members }: TeamSectionProps) {
  const navigation = useNavigation();

  return (
    <Section title="Team">
      <View className="flex-row flex-wrap gap-2">
        {TILES.map(({ filter, ...tile }) => (
          <StatTile
            key={filter}
            {...tile}
            value={members?.filter(MEMBER_FILTERS[filter]).length}
            onPress={() => navigation.navigate('Members', { organizationId, filter })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Members"
          icon="people-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('Members', { organizationId })}
        />
        <Button
          label="Invite people"
          icon="person-add-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('InviteMembers', { organizationId })}
        />
      </View>
    </Section>
  );
}

const MIN_SEARCHABLE_COUNT = 8;

function isArchived(client: Organization): boolean {
  return client.archivedAt !== null;
}

export function ManageScreen() {
  const navigation = useNavigation();
  const { organizationId, logisticsOrgId } = useActiveRole().membership;
  const clients = useDocuments(queryClientOrganizations(organizationId));
  const members = useDocuments(queryMembers({ id: organizationId, logisticsOrgId }));
  const { data, ...queryState } = combineResults({ clients, members });
  const [searchText, setSearchText] = useState('');
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const clientCount = clients.data?.length ?? 0;
  const archivedCount = clients.data?.filter(isArchived).length ?? 0;
  // A search also finds archived clients, and they always come last.
  const canListArchived = isArchiveOpen || searchText !== '';
  const listedClients =
    data &&
    searchByName(data.clients, searchText, ({ name }) => name)
      .filter((client) => canListArchived || !isArchived(client))
      .sort((first, second) => Number(isArchived(first)) - Number(isArchived(second)));

  const header = (
    <View className="-mb-1 gap-4">
      {clientCount >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search clients" value={searchText} onChangeText={setSearchText} />
      )}
      {searchText === '' && (
        <>
          <ListCard>
            <ListRow
              title="Company details"
              leading={<IconTile icon="business-outline" />}
              onPress={() => navigation.navigate('EditOrganization', { organizationId })}
            />
          </ListCard>
          <FailedEmails filter={{ missionId: null, inviteId: null }} />
          <TeamSection organizationId={organizationId} members={members.data} />
          {members.isTruncated && (
            <TruncationNotice subject="members" count={members.data?.length ?? 0} />
          )}
        </>
      )}
      {clients.isTruncated && <TruncationNotice subject="clients" count={clientCount} />}
      <SectionLabel title="Clients" count={listedClients?.length} />
    </View>
  );
  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title="No matching clients" message="Try another name." />
  ) : (
    <EmptyState
      icon="business-outline"
      title={archivedCount > 0 ? 'No active clients' : 'No clients yet'}
      message="Add the companies whose vehicles you move."
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<AppHeader title="Manage" />}
      footer={
        <ActionBar variant="plain">
          <Button label="Add client" icon="add" onPress={() => navigation.navigate('NewClient')} />
        </ActionBar>
      }
    >
      <QueryList
        result={{ ...queryState, data: listedClients }}
        subject="clients"
        isCompact
        header={header}
        footer={
          archivedCount > 0 && !canListArchived ? (
            <Button
              label={`Show ${formatCount(archivedCount, 'archived client')}`}
              variant="link"
              size="small"
              onPress={() => setIsArchiveOpen(true)}
            />
          ) : undefined
        }
        emptyState={emptyState}
        renderItem={(client) => (
          <ClientRow
            client={client}
            onPress={() => navigation.navigate('ClientDetail', { organizationId: client.id })}
          />
        )}
      />
    </Screen>
  );
}
