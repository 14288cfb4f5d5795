import { randomUUID } from 'node:crypto';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { REJECTED_EMAIL_DOMAIN } from '@/dev/mail/mailSettings';
import { DAY_MS, getMembershipId, type Role } from '@/domain';
import { queryMembers } from '@/src/store/queries/organizationQueries';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { createUniqueEmail } from '@/test/support/emulator/createTestUser';
import { readEmailLogs, waitForEmail } from '@/test/support/emulator/readInbox';
import { verifyEmailAddress } from '../email/emailFixtures';
import { createInvite, expireInvite, readInvite } from './organizationFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function inviteToClient(emails: string[], role: Role = 'client', caller = company.clientAdmin) {
  return caller.call('inviteMembers', { organizationId: company.clientOrg.id, emails, role });
}

function storeUsage(rateLimitId: string, count: number, windowEndsAt = Date.now() + DAY_MS) {
  return adminFirestore.doc(`rateLimits/${rateLimitId}`).set({ count, windowEndsAt });
}

describe('inviteMembers', () => {
  test('gives each address its own code', async () => {
    const { invites } = await inviteToClient([createUniqueEmail(), createUniqueEmail()]);

    expect(new Set(invites.map((invite) => invite.inviteCode)).size).toBe(2);
  });

  test('emails the code', async () => {
    const { email, inviteCode } = await createInvite(company, createUniqueEmail());

    expect((await waitForEmail(email, 'Nordvia Transfers')).text).toContain(inviteCode);
  });

  test('names the transport company of a dispatcher who invites to a client', async () => {
    const email = createUniqueEmail();

    await inviteToClient([email], 'client', company.dispatcher);

    expect((await waitForEmail(email)).text).toContain(
      'Nadia Benali of Nordvia Transfers has invited you to request and track vehicle transfers for Belvoie Rental.',
    );
  });

  test('makes the code valid for 7 days', async () => {
    const invite = await createInvite(company, createUniqueEmail());

    expect(invite.inviteExpiresAt - invite.createdAt).toBe(7 * DAY_MS);
  });

  test.each(['clientAdmin', 'dispatcher'] as const)(
    'lists the invite for the %s',
    async (reader) => {
      const email = createUniqueEmail();

      await inviteToClient([email]);

      const members = await company[reader].readDocuments(queryMembers(company.clientOrg));
      expect(members).toContainEqual(expect.objectContaining({ email, status: 'invited' }));
    },
  );

  test('sends a pending address its code again', async () => {
    const { id, email, inviteCode } = await createInvite(company, createUniqueEmail());

    await createInvite(company, email);

    expect(await readEmailLogs('inviteId', id)).toHaveLength(2);
    expect(await readInvite(email)).toMatchObject({ inviteCode });
  });

  test('marks an invite whose email was rejected', async () => {
    const { id, email } = await createInvite(company, `${randomUUID()}@${REJECTED_EMAIL_DOMAIN}`);

    await readEmailLogs('inviteId', id);

    expect(await readInvite(email)).toMatchObject({ hasEmailFailed: true });
  });

  test('refuses an unverified sender’s eleventh address of a day', async () => {
    await inviteToClient(Array.from({ length: 10 }, createUniqueEmail));

    const call = inviteToClient([createUniqueEmail()]);

    await expect(call).rejects.toMatchObject({ code: 'email_unverified' });
  });

  test('accepts more addresses once the sender is verified, without a new ID token', async () => {
    await verifyEmailAddress(company.clientAdmin);

    const { invites } = await inviteToClient(Array.from({ length: 11 }, createUniqueEmail));

    expect(invites).toHaveLength(11);
  });

  test('replaces a pending invite that has another role', async () => {
    const { id, email } = await createInvite(company, createUniqueEmail(), 'driver');

    const invite = await createInvite(company, email, 'admin');

    expect(invite).toMatchObject({ id, role: 'admin', canDrive: false });
  });

  test('reports an active member instead of inviting them', async () => {
    const result = await inviteToClient([company.client.email]);

    expect(result).toEqual({ invites: [], memberEmails: [company.client.email] });
  });

  test('refuses a role that the organization does not have', async () => {
    const call = inviteToClient([createUniqueEmail()], 'driver');

    await expect(call).rejects.toMatchObject({ code: 'role_unavailable' });
  });

  test.each(['client', 'driver'] as const)('refuses a %s', async (caller) => {
    const call = inviteToClient([createUniqueEmail()], 'client', company[caller]);

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses a request that would exceed the sender’s 300 emails a day', async () => {
    const { dispatcher, logisticsOrg } = company;
    await storeUsage(`inviteEmailsBySender_${dispatcher.id}`, 299);
    const emails = [createUniqueEmail(), createUniqueEmail()];

    const call = dispatcher.call('inviteMembers', {
      organizationId: logisticsOrg.id,
      emails,
      role: 'driver',
    });

    await expect(call).rejects.toMatchObject({ code: 'invite_limit_reached' });
  });

  test('sends again once the limit’s window has ended', async () => {
    await storeUsage(`inviteEmailsBySender_${company.clientAdmin.id}`, 300, Date.now() - 1);

    const { invites } = await inviteToClient([createUniqueEmail()]);

    expect(invites).toHaveLength(1);
  });
});

