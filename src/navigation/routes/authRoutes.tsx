import { ResetPasswordScreen } from '@/src/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/src/screens/auth/SignInScreen';
import { SignUpScreen } from '@/src/screens/auth/SignUpScreen';
import { Stack } from '../Stack';

export type AuthRouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
};

export const authRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);
