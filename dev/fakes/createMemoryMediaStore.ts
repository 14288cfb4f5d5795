import type { MediaStore } from '@/src/services/backendServices';
import type { LocalFile } from '@/src/services/storageServices';

export function createMemoryMediaStore(): MediaStore & { files: Map<string, LocalFile> } {
  const files = new Map<string, LocalFile>();
  return {
    files,
    put: (key, file) => Promise.resolve(void files.set(key, file)),
    getUrl: (key) => Promise.resolve(files.get(key)?.uri ?? `memory://${key}`),
    remove: (key) => Promise.resolve(void files.delete(key)),
  };
}
