import { randomUUID } from 'node:crypto';
import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import type { Mission } from '@/domain';
import { queryDeclineReason } from '@/src/store/queries/dispatchQueries';
import {
  createTestCompany,
  createTestMember,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { readInbox } from '@/test/support/emulator/readInbox';
import { waitForEmailDelivery } from '@/test/support/emulator/waitForEmailDelivery';
import {
  assignDriver,
  createSecondDriver,
  editRequest,
  readEmailRecipients,
  readEvents,
  readFee,
  readStoredMission,
  reassignDriver,
} from './missionFixtures';

let company: TestCompany;
let secondDriver: TestUser;

beforeAll(async () => {
  company = await createTestCompany();
  secondDriver = await createSecondDriver(company);
});

/** Resolves to the text of all emails that `user` has, once those about `mission` are sent. */
async function readEmailText(user: TestUser, mission: Mission): Promise<string> {
  await waitForEmailDelivery(['missionId', mission.id]);
  return (await readInbox(user.email)).map(({ text }) => text).join('\n');
}

describe('assign', () => {
  describe('of a requested mission', () => {
    let mission: Mission;

    beforeAll(async () => {
      mission = await storeMission(company, { status: 'requested' });
      await assignDriver(company.dispatcher, mission, company.driver);
    });

    test('gives the mission to the driver', async () => {
      expect(await readStoredMission(mission)).toMatchObject({
        status: 'assigned',
        driverId: company.driver.id,
        driverIds: [company.driver.id],
        driverName: 'Tomas Verbeke',
        assignmentId: expect.any(String),
      });
    });

    test('emails the driver the fee', async () => {
      expect(await readEmailText(company.driver, mission)).toContain('Your fee: €187.50');
    });

    test('stores the price in its own document', async () => {
      const price = await readStoredDocument('missionPrices', mission.id);
      expect(price).toMatchObject({ driverId: company.driver.id, priceCents: 18_750 });
    });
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

test('assign refuses a request that was edited since the dispatcher saw it', async () => {
  const mission = await storeMission(company, { status: 'requested' });
  await editRequest(company.client, mission, { drop: { ...mission.drop, lat: 43.3, lng: 5.37 } });

  const result = assignDriver(company.dispatcher, mission, company.driver);

  await expect(result).rejects.toMatchObject({ code: 'revision_conflict' });
});

describe('an assignment whose reply was lost', () => {
  async function assignOnce() {
    const mission = await storeMission(company, { status: 'requested' });
    const command = {
      action: 'assign',
      commandId: randomUUID(),
      driverId: company.driver.id,
      priceCents: 15_000,
      attemptNumber: 1,
    } as const;
    await sendTransition(company.dispatcher, mission, command);
    const retry = (changes: { driverId?: string; priceCents?: number; attemptNumber?: number }) =>
      sendTransition(company.dispatcher, mission, { ...command, attemptNumber: 2, ...changes });
    return { mission, retry };
  }

  test('succeeds again without a second email', async () => {
    const { mission, retry } = await assignOnce();

    await retry({});

    expect(await readEmailRecipients(mission, 'driver_assigned')).toEqual([company.driver.email]);
  });

  test('stores a corrected fee', async () => {
    const { mission, retry } = await assignOnce();

    await retry({ priceCents: 16_000 });

    expect(await readFee(mission)).toMatchObject({ priceCents: 16_000 });
  });

  test('stores a corrected driver', async () => {
    const { mission, retry } = await assignOnce();

    await retry({ driverId: secondDriver.id });

    expect(await readStoredMission(mission)).toMatchObject({ driverId: secondDriver.id });
  });

  test('ignores the first attempt when it arrives after its correction', async () => {
    const { mission, retry } = await assignOnce();
    await retry({ priceCents: 16_000 });

    await retry({ attemptNumber: 1 });

    expect(await readFee(mission)).toMatchObject({ priceCents: 16_000 });
  });

  test('refuses a correction after another command has replaced the driver', async () => {
    const { mission, retry } = await assignOnce();
    await reassignDriver(company.dispatcher, await readStoredMission(mission), secondDriver);

    await expect(retry({ priceCents: 16_000 })).rejects.toMatchObject({
      code: 'assignment_changed',
    });
  });
});

describe('correctFee', () => {
  function correctFee(mission: Mission, priceCents = 17_500) {
    const { id: missionId, revision: expectedRevision } = mission;
    const reason = 'A detour by Ghent.';
    return company.dispatcher.call('correctFee', {
      missionId,
      expectedRevision,
      priceCents,
      reason,
    });
  }

  describe('of an uninvoiced fee', () => {
    let mission: Mission;

    beforeAll(async () => {
      mission = await storeMission(company);
      await correctFee(mission);
    });

    test('stores the change with the fee', async () => {
      expect(await readFee(mission)).toMatchObject({
        priceCents: 17_500,
        feeChanges: [{ previousPriceCents: 15_000, reason: 'A detour by Ghent.' }],
      });
    });

    test('writes neither the amount nor the reason where a client reads', async () => {
      const publicData = [await readStoredMission(mission), await readEvents(mission)];
      expect(JSON.stringify(publicData)).not.toMatch(/:17500\b|detour/);
    });

    test('emails the driver only', async () => {
      expect(await readEmailRecipients(mission, 'fee_changed')).toEqual([company.driver.email]);
    });
  });

  test('refuses a dispatcher who has not seen another correction', async () => {
    const mission = await storeMission(company);
    await correctFee(mission);

    await expect(correctFee(mission, 16_000)).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  test('refuses an invoiced fee', async () => {
    const mission = await storeMission(company, { status: 'completed' });
    await storeDocuments('missionPrices', [
      { ...(await readFee(mission))!, invoiceId: 'invoice-1' },
    ]);

    await expect(correctFee(mission)).rejects.toMatchObject({ code: 'mission_invoiced' });
  });

  test('refuses an accept of the previous fee', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    await correctFee(mission);

    const result = sendTransition(company.driver, mission, { action: 'accept' });

    await expect(result).rejects.toMatchObject({ code: 'mission_changed' });
  });
});

describe('decline', () => {
  describe('with a reason', () => {
    const command = { action: 'decline', commandId: randomUUID(), reason: 'Fee too low' } as const;
    let mission: Mission;

    beforeAll(async () => {
      mission = await storeMission(company, { status: 'assigned' });
      await sendTransition(company.driver, mission, command);
    });

    test('returns the mission to the dispatcher', async () => {
      expect(await readStoredMission(mission)).toMatchObject({
        status: 'requested',
        driverId: null,
        driverIds: [],
        assignmentId: null,
        flags: ['declined'],
      });
    });

    test('removes the price', async () => {
      expect(await readStoredDocument('missionPrices', mission.id)).toBeUndefined();
    });

    test('keeps the reason, which may name the driver’s pay, off the mission', async () => {
      expect(JSON.stringify(await readStoredMission(mission))).not.toContain('Fee too low');
    });

    test('emails the dispatcher the reason', async () => {
      expect(await readEmailText(company.dispatcher, mission)).toContain('Reason: Fee too low');
    });

    test('does not email the client the reason', async () => {
      expect(await readEmailText(company.client, mission)).not.toContain('Fee too low');
    });

    test('stores the reason for the dispatcher', async () => {
      const query = queryDeclineReason(mission, command.commandId);
      expect(await company.dispatcher.readDocuments(query)).toMatchObject([
        { text: 'Fee too low' },
      ]);
    });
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

  describe('to another driver', () => {
    let mission: Mission;

    beforeAll(async () => {
      mission = await storeMission(company);
      await reassignDriver(company.dispatcher, mission, secondDriver);
    });

    test('replaces the price', async () => {
      const price = await readStoredDocument('missionPrices', mission.id);
      expect(price).toMatchObject({ driverId: secondDriver.id, priceCents: 9_000 });
    });

    test('records the actor, the reason and both drivers', async () => {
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
  });

  test('refuses the current driver as the replacement', async () => {
    const mission = await storeMission(company);
    const result = reassignDriver(company.dispatcher, mission, company.driver);
    await expect(result).rejects.toMatchObject({ code: 'driver_already_assigned' });
  });
});
