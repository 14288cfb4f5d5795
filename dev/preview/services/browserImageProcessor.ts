import type { ImageProcessor } from '@/src/services/CameraService';
import type { LocalFile } from '@/src/services/storageServices';
import { fetchBlob } from './fetchBlob';

async function scaleBitmap(bitmap: ImageBitmap, scale: number): Promise<LocalFile> {
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })) };
}

/** Decodes off the main thread, as a phone does. In a browser, expo-image-manipulator blocks it. */
export const browserImageProcessor: ImageProcessor = {
  resizeImage: async (file, maxEdgePx) => {
    const bitmap = await createImageBitmap(await fetchBlob(file.uri));
    const scale = maxEdgePx / Math.max(bitmap.width, bitmap.height);
    const resizedFile = scale < 1 ? await scaleBitmap(bitmap, scale) : file;
    bitmap.close();
    return resizedFile;
  },
};
