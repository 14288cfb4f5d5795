import sharp from 'sharp';
import { buildPhoto } from '@/test/support/builders';
import { loadReportImages } from './loadReportImages';

describe('loadReportImages', () => {
  test('turns a photo with EXIF orientation 6 upright', async () => {
    const photo = buildPhoto({ uploadState: 'uploaded' });
    const original = sharp({ create: { width: 40, height: 30, channels: 3, background: 'gray' } })
      .withMetadata({ orientation: 6 })
      .jpeg();

    const images = await loadReportImages([photo], () => original.toBuffer());

    expect(await sharp(images.get(photo.id)).metadata()).toMatchObject({ width: 30, height: 40 });
  });

  test('reads no file for a pending photo', async () => {
    const readPhotoFile = jest.fn();

    await loadReportImages([buildPhoto({ uploadState: 'pending' })], readPhotoFile);

    expect(readPhotoFile).not.toHaveBeenCalled();
  });
});
