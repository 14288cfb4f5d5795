import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { View } from 'react-native';
import { MISSION_STATUS_LABELS, missionStatusSchema } from '@/domain';
import {
  Button,
  EmptyState,
  FilterChip,
  QueryList,
  SearchField,
  SectionLabel,
  type Option,
} from '@/src/components/ui';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useIsOffline } from '@/src/hooks/useStore';
import {
  ALL_MISSIONS,
  getSearchKey,
  type MissionFilter,
  type StatusFilter,
} from '@/src/store/queries/missionListQueries';
import { MissionListItem } from './MissionListItem';
import { STATUS_STYLES } from './StatusChip';
import { useMissionSearch } from './useMissionSearch';

interface MissionSearchListProps {
  filter: MissionFilter;
  onChangeFilter: Dispatch<SetStateAction<MissionFilter>>;
  /** Drawn above the search field. A search hides it, to keep the results above the keyboard. */
  header?: ReactNode;
  /** Drawn beside the status filter. */
  extraFilter?: ReactNode;
}

const LABELS = { all: 'All', active: 'Active', ...MISSION_STATUS_LABELS };

const OPTIONS: Option<StatusFilter>[] = [
  { value: 'all', label: LABELS.all, icon: 'albums' },
  {
    value: 'active',
    label: LABELS.active,
    description: 'Not yet completed or cancelled',
    icon: 'pulse',
  },
  ...missionStatusSchema.options.map((status) => ({
    value: status,
    label: LABELS[status],
    icon: STATUS_STYLES[status].icon,
  })),
];

interface StatusFilterChipProps {
  value: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

function StatusFilterChip({ value, onChange }: StatusFilterChipProps) {
  return (
    <FilterChip
      label="Status"
      summary={`Status: ${LABELS[value].toLowerCase()}`}
      isFiltering={value !== 'all'}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

function describeEmptyResult(filter: MissionFilter) {
  if (getSearchKey(filter)) {
    return {
      icon: 'search-outline',
      title: 'No matching transfers',
      message: 'Search by one plate, reference, model or town at a time.',
    } as const;
  }
  if (filter.status === 'active' && filter.fleetId === null) {
    return {
      icon: 'checkmark-done-outline',
      title: 'No active transfers',
      message: 'Every transfer is completed or cancelled.',
    } as const;
  }
  return {
    icon: 'funnel-outline',
    title: 'No matching transfers',
    message: 'Nothing matches these filters.',
  } as const;
}

interface NoMatchingMissionsProps {
  filter: MissionFilter;
  onShowAll: () => void;
}

function NoMatchingMissions({ filter, onShowAll }: NoMatchingMissionsProps) {
  if (filter.status === 'all' && filter.fleetId === null && !getSearchKey(filter)) {
    return <EmptyState title="No transfers yet" message="Each new request appears here." />;
  }
  return (
    <EmptyState {...describeEmptyResult(filter)}>
      <Button label="Show all transfers" variant="secondary" size="small" onPress={onShowAll} />
    </EmptyState>
  );
}

/** The active organization's missions, with search and filters. It fills its parent. */
export function MissionSearchList({
  filter,
  onChangeFilter,
  header,
  extraFilter,
}: MissionSearchListProps) {
  const isOffline = useIsOffline();
  const debouncedText = useDebouncedValue(filter.searchText);
  const appliedFilter = {
    ...filter,
    searchText: filter.searchText === '' ? '' : debouncedText,
  };
  const result = useMissionSearch(appliedFilter);
  const isSearching = getSearchKey(appliedFilter) !== null;

  return (
    <QueryList
      result={result}
      subject="transfers"
      header={
        <>
          {!isSearching && header}
          <SearchField
            label="Search transfers"
            placeholder="Plate, reference, model or town"
            value={filter.searchText}
            onChangeText={(searchText) => onChangeFilter((current) => ({ ...current, searchText }))}
          />
          {isSearching ? (
            <SectionLabel
              title={isOffline ? 'Results on this phone' : 'Results from all transfers'}
            />
          ) : (
            <View className="flex-row gap-2">
              <StatusFilterChip
                value={filter.status}
                onChange={(status) => onChangeFilter((current) => ({ ...current, status }))}
              />
              {extraFilter}
            </View>
          )}
        </>
      }
      emptyState={
        <NoMatchingMissions filter={appliedFilter} onShowAll={() => onChangeFilter(ALL_MISSIONS)} />
      }
      renderItem={(mission) => <MissionListItem mission={mission} />}
    />
  );
}
