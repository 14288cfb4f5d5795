import { isAnyOf } from '@reduxjs/toolkit';
import type { AppStartListening } from '@/src/createStore';
import { parseJson } from '@/src/services/parseJson';
import { appStarted, appStopped } from '../lifecycle';
import { SESSION_STORAGE_KEY } from '../storageKeys';
import {
  accountDeletionRefused,
  accountDeletionStarted,
  authUserChanged,
  roleSelected,
  sessionRestored,
  signedIn,
  signedOut,
  signUpStarted,
  storedSessionSchema,
} from './sessionSlice';

export function startSessionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, take, extra: { auth, storage } }) => {
      const json = await storage.getItem(SESSION_STORAGE_KEY);
      dispatch(sessionRestored(parseJson(storedSessionSchema, json) ?? null));

      const unsubscribe = auth.watchUserId((userId) => dispatch(authUserChanged(userId)));
      await take(appStopped.match).finally(unsubscribe);
    },
  });

  startListening({
    matcher: isAnyOf(
      signUpStarted,
      signedIn,
      signedOut,
      roleSelected,
      accountDeletionStarted,
      accountDeletionRefused,
    ),
    effect: async (_action, { getState, extra: { storage } }) => {
      const storedSession = storedSessionSchema.parse(getState().session);
      await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(storedSession));
    },
  });
}
