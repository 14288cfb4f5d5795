import { getSearchKey, type MissionFilter } from '../../store/queries/missionListQueries';
import { Button, EmptyState } from '../ui';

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

export function NoMatchingMissions({ filter, onShowAll }: NoMatchingMissionsProps) {
  if (filter.status === 'all' && filter.fleetId === null && !getSearchKey(filter)) {
    return <EmptyState title="No transfers yet" message="Each new request appears here." />;
  }
  return (
    <EmptyState {...describeEmptyResult(filter)}>
      <Button label="Show all transfers" variant="secondary" size="small" onPress={onShowAll} />
    </EmptyState>
  );
}
