import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeHex } from '../encodeHex';
import { runStorageOperation } from '../runStorageOperation';
import type { FileStore } from '../storageServices';

const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getStoredFile = (fileName: string) => new File(getPhotoDirectory(), fileName);

export const fileStore: FileStore = {
  importFile: (file, fileName) =>
    runStorageOperation(async () => {
      getPhotoDirectory().create({ idempotent: true });
      await new File(file.uri).move(getStoredFile(fileName), { overwrite: true });
    }),
  getFile: (fileName) => ({ uri: getStoredFile(fileName).uri }),
  hasFile: (fileName) => runStorageOperation(() => getStoredFile(fileName).exists),
  hashFile: (fileName) =>
    runStorageOperation(async () =>
      encodeHex(await digest(CryptoDigestAlgorithm.SHA256, await getStoredFile(fileName).bytes())),
    ),
  deleteFile: (fileName) =>
    runStorageOperation(() => {
      const file = getStoredFile(fileName);
      if (file.exists) file.delete();
    }),
};
