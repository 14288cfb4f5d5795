import { File } from 'expo-file-system';
import { AppError } from '@/domain';
import type { UploadFile } from '../media/createHttpMediaStore';

/** Streams from disk, where `fetch` would buffer the whole file. */
export const uploadFile: UploadFile = async ({ uri }, url, options) => {
  const file = new File(uri);
  if (!file.exists) throw new AppError('file_missing', `${uri} does not exist.`);
  return file.upload(url, options);
};
