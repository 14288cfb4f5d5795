/** The format version of everything that the app stores on the phone. */
const FORMAT_VERSION = 'v1';

export const SESSION_STORAGE_KEY = `${FORMAT_VERSION}/session`;

/** Returns a key under `userId`, so that one user's data is never loaded for another. */
export function getUserStorageKey(userId: string, ...segments: string[]): string {
  return [FORMAT_VERSION, 'users', userId, ...segments].join('/');
}
