import { randomUUID } from 'node:crypto';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { buildMissionRequest } from '@/test/support/builders';
import {
  createTestCompany,
  createTestMember,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  assignDriver,
  createSecondDriver,
  readEmailRecipients,
  readStoredMission,
} from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

test('concurrent requests of a company are numbered from KR-1001', async () => {
  const { client, vehicle } = await createTestCompany();
  const request = buildMissionRequest({ vehicleId: vehicle.id });

  const results = await Promise.all(
    [randomUUID(), randomUUID()].map((id) => client.call('createMission', { id, request })),
  );

  expect(results.map(({ reference }) => reference).sort()).toEqual(['KR-1001', 'KR-1002']);
});

test('one of two concurrent assignments is refused', async () => {
  const mission = await storeMission(company, { status: 'requested' });
  const secondDriver = await createSecondDriver(company);
  const secondDispatcher = await createTestMember(company.logisticsOrg, { role: 'admin' });

  const results = await Promise.allSettled([
    assignDriver(company.dispatcher, mission, company.driver),
    assignDriver(secondDispatcher, mission, secondDriver),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'assignment_changed' } },
  ]);
});

describe('a command that is sent twice concurrently', () => {
  async function acceptTwice() {
    const mission = await storeMission(company, { status: 'assigned' });
    const command = { action: 'accept', commandId: randomUUID() } as const;
    await Promise.all([
      sendTransition(company.driver, mission, command),
      sendTransition(company.driver, mission, command),
    ]);
    return readStoredMission(mission);
  }

  test('makes one transition', async () => {
    const mission = await acceptTwice();
    expect(mission.statusHistory).toHaveLength(1);
  });

  test('logs one email for each recipient', async () => {
    const mission = await acceptTwice();
    const expectedRecipients = [company.client.email, company.clientAdmin.email].sort();
    expect(await readEmailRecipients(mission, 'accepted')).toEqual(expectedRecipients);
  });
});
