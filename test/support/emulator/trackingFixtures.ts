import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getMissionProgressId, MINUTE_MS, type Mission } from '@/domain';
import { buildMissionProgress } from '../builders';
import { advanceMission } from './advanceMission';
import type { TestCompany } from './createTestCompany';

const KORTRIJK = { lat: 50.828, lng: 3.265 };
const GHENT = { lat: 51.054, lng: 3.722 };

export async function shareTrackingLink({ client }: TestCompany, { id }: Mission): Promise<string> {
  const { url } = await client.call('shareTrackingLink', { missionId: id });
  return url;
}

/** Stores a mission from Lille to Antwerp that started an hour ago and has passed Kortrijk. */
export async function storeTripToGhent(
  company: TestCompany,
  overrides: Partial<Mission> = {},
  { positionAgeMinutes = 0, shouldUploadPhotos = false } = {},
): Promise<Mission> {
  const getPastTime = (minuteCount: number) => Date.now() - minuteCount * MINUTE_MS;
  const startedMission = await advanceMission(company, 'in_transit', { shouldUploadPhotos });
  const statusHistory = startedMission.statusHistory.map((change) => ({
    ...change,
    occurredAt: getPastTime(60),
  }));
  const mission = { ...startedMission, createdAt: getPastTime(1500), statusHistory, ...overrides };

  const ownerIds = { missionId: mission.id, ownerId: company.driver.id };
  const earlierPoint = { ...KORTRIJK, speedKmh: 95, recordedAt: getPastTime(25) };
  const lastPoint = { ...GHENT, speedKmh: 95, recordedAt: getPastTime(positionAgeMinutes) };
  const progressId = getMissionProgressId(mission.id, company.driver.id);
  await Promise.all([
    storeDocuments('missions', [mission]),
    storeDocuments(
      'trackPoints',
      [earlierPoint, lastPoint].map((point) => ({ ...point, ...ownerIds, id: randomUUID() })),
    ),
    storeDocuments('missionProgress', [
      buildMissionProgress({ ...ownerIds, id: progressId, lastPoint, distanceMeters: 76_000 }),
    ]),
  ]);
  return mission;
}
