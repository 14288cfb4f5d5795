import type { CoreServices } from '@/src/services/Services';

const doNothing = () => Promise.resolve();

/** For a runtime that has neither background tasks nor notifications. */
export const inactiveServices: Pick<CoreServices, 'backgroundSync' | 'notifications'> = {
  backgroundSync: { schedule: doNothing, cancel: doNothing },
  notifications: { requestPermission: doNothing, replaceScheduled: doNothing },
};
