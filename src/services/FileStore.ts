export interface LocalFile {
  uri: string;
}

/** Durable files, addressed by relative name because the directory's path changes across updates. */
export interface FileStore {
  /** Moves `file` out of the purgeable cache. */
  importFile: (file: LocalFile, fileName: string) => Promise<void>;
  getFile: (fileName: string) => LocalFile;
  hasFile: (fileName: string) => Promise<boolean>;
  /** Succeeds if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
}
