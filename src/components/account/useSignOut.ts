import { formatCount } from '@/domain';
import { useAction, useOverlays } from '@/src/components/ui';
import { useAppDispatch, useIsOffline } from '@/src/hooks/useStore';
import { signOut } from '@/src/store/session/sessionThunks';
import { useIsFormerDriver, useUnsentWorkCount } from './accountHooks';

function getWarning(unsentWorkCount: number, isOffline: boolean, isFormerDriver: boolean) {
  if (unsentWorkCount > 0) {
    return {
      title: `Sign out with ${formatCount(unsentWorkCount, 'unsent item')}?`,
      message: isFormerDriver
        ? 'A company that you no longer drive for accepts your work for a limited time. Stay signed in and online until it’s sent, or call their dispatch.'
        : 'Your work stays on this phone, and is sent when you sign in here again.',
    };
  }
  if (isOffline) {
    return { title: 'Sign out while offline?', message: 'You need a connection to sign in again.' };
  }
  return null;
}

/** Returns a function that signs out. It asks for confirmation with unsent work, or offline. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const { confirm } = useOverlays();
  const warning = getWarning(useUnsentWorkCount(), useIsOffline(), useIsFormerDriver());

  return useAction(async () => {
    const isConfirmed =
      !warning ||
      (await confirm({ ...warning, confirmLabel: 'Sign out anyway', isDestructive: true }));
    if (isConfirmed) await dispatch(signOut());
  }).run;
}
