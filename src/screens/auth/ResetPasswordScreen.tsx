import { useState } from 'react';
import { passwordResetSchema } from '@/domain';
import {
  ActionBar,
  Button,
  EmailField,
  EmptyState,
  FormTextField,
  NavHeader,
  PageTitle,
  Screen,
  SubmitButton,
  useAppForm,
} from '@/src/components/ui';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/Stack';
import { requestPasswordReset } from '@/src/store/session/sessionThunks';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const dispatch = useAppDispatch();
  const [sentToEmail, setSentToEmail] = useState<string | null>(null);
  const form = useAppForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await dispatch(requestPasswordReset(email));
      setSentToEmail(email);
    },
  });

  return (
    <Screen
      header={<NavHeader title="Reset password" />}
      footer={
        <ActionBar>
          {sentToEmail ? (
            <Button label="Back to sign in" onPress={() => navigation.goBack()} />
          ) : (
            <SubmitButton form={form} submitLabel="Send reset link" />
          )}
        </ActionBar>
      }
    >
      {sentToEmail ? (
        <EmptyState
          icon="mail-unread-outline"
          title="Check your inbox"
          message={`If ${sentToEmail} has an account, a reset link is on its way.`}
        />
      ) : (
        <>
          <PageTitle title="Locked out?" message="We’ll email you a link to set a new password." />
          <FormTextField
            form={form}
            name="email"
            label="Email"
            Field={EmailField}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </Screen>
  );
}
