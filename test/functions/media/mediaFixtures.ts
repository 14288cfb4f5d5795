import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getFunctionsUrl } from '@/dev/emulators/emulatorSettings';
import { getSamplePhotoFile, type SamplePhotoName } from '@/dev/emulators/getSamplePhotoFile';
import { getPhotoKey, type Mission, type Photo } from '@/domain';
import { buildPhoto } from '@/test/support/builders';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import type { TestUser } from '@/test/support/emulator/createTestUser';

export const MEDIA_URL = `${getFunctionsUrl()}/handleMediaRequest`;

export function readSamplePhoto(name: SamplePhotoName) {
  return readFileSync(fileURLToPath(getSamplePhotoFile(name).uri));
}

export async function storePhoto(
  mission: Mission,
  owner: TestUser,
  overrides: Partial<Photo> = {},
): Promise<Photo> {
  const ids = { id: randomUUID(), missionId: mission.id, ownerId: owner.id };
  const photo = buildPhoto({ ...ids, ...overrides });
  await storeDocuments('photos', [photo]);
  return photo;
}

export function uploadSample(user: TestUser, photo: Photo, name: SamplePhotoName = 'front') {
  return createTestMediaStore(user).put(getPhotoKey(photo), getSamplePhotoFile(name));
}

export async function storeUploadedPhoto(
  mission: Mission,
  owner: TestUser,
  overrides: Partial<Photo> = {},
): Promise<Photo> {
  const photo = await storePhoto(mission, owner, overrides);
  await uploadSample(owner, photo);
  return photo;
}

export async function fetchFile(user: TestUser, key: string): Promise<Response> {
  return fetch(await createTestMediaStore(user).getUrl(key));
}

export async function downloadBytes(user: TestUser, key: string): Promise<Buffer> {
  const response = await fetchFile(user, key);
  return Buffer.from(await response.arrayBuffer());
}

export function getSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
