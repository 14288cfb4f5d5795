import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import type { Mission } from '@/domain';
import { queryEndedDriverMissions } from '@/src/store/queries/driverQueries';
import { dismissMission, transitionMission } from '@/src/sync/actions';
import { addExpense, startTransfer } from '../support/driver/driverSteps';
import {
  createTestCompany,
  createTestMember,
  storeMission,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import { createEmulatorPhone, type EmulatorPhone } from './support/createEmulatorPhone';

let company: TestCompany;
let phone: EmulatorPhone;

beforeAll(async () => {
  company = await createTestCompany();
  phone = await createEmulatorPhone(company);
});
afterAll(() => void phone.stopApp());

function cancelMission(mission: Mission) {
  return sendTransition(company.client, mission, { action: 'cancel' });
}

async function reassignMission(mission: Mission) {
  const { id: driverId } = await createTestMember(company.logisticsOrg, { role: 'driver' });
  const assignment = { driverId, priceCents: 9000, reason: 'No answer.' };
  return sendTransition(company.dispatcher, mission, { action: 'reassign', ...assignment });
}

describe.each([
  ['cancelled', cancelMission],
  ['reassigned', reassignMission],
])('a mission that is %s while its driver works offline', (interruption, interruptMission) => {
  let id: string;

  beforeAll(async () => {
    const mission = await phone.receiveMission();
    id = mission.id;
    phone.network.isNetworkConnected.setValue(false);
    await phone.dispatch(startTransfer(id));
    await phone.dispatch(addExpense(id));
    await interruptMission(mission);
    phone.network.isNetworkConnected.setValue(true);
    await phone.waitForSnapshot(() => phone.getMission(id)?.interruption);
    await phone.runQueues();
  });

  test('tells the driver what happened', () => {
    expect(phone.getMission(id)?.interruption).toBe(interruption);
    expect(phone.getQueueItems()[0]?.errorCode).toBe(`mission_${interruption}`);
  });

  test('still receives the driver’s photos and receipt', async () => {
    const photos = await readStoredDocuments('photos', 'missionId', id);

    expect(photos.map((photo) => photo.uploadState)).toEqual(Array(10).fill('uploaded'));
  });

  test('is flagged for the dispatcher', async () => {
    expect((await readStoredDocument('missions', id))?.flags).toContain('transition_refused');
  });

  test('leaves nothing in the queue once it is dismissed', () => {
    phone.dispatch(dismissMission(id));

    expect(phone.getQueueItems()).toEqual([]);
  });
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
