import { act, screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const USER = { id: 'driver-1', email: 'tomas@nordvia.example', fullName: 'Tomas Verbeke' };

async function submitCredentials(email = USER.email) {
  await fillField('Email', email);
  await fillField('Password', 'correct-horse');
  await pressControl('Sign in');
}

test('signing in opens the organization picker', async () => {
  const { services } = await renderApp({ documents: { memberships: [MEMBERS.driver] } });
  services.auth.signIn.mockResolvedValue(USER);

  await submitCredentials();

  expect(await screen.findByText('Choose an organization')).toBeOnTheScreen();
});

test('the email address is sent in lower case and without surrounding spaces', async () => {
  const { services } = await renderApp();
  services.auth.signIn.mockResolvedValue(USER);

  await submitCredentials(' Tomas@Nordvia.Example ');

  expect(services.auth.signIn).toHaveBeenCalledWith({
    email: USER.email,
    password: 'correct-horse',
  });
});

test('a refused sign-in shows the reason', async () => {
  const { services } = await renderApp();
  services.auth.signIn.mockRejectedValue(
    new AppError('credentials_invalid', 'Wrong password.', { field: 'password' }),
  );

  await submitCredentials();

  expect(await screen.findByText('Wrong email or password. Try again.')).toBeOnTheScreen();
});

test('the submit button is disabled offline', async () => {
  const { services } = await renderApp();

  act(() => services.network.isNetworkConnected.setValue(false));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
