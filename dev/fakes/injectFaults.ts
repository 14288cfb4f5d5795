import { AppError } from '@/domain';
import type { MediaStore } from '@/src/services/backendServices';

export interface UploadFaults {
  shouldFail: boolean;
  delayMs: number;
}

/** Delays or fails the uploads of `mediaStore`. `getFaults` is read at the start of each upload. */
export function injectFaults(mediaStore: MediaStore, getFaults: () => UploadFaults): MediaStore {
  return {
    ...mediaStore,
    put: async (key, file, signal) => {
      const { shouldFail, delayMs } = getFaults();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (shouldFail) throw new AppError('server', `Injected failure for the upload of ${key}.`);
      await mediaStore.put(key, file, signal);
    },
  };
}
