import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { MissionRequest } from '@/domain';
import { buildMissionRequest } from '@/test/support/builders';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { editRequest, readStoredMission } from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function buildInput(overrides: Partial<MissionRequest> = {}) {
  const request = buildMissionRequest({ vehicleId: company.vehicle.id, ...overrides });
  return { id: randomUUID(), request };
}

describe('createMission', () => {
  test.each(['client', 'dispatcher'] as const)(
    'stores a %s’s request for the vehicle’s organization',
    async (role) => {
      const input = buildInput();

      await company[role].call('createMission', input);

      expect(await readStoredMission(input)).toMatchObject({
        ...input.request,
        status: 'requested',
        clientOrgId: company.clientOrg.id,
        logisticsOrgId: company.logisticsOrg.id,
        fleetId: company.fleet.id,
        searchKeys: expect.arrayContaining(['gt482lm']),
        createdBy: company[role].id,
      });
    },
  );

  test('answers a replay with the same reference', async () => {
    const input = buildInput();
    const firstResult = await company.client.call('createMission', input);

    expect(await company.client.call('createMission', input)).toEqual(firstResult);
  });

  test('stores a request that was corrected after a lost reply', async () => {
    const input = buildInput({ notes: 'Bay 21.' });
    await company.client.call('createMission', input);

    await company.client.call('createMission', {
      ...input,
      request: { ...input.request, notes: 'Bay 12.' },
    });

    expect(await readStoredMission(input)).toMatchObject({ notes: 'Bay 12.' });
  });

  test('keeps another user’s edit when the creation is replayed', async () => {
    const input = buildInput();
    await company.client.call('createMission', input);
    await editRequest(company.dispatcher, await readStoredMission(input), { notes: 'Bay 3.' });

    await company.client.call('createMission', input);

    expect(await readStoredMission(input)).toMatchObject({ notes: 'Bay 3.' });
  });

  test('refuses the id of another user’s mission', async () => {
    const input = buildInput();
    await company.client.call('createMission', input);

    const result = company.clientAdmin.call('createMission', input);

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a driver', async () => {
    const result = company.driver.call('createMission', buildInput());
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a deadline before the earliest pickup', async () => {
    const result = company.client.call('createMission', buildInput({ deadline: Date.now() }));
    await expect(result).rejects.toMatchObject({
      code: 'invalid_input',
      field: 'request.deadline',
    });
  });

  test('refuses an archived vehicle', async () => {
    const vehicle = { ...company.vehicle, id: randomUUID(), archivedAt: Date.now() };
    await storeDocuments('vehicles', [vehicle]);

    const result = company.client.call('createMission', buildInput({ vehicleId: vehicle.id }));

    await expect(result).rejects.toMatchObject({ code: 'vehicle_archived' });
  });
});
