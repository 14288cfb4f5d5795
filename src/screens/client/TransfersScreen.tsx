import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { MISSION_STATUS_LABELS, type Mission, type MissionStatus } from '@/domain';
import { FleetFilterChip } from '@/src/components/fleet/FleetFilterChip';
import { getExistingFleetId, useFleets } from '@/src/components/fleet/fleetOptions';
import { MissionSearchList } from '@/src/components/mission/list/MissionSearchList';
import { STATUS_STYLES } from '@/src/components/mission/StatusChip';
import {
  RequestRefusalNotice,
  useRequestRefusal,
} from '@/src/components/organization/ClientStatus';
import {
  ActionBar,
  AppHeader,
  Button,
  CountTile,
  EmptyState,
  IconButton,
  Screen,
} from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole, useSession } from '@/src/hooks/useSession';
import {
  ACTIVE_MISSIONS,
  ALL_MISSIONS,
  queryMissionCount,
  queryMissions,
} from '@/src/store/queries/missionListQueries';

/** Holds the list's filter, and resets it when the user requests a transfer, which it might hide. */
function useTransferFilter(latestMissions: readonly Mission[] = []) {
  const { user } = useSession();
  const [filter, setFilter] = useState(ACTIVE_MISSIONS);
  const [lastResetAt, setLastResetAt] = useState(Date.now);

  const newMission = latestMissions.find(
    ({ createdBy, createdAt }) => createdBy === user.id && createdAt > lastResetAt,
  );
  if (newMission) {
    setLastResetAt(newMission.createdAt);
    setFilter(ACTIVE_MISSIONS);
  }
  return [filter, setFilter] as const;
}

const TILES = [
  { status: 'requested', icon: 'time-outline' },
  { status: 'in_transit', icon: 'navigate-outline' },
  { status: 'completed', icon: 'checkmark-done-outline' },
] as const;

interface MissionCountTilesProps {
  /** When any of the organization's missions last changed. A new value recounts. */
  lastChangedAt: number | undefined;
  onSelect: (status: MissionStatus) => void;
}

function MissionCountTiles({ lastChangedAt, onSelect }: MissionCountTilesProps) {
  const { membership } = useActiveRole();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ status, icon }) => (
        <CountTile
          key={status}
          label={MISSION_STATUS_LABELS[status]}
          icon={icon}
          color={STATUS_STYLES[status].color}
          query={queryMissionCount(membership, status)}
          refreshKey={lastChangedAt}
          onPress={() => onSelect(status)}
        />
      ))}
    </View>
  );
}

export function TransfersScreen() {
  const navigation = useNavigation();
  const { membership } = useActiveRole();
  const latestMissions = useDocuments(queryMissions(membership, ALL_MISSIONS));
  const fleets = useFleets(membership.organizationId);
  const [selection, setFilter] = useTransferFilter(latestMissions.data);
  const filter = { ...selection, fleetId: getExistingFleetId(fleets.data, selection.fleetId) };
  const canRequest = useRequestRefusal() === null;
  const canImport = canRequest && membership.role === 'admin';
  const openImport = () => navigation.navigate('ImportTransfers');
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
        <RequestRefusalNotice />
        <EmptyState title="No transfers yet" message="Request one and follow it live here.">
          {canRequest && (
            <Button label="New request" icon="add" size="small" onPress={openNewRequest} />
          )}
          {canImport && (
            <Button label="Import transfers" variant="link" size="small" onPress={openImport} />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={<AppHeader title="Transfers" />}
      isScrollable={false}
      footer={
        canRequest && (
          <ActionBar variant="plain">
            <View className="flex-row items-center gap-2">
              <Button label="New request" icon="add" className="flex-1" onPress={openNewRequest} />
              {canImport && (
                <IconButton
                  icon="document-text-outline"
                  label="Import transfers"
                  onPress={openImport}
                />
              )}
            </View>
          </ActionBar>
        )
      }
    >
      <MissionSearchList
        filter={filter}
        onChangeFilter={setFilter}
        header={
          <>
            <RequestRefusalNotice />
            <MissionCountTiles
              lastChangedAt={latestMissions.data?.[0]?.updatedAt}
              onSelect={toggleStatus}
            />
          </>
        }
        extraFilters={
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
