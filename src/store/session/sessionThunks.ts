import { toAppErrorData, type Credentials, type Registration, type User } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import type { AuthUser } from '@/src/services/backendServices';
import { api } from '../api/api';
import { signedIn, signedOut, signUpStarted } from './sessionSlice';

/** Also runs at sign-in, which repairs a sign-up that lost its connection halfway. */
function startSession(authUser: AuthUser): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const { pendingSignUp } = getState().session;
    const ownSignUp = pendingSignUp?.email === authUser.email ? pendingSignUp : null;
    const user = { ...authUser, fullName: ownSignUp?.fullName ?? authUser.fullName };
    const profileQuery = { collection: 'users', id: user.id } as const;
    if (!(await database.getDocument(profileQuery))) {
      const profile: User = {
        ...user,
        phone: ownSignUp?.phone ?? null,
        emailNotifications: true,
        billingName: null,
        billingAddress: null,
        taxId: null,
        createdAt: Date.now(),
      };
      await database.writeDocuments([{ ...profileQuery, fields: profile }]);
    }
    dispatch(signedIn(user));
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth }) => {
    await dispatch(startSession(await auth.signIn(credentials)));
  };
}

export function signUp(registration: Registration): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth }) => {
    const { email, fullName, phone } = registration;
    const isRetry = getState().session.pendingSignUp?.email === email;
    dispatch(signUpStarted({ email, fullName, phone }));
    const user = await auth.signUp(registration).catch((error: unknown) => {
      // The earlier attempt may have created the Auth user before it lost its connection.
      if (!isRetry || toAppErrorData(error).code !== 'email_in_use') throw error;
      return auth.signIn(registration).catch(() => Promise.reject(error as Error));
    });
    await dispatch(startSession(user));
  };
}

/** Succeeds for an unknown `email` too, so the form does not reveal who has an account. */
export function requestPasswordReset(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { auth }) => {
    try {
      await auth.sendPasswordReset(email);
    } catch (error) {
      if (toAppErrorData(error).code !== 'credentials_invalid') throw error;
    }
  };
}

/** Deletes the cached server data. Unsent work stays in storage under the user's id. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth, queryCache }) => {
    const { user } = getState().session;
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await Promise.all([auth.signOut(), user && queryCache.clearUser(user.id)]);
  };
}
