import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { getInspectionId, HOUR_MS } from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { buildStatusHistory } from '@/test/support/missionDetailBuilders';
import { readStoredMission } from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

describe('transitionMission', () => {
  test('records the actor and the device time', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    const occurredAt = Date.now() - HOUR_MS;

    await sendTransition(company.driver, mission, { action: 'accept', occurredAt });

    expect((await readStoredMission(mission)).statusHistory).toMatchObject([
      { status: 'accepted', actorName: 'Tomas Verbeke', occurredAt },
    ]);
  });

  test('locks both inspections by delivery', async () => {
    const mission = await advanceMission(company, 'delivered', { shouldUploadPhotos: false });

    expect(mission).toMatchObject({
      departureInspectionId: getInspectionId(mission.id, 'departure', company.driver.id),
      arrivalInspectionId: getInspectionId(mission.id, 'arrival', company.driver.id),
    });
  });

  test.each(['client', 'dispatcher'] as const)('lets the %s cancel with a reason', async (role) => {
    const mission = await storeMission(company);

    await sendTransition(company[role], mission, { action: 'cancel', reason: 'Sold.' });

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Sold.',
      endedAt: expect.any(Number),
    });
  });

  test('removes the price of a cancelled mission', async () => {
    const mission = await storeMission(company);

    await sendTransition(company.client, mission, { action: 'cancel' });

    expect(await readStoredDocument('missionPrices', mission.id)).toBeUndefined();
  });

  test.each([
    ['accept', 'dispatcher', 'assigned', 'permission_denied'],
    ['cancel', 'driver', 'accepted', 'permission_denied'],
    ['cancel', 'client', 'picked_up', 'status_changed'],
    ['cancel', 'client', 'completed', 'mission_completed'],
    ['start', 'driver', 'accepted', 'status_changed'],
    ['pick_up', 'driver', 'accepted', 'inspection_incomplete'],
    ['complete', 'driver', 'delivered', 'signatures_missing'],
  ] as const)('refuses %s by the %s in status %s with %s', async (action, role, status, code) => {
    const mission = await storeMission(company, { status });
    await expect(sendTransition(company[role], mission, { action })).rejects.toMatchObject({
      code,
    });
  });

  test('refuses complete with a retryable error while uploads are pending', async () => {
    const result = advanceMission(company, 'completed', { shouldUploadPhotos: false });
    await expect(result).rejects.toMatchObject({ code: 'uploads_pending', isRetryable: true });
  });
});

describe('a cancellation whose reply was lost', () => {
  test('stores a corrected reason in its one status change', async () => {
    const mission = await storeMission(company, { statusHistory: buildStatusHistory('accepted') });
    const command = { action: 'cancel', commandId: randomUUID() } as const;
    await sendTransition(company.client, mission, { ...command, reason: 'Slod.' });

    await sendTransition(company.client, mission, { ...command, reason: 'Sold.' });

    const { cancelReason, statusHistory } = await readStoredMission(mission);
    expect(cancelReason).toBe('Sold.');
    expect(statusHistory.filter(({ action }) => action === 'cancel')).toMatchObject([
      { reason: 'Sold.' },
    ]);
  });
});
