import { View } from 'react-native';
import { DRIVER_NEEDED_FLAGS, getMembershipId, type Mission, type MissionFlag } from '@/domain';
import { Button, Notice } from '@/src/components/ui';
import { useDocument, useDocuments } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { queryDeclineReason } from '@/src/store/queries/dispatchQueries';
import { ATTENTION_STYLES } from '../attentionStyles';
import { CallDriverButton } from './CallDriverButton';
import { MarkHandledButton } from './MarkHandledButton';

interface FlagNoticeProps {
  mission: Mission;
  /** Problems and custody reports have notices of their own. */
  flag: Exclude<MissionFlag, 'problem_reported' | 'custody_reported'>;
  onAssign: () => void;
}

/** Format version 1 did not store whose transition it refused, so this is the last replaced driver. */
function useRefusedDriver({ mission, flag }: FlagNoticeProps) {
  const driverId =
    mission.status === 'cancelled'
      ? mission.driverId
      : mission.driverIds.findLast((id) => id !== mission.driverId);
  const id =
    flag === 'transition_refused' && driverId && getMembershipId(mission.logisticsOrgId, driverId);
  return useDocument(id ? { collection: 'memberships', id } : null).data;
}

function useFlagMessage({ mission, flag }: FlagNoticeProps): string {
  const decline = mission.statusHistory.findLast(({ action }) => action === 'decline');
  const declineReason = useDocuments(
    flag === 'declined' && decline ? queryDeclineReason(mission, decline.commandId) : null,
  ).data?.[0];

  switch (flag) {
    case 'declined':
      return `${decline?.actorName ?? 'The driver'} turned it down. ${declineReason?.text ?? ''}`.trim();
    case 'driver_removed':
      return mission.driverId === null
        ? 'The car has been picked up, and has no driver. Choose one to take over, or end the transfer.'
        : 'The driver left your team after pickup. Invite them again, or choose one to take over.';
    case 'transition_refused':
      return 'A driver without signal carried on after this transfer was cancelled or reassigned.';
    case 'email_failed':
      return 'An email about this transfer didn’t reach its recipient.';
  }
}

export function FlagNotice(props: FlagNoticeProps) {
  const { mission, flag, onAssign } = props;
  const { label, icon, color } = ATTENTION_STYLES[flag];
  const clearMissionFlag = useCallable('clearMissionFlag');
  const message = useFlagMessage(props);
  const refusedDriver = useRefusedDriver(props);

  return (
    <Notice title={label} icon={icon} color={color} message={message}>
      <View className="flex-row flex-wrap gap-2">
        {refusedDriver && (
          <CallDriverButton name={refusedDriver.fullName} phone={refusedDriver.phone} />
        )}
        {DRIVER_NEEDED_FLAGS.includes(flag) ? (
          <Button
            label="Choose a driver"
            variant="secondary"
            size="small"
            className="grow"
            onPress={onAssign}
          />
        ) : (
          <MarkHandledButton
            subject={label}
            onMark={() => clearMissionFlag({ missionId: mission.id, flag })}
          />
        )}
      </View>
    </Notice>
  );
}
