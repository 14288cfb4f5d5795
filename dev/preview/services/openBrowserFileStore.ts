import { createStore, del, entries, set } from 'idb-keyval';
import { encodeHex } from '@/src/services/encodeHex';
import type { FileStore } from '@/src/services/storageServices';
import { fetchBlob } from './fetchBlob';
import { requireFreeStorage } from './requireFreeStorage';

/** Keeps files in IndexedDB. `getFile` is synchronous, so every object URL is created up front. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const store = createStore('keyroute', 'files');
  const storedFiles = await entries<string, Blob>(store);
  const urls = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  return {
    importFile: async (file, fileName) => {
      requireFreeStorage();
      const blob = await fetchBlob(file.uri);
      await set(fileName, blob, store);
      urls.set(fileName, URL.createObjectURL(blob));
    },
    getFile: (fileName) => ({ uri: urls.get(fileName) ?? 'about:blank' }),
    hasFile: (fileName) => Promise.resolve(urls.has(fileName)),
    hashFile: async (fileName) => {
      const blob = await fetchBlob(urls.get(fileName) ?? 'about:blank');
      return encodeHex(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
    },
    deleteFile: async (fileName) => {
      await del(fileName, store);
      urls.delete(fileName);
    },
  };
}
