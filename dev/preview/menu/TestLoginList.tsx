import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '@/dev/seed/testLogins';
import { Avatar, Icon, ListCard, ListRow, useAction } from '@/src/components/ui';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectUser } from '@/src/store/session/sessionSlice';
import { signIn, signOut } from '@/src/store/session/sessionThunks';

export function TestLoginList({ onSignedIn }: { onSignedIn?: () => void }) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const switchUser = useAction(async (email: string) => {
    if (user) await dispatch(signOut());
    await dispatch(signIn({ email, password: TEST_LOGIN_PASSWORD }));
    onSignedIn?.();
  });

  return (
    <ListCard>
      {Object.values(TEST_LOGINS).map(({ id, email, fullName, description }) => (
        <ListRow
          key={id}
          title={fullName}
          subtitle={description}
          leading={<Avatar name={fullName} />}
          trailing={id === user?.id ? <Icon name="checkmark-circle" color="success" /> : undefined}
          onPress={() => void switchUser.run(email)}
        />
      ))}
    </ListCard>
  );
}
