import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { AppError, MINUTE_MS } from '@/domain';
import type { SharingService } from '../deviceServices';
import { runStorageOperation } from '../runStorageOperation';
import { runWithTimeout } from '../runWithTimeout';

function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replaceAll('/', '-'));
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

function downloadFile(url: string, destination: File): Promise<File> {
  return runWithTimeout(async (signal) => {
    try {
      return await File.downloadFileAsync(url, destination, { idempotent: true, signal });
    } catch (error) {
      throw new AppError('network', `Downloading to ${destination.uri} failed.`, { cause: error });
    }
  }, MINUTE_MS);
}

export const sharing: SharingService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareCsv: async (csv, fileName) => {
    const file = getCacheFile(fileName);
    await runStorageOperation(() => file.write(csv));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  sharePdf: async (url, fileName) => {
    const { uri } = await downloadFile(url, getCacheFile(fileName));
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  printPdf: async (url, fileName) => {
    const { uri } = await downloadFile(url, getCacheFile(fileName));
    await printAsync({ uri }).catch((error: unknown) => {
      if (!isPrintCancellation(error)) throw error;
    });
  },
};
