import { randomUUID } from 'node:crypto';
import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import {
  getEndedAssignmentId,
  isStatusContradicted,
  type CustodyAction,
  type Mission,
} from '@/domain';
import { buildStop } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import {
  buildCustodyInput,
  createSecondDriver,
  editRequest,
  readEmailRecipients,
  readFee,
  readStoredMission,
  reassignDriver,
  settleCustody,
} from './missionFixtures';

const PARIS = buildStop({ address: '1 rue de Rivoli', locality: 'Paris', lat: 48.86, lng: 2.35 });

let company: TestCompany;
let secondDriver: TestUser;

beforeAll(async () => {
  company = await createTestCompany();
  secondDriver = await createSecondDriver(company);
});

const CONFLICTS = {
  cancellation: (mission: Mission) => sendTransition(company.client, mission, { action: 'cancel' }),
  reassignment: (mission: Mission) => reassignDriver(company.dispatcher, mission, secondDriver),
  edit: async (mission: Mission) => {
    const vehicle = { ...company.vehicle, id: randomUUID(), plate: 'M-AB 123', make: 'BMW' };
    await storeDocuments('vehicles', [vehicle]);
    await editRequest(company.client, mission, {
      vehicleId: vehicle.id,
      drop: PARIS,
      clientReference: 'PO-77',
    });
  },
};
type Conflict = keyof typeof CONFLICTS;
const CONFLICT_NAMES = Object.keys(CONFLICTS) as Conflict[];

/** Resolves to the offer as its driver saw it before `conflict`, once they have reported custody. */
async function storeReportedMission(conflict: Conflict, action?: CustodyAction): Promise<Mission> {
  const mission = await storeMission(company, { status: 'assigned' });
  await CONFLICTS[conflict](mission);
  await company.driver.call('reportCustody', buildCustodyInput(mission, action));
  return mission;
}

