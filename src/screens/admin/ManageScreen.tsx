import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { toSearchKey, type Organization } from '../../../domain';
import { IdentityCard } from '../../components/account/IdentityCard';
import { TeamSection } from '../../components/organization/TeamSection';
import {
  ActionBar,
  AppHeader,
  Avatar,
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  SectionLabel,
} from '../../components/ui';
import { sortByName } from '../../formatting/sortByName';
import { combineResults } from '../../hooks/data/QueryResult';
import { useDocuments } from '../../hooks/data/useDocuments';
import { useActiveRole } from '../../hooks/useSession';
import { queryClientOrganizations, queryMembers } from '../../store/queries/organizationQueries';

const MIN_SEARCHABLE_COUNT = 8;

function searchClients(clients: Organization[], searchText: string): Organization[] {
  const searchKey = toSearchKey(searchText);
  const matches = clients.filter((client) => toSearchKey(client.name).includes(searchKey));
  return sortByName(matches, (client) => client.name);
}

export function ManageScreen() {
  const navigation = useNavigation();
  const { organizationId, organizationName, logisticsOrgId } = useActiveRole().membership;
  const clients = useDocuments(queryClientOrganizations(organizationId));
  const members = useDocuments(queryMembers({ id: organizationId, logisticsOrgId }));
  const { data, ...queryState } = combineResults({ clients, members });
  const [searchText, setSearchText] = useState('');
  const clientCount = clients.data?.length ?? 0;

  const header = (
    <View className="-mb-1 gap-4">
      {clientCount >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search clients" value={searchText} onChangeText={setSearchText} />
      )}
      {searchText === '' && (
        <>
          <IdentityCard
            title={organizationName}
            subtitle="Company details"
            leading={<IconTile icon="business" size="medium" />}
            onPress={() => navigation.navigate('EditOrganization', { organizationId })}
          />
          <TeamSection organizationId={organizationId} members={members.data} />
        </>
      )}
      <SectionLabel title="Clients" />
    </View>
  );
  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title="No client found" message="Try another name." />
  ) : (
    <EmptyState
      icon="business-outline"
      title="No clients yet"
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
        result={{ ...queryState, data: data && searchClients(data.clients, searchText) }}
        subject="clients"
        header={header}
        emptyState={emptyState}
        renderItem={(client) => (
          <ListCard>
            <ListRow
              title={client.name}
              subtitle={client.address ?? undefined}
              leading={<Avatar name={client.name} color="periwinkle" />}
              onPress={() => navigation.navigate('ClientDetail', { organizationId: client.id })}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
