import type { Transaction } from 'firebase-admin/firestore';
import {
  applyStatusChange,
  DAY_MS,
  findTransition,
  hasStatus,
  OPEN_STATUSES,
  toggleFlag,
  type Editor,
  type Mission,
} from '@/domain';
import { firestore, getCollection, listDocuments, requireDocument } from '../common/firestore';
import { UNSETTLED_REPORT_DEADLINE_MS } from './reportCustody';
import { createServerChange, storeMission, storeTransition } from './storeMission';

/** How long a phone may have been offline with work of a mission that was taken from its driver. */
const MAX_OFFLINE_MS = 30 * DAY_MS;
const MAX_CONCURRENT_TRANSACTION_COUNT = 10;

interface DriverRelease {
  logisticsOrgId: string;
  driverId: string;
  actor: Editor;
}

/** Lists the missions that `driverId` drives, or of which their phone may hold unsent work. */
async function listAffectedMissionIds({
  logisticsOrgId,
  driverId,
}: DriverRelease): Promise<string[]> {
  const [openMissions, recentMissions] = await Promise.all([
    listDocuments(
      getCollection('missions')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('driverId', '==', driverId)
        .where('status', 'in', OPEN_STATUSES),
    ),
    listDocuments(
      getCollection('missions')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('driverIds', 'array-contains', driverId)
        .where('updatedAt', '>', Date.now() - MAX_OFFLINE_MS)
        .orderBy('updatedAt', 'desc'),
    ),
  ]);
  const unfinishedMissions = recentMissions.filter(
    (mission) => mission.status !== 'completed' || mission.driverId !== driverId,
  );
  return [...new Set([...openMissions, ...unfinishedMissions].map(({ id }) => id))];
}

function getRecordDeadline(mission: Mission, driverId: string): number {
  const report = mission.custodyReports.findLast((other) => other.driverId === driverId);
  if (report?.state === 'open') return Date.now() + UNSETTLED_REPORT_DEADLINE_MS;
  const isSettled = report?.state === 'kept' && mission.driverId !== driverId;
  return Date.now() + (isSettled ? DAY_MS : MAX_OFFLINE_MS);
}

async function releaseMission(
  transaction: Transaction,
  missionId: string,
  { driverId, actor }: DriverRelease,
): Promise<void> {
  const mission = await requireDocument('missions', missionId, transaction);
  const deadline = getRecordDeadline(mission, driverId);
  const removedDriverDeadlines = { ...mission.removedDriverDeadlines, [driverId]: deadline };
  if (mission.driverId !== driverId || !hasStatus(mission, OPEN_STATUSES)) {
    transaction.update(getCollection('missions').doc(missionId), { removedDriverDeadlines });
    return;
  }

  const releasedMission = { ...mission, removedDriverDeadlines };
  const status = findTransition(mission, 'unassign')?.to;
  if (!status) {
    const flags = toggleFlag(mission.flags, 'driver_removed', true);
    return storeMission(transaction, { ...releasedMission, flags });
  }
  const reason = 'The driver is no longer available.';
  const change = createServerChange(actor, { action: 'unassign', status, reason });
  await storeTransition(transaction, mission, applyStatusChange(releasedMission, change));
}

/**
 * Returns a departing driver's unstarted missions to `requested` and flags the started ones, in one
 * transaction each. Call it once the driver can no longer be assigned. Repeating it is safe.
 */
export async function releaseDriverMissions(release: DriverRelease): Promise<void> {
  const missionIds = await listAffectedMissionIds(release);
  for (let index = 0; index < missionIds.length; index += MAX_CONCURRENT_TRANSACTION_COUNT) {
    await Promise.all(
      missionIds
        .slice(index, index + MAX_CONCURRENT_TRANSACTION_COUNT)
        .map((id) =>
          firestore.runTransaction((transaction) => releaseMission(transaction, id, release)),
        ),
    );
  }
}
