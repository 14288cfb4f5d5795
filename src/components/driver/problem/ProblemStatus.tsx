import type { ReactNode } from 'react';
import {
  getFirstName,
  PROBLEM_TYPE_LABELS,
  type Mission,
  type MissionEvent,
  type MissionEventOf,
} from '@/domain';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCommandsById } from '@/src/sync/outbox/outboxSelectors';
import { AlertCard } from '../AlertCard';

interface CurrentProblem {
  report: MissionEventOf<'problem_reported'>;
  reply: MissionEventOf<'problem_replied'> | undefined;
  isHandled: boolean;
}

/**
 * Returns the problems that concern the driver now, newest first. A handled one remains only for
 * its reply, until the next status change.
 */
export function getCurrentProblems(
  mission: Mission,
  events: readonly MissionEvent[],
): CurrentProblem[] {
  const newestFirst = [...events].sort((first, second) => second.recordedAt - first.recordedAt);
  const replies = newestFirst.filter((event) => event.type === 'problem_replied');
  const statusChangedAt = mission.statusHistory.at(-1)?.recordedAt ?? 0;

  return newestFirst
    .filter((event) => event.type === 'problem_reported')
    .filter((report) => report.actorId === mission.driverId)
    .map((report) => {
      const summary = mission.problems.find(({ id }) => id === report.id);
      // A version 1 mission has no summaries, and keeps its flag until every problem is handled.
      const isRecorded = report.recordedAt < mission.updatedAt;
      const isHandled = summary
        ? summary.handledAt !== null
        : isRecorded && !mission.flags.includes('problem_reported');
      return { report, isHandled, reply: replies.find(({ problemId }) => problemId === report.id) };
    })
    .filter(({ isHandled, reply }) => !isHandled || (reply?.recordedAt ?? 0) > statusChangedAt);
}

interface ProblemStatusProps {
  problem: CurrentProblem;
  /** Shown beside a reply. */
  replyControl?: ReactNode;
}

/** Follows a problem report from the phone's queue to the dispatcher's reply. */
export function ProblemStatus({ problem, replyControl }: ProblemStatusProps) {
  const { report, reply, isHandled } = problem;
  const commandState = useAppSelector((state) => selectCommandsById(state)[report.id]?.state);
  const label = PROBLEM_TYPE_LABELS[report.problemType];

  if (reply) {
    return (
      <AlertCard
        color={isHandled ? 'success' : 'accent'}
        icon="chatbubble-ellipses"
        title={`${label} · ${getFirstName(reply.actorName)} replied`}
        message={reply.reason}
        trailing={replyControl}
      />
    );
  }
  if (commandState === 'queued' || commandState === 'refused') {
    return (
      <AlertCard
        color="danger"
        icon="cloud-offline"
        title={`${label} · Not sent yet`}
        message="Your report is saved on this phone. If it’s urgent, call dispatch."
      />
    );
  }
  return (
    <AlertCard
      color="warning"
      icon="checkmark-done"
      title="Dispatch has your report"
      message={`${label}, ${formatShortDateTime(report.occurredAt)}. Their reply appears here.`}
    />
  );
}
