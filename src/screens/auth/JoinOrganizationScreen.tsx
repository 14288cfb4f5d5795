import { useNavigation, useRoute } from '@react-navigation/native';
import { callables, normalizeInviteCode } from '../../../domain';
import { SignedInCard } from '../../components/account/SignedInCard';
import { useSignOut } from '../../components/account/useSignOut';
import { useSelectRole } from '../../components/organization/useSelectRole';
import {
  ActionBar,
  BrandHeader,
  Button,
  FormTextField,
  NavHeader,
  PageTitle,
  Screen,
  SubmitButton,
  useAction,
  useAppForm,
} from '../../components/ui';
import { useCallable } from '../../hooks/data/useCallable';
import { useServices } from '../../hooks/useServices';

const HOME_TEXT = {
  title: 'Ask your admin\nfor an invite',
  message: 'You’re not in an organization yet. Your admin can email you a code to join.',
};
const STACKED_TEXT = {
  title: 'Enter your code',
  message: 'You keep your other organizations, and can switch at any time.',
};

/** Home for a user without a membership, and a stacked screen for everyone else. */
export function JoinOrganizationScreen() {
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const { clipboard } = useServices();
  const acceptInvite = useCallable('acceptInvite');
  const selectRole = useSelectRole();
  const signOut = useSignOut();
  const form = useAppForm({
    schema: callables.acceptInvite.input,
    defaultValues: { inviteCode: '' },
    onSubmit: async (values) => selectRole(await acceptInvite(values)),
  });
  const paste = useAction(async () => {
    const inviteCode = normalizeInviteCode(await clipboard.getText());
    form.setValue('inviteCode', inviteCode, { shouldValidate: true });
  });

  const header = isHome ? (
    <BrandHeader
      trailing={<Button label="Sign out" variant="link" size="small" onPress={signOut} />}
    />
  ) : (
    <NavHeader title="Join an organization" />
  );
  const footer = (
    <ActionBar variant="plain">
      <SubmitButton form={form} submitLabel="Join organization" />
      <Button
        label="Set up a transport company"
        variant="link"
        size="small"
        onPress={() => navigation.navigate('SetUpCompany')}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <SignedInCard hasAccountLinks={isHome} />
      <PageTitle {...(isHome ? HOME_TEXT : STACKED_TEXT)} />
      <FormTextField
        form={form}
        name="inviteCode"
        label="Invite code"
        hint="You’ll find it in your invite email."
        icon="key-outline"
        size="large"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        trailing={<Button label="Paste" variant="link" size="small" onPress={paste.run} />}
      />
    </Screen>
  );
}
