import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { recordPhotos } from '@/dev/seed/missions/recordPhotos';
import { encodeRoute, type Mission, type MissionProgress } from '@/domain';
import { buildMissionProgress } from '../support/builders';
import type { TestCompany } from '../support/emulator/createTestCompany';
import { buildStatusHistory } from '../support/missionDetailBuilders';
import { LONG_TEXT } from './longText';

const LOKEREN = { lat: 51.08, lng: 3.98 };
const LILLE_TO_LOKEREN = [
  { lat: 50.6329, lng: 3.0586 },
  { lat: 50.7, lng: 3.11 },
  { lat: 50.77, lng: 3.17 },
  { lat: 50.81, lng: 3.28 },
  { lat: 50.87, lng: 3.43 },
  { lat: 50.96, lng: 3.58 },
  { lat: 51.02, lng: 3.72 },
  { lat: 51.05, lng: 3.85 },
  LOKEREN,
];

export function storeTrack(
  mission: Mission,
  recordedAt: number,
  overrides: Partial<MissionProgress> = {},
): Promise<void> {
  return storeDocuments('missionProgress', [
    buildMissionProgress({
      missionId: mission.id,
      ownerId: mission.driverId!,
      routePolyline: encodeRoute(LILLE_TO_LOKEREN),
      lastPoint: { ...LOKEREN, speedKmh: 110, recordedAt },
      ...overrides,
    }),
  ]);
}

/** The real functions take a mission through every status within seconds. */
export function backdateHistory(mission: Mission, enteredAt: number): Promise<void> {
  const statusHistory = buildStatusHistory(mission.status, enteredAt);
  return storeDocuments('missions', [{ ...mission, statusHistory }]);
}

export function storeLongText(mission: Mission): Promise<void> {
  const { person, organization, address, locality, make, model, plate, note } = LONG_TEXT;
  const stopFields = { address, locality, contactName: person };
  return storeDocuments('missions', [
    {
      ...mission,
      vehicle: { ...mission.vehicle, make, model, plate, vin: 'WDB9066351S123456' },
      pickup: { ...mission.pickup, ...stopFields },
      drop: { ...mission.drop, ...stopFields },
      driverName: person,
      clientOrgName: organization,
      logisticsOrgName: organization,
      notes: note,
    },
  ]);
}

/** Adds a problem with a photo and an odometer correction. */
export async function recordExceptions({ driver, dispatcher }: TestCompany, mission: Mission) {
  const problemId = randomUUID();
  await driver.call('reportProblem', {
    missionId: mission.id,
    eventId: problemId,
    problemType: 'breakdown',
    note: 'Tyre pressure warning near Kortrijk. Checked and topped up.',
    occurredAt: Date.now(),
  });
  await recordPhotos({ driver, mission }, [
    { angle: 'problem', sample: 'dashboard', missionEventId: problemId },
  ]);
  await dispatcher.call('correctOdometer', {
    missionId: mission.id,
    eventId: randomUUID(),
    inspectionKind: 'departure',
    odometerKm: 50_004,
    reason: 'The dashboard photo shows 50,004.',
  });
}

export function scrollToTop(element: Locator): Promise<void> {
  return element.evaluate((node) => node.scrollIntoView());
}
