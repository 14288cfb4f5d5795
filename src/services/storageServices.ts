/** The part of AsyncStorage that the app uses. `multiSet` is left out: it is not atomic on iOS. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface LocalFile {
  uri: string;
}

/** Durable files, addressed by relative name because the directory's path changes across updates. */
export interface FileStore {
  /** Moves `file` out of the purgeable cache. */
  importFile: (file: LocalFile, fileName: string) => Promise<void>;
  getFile: (fileName: string) => LocalFile;
  hasFile: (fileName: string) => Promise<boolean>;
  /** Resolves to the SHA-256 of the file's bytes, in lowercase hexadecimal. */
  hashFile: (fileName: string) => Promise<string>;
  /** Succeeds if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}
