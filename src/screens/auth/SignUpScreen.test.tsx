import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain';
import { queryUser } from '@/src/store/queries/sessionQueries';
import { fillField, pressControl, renderApp } from '@/test/support/renderApp';

const USER = { id: 'user-1', email: 'sam@okafor.example', fullName: 'Sam Okafor' };

async function fillForm(password: string) {
  await pressControl('Create an account');
  await fillField('Full name', USER.fullName);
  await fillField('Email', USER.email);
  await fillField('Password', password);
}

test('signing up stores a profile with email notifications on', async () => {
  const { services } = await renderApp();
  services.auth.signUp.mockResolvedValue(USER);
  await fillForm('correct-horse');

  await pressControl('Create account');

  expect(services.database.runQuery(queryUser(USER.id))).toMatchObject([
    { ...USER, emailNotifications: true },
  ]);
});

test('signing up stores the phone number, so that a driver can be called', async () => {
  const { services } = await renderApp();
  services.auth.signUp.mockResolvedValue(USER);
  await fillForm('correct-horse');
  await fillField('Phone (optional)', '+32 470 00 41 07');

  await pressControl('Create account');

  expect(services.database.runQuery(queryUser(USER.id))).toMatchObject([
    { phone: '+32 470 00 41 07' },
  ]);
});

describe('a sign-up that lost its connection after creating the Auth user', () => {
  async function interruptSignUp() {
    const { services } = await renderApp();
    services.auth.signUp
      .mockRejectedValueOnce(new AppError('network', 'No reply.'))
      .mockRejectedValue(new AppError('email_in_use', 'Exists.', { field: 'email' }));
    services.auth.signIn.mockResolvedValue({ ...USER, fullName: USER.email });
    await fillForm('correct-horse');
    await pressControl('Create account');
    return services;
  }

  test('completes with the name on a second submission', async () => {
    const { database } = await interruptSignUp();

    await pressControl('Create account');

    expect(database.runQuery(queryUser(USER.id))).toMatchObject([USER]);
  });

  test('completes with the name on signing in after a restart', async () => {
    const services = await interruptSignUp();
    await renderApp({ services });
    await fillField('Email', USER.email);
    await fillField('Password', 'correct-horse');

    await pressControl('Sign in');

    expect(services.database.runQuery(queryUser(USER.id))).toMatchObject([USER]);
  });
});

test('the privacy policy opens from the form', async () => {
  const { services } = await renderApp();
  await pressControl('Create an account');

  await pressControl('Privacy policy');

  expect(services.links.openUrl).toHaveBeenCalledWith(services.privacyPolicyUrl);
});

test('a short password is rejected with the minimum length', async () => {
  await renderApp();
  await fillForm('short');

  await pressControl('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('closing the filled form asks before discarding it', async () => {
  await renderApp();
  await fillForm('correct-horse');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
