import type { Page } from '@playwright/test';
import { inviteCodeSchema } from '@/domain';
import { TEST_PASSWORD } from '../emulator/createTestUser';
import { waitForEmail } from '../emulator/readInbox';
import { chooseOption, fillField, findButton, openTab, pressButton } from './pageActions';

function waitForTabs(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Settings' }).waitFor();
}

/** Starts on the sign-in screen. */
export async function signUp(page: Page, user: { fullName: string; email: string }): Promise<void> {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Full name', user.fullName);
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
}

/** Starts on the invite screen, and ends on the new company's dispatcher tabs. */
export async function setUpCompany(
  page: Page,
  name: string,
  { canDrive = false } = {},
): Promise<void> {
  await pressButton(page, 'Set up a transport company');
  await fillField(page, 'Company name', name);
  if (canDrive) await page.getByRole('switch', { name: 'I also drive' }).click();
  await pressButton(page, 'Create company');
  await waitForTabs(page);
}

/** Starts on any dispatcher tab, and ends on the new client's screen. */
export async function addClient(page: Page, name: string): Promise<void> {
  await openTab(page, 'Manage');
  await pressButton(page, 'Add client');
  await fillField(page, 'Company name', name);
  await pressButton(page, 'Create client');
  await findButton(page, 'Edit details').waitFor();
}

/** Starts and ends on a screen with "Invite people": Manage, a client's screen, or Members. */
export async function inviteMember(
  page: Page,
  email: string,
  roleLabel: 'Driver' | 'Dispatcher' | 'Client' | 'Admin',
): Promise<void> {
  await pressButton(page, 'Invite people');
  await fillField(page, 'Email addresses', email);
  await chooseOption(page, new RegExp(`^${roleLabel}`));
  await pressButton(page, 'Send invites');
  await pressButton(page, 'Done');
}

/** Starts on the invite screen, and ends on the tabs of the organization that invited `email`. */
export async function joinWithEmailedCode(page: Page, email: string): Promise<void> {
  const { text } = await waitForEmail(email, 'Your invite');
  // A generated address can itself look like a code.
  await fillField(page, 'Invite code', inviteCodeSchema.parse(text.replaceAll(email, '')));
  await pressButton(page, 'Join organization');
  await waitForTabs(page);
}

/** Starts on any tab. `cardName` matches the text of a card in the switcher. */
export async function switchOrganization(page: Page, cardName: RegExp): Promise<void> {
  await pressButton(page, /Switch organization$/);
  await pressButton(page, cardName);
  await waitForTabs(page);
}