describe('resendInvite', () => {
  test('sends one more email, and none for a replay', async () => {
    const { id } = await createInvite(company, createUniqueEmail());
    const input = { inviteId: id, commandId: 'command-1' };

    await company.dispatcher.call('resendInvite', input);
    await company.dispatcher.call('resendInvite', input);

    expect(await readEmailLogs('inviteId', id)).toHaveLength(2);
  });

  test('keeps a valid code', async () => {
    const { id, email, inviteCode } = await createInvite(company, createUniqueEmail());

    await company.dispatcher.call('resendInvite', { inviteId: id });

    expect(await readInvite(email)).toMatchObject({ inviteCode });
  });

  test('replaces an expired code with a valid one', async () => {
    const invite = await createInvite(company, createUniqueEmail());
    await expireInvite(invite);

    await company.dispatcher.call('resendInvite', { inviteId: invite.id });

    const renewedInvite = await readInvite(invite.email);
    expect(renewedInvite?.inviteCode).not.toBe(invite.inviteCode);
    expect(renewedInvite?.inviteExpiresAt).toBeGreaterThan(Date.now());
  });

  test('refuses a sixth email to one address in a day', async () => {
    const { id } = await createInvite(company, createUniqueEmail());
    const resendInvite = () => company.dispatcher.call('resendInvite', { inviteId: id });
    for (let count = 0; count < 4; count++) await resendInvite();

    await expect(resendInvite()).rejects.toMatchObject({ code: 'invite_limit_reached' });
  });
});

describe('revokeInvite', () => {
  test('deletes the invite', async () => {
    const { id, email } = await createInvite(company, createUniqueEmail());

    await company.dispatcher.call('revokeInvite', { inviteId: id });

    expect(await readInvite(email)).toBeUndefined();
  });

  test('accepts a replay', async () => {
    const { id } = await createInvite(company, createUniqueEmail());
    await company.dispatcher.call('revokeInvite', { inviteId: id });

    await expect(company.dispatcher.call('revokeInvite', { inviteId: id })).resolves.toBeNull();
  });
});

describe.each(['resendInvite', 'revokeInvite'] as const)('%s', (name) => {
  test('refuses a driver', async () => {
    const { id } = await createInvite(company, createUniqueEmail());

    const call = company.driver.call(name, { inviteId: id });

    await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses the id of an active membership', async () => {
    const inviteId = getMembershipId(company.logisticsOrg.id, company.driver.id);

    const call = company.dispatcher.call(name, { inviteId });

    await expect(call).rejects.toMatchObject({ code: 'not_found' });
  });
});
