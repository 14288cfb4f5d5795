import { signInSchema } from '../../../domain';
import { WelcomeArtwork } from '../../components/auth/WelcomeArtwork';
import {
  ActionBar,
  BrandHeader,
  Button,
  EmailField,
  FormTextField,
  PageTitle,
  PasswordField,
  Screen,
  SubmitButton,
  useAppForm,
} from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/Stack';
import { signIn } from '../../store/session/sessionThunks';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <ActionBar variant="plain">
          <SubmitButton form={form} submitLabel="Sign in" />
          <Button
            label="Create an account"
            variant="link"
            onPress={() => navigation.navigate('SignUp')}
          />
        </ActionBar>
      }
    >
      <WelcomeArtwork />
      <PageTitle title="Welcome back" message="Every transfer, from keys to signature." />
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        label="Email"
        Field={EmailField}
      />
      <FormTextField
        form={form}
        name="password"
        label="Password"
        Field={PasswordField}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Forgot password?"
        variant="link"
        size="small"
        className="-mt-3 self-start"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
