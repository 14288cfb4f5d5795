import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { MissionFlag } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { getCollection, requireDocument } from '../common/firestore';

export function flagMission(transaction: Transaction, missionId: string, flag: MissionFlag): void {
  transaction.update(getCollection('missions').doc(missionId), {
    flags: FieldValue.arrayUnion(flag),
    updatedAt: Date.now(),
  });
}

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
