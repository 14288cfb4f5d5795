import type { MissionStatus } from '@/domain';
import {
  createTestCallers,
  listAllowedCallers,
  storeReassignedMission,
  type TestCallers,
} from '../support/emulator/createTestCallers';
import type { TestUser } from '../support/emulator/createTestUser';
import {
  prepareRecord,
  recordBuilders,
  storeFields,
  tryDelete,
  tryWrite,
  type Fields,
} from './ruleFixtures';

// What holds for every kind of record. Each collection's own file has its fields and its lock.

const DELETABLE_COLLECTIONS = ['expenses', 'inspections', 'photos', 'signatures'] as const;
const EDITABLE_COLLECTIONS = [...DELETABLE_COLLECTIONS, 'missionProgress'] as const;
const RECORD_COLLECTIONS = [...EDITABLE_COLLECTIONS, 'trackPoints'] as const;
type RecordCollection = (typeof RECORD_COLLECTIONS)[number];

let callers: TestCallers;
let driver: TestUser;

beforeAll(async () => {
  callers = await createTestCallers();
  driver = callers.users.driver;
});

async function buildRecord(collection: RecordCollection, owner: TestUser, status?: MissionStatus) {
  const mission = await storeReassignedMission(callers, status && { status });
  return prepareRecord(collection, { missionId: mission.id, ownerId: owner.id });
}

describe.each(RECORD_COLLECTIONS)('creating a document of %s', (collection) => {
  it('is open only to the mission’s active drivers, each in their own name', async () => {
    const mission = await storeReassignedMission(callers);

    const writers = await listAllowedCallers(callers, async (user) => {
      const fields = await prepareRecord(collection, { missionId: mission.id, ownerId: user.id });
      return user.database.writeDocuments([{ collection, id: fields.id, fields }]);
    });

    expect(writers).toEqual(['driver', 'replacedDriver']);
  });

  it('is allowed after the mission was cancelled', async () => {
    const record = await buildRecord(collection, driver, 'cancelled');

    expect(await tryWrite(driver, collection, record)).toBe('allowed');
  });

  it('is allowed for a replaced driver after the mission was completed', async () => {
    const { replacedDriver } = callers.users;
    const record = await buildRecord(collection, replacedDriver, 'completed');

    expect(await tryWrite(replacedDriver, collection, record)).toBe('allowed');
  });

  it('can be repeated after the mission was completed', async () => {
    const record = await storeFields(
      collection,
      await buildRecord(collection, driver, 'completed'),
    );

    expect(await tryWrite(driver, collection, record)).toBe('allowed');
  });

  it('is denied for a mission that does not exist', async () => {
    const record = recordBuilders[collection]({ missionId: 'never-stored', ownerId: driver.id });

    expect(await tryWrite(driver, collection, record)).toBe('denied');
  });

  it('is denied with an unknown field', async () => {
    const record = await buildRecord(collection, driver);

    expect(await tryWrite(driver, collection, { ...record, isApproved: true })).toBe('denied');
  });

  it('is denied when the `id` field differs from the document’s id', async () => {
    const fields = await buildRecord(collection, driver);

    const write = driver.database.writeDocuments([{ collection, id: `${fields.id}-2`, fields }]);

    await expect(write).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe.each(EDITABLE_COLLECTIONS)('editing a document of %s', (collection) => {
  let id: string;

  beforeEach(async () => {
    const record = await buildRecord(collection, driver);
    ({ id } = await storeFields(collection, { ...record, revision: 5 }));
  });

  it.each([
    [4, 'denied'],
    [6, 'allowed'],
  ])('from revision 5 to %d is %s', async (revision, expectedOutcome) => {
    expect(await tryWrite(driver, collection, { id, revision })).toBe(expectedOutcome);
  });

  it('cannot move it to another of the owner’s missions', async () => {
    const { id: missionId } = await storeReassignedMission(callers);

    expect(await tryWrite(driver, collection, { id, missionId })).toBe('denied');
  });

  it.each(['driver', 'replacedDriver'] as const)('as %s cannot change its owner', async (kind) => {
    const ownerId = callers.users.replacedDriver.id;

    expect(await tryWrite(callers.users[kind], collection, { id, ownerId })).toBe('denied');
  });
});

describe.each(DELETABLE_COLLECTIONS)('a document of %s', (collection) => {
  it('cannot be added by the driver who completed the mission', async () => {
    const record = await buildRecord(collection, driver, 'completed');

    expect(await tryWrite(driver, collection, record)).toBe('denied');
  });

  it('cannot be created without a revision', async () => {
    const { id: missionId } = await storeReassignedMission(callers);
    const { revision, ...fields }: Fields = await prepareRecord(collection, {
      missionId,
      ownerId: driver.id,
    });

    expect(await tryWrite(driver, collection, fields)).toBe('denied');
  });

  it('can be deleted again once it is missing', async () => {
    expect(await tryDelete(driver, collection, 'never-stored')).toBe('allowed');
  });
});
