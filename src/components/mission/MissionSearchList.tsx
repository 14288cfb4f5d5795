import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { View } from 'react-native';
import type { Mission } from '../../../domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMissionSearch } from '../../hooks/useMissionSearch';
import {
  ALL_MISSIONS,
  getSearchKey,
  type MissionFilter,
} from '../../store/queries/missionListQueries';
import { QueryList, SearchField, SectionLabel } from '../ui';
import { MissionListItem } from './MissionListItem';
import { NoMatchingMissions } from './NoMatchingMissions';
import { StatusFilterChip } from './StatusFilterChip';

interface MissionSearchListProps {
  filter: MissionFilter;
  onChangeFilter: Dispatch<SetStateAction<MissionFilter>>;
  /** Drawn above the search field. A search hides it, to keep the results above the keyboard. */
  header?: ReactNode;
  /** Drawn beside the status filter. */
  extraFilter?: ReactNode;
}

const renderMission = (mission: Mission) => <MissionListItem mission={mission} />;

/** The active organization's missions, with search and filters. It fills its parent. */
export function MissionSearchList({
  filter,
  onChangeFilter,
  header,
  extraFilter,
}: MissionSearchListProps) {
  'use memo';
  const isOffline = useIsOffline();
  const debouncedText = useDebouncedValue(filter.searchText);
  // The chip shows a new filter at once, without waiting for a screenful of cards to render.
  const delayedFilter = useDebouncedValue(filter, 0);
  const appliedFilter = {
    ...delayedFilter,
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
      renderItem={renderMission}
    />
  );
}
