import { getMembershipId } from '@/domain';
import { expect, test } from '../support/browser/fixtures';
import {
  addClient,
  inviteMember,
  joinWithEmailedCode,
  setUpCompany,
  signUp,
  switchOrganization,
} from '../support/browser/organizationActions';
import {
  answerDialog,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/browser/pageActions';
import { createTestMember, storeMission } from '../support/emulator/createTestCompany';
import {
  createTestUser,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../support/emulator/createTestUser';

test('an owner sets up a company, and a client joins with the emailed code', async ({
  openApp,
}) => {
  const email = createUniqueEmail();
  const ownerPage = await openApp();
  await signIn(ownerPage, await createTestUser());
  await setUpCompany(ownerPage, 'Alpenroute Convoy');
  await addClient(ownerPage, 'Autohaus Lindner');
  await inviteMember(ownerPage, email, 'Admin');
  const clientPage = await openApp();
  await signUp(clientPage, { fullName: 'Greta Lindner', email });

  await joinWithEmailedCode(clientPage, email);

  await expect(findButton(clientPage, /^Transfers, Autohaus Lindner/)).toBeVisible();
});

test('an owner who also drives switches to the driver tabs', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, await createTestUser());
  await setUpCompany(page, 'Alpenroute Convoy', { canDrive: true });

  await switchOrganization(page, /Run your missions/);

  await expect(page.getByRole('tab', { name: 'Missions' })).toBeVisible();
});

test('a removed driver’s open app returns to the invite screen', async ({ company, openAppAs }) => {
  const driverPage = await openAppAs(company.driver);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Manage');
  await pressButton(page, 'Members');
  await pressButton(page, /^Tomas Verbeke/);
  await pressButton(page, 'Remove member');

  await answerDialog(page, 'Remove');

  await expect(findText(driverPage, 'You’re no longer a member')).toBeVisible();
});

test('a removed dispatcher’s open board closes at once', async ({ company, openAppAs }) => {
  const colleague = await createTestMember(company.logisticsOrg, { role: 'admin' });
  await storeMission(company, { status: 'requested' });
  const page = await openAppAs(company.dispatcher);
  await findText(page, 'GT-482-LM').first().waitFor();

  await colleague.call('removeMember', {
    membershipId: getMembershipId(company.logisticsOrg.id, company.dispatcher.id),
  });

  await expect(findText(page, 'You’re no longer a member')).toBeVisible();
});

test('an edited profile and company name reach the member list', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Settings');
  await pressButton(page, /^Élise Marchand/);
  await fillField(page, 'Full name', 'Élise Fontaine');
  await pressButton(page, 'Save profile');
  await pressButton(page, 'Company details');
  await fillField(page, 'Company name', 'Belvoie Mobility');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Members');

  await expect(findButton(page, /^Élise Fontaine Admin/)).toBeVisible();
  await expect(findText(page, 'Belvoie Mobility').last()).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.driver);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Delete my account');
  await answerDialog(page, 'Delete for good');
  await findText(page, 'Your account was deleted').waitFor();

  await signIn(page, company.driver);

  await expect(findText(page, /Wrong email or password/)).toBeVisible();
});
