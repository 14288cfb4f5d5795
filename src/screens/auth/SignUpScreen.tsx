import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/domain';
import { useOpenPrivacyPolicy } from '@/src/components/account/accountHooks';
import {
  Button,
  EmailField,
  FormScreen,
  FormTextField,
  NameField,
  PageTitle,
  PasswordField,
  PhoneField,
  useAppForm,
} from '@/src/components/ui';
import { useAppDispatch } from '@/src/hooks/useStore';
import { signUp } from '@/src/store/session/sessionThunks';

export function SignUpScreen() {
  const dispatch = useAppDispatch();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: { fullName: '', phone: '', email: '', password: '' },
    onSubmit: (registration) => dispatch(signUp(registration)),
  });

  return (
    <FormScreen form={form} title="Create an account" submitLabel="Create account">
      <PageTitle title="Get started" message="Have an invite? Use the address it was sent to." />
      <FormTextField
        form={form}
        name="fullName"
        nextName="phone"
        label="Full name"
        Field={NameField}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="email"
        label="Phone (optional)"
        hint="So that people on your transfers can call you."
        Field={PhoneField}
      />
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
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        Field={PasswordField}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Privacy policy"
        variant="link"
        size="small"
        className="self-start"
        onPress={openPrivacyPolicy}
      />
    </FormScreen>
  );
}
