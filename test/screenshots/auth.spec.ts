import { test } from '../support/browser/fixtures';
import {
  fillField,
  findText,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test('sign in', async ({ openApp }) => {
  const page = await openApp();
  await findText(page, 'Welcome back').waitFor();
  await captureScreen(page, 'auth/sign-in');

  await signIn(page, { email: 'nobody@belvoie.example' });
  await findText(page, /Wrong email or password/).waitFor();
  await captureScreen(page, 'auth/sign-in-refused');

  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'auth/sign-in-offline');
});

test('loading the session', async ({ company, openApp }) => {
  const page = await openApp();
  await captureQueryStates(page, 'auth/session', () => signIn(page, company.client));
});

test('sign up', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'auth/sign-up');

  await fillField(page, 'Email', 'elise@');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth/sign-up-validation');

  await pressButton(page, 'Close');
  await captureScreen(page, 'auth/sign-up-discard');
});

test('reset password', async ({ openApp }) => {
  const page = await openApp();
  await fillField(page, 'Email', 'elise@belvoie.example');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth/reset-password');

  await pressButton(page, 'Send reset link');
  await findText(page, 'Check your inbox').waitFor();
  await captureScreen(page, 'auth/reset-password-sent');
});
