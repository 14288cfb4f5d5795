import { getMembershipId } from '@/domain';
import { test } from '../support/browser/fixtures';
import { setUpCompany } from '../support/browser/organizationActions';
import {
  answerDialog,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import { createTestMember } from '../support/emulator/createTestCompany';
import { createTestUser, TEST_PASSWORD } from '../support/emulator/createTestUser';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

test('invite screen', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, await createTestUser('Élise Marchand'));
  await fillField(page, 'Invite code', '7KQ4-M2XD');
  await captureScreen(page, 'account/join');

  await pressButton(page, 'Join organization');
  await findText(page, /That code isn’t valid/).waitFor();
  await captureScreen(page, 'account/join-refused');

  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'account/join-offline');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account/sign-out-warning');
});

test('removed driver', async ({ company, openApp }) => {
  const membershipId = getMembershipId(company.logisticsOrg.id, company.driver.id);
  await company.dispatcher.call('removeMember', { membershipId });
  const page = await openApp();
  await signIn(page, company.driver);
  await findButton(page, 'Your invoices').waitFor();
  await captureScreen(page, 'account/join-former-driver');

  await pressButton(page, 'Your account');
  await captureScreen(page, 'account/account');
});

test('picker and switcher', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Settings');
  await pressButton(page, 'Enter an invite code');
  await captureScreen(page, 'account/join-stacked');

  await setUpCompany(page, 'Alpenroute Convoy', { canDrive: true });
  await pressButton(page, /Switch organization$/);
  await captureScreen(page, 'account/switcher');

  await pressButton(page, /^Belvoie Rental/);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await signIn(page, company.clientAdmin);
  await findText(page, 'Choose an organization').waitFor();
  await captureScreen(page, 'account/picker');
});

test('settings', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.client);
  await openTab(page, 'Settings');
  await findText(page, 'Email updates').waitFor();
  await captureScreen(page, 'account/settings');

  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'account/settings-offline');
});

test('settings with long names', async ({ company, openAppAs }) => {
  const member = await createTestMember(company.clientOrg, {
    role: 'admin',
    fullName: LONG_TEXT.person,
    organizationName: LONG_TEXT.organization,
  });
  const page = await openAppAs(member);
  await openTab(page, 'Settings');
  await findText(page, 'Email updates').waitFor();
  await captureScreen(page, 'account/settings-long');

  await pressButton(page, /Switch$/);
  await captureScreen(page, 'account/switcher-long');
});

test('profile', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, await createTestUser('Tomas Verbeke'));
  await findButton(page, 'Your account').waitFor();
  await captureQueryStates(page, 'account/profile', async () => {
    await pressButton(page, 'Your account');
    await pressButton(page, /^Tomas Verbeke/);
  });
  await fillField(page, 'Billing name', 'Verbeke Convoyage');
  await fillField(page, 'Billing address', 'Kortrijksesteenweg 214\n9000 Ghent');
  await fillField(page, 'VAT or tax ID', 'BE0712345678');
  await captureScreen(page, 'account/profile');

  await fillField(page, 'Full name', '');
  await fillField(page, 'Phone (optional)', '04');
  await pressButton(page, 'Save profile');
  await captureScreen(page, 'account/profile-validation');
});

test('delete account', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.driver);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account/delete');

  await fillField(page, 'Password', 'incorrect');
  await pressButton(page, 'Delete my account');
  await findText(page, /^Wrong/).waitFor();
  await captureScreen(page, 'account/delete-refused');

  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Delete my account');
  await findText(page, 'Delete your account?').waitFor();
  await captureScreen(page, 'account/delete-confirmation');

  await page.route('**/deleteAccount', (route) => route.abort());
  await answerDialog(page, 'Delete for good');
  await findText(page, 'It isn’t finished yet').waitFor();
  await captureScreen(page, 'account/delete-interrupted');
});

test('expired session', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.driver);
  await findText(page, 'No missions right now').waitFor();
  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    for (const key of authKeys) localStorage.removeItem(key);
  });
  await page.reload();
  await findText(page, 'Your session has expired').waitFor();
  await captureScreen(page, 'account/session-expired');
});

test('render error', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, await createTestUser('Élise Marchand'));
  await findButton(page, 'Set up a transport company').waitFor();
  // The company form reads the device's time zone while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'DateTimeFormat'));
  await pressButton(page, 'Set up a transport company');
  await findText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'account/crash');
});
