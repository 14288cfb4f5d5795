import { randomUUID } from 'node:crypto';
import { applyStatusChange, findTransition, OPEN_STATUSES } from '@/domain';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { flagMission } from './missionFlags';
import { storeTransition } from './storeTransition';

interface DriverRelease {
  logisticsOrgId: string;
  driverId: string;
  actor: { userId: string; fullName: string };
}

/**
 * Returns a departing driver's unstarted missions to `requested` and flags the started ones. Call it
 * once the driver can no longer be assigned. Repeating it is safe.
 */
export function releaseDriverMissions({
  logisticsOrgId,
  driverId,
  actor,
}: DriverRelease): Promise<void> {
  const openMissionsQuery = getCollection('missions')
    .where('logisticsOrgId', '==', logisticsOrgId)
    .where('driverId', '==', driverId)
    .where('status', 'in', OPEN_STATUSES);

  return firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    for (const mission of await listDocuments(openMissionsQuery, transaction)) {
      const status = findTransition(mission, 'unassign')?.to;
      if (!status) {
        flagMission(transaction, mission.id, 'driver_removed');
        continue;
      }
      const releasedMission = applyStatusChange(mission, {
        commandId: randomUUID(),
        action: 'unassign',
        status,
        actorId: actor.userId,
        actorName: actor.fullName,
        reason: 'The driver is no longer available.',
        occurredAt: now,
        recordedAt: now,
      });
      await storeTransition(transaction, mission, releasedMission);
    }
  });
}
