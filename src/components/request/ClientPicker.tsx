import { useState } from 'react';
import type { Organization } from '@/domain';
import { ClientRow } from '@/src/components/organization/ClientRow';
import { EmptyState, NavHeader, QueryList, Screen, SearchField } from '@/src/components/ui';
import { searchByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryClientOrganizations } from '@/src/store/queries/organizationQueries';

/** A dispatcher's first step in a request: the client that it is for. */
export function ClientPicker({ onSelect }: { onSelect: (client: Organization) => void }) {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(queryClientOrganizations(logisticsOrgId));
  const [searchText, setSearchText] = useState('');
  const matches = result.data && searchByName(result.data, searchText, ({ name }) => name);

  return (
    <Screen
      header={
        <NavHeader title="New request" subtitle="Which client is it for?" backAction="close" />
      }
      isScrollable={false}
    >
      <QueryList
        result={{ ...result, data: matches }}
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
        renderItem={(client) => <ClientRow client={client} onPress={() => onSelect(client)} />}
      />
    </Screen>
  );
}
