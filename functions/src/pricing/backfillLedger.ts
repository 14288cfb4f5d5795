import { ZodError } from 'zod';
import { getMissionRecordId } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, getCollection } from '../common/firestore';
import { logFailure } from '../common/logFailure';
import { settleMission } from './accountStore';

const PAGE_SIZE = 100;
const CONCURRENT_MISSION_COUNT = 10;

async function recordMissingMission(missionId: string): Promise<void> {
  if (await findDocument('ledgerRecords', getMissionRecordId(missionId))) return;
  try {
    await settleMission(missionId);
  } catch (error) {
    // An unreadable mission costs its own record. Any other failure repeats the page.
    if (!(error instanceof ZodError)) throw error;
    logFailure(error, { missionId });
  }
}

/**
 * Adds one page of the missions that ended before the ledger existed (format version 1), newest
 * first. Resolves to the next cursor, or to `null` once none is left, which then costs one read.
 */
export async function backfillLedgerPage(logisticsOrgId: string): Promise<string | null> {
  const backfill = await findDocument('ledgerBackfills', logisticsOrgId);
  if (backfill?.cursor === null) return null;

  const query = getCollection('missions')
    .where('logisticsOrgId', '==', logisticsOrgId)
    .where('endedAt', '>', 0)
    .orderBy('endedAt', 'desc')
    .limit(PAGE_SIZE);
  const lastMission = backfill && (await getCollection('missions').doc(backfill.cursor).get());
  // A mission that has been restored has no `endedAt`, so the scan then restarts.
  const page = await (lastMission?.get('endedAt') ? query.startAfter(lastMission) : query).get();

  const missionIds = page.docs.map(({ id }) => id);
  for (let index = 0; index < missionIds.length; index += CONCURRENT_MISSION_COUNT) {
    const batchIds = missionIds.slice(index, index + CONCURRENT_MISSION_COUNT);
    await Promise.all(batchIds.map(recordMissingMission));
  }
  const cursor = missionIds[PAGE_SIZE - 1] ?? null;
  await getCollection('ledgerBackfills').doc(logisticsOrgId).set({ id: logisticsOrgId, cursor });
  return cursor;
}

export const backfillLedger = defineCallable(
  'backfillLedger',
  async ({ logisticsOrgId }, { userId }) => {
    await requireDispatcher(logisticsOrgId, userId);
    return { cursor: await backfillLedgerPage(logisticsOrgId) };
  },
);
