import { INBOX_URL } from '@/dev/mail/mailSettings';
import { expect, test } from '../support/browser/fixtures';
import {
  fillField,
  findButton,
  findText,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import {
  createTestUser,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../support/emulator/createTestUser';

test('acceptance 1: a new account with no membership is told to ask for an invite', async ({
  openApp,
}) => {
  const page = await openApp();

  await signIn(page, await createTestUser());

  await expect(findText(page, 'Ask your admin for an invite')).toBeVisible();
});

test('signing up opens the invite screen', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Create an account');
  await fillField(page, 'Full name', 'Sam Okafor');
  await fillField(page, 'Email', createUniqueEmail());
  await fillField(page, 'Password', TEST_PASSWORD);

  await pressButton(page, 'Create account');

  await expect(findText(page, 'Ask your admin for an invite')).toBeVisible();
});

test('a reset link sets a new password', async ({ openApp }) => {
  const { email, auth } = await createTestUser();
  const password = 'another-password-7';
  const page = await openApp();
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send reset link');
  await findText(page, 'Check your inbox').waitFor();
  await page.goto(`${INBOX_URL}/?to=${email}`);
  const message = page.frameLocator('iframe');
  await message.getByLabel('New password').fill(password);

  await message.getByRole('button').click();
  await message.getByText('successfully updated').waitFor();

  await expect(auth.signIn({ email, password })).resolves.toMatchObject({ email });
});

test('a verification link lifts the limit on invites', async ({ company, page }) => {
  const { dispatcher, logisticsOrg } = company;
  await dispatcher.auth.sendEmailVerification();
  await page.goto(`${INBOX_URL}/?to=${dispatcher.email}`);
  const message = page.frameLocator('iframe');

  await message.getByRole('button', { name: 'Verify email address' }).click();
  await message.getByText('successfully verified').waitFor();

  const { invites } = await dispatcher.call('inviteMembers', {
    organizationId: logisticsOrg.id,
    emails: Array.from({ length: 11 }, createUniqueEmail),
    role: 'driver',
  });
  expect(invites).toHaveLength(11);
});

test('a stored session opens offline', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.client);
  await setDevSettings(page, { isOffline: true });

  await page.reload();

  await expect(findButton(page, /Belvoie Rental. Switch organization/)).toBeVisible();
  await expect(findText(page, 'Offline')).toBeVisible();
});
