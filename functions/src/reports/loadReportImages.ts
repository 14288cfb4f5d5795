import { Readable } from 'node:stream';
import sharp from 'sharp';
import type { Photo } from '@/domain';

/** JPEG bytes by photo id. */
export type ReportImages = ReadonlyMap<string, Buffer>;
export type ReadPhotoFile = (photo: Photo) => Promise<Buffer | undefined>;

/** Shared by all photos. With text and fonts, the report stays under 5 MB. */
const IMAGE_BUDGET_BYTES = 3_600_000;
const LONG_EDGES_PX = [1000, 800, 640, 480, 360, 240, 120];
const JPEG_QUALITY = 70;
const CONCURRENCY = 4;

/** Returns the largest upright rendition that fits in `maxBytes`, or else the smallest. */
async function shrinkImage(original: Buffer, maxBytes: number): Promise<Buffer> {
  let image = original;
  for (const longEdge of LONG_EDGES_PX) {
    image = await sharp(original, { autoOrient: true, failOn: 'error' })
      .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    if (image.length <= maxBytes) break;
  }
  return image;
}

export async function loadReportImages(
  photos: readonly Photo[],
  readPhotoFile: ReadPhotoFile,
): Promise<ReportImages> {
  const uploadedPhotos = photos.filter((photo) => photo.uploadState === 'uploaded');
  const maxBytes = IMAGE_BUDGET_BYTES / uploadedPhotos.length;
  const images = new Map<string, Buffer>();

  async function loadImage(photo: Photo): Promise<void> {
    const original = await readPhotoFile(photo);
    if (original) images.set(photo.id, await shrinkImage(original, maxBytes));
  }

  await Readable.from(uploadedPhotos).forEach(loadImage, { concurrency: CONCURRENCY });
  return images;
}
