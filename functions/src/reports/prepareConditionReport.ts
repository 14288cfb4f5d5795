import { AppError } from '../../../domain';
import { requireMissionParticipant } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { ensureConditionReport } from './ensureConditionReport';

export const prepareConditionReport = defineCallable(
  'prepareConditionReport',
  async ({ missionId }, { userId }) => {
    const mission = await requireDocument('missions', missionId);
    await requireMissionParticipant(mission, userId);
    if (!mission.departureInspectionId) {
      throw new AppError('report_not_ready', `Mission ${missionId} has no locked inspection.`);
    }
    await ensureConditionReport(mission);
  },
  { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 },
);
