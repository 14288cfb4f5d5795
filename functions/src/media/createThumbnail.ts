import sharp from 'sharp';
import { AppError } from '@/domain';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 4096 * 4096;
const THUMBNAIL_LONG_EDGE_PX = 480;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function throwDecodingError(cause: unknown): never {
  throw new AppError('media_type_invalid', 'The JPEG data cannot be decoded.', { cause });
}

/** Returns an upright thumbnail, and rejects `bytes` that are not a whole JPEG within the limits. */
export async function createThumbnail(bytes: Buffer): Promise<Buffer> {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('media_too_large', `${bytes.length} bytes exceed ${MAX_PHOTO_BYTES}.`);
  }
  // Checked first, so that no other format's decoder sees the upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError('media_type_invalid', 'The data lacks the JPEG signature.');
  }

  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodingError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError('media_too_large', `${width}×${height} pixels exceed ${MAX_PHOTO_PIXELS}.`);
  }
  return image
    .resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer()
    .catch(throwDecodingError);
}
