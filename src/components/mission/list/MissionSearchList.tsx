import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { ScrollView, View } from 'react-native';
import { MISSION_STATUS_LABELS, missionStatusSchema } from '@/domain';
import {
  Button,
  EmptyState,
  FilterChip,
  QueryList,
  SearchField,
  SectionLabel,
  Text,
  type Option,
} from '@/src/components/ui';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useActiveRole } from '@/src/hooks/useSession';
import { useIsOffline } from '@/src/hooks/useStore';
import {
  ALL_MISSIONS,
  hasSearchText,
  isFilteredOnPhone,
  type MissionFilter,
  type StatusFilter,
} from '@/src/store/queries/missionListQueries';
import { MissionListItem } from '../MissionListItem';
import { STATUS_STYLES } from '../StatusChip';
import { PickupRangeChip } from './PickupRangeChip';
import { useMissionSearch, useSearchMigration } from './useMissionSearch';

const STATUS_LABELS = { all: 'All', active: 'Active', ...MISSION_STATUS_LABELS };

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: 'all', label: STATUS_LABELS.all, icon: 'albums' },
  { value: 'active', label: STATUS_LABELS.active, description: 'Not yet ended', icon: 'pulse' },
  ...missionStatusSchema.options.map((status) => ({
    value: status,
    label: STATUS_LABELS[status],
    icon: STATUS_STYLES[status].icon,
  })),
];

const SEARCH_PLACEHOLDERS = {
  client: 'Plate, VIN, model, town or reference',
  dispatcher: 'Plate, VIN, town, client or driver',
};

function NoMatches({ filter, onShowAll }: { filter: MissionFilter; onShowAll: () => void }) {
  const { status, fleetId, clientOrgId, driverId, pickupRange } = filter;
  const isSearching = hasSearchText(filter);
  const hasOtherFilter = isSearching || [fleetId, clientOrgId, driverId, pickupRange].some(Boolean);
  if (status === 'all' && !hasOtherFilter) {
    return <EmptyState title="No transfers yet" message="Each new request appears here." />;
  }
  const description =
    status === 'active' && !hasOtherFilter
      ? ({
          icon: 'checkmark-done-outline',
          title: 'No active transfers',
          message: 'Every transfer has ended.',
        } as const)
      : ({
          icon: isSearching ? 'search-outline' : 'funnel-outline',
          title: 'No matching transfers',
          message: isSearching ? 'Try fewer words or filters.' : 'Nothing matches these filters.',
        } as const);
  return (
    <EmptyState {...description}>
      <Button label="Show all transfers" variant="secondary" size="small" onPress={onShowAll} />
    </EmptyState>
  );
}

function OlderResultsFooter({ onLoadMore }: { onLoadMore: () => void }) {
  return (
    <View className="gap-2 pt-3">
      <Text variant="label" color="textMuted" className="text-center">
        Only the most recent transfers were searched.
      </Text>
      <Button
        label="Search older transfers"
        variant="secondary"
        size="small"
        onPress={onLoadMore}
      />
    </View>
  );
}

interface MissionSearchListProps {
  filter: MissionFilter;
  onChangeFilter: Dispatch<SetStateAction<MissionFilter>>;
  /** Drawn above the search field. A search hides it, to keep the results above the keyboard. */
  header?: ReactNode;
  /** Drawn between the status filter and the date filter. */
  extraFilters?: ReactNode;
}

/** The active organization's missions, with search and filters. It fills its parent. */
export function MissionSearchList({
  filter,
  onChangeFilter,
  header,
  extraFilters,
}: MissionSearchListProps) {
  const { appRole } = useActiveRole();
  const isOffline = useIsOffline();
  const [hasChosenStatus, setHasChosenStatus] = useState(false);
  const debouncedText = useDebouncedValue(filter.searchText);
  const searchText = filter.searchText === '' ? '' : debouncedText;
  const isSearching = hasSearchText({ ...filter, searchText });
  // The default status would hide the ended transfer that a search is usually for.
  const isWidened = isSearching && filter.status === 'active' && !hasChosenStatus;
  const appliedFilter = {
    ...filter,
    searchText,
    status: isWidened ? 'all' : filter.status,
  } as const;
  const result = useMissionSearch(appliedFilter);
  const isMigrating = useSearchMigration(isSearching);
  const isWidePage = isFilteredOnPhone(appliedFilter);
  const updateFilter = (changes: Partial<MissionFilter>) =>
    onChangeFilter((current) => ({ ...current, ...changes }));

  return (
    <QueryList
      result={{ ...result, loadMore: isWidePage ? undefined : result.loadMore }}
      subject="transfers"
      isCompact
      header={
        <>
          {!isSearching && header}
          <SearchField
            label="Search transfers"
            placeholder={SEARCH_PLACEHOLDERS[appRole === 'dispatcher' ? appRole : 'client']}
            value={filter.searchText}
            onChangeText={(text) => updateFilter({ searchText: text })}
          />
          <ScrollView
            horizontal
            className="-mx-4"
            contentContainerClassName="gap-2 px-4"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            <FilterChip
              label="Status"
              summary={`Status: ${STATUS_LABELS[appliedFilter.status].toLowerCase()}`}
              isFiltering={appliedFilter.status !== 'all'}
              options={STATUS_OPTIONS}
              value={appliedFilter.status}
              onChange={(status) => {
                setHasChosenStatus(true);
                updateFilter({ status });
              }}
            />
            {extraFilters}
            <PickupRangeChip
              value={filter.pickupRange}
              onChange={(pickupRange) => updateFilter({ pickupRange })}
            />
          </ScrollView>
          {isSearching && isOffline && <SectionLabel title="Results on this phone" />}
          {isSearching && isMigrating && <SectionLabel title="Still searching older transfers" />}
        </>
      }
      footer={
        isWidePage && result.isTruncated ? (
          <OlderResultsFooter onLoadMore={result.loadMore} />
        ) : undefined
      }
      emptyState={
        <NoMatches filter={appliedFilter} onShowAll={() => onChangeFilter(ALL_MISSIONS)} />
      }
      renderItem={(mission) => <MissionListItem mission={mission} />}
    />
  );
}
