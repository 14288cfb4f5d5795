import { File } from 'expo-file-system';
import { AppError, MINUTE_MS } from '../../../domain';
import { runWithTimeout } from '../runWithTimeout';

export function downloadFile(url: string, destination: File): Promise<File> {
  return runWithTimeout(async (signal) => {
    try {
      return await File.downloadFileAsync(url, destination, { idempotent: true, signal });
    } catch (error) {
      throw new AppError('network', `Downloading to ${destination.uri} failed.`, { cause: error });
    }
  }, MINUTE_MS);
}
