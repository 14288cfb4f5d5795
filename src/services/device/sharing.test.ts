import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_URL = 'https://functions.keyroute.example/files/invoice-1';
const pdfFile = new File(Paths.cache, 'invoice.pdf');
const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(pdfFile);

test('a PDF is shared as a downloaded file', async () => {
  await sharing.sharePdf(PDF_URL, 'invoice.pdf');

  expect(shareAsync).toHaveBeenLastCalledWith(
    pdfFile.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a failed download rejects with network', async () => {
  download.mockRejectedValueOnce(new Error('Unable to download a file'));

  await expect(sharing.sharePdf(PDF_URL, 'invoice.pdf')).rejects.toMatchObject({ code: 'network' });
});

test('a CSV is shared as a file with its content', async () => {
  await sharing.shareCsv('Driver,Total', 'lines.csv');

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(sharedUri).text()).toBe('Driver,Total');
});

test('closing the print dialog is not an error', async () => {
  const cancellation = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValue(cancellation);

  await expect(sharing.printPdf(PDF_URL, 'invoice.pdf')).resolves.toBeUndefined();
});

test('a printer failure rejects', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('The printer is unavailable'));

  await expect(sharing.printPdf(PDF_URL, 'invoice.pdf')).rejects.toThrow('unavailable');
});
