import { useAppSelector } from '@/src/hooks/useStore';
import { selectSession } from '@/src/store/session/sessionSlice';
import { authRoutes } from './routes/authRoutes';
import { SignedInNavigator } from './SignedInNavigator';
import { StackContainer } from './StackContainer';

export function RootNavigator() {
  const { isRestored, user, selection } = useAppSelector(selectSession);
  if (!isRestored) return null;
  if (!user) return <StackContainer>{authRoutes}</StackContainer>;
  return <SignedInNavigator key={user.id} user={user} selection={selection} />;
}
