import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { MissionStatus } from '@/domain';
import { buildInspection, buildRequiredPhotos, buildSignature } from '@/test/support/builders';
import {
  storeReassignedMission,
  type TestCallers,
} from '@/test/support/emulator/createTestCallers';

/** Stores the records that satisfy the preconditions of every transition of their owner. */
export async function storeCompleteRecords(ids: { missionId: string; ownerId: string }) {
  const departure = buildInspection({ ...ids, kind: 'departure' });
  const arrival = buildInspection({ ...ids, kind: 'arrival' });
  const photos = [departure, arrival].flatMap((inspection) =>
    buildRequiredPhotos(inspection, { uploadState: 'uploaded', sha256: '0'.repeat(64) }),
  );
  await Promise.all([
    storeDocuments('inspections', [departure, arrival]),
    storeDocuments('photos', photos),
    storeDocuments('signatures', [
      buildSignature({ ...ids, role: 'driver' }),
      buildSignature({ ...ids, role: 'recipient' }),
    ]),
  ]);
  return { departure, arrival };
}

/** Stores a reassigned mission whose current driver has complete records. */
export async function storeRecordedMission(callers: TestCallers, status: MissionStatus) {
  const ids = { missionId: randomUUID(), ownerId: callers.users.driver.id };
  const { departure, arrival } = await storeCompleteRecords(ids);
  return storeReassignedMission(callers, {
    id: ids.missionId,
    status,
    departureInspectionId: status === 'accepted' ? null : departure.id,
    arrivalInspectionId: status === 'delivered' ? arrival.id : null,
  });
}
