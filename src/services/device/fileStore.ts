import { Directory, File, Paths } from 'expo-file-system';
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
  deleteFile: (fileName) =>
    runStorageOperation(() => {
      const file = getStoredFile(fileName);
      if (file.exists) file.delete();
    }),
};
