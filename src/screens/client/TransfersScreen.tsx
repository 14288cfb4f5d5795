import { useNavigation } from '@react-navigation/native';
import type { MissionStatus } from '../../../domain';
import { MissionCountTiles } from '../../components/mission/MissionCountTiles';
import { MissionSearchList } from '../../components/mission/MissionSearchList';
import { ActionBar, AppHeader, Button, EmptyState, Screen } from '../../components/ui';
import { FleetFilterChip } from '../../components/vehicle/FleetFilterChip';
import { useDocuments } from '../../hooks/data/useDocuments';
import { useFleets } from '../../hooks/useFleets';
import { useActiveRole } from '../../hooks/useSession';
import { useTransferFilter } from '../../hooks/useTransferFilter';
import {
  ACTIVE_MISSIONS,
  ALL_MISSIONS,
  queryMissions,
} from '../../store/queries/missionListQueries';

export function TransfersScreen() {
  'use memo';
  const navigation = useNavigation();
  const { membership } = useActiveRole();
  const latestMissions = useDocuments(queryMissions(membership, ALL_MISSIONS));
  const fleets = useFleets(membership.organizationId);
  const [filter, setFilter] = useTransferFilter(latestMissions.data);
  const openNewRequest = () => navigation.navigate('NewRequest');

  /** A tile counts every fleet, so it clears the other filters. A second tap undoes it. */
  function toggleStatus(status: MissionStatus) {
    setFilter((current) =>
      current.status === status ? ACTIVE_MISSIONS : { ...ALL_MISSIONS, status },
    );
  }

  if (latestMissions.data?.length === 0) {
    return (
      <Screen header={<AppHeader title="Transfers" />}>
        <EmptyState title="No transfers yet" message="Request one and follow it live here.">
          <Button label="New request" icon="add" size="small" onPress={openNewRequest} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={<AppHeader title="Transfers" />}
      isScrollable={false}
      footer={
        <ActionBar variant="plain">
          <Button label="New request" icon="add" onPress={openNewRequest} />
        </ActionBar>
      }
    >
      <MissionSearchList
        filter={filter}
        onChangeFilter={setFilter}
        header={
          <MissionCountTiles
            lastChangedAt={latestMissions.data?.[0]?.updatedAt}
            onSelect={toggleStatus}
          />
        }
        extraFilter={
          <FleetFilterChip
            fleets={fleets.data ?? []}
            fleetId={filter.fleetId}
            onChange={(fleetId) => setFilter((current) => ({ ...current, fleetId }))}
          />
        }
      />
    </Screen>
  );
}
