import { useAppSelector } from '@/src/hooks/useStore';
import { DeletingAccountScreen } from '@/src/screens/auth/DeletingAccountScreen';
import { selectSession } from '@/src/store/session/sessionSlice';
import { authRoutes } from './routes/authRoutes';
import { SignedInNavigator } from './SignedInNavigator';
import { StackContainer } from './StackContainer';
import { useIncomingLinks } from './transferLinks';

export function RootNavigator() {
  const { isRestored, user, selection, isDeletingAccount } = useAppSelector(selectSession);
  useIncomingLinks();
  if (!isRestored) return null;
  if (!user) return <StackContainer>{authRoutes}</StackContainer>;
  if (isDeletingAccount) return <DeletingAccountScreen />;
  return <SignedInNavigator key={user.id} user={user} selection={selection} />;
}
