import { SNOOZE_DURATION_MS } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';

/** Hides one attention reason of a mission from every dispatcher, for `SNOOZE_DURATION_MS`. */
export const snoozeAttention = defineCallable('snoozeAttention', (input, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const mission = await requireDocument('missions', input.missionId, transaction);
    await requireDispatcher(mission.logisticsOrgId, userId, transaction);
    const snoozes = { ...mission.snoozes, [input.reason]: Date.now() + SNOOZE_DURATION_MS };
    transaction.update(getCollection('missions').doc(mission.id), { snoozes });
  }),
);
