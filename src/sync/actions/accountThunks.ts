import { AppError, toAppErrorData, type Profile } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import { accountDeletionRefused } from '@/src/store/session/sessionSlice';
import { signOut } from '@/src/store/session/sessionThunks';
import { deleteLocalWork } from './.';

export function updateProfile(userId: string, fields: Partial<Profile>): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { database }) =>
    database.writeDocuments([{ collection: 'users', id: userId, fields }]);
}

export function reauthenticate(password: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { auth }) => {
    try {
      await auth.reauthenticate(password);
    } catch (cause) {
      if (toAppErrorData(cause).code !== 'credentials_invalid') throw cause;
      throw new AppError('password_wrong', 'The password was refused.', {
        field: 'password',
        cause,
      });
    }
  };
}

/** The server also deletes the Auth user, after which Firebase refuses that user's requests. */
function ignoreDeletedUser(error: unknown): void {
  const { code } = toAppErrorData(error);
  if (code !== 'unauthenticated' && code !== 'credentials_invalid') throw error;
}

/**
 * Runs the deletion that `accountDeletionStarted` announced. After a network failure the session
 * stays marked, so that a later run completes it, also after a restart.
 */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth, functions }) => {
    try {
      await functions.call('deleteAccount', {}).catch(ignoreDeletedUser);
    } catch (error) {
      if (!toAppErrorData(error).isRetryable) dispatch(accountDeletionRefused());
      throw error;
    }
    await auth.deleteUser().catch(ignoreDeletedUser);
    await dispatch(deleteLocalWork());
    await dispatch(signOut());
  };
}
