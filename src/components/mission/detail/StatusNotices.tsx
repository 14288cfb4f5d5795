import { useNavigation } from '@react-navigation/native';
import {
  CLOSURE_OUTCOME_LABELS,
  CUSTODY_ACTION_LABELS,
  findOpenCustodyReport,
  getConditionStatement,
  getFullAddress,
  getOpenProblems,
  getStatementSeverity,
  PROBLEM_TYPE_LABELS,
  type Mission,
  type MissionClosure,
} from '@/domain';
import { SEVERITY_COLORS } from '@/src/components/inspection/condition/ConditionHeadline';
import { Button, DetailRow, Notice } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';

export function ClosureNotice({ closure }: { closure: MissionClosure }) {
  return (
    <Notice
      color="warning"
      icon="stop-circle"
      title={CLOSURE_OUTCOME_LABELS[closure.outcome]}
      message={closure.reason}
    >
      <DetailRow label="The car is at" value={getFullAddress(closure.place)} />
    </Notice>
  );
}

/** Names each loss and remark of a delivered vehicle, which a punctual arrival would otherwise hide. */
export function ConditionNotice({ mission, records }: MissionDetail) {
  const navigation = useNavigation();
  const statement = getConditionStatement(mission, records, 'arrival');
  const severity = getStatementSeverity(statement);
  if (!statement.arrival?.isLocked || severity === null) return null;
  return (
    <Notice
      color={SEVERITY_COLORS[severity]}
      icon="alert-circle"
      title={`Recorded: ${statement.findings.map(({ text }) => text).join(' · ')}`}
    >
      <Button
        label="Check the condition"
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.navigate('Inspections', { missionId: mission.id, initialTab: 'compare' })
        }
      />
    </Notice>
  );
}

/** Tells a client of an open custody report or problem. A problem's note is not theirs to read. */
export function ClientNotices({ mission }: { mission: Mission }) {
  const { logisticsOrgName } = mission;
  const report = findOpenCustodyReport(mission);
  const problem = mission.endedAt === null ? getOpenProblems(mission).at(-1) : undefined;
  return (
    <>
      {report && (
        <Notice
          color="warning"
          icon="key"
          title="The status below may be out of date"
          message={`${report.driverName} ${CUSTODY_ACTION_LABELS[report.action]} before hearing of a change. ${logisticsOrgName} is checking.`}
        />
      )}
      {problem && (
        <Notice
          color="warning"
          icon="warning"
          title={`Problem reported: ${PROBLEM_TYPE_LABELS[problem.problemType].toLowerCase()}`}
          message={`Sent to ${logisticsOrgName} · ${formatShortDateTime(problem.occurredAt)}`}
        />
      )}
    </>
  );
}
