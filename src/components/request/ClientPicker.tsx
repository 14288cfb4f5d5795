import { useState } from 'react';
import { toSearchKey, type Organization } from '../../../domain';
import { sortByName } from '../../formatting/sortByName';
import { useDocuments } from '../../hooks/data/useDocuments';
import { useActiveRole } from '../../hooks/useSession';
import { queryClientOrganizations } from '../../store/queries/organizationQueries';
import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  NavHeader,
  QueryList,
  Screen,
  SearchField,
} from '../ui';

/** A dispatcher's first step in a request: the client that it is for. */
export function ClientPicker({ onSelect }: { onSelect: (client: Organization) => void }) {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(queryClientOrganizations(logisticsOrgId));
  const [searchText, setSearchText] = useState('');
  const matches = result.data?.filter(({ name }) =>
    toSearchKey(name).includes(toSearchKey(searchText)),
  );

  return (
    <Screen
      header={
        <NavHeader title="New request" subtitle="Which client is it for?" backAction="close" />
      }
      isScrollable={false}
    >
      <QueryList
        result={{ ...result, data: matches && sortByName(matches, ({ name }) => name) }}
        subject="clients"
        header={
          <SearchField label="Search clients" value={searchText} onChangeText={setSearchText} />
        }
        emptyState={
          result.data?.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title="No clients yet"
              message="Add a client in the Manage tab, then enter their request here."
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title="No matching clients"
              message="Check the spelling, or add the client in the Manage tab."
            />
          )
        }
        renderItem={(client) => (
          <ListCard>
            <ListRow
              title={client.name}
              subtitle={client.address ?? undefined}
              leading={<Avatar name={client.name} />}
              onPress={() => onSelect(client)}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
