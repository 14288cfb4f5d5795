import { useWindowDimensions, View } from 'react-native';
import { signInSchema } from '@/domain';
import { StopMarker } from '@/src/components/mission/RouteSummary';
import {
  ActionBar,
  BrandHeader,
  Button,
  CarOutline,
  EmailField,
  FormTextField,
  GradientFill,
  PageTitle,
  PasswordField,
  Screen,
  SubmitButton,
  useAppForm,
} from '@/src/components/ui';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/Stack';
import { signIn } from '@/src/store/session/sessionThunks';
import { gradients } from '@/src/theme/colors';

const REMAINING_DOT_COUNT = 6;

/** On a shorter screen, the artwork would push the password field out of view. */
const MIN_WINDOW_HEIGHT = 760;

/** A car on its way along a route. */
function WelcomeArtwork() {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View className="-mt-4 pb-2">
      <View className="-mb-[46px] w-[288px] self-center">
        <CarOutline view="side" isMirrored />
      </View>
      <View className="flex-row items-center gap-1.5">
        <StopMarker kind="pickup" />
        <View className="h-[3px] flex-1 overflow-hidden rounded-full">
          <GradientFill colors={gradients.brand} />
        </View>
        {Array.from({ length: REMAINING_DOT_COUNT }, (_, index) => (
          <View key={index} className="h-[3px] w-[3px] rounded-full bg-textMuted" />
        ))}
        <StopMarker kind="drop" />
      </View>
    </View>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const hasPendingLink = useAppSelector((state) => state.session.pendingLink !== null);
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
      <PageTitle
        title="Welcome back"
        message={
          hasPendingLink
            ? 'Sign in to open the transfer.'
            : 'Every transfer, from keys to signature.'
        }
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