describe('reportCustody', () => {
  test.each(CONFLICT_NAMES)(
    'flags the mission and names the driver after a %s',
    async (conflict) => {
      const mission = await storeReportedMission(conflict);

      expect(await readStoredMission(mission)).toMatchObject({
        flags: ['custody_reported'],
        custodyReports: [
          { driverId: company.driver.id, driverPhone: expect.any(String), state: 'open' },
        ],
      });
    },
  );

  test('emails the dispatchers once when it is replayed', async () => {
    const mission = await storeMission(company, { status: 'cancelled' });
    const input = buildCustodyInput(mission);
    await company.driver.call('reportCustody', input);

    await company.driver.call('reportCustody', input);

    expect(await readEmailRecipients(mission, 'custody_reported')).toEqual([
      company.dispatcher.email,
    ]);
  });

  test('warns the driver who was assigned meanwhile', async () => {
    const mission = await storeReportedMission('reassignment');

    expect(await readEmailRecipients(mission, 'custody_warning')).toEqual([secondDriver.email]);
  });

  test('answers a replay with the settled state', async () => {
    const mission = await storeMission(company, { status: 'cancelled' });
    const input = buildCustodyInput(mission);
    await company.driver.call('reportCustody', input);
    await settleCustody(company.dispatcher, mission, 'keep');

    expect(await company.driver.call('reportCustody', input)).toEqual({ state: 'kept' });
  });

  test('refuses another driver’s ended assignment', async () => {
    const mission = await storeMission(company);
    await CONFLICTS.reassignment(mission);

    const result = secondDriver.call('reportCustody', buildCustodyInput(mission));

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('is settled by giving the mission back to its driver', async () => {
    const mission = await storeReportedMission('reassignment');

    await reassignDriver(company.dispatcher, await readStoredMission(mission), company.driver);

    expect((await readStoredMission(mission)).flags).toEqual([]);
  });
});

describe('accepting the work', () => {
  test.each(CONFLICT_NAMES)(
    'restores the assignment, fee, vehicle and stops after a %s',
    async (conflict) => {
      const mission = await storeReportedMission(conflict);

      await settleCustody(company.dispatcher, mission, 'accept');

      const { assignmentId, driverId, vehicleId, vehicle, drop } = mission;
      expect(await readStoredMission(mission)).toMatchObject({
        assignmentId,
        driverId,
        vehicleId,
        vehicle,
        drop,
        status: 'assigned',
        endedAt: null,
        flags: [],
      });
      expect(await readFee(mission)).toMatchObject({ driverId, priceCents: 15_000 });
    },
  );

  test.each(CONFLICT_NAMES)(
    'lets the refused accept succeed unchanged after a %s',
    async (conflict) => {
      const mission = await storeReportedMission(conflict);
      await settleCustody(company.dispatcher, mission, 'accept');

      await sendTransition(company.driver, mission, { action: 'accept' });

      expect(await readStoredMission(mission)).toMatchObject({ status: 'accepted' });
    },
  );

  test('keeps an edit that did not conflict', async () => {
    const mission = await storeReportedMission('edit');

    await settleCustody(company.dispatcher, mission, 'accept');

    expect(await readStoredMission(mission)).toMatchObject({ clientReference: 'PO-77' });
  });

  test('restores the fee that the driver accepted offline', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    await company.dispatcher.call('correctFee', {
      missionId: mission.id,
      priceCents: 9000,
      reason: 'Shorter.',
    });
    await company.driver.call('reportCustody', buildCustodyInput(mission));

    await settleCustody(company.dispatcher, mission, 'accept');

    expect(await readFee(mission)).toMatchObject({ priceCents: 15_000 });
  });

  test('contradicts the status until the reported step arrives', async () => {
    const mission = await storeReportedMission('reassignment', 'deliver');

    await settleCustody(company.dispatcher, mission, 'accept');

    expect(isStatusContradicted(await readStoredMission(mission))).toBe(true);
  });

  test('is refused once another driver has picked up', async () => {
    const mission = await storeReportedMission('reassignment');
    await advanceMission(company, 'picked_up', {
      missionId: mission.id,
      driver: secondDriver,
      shouldUploadPhotos: false,
    });

    const result = settleCustody(company.dispatcher, mission, 'accept');

    await expect(result).rejects.toMatchObject({ code: 'custody_superseded' });
  });

  test('is refused for a closed mission', async () => {
    const mission = await storeMission(company, { status: 'closed' });
    await company.driver.call('reportCustody', buildCustodyInput(mission));

    const result = settleCustody(company.dispatcher, mission, 'accept');

    await expect(result).rejects.toMatchObject({ code: 'mission_closed' });
  });

  test('needs the fee of an assignment of which the server has no copy', async () => {
    const mission = await storeMission(company, { status: 'cancelled', endedAt: Date.now() });
    await company.driver.call('reportCustody', buildCustodyInput(mission));

    const result = settleCustody(company.dispatcher, mission, 'accept');

    await expect(result).rejects.toMatchObject({ code: 'fee_required' });
  });
});

describe('keeping the change', () => {
  function readPay(mission: Mission) {
    return readStoredDocument(
      'missionPrices',
      getEndedAssignmentId(mission.id, mission.assignmentId!),
    );
  }

  test('pays the replaced driver apart from the current fee', async () => {
    const mission = await storeReportedMission('reassignment');

    await settleCustody(company.dispatcher, mission, 'keep', { amountCents: 4000 });

    expect(await readPay(mission)).toMatchObject({
      kind: 'ended_assignment',
      driverId: company.driver.id,
      priceCents: 4000,
      payableAt: expect.any(Number),
    });
    expect(await readFee(mission)).toMatchObject({ driverId: secondDriver.id, priceCents: 9000 });
  });

  test('stores pay that was corrected after a lost reply', async () => {
    const mission = await storeReportedMission('cancellation');
    const eventId = randomUUID();
    await settleCustody(company.dispatcher, mission, 'keep', { eventId, amountCents: 400 });

    await settleCustody(company.dispatcher, mission, 'keep', { eventId, amountCents: 4000 });

    expect(await readPay(mission)).toMatchObject({ priceCents: 4000 });
  });

  test('takes an edited mission from its driver', async () => {
    const mission = await storeReportedMission('edit');

    await settleCustody(company.dispatcher, mission, 'keep');

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'requested',
      driverId: null,
      drop: PARIS,
    });
  });

  test('leaves a started mission flagged for a new driver', async () => {
    const mission = await storeMission(company, { status: 'in_transit' });
    await editRequest(company.dispatcher, mission, { drop: PARIS });
    await company.driver.call('reportCustody', buildCustodyInput(mission, 'deliver'));

    await settleCustody(company.dispatcher, mission, 'keep');

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'in_transit',
      driverId: null,
      flags: ['driver_removed'],
    });
  });

  test('refuses a second decision', async () => {
    const mission = await storeReportedMission('cancellation');
    await settleCustody(company.dispatcher, mission, 'keep');

    const result = settleCustody(company.dispatcher, mission, 'accept');

    await expect(result).rejects.toMatchObject({ code: 'custody_settled' });
  });
});
