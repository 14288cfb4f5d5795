import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import version1Fixture from '@/test/fixtures/v1/serverDocuments.json';
import { createTestUser } from '@/test/support/emulator/createTestUser';

interface Fixture {
  users: Record<'dispatcher-1' | 'driver-1' | 'client-1', { fullName: string }>;
}

type Collections = Record<string, Record<string, object>>;

/** Compressed, so that the photo that is padded to span two chunks stays small. */
const encodedBytesSchema = z.object({ gzipBase64: z.string() });

function decodeBytes(key: string, value: unknown): unknown {
  if (key !== 'bytes') return value;
  return gunzipSync(Buffer.from(encodedBytesSchema.parse(value).gzipBase64, 'base64'));
}

/** These are stored last, because their triggers read the others. */
const TRIGGERING_COLLECTIONS = ['users', 'expenses', 'invoices', 'clientInvoices', 'signatures'];

/**
 * Commits each collection separately. The emulator locks whole collections, so a batch across
 * several deadlocks with the transaction of a trigger that an earlier test left running.
 */
async function storeCollections(collections: Collections): Promise<void> {
  const entries = Object.entries(collections).sort(
    ([first], [second]) =>
      TRIGGERING_COLLECTIONS.indexOf(first) - TRIGGERING_COLLECTIONS.indexOf(second),
  );
  for (const [collection, documents] of entries) {
    const batch = adminFirestore.batch();
    for (const [id, fields] of Object.entries(documents)) {
      batch.set(adminFirestore.collection(collection).doc(id), fields);
    }
    await batch.commit();
  }
}

/** Stores the fixture unparsed, for new users and with a new prefix in place of `fixture-`. */
export async function restoreServerDocuments(fixture: Fixture = version1Fixture) {
  const [dispatcher, driver, client] = await Promise.all([
    createTestUser(fixture.users['dispatcher-1'].fullName),
    createTestUser(fixture.users['driver-1'].fullName),
    createTestUser(fixture.users['client-1'].fullName),
  ]);
  const idPrefix = `${randomUUID().slice(0, 8)}-`;
  const json = JSON.stringify(fixture)
    .replaceAll('dispatcher-1', dispatcher.id)
    .replaceAll('driver-1', driver.id)
    .replaceAll('client-1', client.id)
    .replaceAll('fixture-', idPrefix);
  const collections: Collections = JSON.parse(json, decodeBytes);

  await storeCollections(collections);

  return { dispatcher, driver, client, collections, getId: (name: string) => idPrefix + name };
}
