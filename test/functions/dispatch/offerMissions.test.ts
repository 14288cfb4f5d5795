import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import type { Mission } from '@/domain';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';

const PLANNED_PICKUP_AT = Date.UTC(2027, 0, 12, 10, 30);

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function storeRequest(overrides: Partial<Mission> = {}, owner = company) {
  return storeMission(owner, { status: 'requested', ...overrides });
}

function offerMissions(missions: Mission[], commandId = randomUUID(), attemptNumber = 1) {
  return company.dispatcher.call('offerMissions', {
    logisticsOrgId: company.logisticsOrg.id,
    commandId,
    attemptNumber,
    offers: missions.map(({ id }) => ({
      missionId: id,
      expectedRevision: 0,
      driverId: company.driver.id,
      priceCents: 13000,
      plannedPickupAt: PLANNED_PICKUP_AT,
    })),
  });
}

test('each offered mission is assigned to its driver at its fee and planned time', async () => {
  const missions = [await storeRequest(), await storeRequest()];

  await offerMissions(missions);

  for (const { id } of missions) {
    expect(await readStoredDocument('missions', id)).toMatchObject({
      status: 'assigned',
      driverId: company.driver.id,
      plannedPickupAt: PLANNED_PICKUP_AT,
    });
    expect(await readStoredDocument('missionPrices', id)).toMatchObject({ priceCents: 13000 });
  }
});

test('a request that changed since the suggestion is refused, and the next one is assigned', async () => {
  const missions = [await storeRequest({ revision: 1 }), await storeRequest()];

  const { refusedMissionIds } = await offerMissions(missions);

  expect(refusedMissionIds).toEqual([missions[0]!.id]);
  expect(await readStoredDocument('missions', missions[1]!.id)).toMatchObject({
    status: 'assigned',
  });
});

test('a retry after a lost reply succeeds and changes nothing', async () => {
  const mission = await storeRequest();
  const commandId = randomUUID();
  await offerMissions([mission], commandId);
  const assignedMission = await readStoredDocument('missions', mission.id);

  const { refusedMissionIds } = await offerMissions([mission], commandId, 2);

  expect(refusedMissionIds).toEqual([]);
  expect(await readStoredDocument('missions', mission.id)).toEqual(assignedMission);
});

test('another company’s mission is refused', async () => {
  const mission = await storeRequest({}, await createTestCompany());

  expect(await offerMissions([mission])).toEqual({ refusedMissionIds: [mission.id] });
});

test('an assigned mission is found by its driver’s name', async () => {
  const mission = await storeRequest();

  await offerMissions([mission]);

  expect((await readStoredDocument('missions', mission.id))?.searchKeys).toContain('verbeke');
});
