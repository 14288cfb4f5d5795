import { AppError, getMediaScope, parsePhotoKey } from '../../../domain';
import { findDocument } from '../common/firestore';
import { mediaStore } from './mediaStore';
import type { MediaGrant } from './mediaToken';

async function isKeyGranted(key: string, grant: MediaGrant): Promise<boolean> {
  if (getMediaScope(key) !== grant.scope) return false;
  if (!grant.photoOwnerId) return true;

  const photoIds = parsePhotoKey(key);
  const photo = photoIds && (await findDocument('photos', photoIds.id));
  return photo?.ownerId === grant.photoOwnerId;
}

export async function readGrantedFile(key: string, grant: MediaGrant): Promise<Buffer> {
  if (!(await isKeyGranted(key, grant))) {
    throw new AppError('permission_denied', `The grant for ${grant.scope} excludes ${key}.`);
  }
  const bytes = await mediaStore.read(key);
  if (!bytes) throw new AppError('not_found', `Nothing is stored under ${key}.`);
  return bytes;
}
