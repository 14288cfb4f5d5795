import { useState } from 'react';
import { View } from 'react-native';
import { CUSTODY_ACTION_LABELS, type CustodyReport, type Mission } from '@/domain';
import { Button, Notice, QueryBoundary } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { queryEndedAssignments } from '@/src/store/queries/missionQueries';
import { CallDriverButton } from './CallDriverButton';
import { SettleCustodySheet } from './SettleCustodySheet';

function describeConflict(mission: Mission, report: CustodyReport): string {
  if (mission.status === 'cancelled') return 'the transfer was cancelled';
  if (mission.status === 'closed') return 'the transfer was ended';
  if (mission.assignmentId !== report.assignmentId && mission.driverName !== null) {
    return `the transfer went to ${mission.driverName}`;
  }
  const wasRemoved = report.driverId in mission.removedDriverDeadlines;
  return wasRemoved ? 'they were removed from your team' : 'the transfer was changed';
}

export function CustodyNotice({
  mission,
  records,
  report,
}: MissionDetail & { report: CustodyReport }) {
  const [isSettling, setIsSettling] = useState(false);
  const assignmentsResult = useDocuments(queryEndedAssignments(mission));
  const work = `${report.driverName} ${CUSTODY_ACTION_LABELS[report.action]}`;
  const time = formatShortDateTime(report.occurredAt);

  return (
    <Notice
      color="danger"
      icon="key"
      title="Check who has the car"
      message={`${work} (${time}), without knowing that ${describeConflict(mission, report)}.`}
    >
      <View className="flex-row flex-wrap gap-2">
        <CallDriverButton name={report.driverName} phone={report.driverPhone} />
        <Button
          label="Decide"
          icon="git-compare-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setIsSettling(true)}
        />
      </View>
      {isSettling && (
        <QueryBoundary result={assignmentsResult} subject="the driver’s fee">
          {(endedAssignments) => (
            <SettleCustodySheet
              mission={mission}
              records={records}
              report={report}
              endedAssignments={endedAssignments}
              onClose={() => setIsSettling(false)}
            />
          )}
        </QueryBoundary>
      )}
    </Notice>
  );
}
