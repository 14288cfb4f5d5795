import {
  CLOSURE_OUTCOME_LABELS,
  CUSTODY_ACTION_LABELS,
  findOpenCustodyReport,
  getFullAddress,
  getOpenProblems,
  PROBLEM_TYPE_LABELS,
  type Mission,
  type MissionClosure,
} from '@/domain';
import { DetailRow, Notice } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';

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
