import { AppError } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { authorizeScope } from '../media/authorizeScope';
import { ensureConditionReport } from './ensureConditionReport';

export const prepareConditionReport = defineCallable(
  'prepareConditionReport',
  async ({ missionId }, { userId }) => {
    const grant = await authorizeScope(`missions/${missionId}`, userId);
    if (grant.photoOwnerId !== null) {
      throw new AppError('permission_denied', `User ${userId} may read only their own photos.`);
    }

    const mission = await requireDocument('missions', missionId);
    if (!mission.departureInspectionId) {
      throw new AppError('report_not_ready', `Mission ${missionId} has no locked inspection.`);
    }
    await ensureConditionReport(mission);
  },
  { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 },
);
