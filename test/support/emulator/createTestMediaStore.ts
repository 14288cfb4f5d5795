import { createNodeMediaStore } from '@/dev/emulators/createNodeMediaStore';
import type { MediaStore } from '@/src/services/backendServices';
import type { TestUser } from './createTestUser';

/** The real store, as `user`. It uploads `file://` URIs, such as those of `getSamplePhotoFile`. */
export function createTestMediaStore(user: Pick<TestUser, 'auth'>): MediaStore {
  return createNodeMediaStore(user.auth.getIdToken);
}
