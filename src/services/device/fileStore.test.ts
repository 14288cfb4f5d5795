import { createHash } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { fileStore } from './fileStore';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array<ArrayBuffer>) =>
    jest.requireActual<{ subtle: SubtleCrypto }>('node:crypto').subtle.digest(algorithm, bytes),
}));

function createCacheFile(fileName: string) {
  const file = new File(Paths.cache, fileName);
  file.write('jpeg bytes');
  return { uri: file.uri };
}

test('an imported file is in the document directory', async () => {
  await fileStore.importFile(createCacheFile('capture-1.jpg'), 'photo-1.jpg');

  expect(await new File(Paths.document, 'photos', 'photo-1.jpg').text()).toBe('jpeg bytes');
});

test('a failed move rejects with storage_failed', async () => {
  const missingFile = new File(Paths.cache, 'purged.jpg');

  await expect(fileStore.importFile(missingFile, 'photo-2.jpg')).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test('a deleted file no longer exists', async () => {
  await fileStore.importFile(createCacheFile('capture-3.jpg'), 'photo-3.jpg');

  await fileStore.deleteFile('photo-3.jpg');

  expect(await fileStore.hasFile('photo-3.jpg')).toBe(false);
});

test('deleting a missing file succeeds', async () => {
  await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('hashFile gives the SHA-256 of the stored bytes', async () => {
  await fileStore.importFile(createCacheFile('capture-4.jpg'), 'photo-4.jpg');

  const expectedHash = createHash('sha256').update('jpeg bytes').digest('hex');
  expect(await fileStore.hashFile('photo-4.jpg')).toBe(expectedHash);
});
