import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { callables, normalizeInviteCode, type Membership } from '@/domain';
import { useIsFormerDriver } from '@/src/components/account/accountHooks';
import { useSignOut } from '@/src/components/account/useSignOut';
import { RemovedDriverNotice } from '@/src/components/driver/RemovedDriverNotice';
import { useSelectRole } from '@/src/components/organization/useSelectRole';
import {
  ActionBar,
  BrandHeader,
  Button,
  FormTextField,
  IconTile,
  NavHeader,
  PageTitle,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useAction,
  useAppForm,
  type TextFieldProps,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';

interface SignedInCardProps {
  hasAccountLinks: boolean;
  hasIcon: boolean;
}

/** Shows the address that an invite must be sent to. */
function SignedInCard({ hasAccountLinks, hasIcon }: SignedInCardProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const isFormerDriver = useIsFormerDriver();

  return (
    <View className="items-center rounded-card border border-dashed border-borderStrong bg-card p-4">
      {hasIcon && (
        <View className="py-3">
          <IconTile icon="mail-unread-outline" size="large" />
        </View>
      )}
      <Text variant="label" color="textMuted">
        Signed in as
      </Text>
      <Text variant="bodyStrong" className="self-stretch text-center">
        {user.email}
      </Text>
      {hasAccountLinks && (
        <View className="-mb-3 flex-row flex-wrap justify-center gap-x-6 self-stretch">
          <Button
            label="Your account"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Account')}
          />
          {isFormerDriver && (
            <Button
              label="Your invoices"
              variant="link"
              size="small"
              onPress={() => navigation.navigate('DriverInvoices')}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** On a shorter screen, `SignedInCard` at the top would push the code field out of view. */
const MIN_TALL_HEIGHT = 780;

function getPageText(isHome: boolean, formerMemberships: Membership[]) {
  if (!isHome) {
    return {
      title: 'Enter your code',
      message: 'You keep your other organizations, and can switch at any time.',
    };
  }
  if (formerMemberships.length > 0) {
    const names = formerMemberships.map(({ organizationName }) => organizationName).join(' or ');
    return {
      title: 'You’re no longer\na member',
      message: `You no longer have access to ${names}. To come back, ask for a new invite and enter its code.`,
    };
  }
  return {
    title: 'Ask your admin\nfor an invite',
    message: 'You’re not in an organization yet. Your admin can email you a code to join.',
  };
}

function InviteCodeField(props: TextFieldProps) {
  const { clipboard } = useServices();
  const paste = useAction(async () => {
    props.onChangeText?.(normalizeInviteCode(await clipboard.getText()));
  });
  return (
    <TextField
      icon="key-outline"
      size="large"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      trailing={<Button label="Paste" variant="link" size="small" onPress={paste.run} />}
      {...props}
    />
  );
}

/** Home for a user without a membership, and a stacked screen for everyone else. */
export function JoinOrganizationScreen() {
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const [height, setHeight] = useState(MIN_TALL_HEIGHT);
  const { fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_HEIGHT;
  const { memberships } = useSession();
  const acceptInvite = useCallable('acceptInvite');
  const selectRole = useSelectRole();
  const signOut = useSignOut();
  const form = useAppForm({
    schema: callables.acceptInvite.input,
    defaultValues: { inviteCode: '' },
    onSubmit: async (values) => selectRole(await acceptInvite(values)),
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
    <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Screen header={header} footer={footer}>
        <RemovedDriverNotice />
        {isTall && <SignedInCard hasAccountLinks={isHome} hasIcon />}
        <PageTitle {...getPageText(isHome, memberships)} />
        <FormTextField
          form={form}
          name="inviteCode"
          label="Invite code"
          hint="You’ll find it in your invite email."
          Field={InviteCodeField}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {!isTall && <SignedInCard hasAccountLinks={isHome} hasIcon={false} />}
      </Screen>
    </View>
  );
}
