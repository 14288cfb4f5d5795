import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageProcessor } from '../CameraService';
import { runStorageOperation } from '../runStorageOperation';

const JPEG_QUALITY = 0.7;

export const imageProcessor: ImageProcessor = {
  resizeImage: (file, maxEdgePx) =>
    runStorageOperation(async () => {
      const context = ImageManipulator.manipulate(file.uri);
      let image: ImageRef | undefined;
      try {
        // Decoding applies the EXIF orientation, so these are the upright dimensions.
        image = await context.renderAsync();
        const { width, height } = image;
        // `resize` upscales, and keeps the proportions only when it is given a single edge.
        if (Math.max(width, height) > maxEdgePx) {
          image.release();
          context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
          image = await context.renderAsync();
        }
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return { uri };
      } finally {
        image?.release();
        context.release();
      }
    }),
};
