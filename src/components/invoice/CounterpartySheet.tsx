import { useState } from 'react';
import type { InvoiceKind } from '@/domain';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  IconTile,
  PickerField,
  QueryList,
  RadioCard,
  SearchField,
  Text,
} from '@/src/components/ui';
import { searchByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryBillableDrivers } from '@/src/store/queries/invoiceQueries';
import { queryClientOrganizations } from '@/src/store/queries/organizationQueries';

/** The driver or the client of an invoice. */
export interface Counterparty {
  id: string;
  name: string;
}

export const COUNTERPARTY_LABELS = {
  driver: { title: 'Driver', plural: 'drivers', all: 'All drivers', icon: 'people-outline' },
  client: { title: 'Client', plural: 'clients', all: 'All clients', icon: 'business-outline' },
} as const;

/** Includes those who have left, since they may still owe money or be owed it. */
function useCounterparties(
  kind: InvoiceKind,
): QueryResult<(Counterparty & { hasLeft: boolean })[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const drivers = useDocuments(kind === 'driver' ? queryBillableDrivers(logisticsOrgId) : null);
  const clients = useDocuments(kind === 'client' ? queryClientOrganizations(logisticsOrgId) : null);
  if (kind === 'client') {
    return {
      ...clients,
      data: clients.data?.map(({ id, name }) => ({ id, name, hasLeft: false })),
    };
  }
  const data = drivers.data?.flatMap(({ userId, fullName, status }) =>
    userId ? { id: userId, name: fullName, hasLeft: status === 'removed' } : [],
  );
  return { ...drivers, data };
}

interface CounterpartyChoiceProps {
  kind: InvoiceKind;
  /** `null` stands for every driver or every client. */
  value: Counterparty | null;
  onChange: (counterparty: Counterparty | null) => void;
}

export function CounterpartySheet({
  kind,
  value,
  onChange,
  onClose,
}: CounterpartyChoiceProps & { onClose: () => void }) {
  const { title, plural, all, icon } = COUNTERPARTY_LABELS[kind];
  const result = useCounterparties(kind);
  const [searchText, setSearchText] = useState('');
  const matches = result.data && searchByName(result.data, searchText, ({ name }) => name);

  function chooseCounterparty(counterparty: Counterparty | null) {
    onClose();
    onChange(counterparty);
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <QueryList
        result={{ ...result, data: matches }}
        subject={plural}
        header={
          <>
            <SearchField
              label={`Search ${plural}`}
              value={searchText}
              onChangeText={setSearchText}
            />
            <RadioCard
              title={all}
              subtitle="Including those who have left"
              leading={<IconTile icon={icon} />}
              isSelected={value === null}
              onPress={() => chooseCounterparty(null)}
            />
            {result.isTruncated && (
              <Text variant="label" color="warning">
                {`Not all of your ${plural} fit in this list. “${all}” covers the rest too.`}
              </Text>
            )}
          </>
        }
        emptyState={
          searchText ? (
            <EmptyState
              icon="search-outline"
              title={`No matching ${plural}`}
              message="Try another name."
            />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${plural} yet`}
              message={`Add ${plural} in the Manage tab.`}
            />
          )
        }
        renderItem={({ id, name, hasLeft }) => (
          <RadioCard
            title={name}
            subtitle={hasLeft ? 'No longer with you' : undefined}
            leading={<Avatar name={name} color={hasLeft ? 'textMuted' : 'accent'} />}
            isSelected={value?.id === id}
            onPress={() => chooseCounterparty({ id, name })}
          />
        )}
      />
    </BottomSheet>
  );
}

export function CounterpartyField(choice: CounterpartyChoiceProps) {
  const { title, all, icon } = COUNTERPARTY_LABELS[choice.kind];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={title}
        text={choice.value?.name ?? all}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CounterpartySheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
