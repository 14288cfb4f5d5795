import { useState, type ReactNode } from 'react';
import type { Organization } from '@/domain';
import { useActiveClients } from '@/src/components/organization/clientHooks';
import { ClientRow } from '@/src/components/organization/ClientRow';
import { EmptyState, NavHeader, QueryList, Screen, SearchField } from '@/src/components/ui';
import { searchByName } from '@/src/formatting/names';

interface ClientPickerProps {
  title: string;
  headerAction?: ReactNode;
  onSelect: (client: Organization) => void;
}

/** A dispatcher's first step in a request or an import: the client that it is for. */
export function ClientPicker({ title, headerAction, onSelect }: ClientPickerProps) {
  const result = useActiveClients();
  const [searchText, setSearchText] = useState('');
  const matches = result.data && searchByName(result.data, searchText, ({ name }) => name);

  return (
    <Screen
      header={
        <NavHeader
          title={title}
          subtitle="Which client is it for?"
          backAction="close"
          trailing={headerAction}
        />
      }
      isScrollable={false}
    >
      <QueryList
        result={{ ...result, data: matches }}
        isCompact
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
