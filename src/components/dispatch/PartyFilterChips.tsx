import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  BottomSheet,
  Chip,
  EmptyState,
  QueryList,
  RadioCard,
  SearchField,
} from '@/src/components/ui';
import { searchByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import type { PartyFilter } from '@/src/store/queries/missionListQueries';
import {
  queryActiveDrivers,
  queryClientOrganizations,
} from '@/src/store/queries/organizationQueries';

interface PartyChipProps {
  /** In the plural: "clients". */
  subject: string;
  result: QueryResult<{ id: string; name: string }[]>;
  selectedId: string | null;
  onChange: (id: string | null) => void;
}

function PartyChip({ subject, result, selectedId, onChange }: PartyChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const allLabel = `All ${subject}`;
  const selectedName = result.data?.find(({ id }) => id === selectedId)?.name ?? 'No longer listed';

  function selectParty(id: string | null) {
    setIsOpen(false);
    setSearchText('');
    onChange(id);
  }

  return (
    <>
      <Chip
        className="shrink"
        label={selectedId === null ? allLabel : selectedName}
        trailingIcon="chevron-down"
        isSelected={selectedId !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <BottomSheet
          title={`Filter by ${subject}`}
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <QueryList
            result={{
              ...result,
              data: result.data && searchByName(result.data, searchText, ({ name }) => name),
            }}
            subject={subject}
            header={
              <>
                <SearchField
                  label={`Search ${subject}`}
                  value={searchText}
                  onChangeText={setSearchText}
                />
                <RadioCard
                  title={allLabel}
                  isSelected={selectedId === null}
                  onPress={() => selectParty(null)}
                />
              </>
            }
            emptyState={
              <EmptyState
                icon="people-outline"
                title={`No ${subject} found`}
                message="Add them in the Manage tab."
              />
            }
            renderItem={({ id, name }) => (
              <RadioCard
                title={name}
                isSelected={id === selectedId}
                onPress={() => selectParty(id)}
              />
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}

interface PartyFilterChipsProps {
  filter: PartyFilter;
  onChange: (changes: Partial<PartyFilter>) => void;
}

export function PartyFilterChips({ filter, onChange }: PartyFilterChipsProps) {
  const { logisticsOrgId } = useActiveRole().membership;
  const clients = useDocuments(queryClientOrganizations(logisticsOrgId));
  const drivers = useDocuments(queryActiveDrivers(logisticsOrgId));
  const driverNames = drivers.data?.flatMap(({ userId, fullName }) =>
    userId === null ? [] : { id: userId, name: fullName },
  );
  return (
    <>
      <PartyChip
        subject="clients"
        result={clients}
        selectedId={filter.clientOrgId}
        onChange={(clientOrgId) => onChange({ clientOrgId })}
      />
      <PartyChip
        subject="drivers"
        result={{ ...drivers, data: driverNames }}
        selectedId={filter.driverId}
        onChange={(driverId) => onChange({ driverId })}
      />
    </>
  );
}
