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

  const batch = adminFirestore.batch();
  for (const [collection, documents] of Object.entries(collections)) {
    for (const [id, fields] of Object.entries(documents)) {
      batch.set(adminFirestore.collection(collection).doc(id), fields);
    }
  }
  await batch.commit();

  return { dispatcher, driver, client, collections, getId: (name: string) => idPrefix + name };
}
