import {
  getFirstName,
  getOpenCustodyReports,
  getOpenProblems,
  hasUnacknowledgedChanges,
  type Mission,
} from '@/domain';
import { ChangeList } from '@/src/components/mission/ChangeList';
import { FailedEmails } from '@/src/components/organization/FailedEmails';
import { Button, Notice, Text, useAction } from '@/src/components/ui';
import { describeChanges } from '@/src/formatting/requestChanges';
import { useCallable } from '@/src/hooks/data/useCallable';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { CustodyNotice } from './CustodyNotice';
import { FlagNotice } from './FlagNotice';
import { ProblemNotice } from './ProblemNotice';

function UnacknowledgedNotice({ mission }: { mission: Mission }) {
  const { id: missionId, assignmentId, revision } = mission;
  const driverName = mission.driverName ?? 'The driver';
  const acknowledgeChanges = useCallable('acknowledgeChanges');
  const acknowledging = useAction(() => acknowledgeChanges({ missionId, assignmentId, revision }));
  const changes = describeChanges(mission, mission.pendingChanges);

  return (
    <Notice
      color="warning"
      icon="notifications"
      title={`${getFirstName(driverName)} hasn’t seen the change yet`}
    >
      {changes.length > 0 ? (
        <ChangeList changes={changes} />
      ) : (
        <Text variant="label" color="textSecondary">
          The fee has changed.
        </Text>
      )}
      <Button
        label="I’ve told them"
        variant="secondary"
        size="small"
        isLoading={acknowledging.isRunning}
        onPress={acknowledging.run}
      />
    </Notice>
  );
}

/** Renders what needs a dispatcher on one mission, most urgent first, each with its own action. */
export function DispatcherNotices({
  mission,
  records,
  onAssign,
}: MissionDetail & { onAssign: () => void }) {
  return (
    <>
      {getOpenCustodyReports(mission).map((report) => (
        <CustodyNotice
          key={report.assignmentId}
          mission={mission}
          records={records}
          report={report}
        />
      ))}
      {getOpenProblems(mission).map((problem) => (
        <ProblemNotice key={problem.id} mission={mission} records={records} problem={problem} />
      ))}
      {mission.flags
        .filter((flag) => flag !== 'problem_reported' && flag !== 'custody_reported')
        .map((flag) => (
          <FlagNotice key={flag} mission={mission} flag={flag} onAssign={onAssign} />
        ))}
      {mission.flags.includes('email_failed') && (
        <FailedEmails filter={{ missionId: mission.id }} />
      )}
      {hasUnacknowledgedChanges(mission) && <UnacknowledgedNotice mission={mission} />}
    </>
  );
}
