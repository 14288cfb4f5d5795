import { BrandHeader, Button, QueryBoundary, Screen } from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useAppDispatch } from '@/src/hooks/useStore';
import { signOut } from '@/src/store/session/sessionThunks';

/** Shown after sign-in until the user's memberships have loaded. */
export function LoadingSessionScreen({ result }: { result: QueryResult<unknown> }) {
  const dispatch = useAppDispatch();
  const signOutButton = (
    <Button label="Sign out" variant="link" size="small" onPress={() => dispatch(signOut())} />
  );
  return (
    <Screen header={<BrandHeader trailing={signOutButton} />}>
      <QueryBoundary result={result} subject="your organizations">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
