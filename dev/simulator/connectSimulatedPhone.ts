import { randomUUID } from 'node:crypto';
import { toAppErrorData, trackSchema, type LocationFix } from '@/domain';
import { createTrackSender } from '@/src/sync/track/createTrackSender';
import { createTrackStorage } from '@/src/sync/track/createTrackStorage';
import { writeTrackingTarget } from '@/src/sync/track/trackingTarget';
import { handleLocationFixes } from '@/src/tracking/handleLocationFixes';
import { readStoredDocuments } from '../emulators/adminDatabase';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { ScriptError } from '../scripts/support/ScriptError';
import { signInOnce } from '../seed/signInOnce';
import type { TestLogin } from '../seed/testLogins';

async function createPhoneServices(driver: TestLogin) {
  const user = await signInOnce(driver).catch((error: unknown) => {
    const { code } = toAppErrorData(error);
    throw new ScriptError(
      `Signing in as ${driver.email} failed (${code}). Start "npm run dev" first.`,
    );
  });
  return { ...user, createId: randomUUID, storage: createMemoryStorage() };
}

async function findMissionInTransit({ id, fullName }: TestLogin) {
  const missions = await readStoredDocuments('missions', 'driverId', id);
  const mission = missions.find(({ status }) => status === 'in_transit');
  if (!mission) {
    throw new ScriptError(
      `${fullName} has no mission in transit. Restart "npm run dev" to get one.`,
    );
  }
  const progressDocuments = await readStoredDocuments('missionProgress', 'missionId', mission.id);
  return { mission, progress: progressDocuments.find(({ ownerId }) => ownerId === id) };
}

/** Acts as `driver`'s phone: fixes go through the app's background task and the security rules. */
export async function connectSimulatedPhone(driver: TestLogin) {
  const services = await createPhoneServices(driver);
  const { mission, progress } = await findMissionInTransit(driver);

  const trackKey = { userId: driver.id, missionId: mission.id };
  const track = trackSchema.parse({ ...progress, lastRecordedPoint: progress?.lastPoint });
  await createTrackStorage(services, trackKey).writeTrack(track);
  await writeTrackingTarget(services.storage, { ...trackKey, trackingStatus: 'background' });

  return {
    mission,
    position: track.lastPoint ?? mission.pickup,
    reportFix: (fix: LocationFix) => handleLocationFixes(services, [fix]),
    sendRemainingPoints: createTrackSender(services, trackKey).sendTrack,
  };
}
