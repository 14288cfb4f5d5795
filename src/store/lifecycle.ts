import { createAction } from '@reduxjs/toolkit';

/** Listeners subscribe to their services on `appStarted`, and unsubscribe on `appStopped`. */
export const appStarted = createAction('lifecycle/appStarted');
export const appStopped = createAction('lifecycle/appStopped');
