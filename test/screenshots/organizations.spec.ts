import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { DAY_MS, type Membership } from '@/domain';
import { test } from '../support/browser/fixtures';
import {
  answerDialog,
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/browser/pageActions';
import { buildMembership, buildOrganization } from '../support/builders';
import type { TestCompany } from '../support/emulator/createTestCompany';
import { createTestUser } from '../support/emulator/createTestUser';
import { buildFailedEmail, buildInvite } from '../support/organizationBuilders';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

function storeTeam({ logisticsOrg }: TestCompany) {
  const ids = { organizationId: logisticsOrg.id, logisticsOrgId: logisticsOrg.id };
  const buildMember = (fields: Partial<Membership>) =>
    buildMembership({ ...ids, userId: randomUUID(), ...fields });
  return storeDocuments('memberships', [
    buildMember({ fullName: 'Sanne Kuiper', email: 'sanne@nordvia.example' }),
    buildMember({ fullName: LONG_TEXT.person, role: 'admin', canDrive: true }),
    buildInvite({ ...ids, id: randomUUID() }),
    buildInvite({ ...ids, id: randomUUID(), email: 'lea@nordvia.exmaple', hasEmailFailed: true }),
    buildInvite({
      ...ids,
      id: randomUUID(),
      email: 'jonas@nordvia.example',
      inviteExpiresAt: Date.now() - DAY_MS,
    }),
  ]);
}

function storeClient({ logisticsOrg }: TestCompany, name: string, address: string) {
  const ids = { id: randomUUID(), logisticsOrgId: logisticsOrg.id };
  return storeDocuments('organizations', [
    buildOrganization({ ...ids, kind: 'client', name, address }),
  ]);
}

test('company set-up', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, await createTestUser('Nadia Benali'));
  await pressButton(page, 'Set up a transport company');
  await pressButton(page, 'Create company');
  await captureScreen(page, 'organizations/set-up-validation');

  await fillField(page, 'Company name', 'Nordvia Transfers');
  await fillField(page, 'Phone (optional)', '+32 2 555 01 00');
  await captureScreen(page, 'organizations/set-up');

  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'organizations/time-zone');
  await fillField(page, 'Search city or country', 'Narnia');
  await captureScreen(page, 'organizations/time-zone-empty');
  await fillField(page, 'Search city or country', 'Belgium');
  await chooseOption(page, /^Brussels/);

  await pressButton(page, /^Currency/);
  await captureScreen(page, 'organizations/currency');
  await chooseOption(page, /^EUR/);

  await pressButton(page, 'Create company');
  await openTab(page, 'Manage');
  await findText(page, 'No clients yet').waitFor();
  await captureScreen(page, 'organizations/manage-empty');

  await pressButton(page, 'Add client');
  await findButton(page, 'Create client').waitFor();
  await captureScreen(page, 'organizations/new-client');
});

test('manage', async ({ company, openAppAs }) => {
  await storeTeam(company);
  await storeClient(company, 'Autohaus Lindner', 'Aachener Straße 410, Cologne');
  await storeClient(company, LONG_TEXT.organization, LONG_TEXT.address);
  const page = await openAppAs(company.dispatcher);
  await captureQueryStates(page, 'organizations/manage', () => openTab(page, 'Manage'));
  await findButton(page, 'Drivers: 3').waitFor();
  await captureScreen(page, 'organizations/manage');

  await pressButton(page, /^Belvoie Rental/);
  await captureScreen(page, 'organizations/client');
  await pressButton(page, 'Edit details');
  await captureScreen(page, 'organizations/edit');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Société/);
  await captureScreen(page, 'organizations/client-long');

  await captureQueryStates(page, 'organizations/members', () => pressButton(page, /^Members/));
  await findText(page, 'No members yet').waitFor();
  await captureScreen(page, 'organizations/members-empty');
});

test('archived clients, repeated names and undelivered emails', async ({ company, openAppAs }) => {
  const logisticsOrgId = company.logisticsOrg.id;
  await storeDocuments('emailLogs', [
    buildFailedEmail({ id: randomUUID(), logisticsOrgId, subject: 'Invoice 2027-0012' }),
    buildFailedEmail({
      id: randomUUID(),
      logisticsOrgId,
      toEmail: 'accounts@delcourt.example',
      subject: 'Invoice 2027-0013',
      failure: 'sender_unverified',
    }),
  ]);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Manage');
  await findText(page, 'Undelivered emails').waitFor();
  await captureScreen(page, 'organizations/manage-failed-emails');

  await pressButton(page, 'Add client');
  await fillField(page, 'Company name', 'belvoie rental');
  await pressButton(page, 'Create client');
  await captureScreen(page, 'organizations/new-client-repeated');
  await answerDialog(page, 'Use this name anyway');

  await pressButton(page, 'Edit details');
  await pressButton(page, 'Archive client');
  await answerDialog(page, 'Archive');
  await findButton(page, 'Restore client').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'organizations/client-archived');
});

test('members', async ({ company, openAppAs }) => {
  await storeTeam(company);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Manage');
  await pressButton(page, 'Members');
  await findText(page, 'Sanne Kuiper').waitFor();
  await captureScreen(page, 'organizations/members');

  const sheetNamesByRow = {
    Maximiliane: 'member-long',
    jonas: 'invite-expired',
    lea: 'invite-failed',
    matteo: 'invite',
  };
  for (const [rowName, sheetName] of Object.entries(sheetNamesByRow)) {
    await pressButton(page, new RegExp(`^${rowName}`));
    await captureScreen(page, `organizations/${sheetName}`);
    await pressButton(page, 'Close');
  }

  await pressButton(page, /^Sanne Kuiper/);
  await captureScreen(page, 'organizations/member');
  await pressButton(page, 'Remove member');
  await captureScreen(page, 'organizations/member-removal');
  await answerDialog(page, 'Remove');

  await pressButton(page, /^Maximiliane/);
  await pressButton(page, 'Remove member');
  await answerDialog(page, 'Remove');
  await pressButton(page, /^Nadia Benali/);
  await chooseOption(page, /^Driver/);
  await pressButton(page, 'Save role');
  await answerDialog(page, 'Change my role');
  await findText(page, /needs a dispatcher/).waitFor();
  await captureScreen(page, 'organizations/member-last-admin');
});

test('invite people', async ({ company, openAppAs }) => {
  await storeTeam(company);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Manage');
  await pressButton(page, 'Invite people');
  await findButton(page, 'Send invites').waitFor();
  await captureScreen(page, 'organizations/invite-form');

  await fillField(page, 'Email addresses', 'ines@nordvia.example\npiotr.nordvia.example\nlea@');
  await pressButton(page, 'Send invites');
  await captureScreen(page, 'organizations/invite-form-validation');

  const manyAddresses = Array.from({ length: 11 }, (_, index) => `d${index}@nordvia.example`);
  await fillField(page, 'Email addresses', manyAddresses.join(', '));
  await pressButton(page, 'Send invites');
  await findButton(page, 'Send verification link').waitFor();
  await captureScreen(page, 'organizations/invite-form-unverified');

  await fillField(
    page,
    'Email addresses',
    'Inès Roche <ines@nordvia.example>; piotr@nordvia.example; sanne@nordvia.example',
  );
  await pressButton(page, 'Send invites');
  await findButton(page, 'Done').waitFor();
  await captureScreen(page, 'organizations/invites-sent');
});
