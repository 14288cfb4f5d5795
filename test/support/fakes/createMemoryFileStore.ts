import { createHash } from 'node:crypto';
import type { FileStore, LocalFile } from '@/src/services/storageServices';

/** Without `readContent`, a file's content is its `uri`. */
export function createMemoryFileStore(
  readContent: (file: LocalFile) => string | Buffer = (file) => file.uri,
): FileStore & { files: Map<string, LocalFile> } {
  const files = new Map<string, LocalFile>();
  return {
    files,
    importFile: (file, fileName) => Promise.resolve(void files.set(fileName, file)),
    getFile: (fileName) => files.get(fileName) ?? { uri: `file:///missing/${fileName}` },
    hasFile: (fileName) => Promise.resolve(files.has(fileName)),
    hashFile: (fileName) =>
      Promise.resolve(
        createHash('sha256')
          .update(readContent(files.get(fileName)!))
          .digest('hex'),
      ),
    deleteFile: (fileName) => Promise.resolve(void files.delete(fileName)),
  };
}
