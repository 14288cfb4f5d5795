import { randomUUID } from 'node:crypto';
import type { Mission } from '@/domain';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createEventIds, readEvents, readStoredMission } from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function buildProblem(mission: Mission) {
  return {
    ...createEventIds(mission),
    problemType: 'breakdown',
    note: 'Flat tyre.',
    occurredAt: 1000,
  } as const;
}

describe('reportProblem', () => {
  test('flags the mission and keeps its status', async () => {
    const mission = await storeMission(company, { status: 'in_transit' });

    await company.driver.call('reportProblem', buildProblem(mission));

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'in_transit',
      flags: ['problem_reported'],
    });
  });

  test('records a replaced driver’s report after completion, with its device time', async () => {
    const driverId = randomUUID();
    const driverIds = [company.driver.id, driverId];
    const mission = await storeMission(company, { status: 'completed', driverId, driverIds });

    await company.driver.call('reportProblem', buildProblem(mission));

    expect(await readEvents(mission)).toMatchObject([
      {
        problemType: 'breakdown',
        reason: 'Flat tyre.',
        actorId: company.driver.id,
        occurredAt: 1000,
      },
    ]);
  });

  test('does not restore a cleared flag on a replay', async () => {
    const mission = await storeMission(company);
    const problem = buildProblem(mission);
    await company.driver.call('reportProblem', problem);
    await company.dispatcher.call('clearMissionFlag', {
      missionId: mission.id,
      flag: 'problem_reported',
    });

    await company.driver.call('reportProblem', problem);

    expect((await readStoredMission(mission)).flags).toEqual([]);
  });

  test('refuses the eventId of another mission', async () => {
    const problem = buildProblem(await storeMission(company));
    await company.driver.call('reportProblem', problem);
    const otherMission = await storeMission(company);

    const result = company.driver.call('reportProblem', { ...problem, missionId: otherMission.id });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses the client', async () => {
    const result = company.client.call('reportProblem', buildProblem(await storeMission(company)));
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('clearMissionFlag', () => {
  test('clears only the given flag', async () => {
    const mission = await storeMission(company, { flags: ['declined', 'email_failed'] });

    await company.dispatcher.call('clearMissionFlag', { missionId: mission.id, flag: 'declined' });

    expect((await readStoredMission(mission)).flags).toEqual(['email_failed']);
  });

  test.each(['driver', 'clientAdmin'] as const)('refuses the %s', async (role) => {
    const { id: missionId } = await storeMission(company, { flags: ['declined'] });
    const result = company[role].call('clearMissionFlag', { missionId, flag: 'declined' });
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
