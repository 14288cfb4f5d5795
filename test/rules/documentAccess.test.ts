import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import type { CollectionName } from '@/domain';
import {
  createTestCallers,
  listAllowedCallers,
  storeReassignedMission,
  type TestCallers,
} from '../support/emulator/createTestCallers';
import { ACCESS_TABLE, SERVER_ONLY_COLLECTIONS } from './accessTable';
import { buildSampleDocuments } from './buildSampleDocuments';
import { storeFields, type Fields } from './ruleFixtures';

const COLLECTIONS = Object.keys(ACCESS_TABLE) as CollectionName[];

let callers: TestCallers;
let samples: ReturnType<typeof buildSampleDocuments>;

/** The rules refuse an expense whose receipt has no photo document. */
function storeReceipt({ id: expenseId, receiptPhotoId }: Fields) {
  return storeFields('photos', {
    ...samples.photos[0],
    id: String(receiptPhotoId),
    angle: 'receipt',
    expenseId,
  });
}

beforeAll(async () => {
  callers = await createTestCallers();
  samples = buildSampleDocuments(callers.company, await storeReassignedMission(callers));
  await storeReceipt(samples.expenses[0]);
});

it('has a row for every collection in the rules', () => {
  const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');

  const ruleCollections = [...rules.matchAll(/match \/(\S+)\/\{\w+\} \{/g)].map(([, name]) => name);

  const readableCollections = COLLECTIONS.filter((name) => ACCESS_TABLE[name].read?.length);
  expect(new Set(readableCollections)).toEqual(new Set(ruleCollections));
});

describe.each(COLLECTIONS)('a document of %s', (collection) => {
  const access = ACCESS_TABLE[collection];
  let document: Fields;
  let change: Record<string, unknown>;

  const getReference = () => adminFirestore.collection(collection).doc(document.id);
  const restoreDocument = () => getReference().set(document);
  const deleteDocument = () => getReference().delete();

  /** `undoWrite` follows each allowed write, so that every caller finds the same state. */
  function listWriters(fields: typeof change | null, undoWrite: () => Promise<unknown>) {
    return listAllowedCallers(callers, async (user) => {
      await user.database.writeDocuments([{ collection, id: document.id, fields }]);
      await undoWrite();
    });
  }

  beforeAll(async () => {
    [document, change] = samples[collection];
    await restoreDocument();
  });

  afterEach(restoreDocument);

  it('is read only by the listed callers', async () => {
    const readers = await listAllowedCallers(callers, (user) =>
      user.database.getDocument({ collection, id: document.id }),
    );

    expect(readers).toEqual(access.read);
  });

  it('is created only by the listed callers', async () => {
    await deleteDocument();

    expect(await listWriters(document, deleteDocument)).toEqual(access.create ?? []);
  });

  it('is updated only by the listed callers', async () => {
    expect(await listWriters(change, restoreDocument)).toEqual(access.update ?? []);
  });

  it('is deleted only by the listed callers', async () => {
    expect(await listWriters(null, restoreDocument)).toEqual(access.delete ?? []);
  });
});

describe.each(SERVER_ONLY_COLLECTIONS)('a document of %s', (name) => {
  const target = { collection: name as CollectionName, id: 'sample' };

  beforeAll(async () => {
    // A stored notification fires its trigger, which locks the document and then deletes it.
    if (name !== 'notifications') await storeFields(name, { id: target.id });
  });

  it('is read by nobody', async () => {
    const readers = await listAllowedCallers(callers, (user) => user.database.getDocument(target));

    expect(readers).toEqual([]);
  });

  it('is written by nobody', async () => {
    const writers = await listAllowedCallers(callers, (user) =>
      user.database.writeDocuments([{ ...target, fields: { count: 0 } }]),
    );

    expect(writers).toEqual([]);
  });
});
