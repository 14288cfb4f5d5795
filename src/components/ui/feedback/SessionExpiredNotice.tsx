import { useAppDispatch, useAppSelector, useIsOffline } from '@/src/hooks/useStore';
import { selectIsSessionExpired } from '@/src/store/session/sessionSlice';
import { signOut } from '@/src/store/session/sessionThunks';
import { Button } from '../controls/Button';
import { Notice } from './Notice';

/** Hidden offline, where signing out would lock the user out until the signal returns. */
export function SessionExpiredNotice() {
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const isOffline = useIsOffline();
  if (!isExpired || isOffline) return null;

  return (
    <Notice
      color="warning"
      icon="lock-closed"
      title="Your session has expired"
      message="Your work is saved on this phone and is sent once you sign in."
    >
      <Button
        label="Sign in again"
        variant="secondary"
        size="small"
        onPress={() => dispatch(signOut())}
      />
    </Notice>
  );
}
