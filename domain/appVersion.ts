import { z } from 'zod';
import { timestampSchema } from './common';

/** Sent with every callable request. Increment it when a contract or a stored format changes. */
export const APP_VERSION = 2;

/** Callables refuse an older app with a retryable error, so its queue waits for the update. */
export const MINIMUM_APP_VERSION = 2;

/** Version 1 sends no `appVersion`. */
export const appVersionSchema = z.object({ appVersion: z.int() }).catch({ appVersion: 1 });

export const statusCallables = {
  getServerTime: { input: z.object({}), output: timestampSchema },
};
