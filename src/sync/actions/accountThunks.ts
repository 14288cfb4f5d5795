import { AppError, toAppErrorData, type Profile } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import { signOut } from '@/src/store/session/sessionThunks';
import { deleteLocalWork } from '.';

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

/** Requires a recent authentication. The Auth user is deleted after their data, so they can retry. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth, functions }) => {
    await functions.call('deleteAccount', {});
    await auth.deleteUser();
    await dispatch(deleteLocalWork());
    await dispatch(signOut());
  };
}
