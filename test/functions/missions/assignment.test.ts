import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { queryDeclineReason } from '@/src/store/queries/dispatchQueries';
import {
  createTestCompany,
  createTestMember,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import {
  assignDriver,
  createSecondDriver,
  readEvents,
  readStoredMission,
  reassignDriver,
} from './missionFixtures';

let company: TestCompany;
let secondDriver: TestUser;

beforeAll(async () => {
  company = await createTestCompany();
  secondDriver = await createSecondDriver(company);
});

describe('assign', () => {
  test('gives the mission to the driver', async () => {
    const mission = await storeMission(company, { status: 'requested' });

    await assignDriver(company.dispatcher, mission, company.driver);

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'assigned',
      driverId: company.driver.id,
      driverIds: [company.driver.id],
      driverName: 'Tomas Verbeke',
      assignmentId: expect.any(String),
    });
  });

  test('stores the price in its own document', async () => {
    const mission = await storeMission(company, { status: 'requested' });

    await assignDriver(company.dispatcher, mission, company.driver);

    const price = await readStoredDocument('missionPrices', mission.id);
    expect(price).toMatchObject({ driverId: company.driver.id, priceCents: 18_750 });
  });

  test.each([
    ['a removed driver', { role: 'driver', status: 'removed' }],
    ['an admin who does not drive', { role: 'admin', canDrive: false }],
  ] as const)('refuses %s as the driver', async (_description, membership) => {
    const mission = await storeMission(company, { status: 'requested' });
    const member = await createTestMember(company.logisticsOrg, membership);

    const result = assignDriver(company.dispatcher, mission, member);

    await expect(result).rejects.toMatchObject({ code: 'driver_unavailable' });
  });

  test('refuses the client’s admin as the caller', async () => {
    const mission = await storeMission(company, { status: 'requested' });
    const result = assignDriver(company.clientAdmin, mission, company.driver);
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('decline', () => {
  test('returns the mission to the dispatcher', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await sendTransition(company.driver, mission, { action: 'decline' });

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'requested',
      driverId: null,
      driverIds: [],
      assignmentId: null,
      flags: ['declined'],
    });
  });

  test('removes the price', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await sendTransition(company.driver, mission, { action: 'decline' });

    expect(await readStoredDocument('missionPrices', mission.id)).toBeUndefined();
  });

  test('keeps the reason, which may name the driver’s pay, off the mission', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await sendTransition(company.driver, mission, { action: 'decline', reason: 'Fee too low' });

    expect(JSON.stringify(await readStoredMission(mission))).not.toContain('Fee too low');
  });

  test('stores the reason for the dispatcher', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    const command = { action: 'decline', commandId: randomUUID(), reason: 'Fee too low' } as const;

    await sendTransition(company.driver, mission, command);

    const query = queryDeclineReason(mission, command.commandId);
    expect(await company.dispatcher.readDocuments(query)).toMatchObject([{ text: 'Fee too low' }]);
  });

  test('accepts a replay from the driver whom it removed', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    const command = { action: 'decline', commandId: randomUUID() } as const;
    await sendTransition(company.driver, mission, command);

    await expect(sendTransition(company.driver, mission, command)).resolves.toBeNull();
  });
});

describe('reassign', () => {
  test.each([
    ['accepted', 'assigned'],
    ['in_transit', 'in_transit'],
  ] as const)('hands over a mission that is %s as %s', async (status, expectedStatus) => {
    const mission = await storeMission(company, { status });

    await reassignDriver(company.dispatcher, mission, secondDriver);

    expect(await readStoredMission(mission)).toMatchObject({
      status: expectedStatus,
      driverId: secondDriver.id,
      driverIds: [company.driver.id, secondDriver.id],
    });
  });

  test('replaces the price', async () => {
    const mission = await storeMission(company);

    await reassignDriver(company.dispatcher, mission, secondDriver);

    const price = await readStoredDocument('missionPrices', mission.id);
    expect(price).toMatchObject({ driverId: secondDriver.id, priceCents: 9_000 });
  });

  test('records the actor, the reason and both drivers', async () => {
    const mission = await storeMission(company);

    await reassignDriver(company.dispatcher, mission, secondDriver);

    expect(await readEvents(mission)).toMatchObject([
      {
        type: 'reassigned',
        actorName: 'Nadia Benali',
        reason: 'The driver is ill.',
        previousDriverName: 'Tomas Verbeke',
        driverName: 'Sanne Kuiper',
      },
    ]);
  });

  test('refuses the current driver as the replacement', async () => {
    const mission = await storeMission(company);
    const result = reassignDriver(company.dispatcher, mission, company.driver);
    await expect(result).rejects.toMatchObject({ code: 'driver_already_assigned' });
  });
});
