import { z } from 'zod';
import { AppError, getMissionSearchKeys, missionSchema } from '@/domain';
import { findActiveMembership } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';

const PAGE_SIZE = 200;

const cursorSchema = z
  .object({ lastMissionId: z.string().nullable(), isDone: z.boolean() })
  .default({ lastMissionId: null, isDone: false });

/**
 * Migrates the `searchKeys` of one page of a logistics organization's missions: those of format
 * version 1 lack names, VINs and other spellings of towns. The app repeats it until `isDone`.
 */
export const indexMissions = defineCallable('indexMissions', async (input, { userId }) => {
  const membership = await findActiveMembership(input.organizationId, userId);
  if (!membership || membership.role === 'driver') {
    throw new AppError(
      'permission_denied',
      `User ${userId} cannot search ${input.organizationId}.`,
    );
  }
  const { logisticsOrgId } = membership;
  const cursorReference = firestore.doc(`searchMigrations/${logisticsOrgId}`);

  return firestore.runTransaction(async (transaction) => {
    const cursor = cursorSchema.parse((await transaction.get(cursorReference)).data());
    if (cursor.isDone) return { isDone: true };

    // Unparsed, so that an unreadable mission is skipped. The default order is by id.
    const collection = firestore.collection('missions');
    const missions = collection.where('logisticsOrgId', '==', logisticsOrgId).limit(PAGE_SIZE);
    const lastSnapshot =
      cursor.lastMissionId && (await transaction.get(collection.doc(cursor.lastMissionId)));
    const { docs } = await transaction.get(
      lastSnapshot ? missions.startAfter(lastSnapshot) : missions,
    );
    for (const snapshot of docs) {
      const { data: mission } = missionSchema.safeParse(snapshot.data());
      if (!mission) continue;
      const searchKeys = getMissionSearchKeys(mission);
      if (searchKeys.join() !== mission.searchKeys.join()) {
        transaction.update(snapshot.ref, { searchKeys });
      }
    }
    const isDone = docs.length < PAGE_SIZE;
    transaction.set(cursorReference, { lastMissionId: docs.at(-1)?.id ?? null, isDone });
    return { isDone };
  });
});
