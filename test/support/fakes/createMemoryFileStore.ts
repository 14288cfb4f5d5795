import type { FileStore, LocalFile } from '@/src/services/storageServices';

export function createMemoryFileStore(): FileStore & { files: Map<string, LocalFile> } {
  const files = new Map<string, LocalFile>();
  return {
    files,
    importFile: (file, fileName) => Promise.resolve(void files.set(fileName, file)),
    getFile: (fileName) => files.get(fileName) ?? { uri: `file:///missing/${fileName}` },
    hasFile: (fileName) => Promise.resolve(files.has(fileName)),
    deleteFile: (fileName) => Promise.resolve(void files.delete(fileName)),
  };
}
