import {
  getFirstName,
  getOpenCustodyReports,
  getOpenProblems,
  isAwaitingAcknowledgement,
  type Mission,
} from '@/domain';
import { FailedEmails } from '@/src/components/organization/FailedEmails';
import { Button, Notice, useAction } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { CustodyNotice } from './CustodyNotice';
import { FlagNotice } from './FlagNotice';
import { PendingChanges } from './PendingChanges';
import { ProblemNotice } from './ProblemNotice';

function UnacknowledgedNotice({ mission }: { mission: Mission }) {
  const { id: missionId, assignmentId, revision } = mission;
  const driverName = mission.driverName ?? 'The driver';
  const acknowledgeChanges = useCallable('acknowledgeChanges');
  const acknowledging = useAction(() => acknowledgeChanges({ missionId, assignmentId, revision }));

  return (
    <Notice
      color="warning"
      icon="notifications"
      title={`${getFirstName(driverName)} hasn’t seen the change yet`}
    >
      <PendingChanges mission={mission} />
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
      {isAwaitingAcknowledgement(mission) && <UnacknowledgedNotice mission={mission} />}
    </>
  );
}
