import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { fillField, pressControl, renderApp } from '@/test/support/renderApp';

async function requestReset() {
  await fillField('Email', 'elise@belvoie.example');
  await pressControl('Forgot password?');
  await pressControl('Send reset link');
}

test('the reset link goes to the address typed on the sign-in screen', async () => {
  const { services } = await renderApp();

  await requestReset();

  expect(services.auth.sendPasswordReset).toHaveBeenCalledWith('elise@belvoie.example');
});

test('an unknown address gets the same confirmation as a known one', async () => {
  const { services } = await renderApp();
  services.auth.sendPasswordReset.mockRejectedValue(
    new AppError('credentials_invalid', 'No user.'),
  );

  await requestReset();

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});
