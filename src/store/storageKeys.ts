/** The prefix of every key. Later format versions keep it, and migrate entries in place. */
const KEY_PREFIX = 'v1';

export const SESSION_STORAGE_KEY = `${KEY_PREFIX}/session`;

/** Returns a key under `userId`, so that one user's data is never loaded for another. */
export function getUserStorageKey(userId: string, ...segments: string[]): string {
  return [KEY_PREFIX, 'users', userId, ...segments].join('/');
}
