import { screen } from '@testing-library/react-native';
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
