import { FieldValue } from 'firebase-admin/firestore';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { getCollection, requireDocument } from '../common/firestore';

export const clearMissionFlag = defineCallable(
  'clearMissionFlag',
  async ({ missionId, flag }, { userId }) => {
    const mission = await requireDocument('missions', missionId);
    await requireDispatcher(mission.logisticsOrgId, userId);
    await getCollection('missions')
      .doc(missionId)
      .update({ flags: FieldValue.arrayRemove(flag), updatedAt: Date.now() });
  },
);
