import { File, Paths } from 'expo-file-system';
import { uploadFile } from './uploadFile';

const UPLOAD_URL = 'https://functions.keyroute.example/files/photo-1';
const OPTIONS = { headers: { 'Content-Type': 'image/jpeg' }, signal: new AbortController().signal };

test('the upload receives the headers and the abort signal', async () => {
  const file = new File(Paths.document, 'photo-1.jpg');
  file.write('jpeg bytes');
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 200, body: '', headers: {} });

  await uploadFile(file, UPLOAD_URL, OPTIONS);

  expect(upload).toHaveBeenCalledWith(UPLOAD_URL, OPTIONS);
});

test('a missing file rejects with file_missing', async () => {
  const file = new File(Paths.document, 'missing.jpg');

  await expect(uploadFile(file, UPLOAD_URL, OPTIONS)).rejects.toMatchObject({
    code: 'file_missing',
  });
});
