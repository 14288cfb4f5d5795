import { useState } from 'react';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  IconTile,
  QueryList,
  RadioCard,
  SearchField,
} from '@/src/components/ui';
import { searchByName } from '@/src/formatting/names';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryBillableDrivers } from '@/src/store/queries/invoiceQueries';

export interface DriverChoice {
  /** `null` stands for every driver. */
  id: string | null;
  name: string;
}

export const ALL_DRIVERS: DriverChoice = { id: null, name: 'All drivers' };

interface DriverChoiceSheetProps {
  value: DriverChoice;
  onChange: (driver: DriverChoice) => void;
  onClose: () => void;
}

export function DriverChoiceSheet({ value, onChange, onClose }: DriverChoiceSheetProps) {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(queryBillableDrivers(logisticsOrgId));
  const [searchText, setSearchText] = useState('');
  const matches = result.data && searchByName(result.data, searchText, ({ fullName }) => fullName);

  function chooseDriver(driver: DriverChoice) {
    onClose();
    onChange(driver);
  }

  return (
    <BottomSheet title="Driver" isScrollable={false} onClose={onClose}>
      <QueryList
        result={{ ...result, data: matches }}
        subject="drivers"
        header={
          <>
            <SearchField label="Search drivers" value={searchText} onChangeText={setSearchText} />
            <RadioCard
              title={ALL_DRIVERS.name}
              subtitle="Including those who have left"
              leading={<IconTile icon="people-outline" />}
              isSelected={value.id === null}
              onPress={() => chooseDriver(ALL_DRIVERS)}
            />
          </>
        }
        emptyState={
          searchText ? (
            <EmptyState
              icon="search-outline"
              title="No matching drivers"
              message="Try another name."
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title="No drivers yet"
              message="Invite drivers in the Manage tab."
            />
          )
        }
        renderItem={({ userId, fullName, status }) => (
          <RadioCard
            title={fullName}
            subtitle={status === 'removed' ? 'No longer with you' : undefined}
            leading={
              <Avatar name={fullName} color={status === 'removed' ? 'textMuted' : 'accent'} />
            }
            isSelected={value.id === userId}
            onPress={() => chooseDriver({ id: userId, name: fullName })}
          />
        )}
      />
    </BottomSheet>
  );
}
