import type { LocalFile } from './FileStore';

/** Holds photos and PDFs under the keys that `domain/media` defines. */
export interface MediaStore {
  /** May fail or time out. Repeating it with the same bytes succeeds. */
  put: (key: string, file: LocalFile, signal?: AbortSignal) => Promise<void>;
  /** Resolves to an expiring URL that needs no authorization header. */
  getUrl: (key: string) => Promise<string>;
  remove: (key: string) => Promise<void>;
}
