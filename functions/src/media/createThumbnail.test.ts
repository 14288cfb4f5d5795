import sharp from 'sharp';
import { createThumbnail } from './createThumbnail';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'silver' } });
}

async function getThumbnailSize(bytes: Buffer) {
  const { width, height } = await sharp(await createThumbnail(bytes)).metadata();
  return [width, height];
}

it('scales the long edge to 480 px', async () => {
  const bytes = await createImage(1600, 1200).jpeg().toBuffer();

  expect(await getThumbnailSize(bytes)).toEqual([480, 360]);
});

it('turns a photo with EXIF orientation 6 upright', async () => {
  const bytes = await createImage(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await getThumbnailSize(bytes)).toEqual([360, 480]);
});

it('refuses a small file with too many pixels', async () => {
  const bytes = await createImage(4097, 4096).jpeg().toBuffer();

  await expect(createThumbnail(bytes)).rejects.toMatchObject({ code: 'media_too_large' });
});

it('refuses a PNG', async () => {
  const bytes = await createImage(16, 12).png().toBuffer();

  await expect(createThumbnail(bytes)).rejects.toMatchObject({ code: 'media_type_invalid' });
});

it.each([
  ['header', 20],
  ['pixel data', 5000],
])('refuses a JPEG that is truncated in its %s', async (_, byteCount) => {
  const bytes = await createImage(1600, 1200).jpeg().toBuffer();

  const thumbnail = createThumbnail(bytes.subarray(0, byteCount));

  await expect(thumbnail).rejects.toMatchObject({ code: 'media_type_invalid' });
});
