import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  getRouteName,
  getStaleTimes,
  getVehicleName,
  hasStatus,
  STARTED_STATUSES,
  type Mission,
} from '@/domain';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { Card, EmptyState, QueryList, SectionLabel, Text } from '@/src/components/ui';
import { formatRelativeDay, formatShortDateTime, formatTime } from '@/src/formatting/dates';
import {
  useDocuments,
  useMergedDocuments,
  useMergedSelector,
} from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useNow } from '@/src/hooks/useNow';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryFlaggedMissions } from '@/src/store/queries/dispatchQueries';
import { queryMissionProgress, querySignatures } from '@/src/store/queries/missionQueries';
import { useOpenMissions, useQueriesByStatus } from '../dispatchHooks';
import { AttentionCard } from './AttentionCard';
import { BoardHeader } from './BoardHeader';
import { getBoardItems, type BoardItem } from './getBoardItems';

function describeSchedule(mission: Mission): string {
  if (hasStatus(mission, STARTED_STATUSES)) return `Due ${formatShortDateTime(mission.deadline)}`;
  return `${formatRelativeDay(mission.earliestPickup)} ${formatTime(mission.earliestPickup)}`;
}

function BoardRow({ mission }: { mission: Mission }) {
  const navigation = useNavigation();
  const { vehicle } = mission;
  return (
    <Card onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {getRouteName(mission)}
          </Text>
          <StatusChip status={mission.status} />
        </View>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {vehicle.plate} · {getVehicleName(vehicle)}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {describeSchedule(mission)} · {mission.driverName ?? mission.clientOrgName}
        </Text>
      </View>
    </Card>
  );
}

function renderBoardItem(item: BoardItem, now: number) {
  switch (item.type) {
    case 'heading':
      return <SectionLabel {...item} />;
    case 'attention':
      return <AttentionCard attention={item} now={now} />;
    case 'mission':
      return <BoardRow mission={item.mission} />;
  }
}

function useBoardItems(now: number): QueryResult<BoardItem[]> {
  const { logisticsOrgId } = useActiveRole().membership;
  const { data: openMissions, ...result } = useOpenMissions();
  const flaggedMissions = useDocuments(queryFlaggedMissions(logisticsOrgId)).data ?? [];
  const signatures = useMergedDocuments(
    useQueriesByStatus(openMissions, 'delivered', querySignatures),
  );
  // Selecting only the stale times keeps position updates from rendering the board.
  const staleTimes = useMergedSelector(
    useQueriesByStatus(openMissions, 'in_transit', queryMissionProgress),
    (tracks) => getStaleTimes(openMissions ?? [], tracks, now),
  );
  if (!openMissions) return { ...result, data: undefined };

  const otherMissions = flaggedMissions.filter(
    ({ id }) => !openMissions.some((mission) => mission.id === id),
  );
  return {
    ...result,
    data: getBoardItems([...openMissions, ...otherMissions], { now, signatures, staleTimes }),
  };
}

export function Board() {
  const now = useNow();
  const result = useBoardItems(now);
  return (
    <QueryList
      result={result}
      subject="the board"
      header={<BoardHeader now={now} />}
      emptyState={
        <EmptyState
          title="No open transfers"
          message="Your clients’ requests appear here as soon as they send them."
        />
      }
      getItemType={(item) => item.type}
      renderItem={(item) => renderBoardItem(item, now)}
    />
  );
}
