import { imageProcessor } from './imageProcessor';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
  const image = { width, height, saveAsync, release: jest.fn() };
  mockContext.renderAsync.mockResolvedValue(image);
  return image;
}

const resizePhoto = () => imageProcessor.resizeImage({ uri: 'file:///cache/photo.jpg' }, 1600);

beforeEach(() => jest.clearAllMocks());

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a %i by %i photo is resized by its long edge only', async (width, height, expectedSize) => {
  mockImage(width, height);

  await resizePhoto();

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  mockImage(900, 1200);

  await resizePhoto();

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('a failed save still releases the native memory', async () => {
  const image = mockImage(900, 1200);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(resizePhoto()).rejects.toMatchObject({ code: 'storage_failed' });

  expect(image.release).toHaveBeenCalled();
  expect(mockContext.release).toHaveBeenCalled();
});
