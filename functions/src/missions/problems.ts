import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getOpenProblems,
  MISSION_FORMAT_VERSION,
  toggleFlag,
  type Mission,
  type MissionEventOf,
  type ProblemSummary,
} from '@/domain';
import { requireMissionParticipant } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { notifyProblemReplied, notifyProblemReported } from './missionNotifications';
import { listMissionChildren } from './readMissionRecords';
import { recordMissionEvent } from './recordMissionEvent';
import { requireMissionRole } from './requireMissionRole';
import { storeMission } from './storeMission';

function summarizeProblem(event: MissionEventOf<'problem_reported'>): ProblemSummary {
  const { id, problemType, actorId, actorName, occurredAt, recordedAt } = event;
  return {
    id,
    problemType,
    driverId: actorId,
    driverName: actorName,
    occurredAt,
    recordedAt,
    repliedAt: null,
    handledAt: null,
  };
}

/** Format version 1 stored a problem only as an event, and its handling only as a cleared flag. */
async function readProblems(transaction: Transaction, mission: Mission): Promise<ProblemSummary[]> {
  if (mission.formatVersion >= MISSION_FORMAT_VERSION) return mission.problems;
  const events = await listMissionChildren('missionEvents', mission.id, transaction);
  const handledAt = mission.flags.includes('problem_reported') ? null : mission.updatedAt;
  return events
    .filter((event) => event.type === 'problem_reported')
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .map((event) => ({ ...summarizeProblem(event), handledAt }));
}

function storeProblems(
  transaction: Transaction,
  mission: Mission,
  problems: ProblemSummary[],
): void {
  const hasOpenProblem = getOpenProblems({ problems }).length > 0;
  const flags = toggleFlag(mission.flags, 'problem_reported', hasOpenProblem);
  storeMission(transaction, { ...mission, formatVersion: MISSION_FORMAT_VERSION, problems, flags });
}

/** Stores `changes` on the mission's problem `problemId`, and resolves to that problem. */
async function updateProblem(
  transaction: Transaction,
  mission: Mission,
  problemId: string,
  changes: Partial<ProblemSummary>,
): Promise<ProblemSummary> {
  const problems = await readProblems(transaction, mission);
  const problem = problems.find(({ id }) => id === problemId);
  if (!problem)
    throw new AppError('not_found', `Mission ${mission.id} has no problem ${problemId}.`);
  storeProblems(
    transaction,
    mission,
    problems.map((other) => (other === problem ? { ...problem, ...changes } : other)),
  );
  return problem;
}

/** Accepts any status and a replaced driver too, since a report from an offline phone comes late. */
export const reportProblem = defineCallable('reportProblem', (input, { userId }) =>
  recordMissionEvent(
    { input, userId, roles: ['driver'] },
    async ({ transaction, mission, commonFields }) => {
      const { problemType, note, occurredAt } = input;
      const event = {
        ...commonFields,
        type: 'problem_reported',
        problemType,
        reason: note,
        occurredAt,
      } as const;
      const problems = await readProblems(transaction, mission);
      const otherProblems = problems.filter(({ id }) => id !== event.id);
      storeProblems(transaction, mission, [...otherProblems, summarizeProblem(event)]);
      notifyProblemReported(transaction, mission, event);
      return event;
    },
  ),
);

export const replyToProblem = defineCallable('replyToProblem', (input, { userId }) =>
  recordMissionEvent(
    { input, userId, roles: ['dispatcher'] },
    async ({ transaction, mission, commonFields }) => {
      const { problemId, message } = input;
      const event = {
        ...commonFields,
        type: 'problem_replied',
        problemId,
        reason: message,
      } as const;
      const problem = await updateProblem(transaction, mission, problemId, {
        repliedAt: event.recordedAt,
      });
      notifyProblemReplied(transaction, mission, problem, event);
      return event;
    },
  ),
);

/** Names one problem, so that it cannot clear a report that the dispatcher has not seen. */
export const markProblemHandled = defineCallable(
  'markProblemHandled',
  ({ missionId, problemId }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const mission = await requireDocument('missions', missionId, transaction);
      await requireMissionRole(mission, userId, ['dispatcher'], transaction);
      await updateProblem(transaction, mission, problemId, { handledAt: Date.now() });
    }),
);

/** Fills in the `problems` of a version 1 mission, whose problem events a client cannot read. */
export const upgradeMission = defineCallable('upgradeMission', ({ missionId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const mission = await requireDocument('missions', missionId, transaction);
    await requireMissionParticipant(mission, userId, transaction);
    if (mission.formatVersion >= MISSION_FORMAT_VERSION) return;
    // `updatedAt` is kept, because lists are ordered by it.
    transaction.update(getCollection('missions').doc(missionId), {
      formatVersion: MISSION_FORMAT_VERSION,
      problems: await readProblems(transaction, mission),
    });
  }),
);
