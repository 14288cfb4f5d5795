import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { missionRequestSchema, type Mission, type MissionRequest } from '@/domain';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  createEventIds,
  readEmailRecipients,
  readEvents,
  readStoredMission,
} from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function editRequest(mission: Mission, changes: Partial<MissionRequest>, user = company.client) {
  const request = missionRequestSchema.parse({ ...mission, ...changes });
  return user.call('updateMissionRequest', { ...createEventIds(mission), request });
}

describe('updateMissionRequest', () => {
  test('stores the changes and their search keys', async () => {
    const mission = await storeMission(company, { status: 'requested' });

    await editRequest(mission, { clientReference: 'PO-77' });

    expect(await readStoredMission(mission)).toMatchObject({
      clientReference: 'PO-77',
      searchKeys: expect.arrayContaining(['po77']),
    });
  });

  test('records who changed which fields', async () => {
    const mission = await storeMission(company, { status: 'requested' });

    await editRequest(mission, { deadline: mission.deadline + 1, notes: 'Bay 3.' });

    expect(await readEvents(mission)).toMatchObject([
      {
        type: 'request_edited',
        actorId: company.client.id,
        reason: 'Changed the deadline and notes.',
      },
    ]);
  });

  test('emails the assigned driver', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await editRequest(mission, { notes: 'Bay 3.' }, company.dispatcher);

    expect(await readEmailRecipients(mission, 'request_edited')).toEqual([company.driver.email]);
  });

  test('refuses an accepted mission', async () => {
    const mission = await storeMission(company, { status: 'accepted' });
    await expect(editRequest(mission, {})).rejects.toMatchObject({ code: 'status_changed' });
  });

  test('refuses the driver', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    const result = editRequest(mission, {}, company.driver);
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses another organization’s vehicle', async () => {
    const mission = await storeMission(company, { status: 'requested' });
    const vehicle = { ...company.vehicle, id: randomUUID(), organizationId: randomUUID() };
    await storeDocuments('vehicles', [vehicle]);

    const result = editRequest(mission, { vehicleId: vehicle.id });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
