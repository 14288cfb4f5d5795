import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import type { Mission } from '@/domain';
import { queryEndedDriverMissions } from '@/src/store/queries/driverQueries';
import { transitionMission } from '@/src/sync/actions';
import {
  createSecondDriver,
  readStoredMission,
  reassignDriver,
  settleCustody,
} from '../functions/missions/missionFixtures';
import { addExpense, finishTransfer, startTransfer } from '../support/driver/driverSteps';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import { CONFLICTS, type ConflictName } from './support/conflicts';
import { createEmulatorPhone, type EmulatorPhone } from './support/createEmulatorPhone';

let company: TestCompany;
let phone: EmulatorPhone;

beforeAll(async () => {
  company = await createTestCompany();
  phone = await createEmulatorPhone(company);
});
afterAll(() => void phone.stopApp());

/** Starts the transfer offline, has `conflictName` happen meanwhile, and reconnects. */
async function runIntoConflict(conflictName: ConflictName): Promise<Mission> {
  const mission = await phone.receiveMission();
  phone.network.isNetworkConnected.setValue(false);
  await phone.dispatch(startTransfer(mission.id));
  await phone.dispatch(addExpense(mission.id));
  await CONFLICTS[conflictName](company, mission);
  phone.network.isNetworkConnected.setValue(true);
  await phone.waitForSnapshot(
    () => phone.getMission(mission.id)?.custody?.state === 'acknowledged',
  );
  await phone.runQueues();
  return mission;
}

describe.each([
  ['cancellation', 'cancelled'],
  ['reassignment', 'reassigned'],
  ['vehicleEdit', 'changed'],
] as const)('a %s while the driver works offline', (conflictName, interruption) => {
  let mission: Mission;

  beforeAll(async () => {
    mission = await runIntoConflict(conflictName);
  });

  test('tells the driver what happened', async () => {
    const isTold = () => phone.getMission(mission.id)?.interruption === interruption;

    expect(await phone.waitForSnapshot(isTold)).toBe(true);
  });

  test('still lets the driver’s photos and receipt arrive', async () => {
    const photos = await readStoredDocuments('photos', 'missionId', mission.id);

    expect(photos.map((photo) => photo.uploadState)).toEqual(Array(10).fill('uploaded'));
  });

  test('tells the dispatcher who has the vehicle', async () => {
    expect(await readStoredMission(mission)).toMatchObject({
      flags: ['custody_reported'],
      custodyReports: [{ driverId: company.driver.id, action: 'start', state: 'open' }],
    });
  });

  test('leaves nothing in the queue once the dispatcher keeps the change', async () => {
    await settleCustody(company.dispatcher, mission, 'keep');

    expect(await phone.waitForSnapshot(() => phone.getQueueItems().length === 0)).toBe(true);
  });
});

test('a mission that is given back to its first driver completes despite their held commands', async () => {
  const { id } = await runIntoConflict('reassignment');
  await reassignDriver(company.dispatcher, await readStoredMission({ id }), company.driver);
  await phone.waitForSnapshot(() => phone.getMission(id)?.mission.driverId === company.driver.id);

  for (const action of ['accept', 'pick_up', 'start'] as const)
    phone.dispatch(transitionMission(id, action));
  await phone.dispatch(finishTransfer(id));
  await phone.runQueues();

  expect((await readStoredMission({ id })).status).toBe('completed');
});

test('an offline acceptance of a request that was edited meanwhile is an offer again', async () => {
  const mission = await phone.receiveMission({ status: 'assigned' });
  phone.network.isNetworkConnected.setValue(false);
  phone.dispatch(transitionMission(mission.id, 'accept'));
  await CONFLICTS.dropEdit(company, mission);

  phone.network.isNetworkConnected.setValue(true);
  await phone.runQueues();
  await phone.waitForSnapshot(() => phone.getMission(mission.id)?.mission.revision);

  expect(phone.getMission(mission.id)?.mission).toMatchObject({
    status: 'assigned',
    pendingChanges: [{ field: 'drop' }],
  });
});

test('the history of a replaced driver lists the ended mission', async () => {
  const otherDriver = await createSecondDriver(company);
  const { id, logisticsOrgId } = await storeMission(company, {
    status: 'completed',
    endedAt: 1,
    driverId: otherDriver.id,
    driverIds: [company.driver.id, otherDriver.id],
  });

  const query = queryEndedDriverMissions(logisticsOrgId, company.driver.id);

  expect(await company.driver.readDocuments(query)).toContainEqual(expect.objectContaining({ id }));
});

test('a declined mission that is offered again arrives with its new price', async () => {
  const mission = await phone.receiveMission({ status: 'assigned' });
  phone.dispatch(transitionMission(mission.id, 'decline'));
  await phone.waitForSnapshot(() => !phone.getMission(mission.id));

  await sendTransition(
    company.dispatcher,
    { ...mission, assignmentId: null },
    { action: 'assign', driverId: company.driver.id, priceCents: 20_000 },
  );

  const hasNewPrice = () => phone.getMission(mission.id)?.price?.priceCents === 20_000;
  expect(await phone.waitForSnapshot(hasNewPrice)).toBe(true);
});

test('the driver’s history lists an ended mission', async () => {
  const { id, logisticsOrgId } = await storeMission(company, { status: 'completed', endedAt: 1 });

  const query = queryEndedDriverMissions(logisticsOrgId, company.driver.id);

  expect(await company.driver.readDocuments(query)).toContainEqual(expect.objectContaining({ id }));
});
