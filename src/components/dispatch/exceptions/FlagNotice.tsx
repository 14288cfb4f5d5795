import {
  DRIVER_NEEDED_FLAGS,
  PROBLEM_TYPE_LABELS,
  type Mission,
  type MissionEvent,
  type MissionFlag,
} from '@/domain';
import { Button, Notice, useAction } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { queryDeclineReason, queryFailedEmails } from '@/src/store/queries/dispatchQueries';
import { ATTENTION_STYLES } from '../attentionStyles';

interface FlagNoticeProps {
  mission: Mission;
  events: readonly MissionEvent[];
  flag: MissionFlag;
}

function useFlagMessage({ mission, events, flag }: FlagNoticeProps): string {
  const decline = mission.statusHistory.findLast(({ action }) => action === 'decline');
  const declineReason = useDocuments(
    flag === 'declined' && decline ? queryDeclineReason(mission, decline.commandId) : null,
  ).data?.[0];
  const failedEmails =
    useDocuments(flag === 'email_failed' ? queryFailedEmails(mission) : null).data ?? [];
  const failedAddresses = [...new Set(failedEmails.map(({ toEmail }) => toEmail))];

  switch (flag) {
    case 'problem_reported':
      return events
        .filter((event) => event.type === 'problem_reported')
        .map(({ problemType, reason }) =>
          [PROBLEM_TYPE_LABELS[problemType], reason].filter(Boolean).join(': '),
        )
        .join('\n');
    case 'declined':
      return `${decline?.actorName ?? 'The driver'} turned it down. ${declineReason?.text ?? ''}`.trim();
    case 'driver_removed':
      return 'The driver left your team after pickup. Choose a driver to take over.';
    case 'transition_refused':
      return 'A driver without signal carried on after this transfer was cancelled or reassigned. Call them.';
    case 'email_failed':
      return `A status email didn’t reach ${failedAddresses.join(', ') || 'its recipient'}.`;
  }
}

export function FlagNotice(props: FlagNoticeProps) {
  const { mission, flag } = props;
  const { label, icon, color } = ATTENTION_STYLES[flag];
  const clearMissionFlag = useCallable('clearMissionFlag');
  const clearing = useAction(() => clearMissionFlag({ missionId: mission.id, flag }));
  const message = useFlagMessage(props);
  const isClearedByAssignment = DRIVER_NEEDED_FLAGS.includes(flag);

  return (
    <Notice title={label} icon={icon} color={color} message={message}>
      {!isClearedByAssignment && (
        <Button
          label="Mark as handled"
          accessibilityLabel={`Mark as handled: ${label}`}
          variant="secondary"
          size="small"
          isLoading={clearing.isRunning}
          onPress={clearing.run}
        />
      )}
    </Notice>
  );
}
