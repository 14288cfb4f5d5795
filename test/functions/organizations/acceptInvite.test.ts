import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getMembershipId } from '@/domain';
import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  createTestUser,
  createUniqueEmail,
  type TestUser,
} from '@/test/support/emulator/createTestUser';
import { createInvite, expireInvite, readInvite, readMembership } from './organizationFixtures';

const UNKNOWN_CODE = { inviteCode: 'AAAA-AAAA' };

let company: TestCompany;
beforeAll(async () => {
  company = await createTestCompany();
});

async function createInvitedUser() {
  const user = await createTestUser();
  return { user, invite: await createInvite(company, user.email) };
}

function acceptInvite(user: TestUser, { inviteCode }: { inviteCode: string }) {
  return user.call('acceptInvite', { inviteCode });
}

async function failAttempts(user: TestUser, attemptCount: number) {
  for (let count = 0; count < attemptCount; count++) {
    await Promise.allSettled([acceptInvite(user, UNKNOWN_CODE)]);
  }
}

function removeMember(user: TestUser) {
  const membershipId = getMembershipId(company.logisticsOrg.id, user.id);
  return company.dispatcher.call('removeMember', { membershipId });
}

test('creates an active membership with the invite’s role and the profile’s name', async () => {
  const { user, invite } = await createInvitedUser();

  await acceptInvite(user, invite);

  expect(await readMembership(company.logisticsOrg, user)).toMatchObject({
    status: 'active',
    role: 'driver',
    canDrive: true,
    fullName: user.fullName,
  });
});

test('deletes the invite', async () => {
  const { user, invite } = await createInvitedUser();

  await acceptInvite(user, invite);

  expect(await readInvite(user.email)).toBeUndefined();
});

test('accepts the code in lower case and with spaces', async () => {
  const { user, invite } = await createInvitedUser();
  const inviteCode = ` ${invite.inviteCode.toLowerCase().replace('-', ' ')} `;

  const result = await acceptInvite(user, { inviteCode });

  expect(result).toEqual({ organizationId: company.logisticsOrg.id, appRole: 'driver' });
});

test('refuses the code of another address', async () => {
  const invite = await createInvite(company, createUniqueEmail());

  const call = acceptInvite(company.client, invite);

  await expect(call).rejects.toMatchObject({ code: 'invite_invalid', field: 'inviteCode' });
});

test('refuses an expired code', async () => {
  const { user, invite } = await createInvitedUser();
  await expireInvite(invite);

  await expect(acceptInvite(user, invite)).rejects.toMatchObject({ code: 'invite_expired' });
});

test('a removed member cannot use their code again', async () => {
  const { user, invite } = await createInvitedUser();
  await acceptInvite(user, invite);
  await removeMember(user);

  await expect(acceptInvite(user, invite)).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('a removed admin who is invited again returns with the new role only', async () => {
  const user = await createTestMember(company.logisticsOrg, { role: 'admin' });
  await removeMember(user);

  await acceptInvite(user, await createInvite(company, user.email, 'driver'));

  expect(await readMembership(company.logisticsOrg, user)).toMatchObject({
    status: 'active',
    role: 'driver',
  });
});

test('an active admin who accepts a driver invite stays an admin', async () => {
  const admin = await createTestMember(company.logisticsOrg, { role: 'admin' });
  const invite = await createInvite(company, createUniqueEmail(), 'driver');
  await storeDocuments('memberships', [{ ...invite, email: admin.email }]);

  await acceptInvite(admin, invite);

  expect(await readMembership(company.logisticsOrg, admin)).toMatchObject({
    role: 'admin',
    canDrive: true,
  });
});

test('refuses even the right code after 5 failed attempts', async () => {
  const { user, invite } = await createInvitedUser();
  await failAttempts(user, 5);

  await expect(acceptInvite(user, invite)).rejects.toMatchObject({ code: 'rate_limited' });
});
