import { useNavigation } from '@react-navigation/native';
import { CLOSURE_OUTCOME_LABELS, MISSION_STATUS_LABELS, type Mission } from '@/domain';
import { MissionRow, type RowNote } from '@/src/components/driver/MissionRow';
import { STATUS_STYLES } from '@/src/components/mission/StatusChip';
import { AppHeader, EmptyState, QueryList, Screen, Text } from '@/src/components/ui';
import { formatDayLines } from '@/src/formatting/dates';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useActiveRole, useSession } from '@/src/hooks/useSession';
import { useAppSelector } from '@/src/hooks/useStore';
import { queryEndedDriverMissions } from '@/src/store/queries/driverQueries';
import { selectLocallyCompletedMissions } from '@/src/sync/missions/driverMissionSelectors';
import { selectOpenMissions } from '@/src/sync/missions/snapshotSelectors';

const UNSENT_NOTES: RowNote[] = [{ text: 'Waiting to send', color: 'warning' }];

function getOutcome({ status, driverId, closure }: Mission, userId: string): RowNote {
  if (driverId !== userId) return { text: 'Reassigned', color: 'textMuted' };
  const text = closure ? CLOSURE_OUTCOME_LABELS[closure.outcome] : MISSION_STATUS_LABELS[status];
  return { text, color: STATUS_STYLES[status].color };
}

function HistoryRow({ mission, isUnsent }: { mission: Mission; isUnsent: boolean }) {
  const navigation = useNavigation();
  const { text, color } = getOutcome(mission, useSession().user.id);
  const time = mission.endedAt ?? mission.statusHistory.at(-1)?.occurredAt ?? mission.updatedAt;
  return (
    <MissionRow
      mission={mission}
      dateLines={formatDayLines(time)}
      trailing={
        <Text variant="captionStrong" color={color} className="max-w-[40%] text-right">
          {text}
        </Text>
      }
      notes={isUnsent ? UNSENT_NOTES : []}
      onPress={() =>
        navigation.navigate(isUnsent ? 'MissionRun' : 'MissionDetail', { missionId: mission.id })
      }
    />
  );
}

export function HistoryScreen() {
  const { user } = useSession();
  const { membership } = useActiveRole();
  const result = usePagedDocuments(queryEndedDriverMissions(membership.organizationId, user.id));
  const unsentMissions = useAppSelector(selectLocallyCompletedMissions);
  const replacedMissions = useAppSelector(selectOpenMissions).filter(
    ({ driverId }) => driverId !== user.id,
  );

  // These are over for the driver while the server still has them open.
  const pendingMissions = [...unsentMissions, ...replacedMissions].filter(
    ({ id }) => !result.data?.some((mission) => mission.id === id),
  );
  const missions =
    pendingMissions.length > 0 ? [...pendingMissions, ...(result.data ?? [])] : result.data;

  return (
    <Screen header={<AppHeader title="History" />} isScrollable={false}>
      <QueryList
        result={{ ...result, data: missions }}
        subject="your history"
        renderItem={(mission) => (
          <HistoryRow mission={mission} isUnsent={unsentMissions.includes(mission)} />
        )}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="No past missions yet"
            message="Complete a mission and it’s kept here, with its photos, expenses and signatures."
          />
        }
      />
    </Screen>
  );
}
