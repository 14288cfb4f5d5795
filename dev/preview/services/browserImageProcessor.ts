import type { ImageProcessor } from '../../../src/services/CameraService';
import { fetchBlob } from './fetchBlob';

/** Decodes off the main thread, as a phone does. In a browser, expo-image-manipulator blocks it. */
export const browserImageProcessor: ImageProcessor = {
  resizeImage: async (file, maxEdgePx) => {
    const bitmap = await createImageBitmap(await fetchBlob(file.uri));
    const scale = maxEdgePx / Math.max(bitmap.width, bitmap.height);
    if (scale >= 1) return file;

    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })) };
  },
};
