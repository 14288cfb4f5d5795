import { AppError } from '@/domain';
import type { Database } from '@/src/services/Database';
import type { Unsubscribe } from '@/src/services/deviceServices';
import { devSettings } from '../devSettings';
import { requireOnline } from './requireOnline';

/** Holds or fails each new listener according to `reads`. Running listeners are unaffected. */
export function injectReadFaults(database: Database): Database {
  return {
    ...database,
    // Firestore sends aggregation queries through `XMLHttpRequest`.
    countDocuments: async (query) => {
      requireOnline();
      return database.countDocuments(query);
    },
    watchDocuments: (query, onResult, onError) => {
      let hasStarted = false;
      let stopListener: Unsubscribe | undefined;
      const stopWatchingSettings = devSettings.watchValue(({ reads }) => {
        if (hasStarted || reads === 'pending') return;
        hasStarted = true;
        if (reads === 'normal') stopListener = database.watchDocuments(query, onResult, onError);
        else queueMicrotask(() => onError(new AppError('server', 'reads is set to "failing".')));
      });
      return () => {
        stopWatchingSettings();
        stopListener?.();
      };
    },
  };
}
