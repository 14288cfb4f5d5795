import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import type { MissionRequest } from '@/domain';
import { buildInspection, buildMissionRequest } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readStoredMission } from './missionFixtures';

const HALF_EMOJI = '🚗'.charAt(0);

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

async function createMission(overrides: Partial<MissionRequest>) {
  const request = buildMissionRequest({ vehicleId: company.vehicle.id, ...overrides });
  const id = randomUUID();
  await company.client.call('createMission', { id, request });
  return readStoredMission({ id });
}

test.each(['PO 𠮷田', `${'A'.repeat(19)}𠮷`])(
  'stores the client reference %s',
  async (clientReference) => {
    expect(await createMission({ clientReference })).toMatchObject({ clientReference });
  },
);

test('a callable stores a note without its half emoji', async () => {
  expect(await createMission({ notes: `Bay 12 ${HALF_EMOJI}` })).toMatchObject({ notes: 'Bay 12' });
});

test('a driver’s record is stored without its half emoji', async () => {
  const { id: missionId } = await storeMission(company);
  const fields = buildInspection({
    missionId,
    ownerId: company.driver.id,
    notes: `Dirty${HALF_EMOJI}`,
  });

  await company.driver.database.writeDocuments([
    { collection: 'inspections', id: fields.id, fields },
  ]);

  expect(await readStoredDocument('inspections', fields.id)).toMatchObject({ notes: 'Dirty' });
});
