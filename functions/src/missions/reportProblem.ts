import { defineCallable } from '../common/defineCallable';
import { flagMission } from './missionFlags';
import { recordMissionEvent } from './recordMissionEvent';

/** Accepts any status and a replaced driver too, since a report from an offline phone comes late. */
export const reportProblem = defineCallable(
  'reportProblem',
  ({ missionId, eventId, problemType, note, occurredAt }, { userId }) =>
    recordMissionEvent(
      { missionId, eventId, userId, roles: ['driver'] },
      ({ transaction, commonFields }) => {
        flagMission(transaction, missionId, 'problem_reported');
        return { ...commonFields, type: 'problem_reported', problemType, reason: note, occurredAt };
      },
    ),
);
