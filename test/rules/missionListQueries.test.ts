import type { Mission } from '@/domain';
import {
  ACTIVE_MISSIONS,
  ALL_MISSIONS,
  queryMissionCount,
  queryMissions,
} from '@/src/store/queries/missionListQueries';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '../support/emulator/createTestCompany';

let company: TestCompany;
let mission: Mission;

beforeAll(async () => {
  company = await createTestCompany();
  mission = await storeMission(company, { status: 'requested', reference: 'KR-1042' });
  await storeMission(company, { status: 'completed', fleetId: 'other-fleet' });
});

function getOwner(role: 'client' | 'dispatcher') {
  const { id, kind } = role === 'client' ? company.clientOrg : company.logisticsOrg;
  return { organizationId: id, organizationKind: kind };
}

describe.each(['client', 'dispatcher'] as const)('a %s', (role) => {
  test('lists the active missions', async () => {
    const query = queryMissions(getOwner(role), ACTIVE_MISSIONS);

    expect(await company[role].readDocuments(query)).toEqual([mission]);
  });

  test('searches by reference', async () => {
    const query = queryMissions(getOwner(role), { ...ALL_MISSIONS, searchText: 'kr 1042' });

    expect(await company[role].readDocuments(query)).toEqual([mission]);
  });
});

test('a client filters by fleet', async () => {
  const query = queryMissions(getOwner('client'), { ...ALL_MISSIONS, fleetId: company.fleet.id });

  expect(await company.client.readDocuments(query)).toEqual([mission]);
});

test('a client counts the missions in a status', async () => {
  const query = queryMissionCount(getOwner('client'), 'completed');

  expect(await company.client.database.countDocuments(query)).toBe(1);
});
