import { randomUUID } from 'node:crypto';
import { adminFirestore, readStoredDocument } from '@/dev/emulators/adminDatabase';
import { GREYLISTED_EMAIL_DOMAIN, REJECTED_EMAIL_DOMAIN } from '@/dev/mail/mailSettings';
import { MAX_UNVERIFIED_ADDRESS_COUNT, type EmailLog } from '@/domain';
import type { Audience } from '@/functions/src/email/notification';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createUniqueEmail } from '@/test/support/emulator/createTestUser';
import { readEmailLogs, readInbox } from '@/test/support/emulator/readInbox';
import { storeFailedEmail, storeNotification, verifyEmailAddress } from './emailFixtures';

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  // The limits on outside addresses count against the founder.
  await adminFirestore
    .doc(`organizations/${company.logisticsOrg.id}`)
    .update({ createdBy: company.dispatcher.id });
});

function readCompanyLogs() {
  return readEmailLogs('logisticsOrgId', company.logisticsOrg.id);
}

/** Sends a mission's email to a new address at `domain`, and resolves to its final log. */
async function sendEmail(domain: string): Promise<EmailLog> {
  const { id: missionId } = await storeMission(company);
  const audience = { type: 'address', email: `${randomUUID()}@${domain}` } as const;
  await storeNotification(company, { audience, missionId });
  return (await readCompanyLogs())[0]!;
}

describe('delivery', () => {
  test('logs an accepted email as sent', async () => {
    const emailLog = await sendEmail('keyroute.example');
    expect(emailLog).toMatchObject({ state: 'sent', attemptCount: 1, sentAt: expect.any(Number) });
  });

  test('names the transport company as the sender', async () => {
    const { toEmail } = await sendEmail('keyroute.example');
    expect(await readInbox(toEmail)).toMatchObject([{ senderName: 'Nordvia Transfers' }]);
  });

  test('retries after a temporary failure', async () => {
    const emailLog = await sendEmail(GREYLISTED_EMAIL_DOMAIN);
    expect(emailLog).toMatchObject({ state: 'sent', attemptCount: 2, failure: null });
  });

  test('delivers a retried email once, with the Message-ID of its log', async () => {
    const { id, toEmail } = await sendEmail(GREYLISTED_EMAIL_DOMAIN);
    expect(await readInbox(toEmail)).toMatchObject([
      { messageId: `<${id}.no-reply@keyroute.example>` },
    ]);
  });

  test('logs a rejected address as failed after three retries', async () => {
    const emailLog = await sendEmail(REJECTED_EMAIL_DOMAIN);
    expect(emailLog).toMatchObject({
      state: 'failed',
      failure: 'rejected',
      attemptCount: 4,
      sentAt: null,
    });
  });

  test('logs an attachment that cannot be built as the cause of the failure', async () => {
    const audience = { type: 'address', email: createUniqueEmail() } as const;

    await storeNotification(company, { audience, invoiceId: 'missing', attachments: ['invoice'] });

    expect(await readCompanyLogs()).toMatchObject([{ state: 'failed', failure: 'not_built' }]);
  });

  test('flags the mission of a failed email', async () => {
    const { missionId } = await sendEmail(REJECTED_EMAIL_DOMAIN);
    expect(await readStoredDocument('missions', missionId!)).toMatchObject({
      flags: ['email_failed'],
    });
  });
});

describe('audiences', () => {
  async function listRecipients(audience: Audience, excludedUserId?: string) {
    await storeNotification(company, { audience, excludedUserId });
    return (await readCompanyLogs()).map((emailLog) => emailLog.toEmail);
  }

  test('client_admins excludes ordinary members', async () => {
    const audience = { type: 'client_admins', clientOrgId: company.clientOrg.id } as const;
    expect(await listRecipients(audience)).toEqual([company.clientAdmin.email]);
  });

  test('dispatchers excludes drivers', async () => {
    expect(await listRecipients({ type: 'dispatchers' })).toEqual([company.dispatcher.email]);
  });

  test('excludedUserId gets no email', async () => {
    expect(await listRecipients({ type: 'dispatchers' }, company.dispatcher.id)).toEqual([]);
  });

  test('driver excludes a user who is not a member', async () => {
    expect(await listRecipients({ type: 'driver', userId: company.client.id })).toEqual([]);
  });
});

describe('outside addresses', () => {
  async function sendToAddresses(addresses: string[]) {
    for (const email of addresses) {
      await storeNotification(company, { audience: { type: 'outside', email } });
      await readCompanyLogs();
    }
    return (await readCompanyLogs()).flatMap((emailLog) => emailLog.failure ?? []);
  }

  function createTooManyAddresses() {
    return Array.from({ length: MAX_UNVERIFIED_ADDRESS_COUNT + 1 }, createUniqueEmail);
  }

  test('an unverified company’s eleventh address of a day fails', async () => {
    expect(await sendToAddresses(createTooManyAddresses())).toEqual(['sender_unverified']);
  });

  test('a verified dispatcher lifts that limit', async () => {
    await verifyEmailAddress(company.dispatcher);
    expect(await sendToAddresses(createTooManyAddresses())).toEqual([]);
  });

  test('a sixth email about the same topic to one address fails', async () => {
    const addresses = Array<string>(6).fill(createUniqueEmail());
    expect(await sendToAddresses(addresses)).toEqual(['rate_limited']);
  });
});

describe('resendEmail', () => {
  test('sends a failed email once, however often it is requested', async () => {
    const toEmail = createUniqueEmail();
    const emailId = await storeFailedEmail(company, { toEmail });

    await company.dispatcher.call('resendEmail', { emailId });
    await company.dispatcher.call('resendEmail', { emailId });

    await readCompanyLogs();
    expect(await readInbox(toEmail)).toHaveLength(1);
  });

  test.each([
    [1, []],
    [2, ['email_failed']],
  ])('one of %i failed emails leaves the mission’s flags as %j', async (count, expectedFlags) => {
    const { id: missionId } = await storeMission(company, { flags: ['email_failed'] });
    const emailIds = await Promise.all(
      Array.from({ length: count }, () => storeFailedEmail(company, { missionId })),
    );

    await company.dispatcher.call('resendEmail', { emailId: emailIds[0]! });

    expect((await readStoredDocument('missions', missionId))?.flags).toEqual(expectedFlags);
  });
});

test('dismissEmail ends a failure without sending anything', async () => {
  const emailId = await storeFailedEmail(company);

  await company.dispatcher.call('dismissEmail', { emailId });

  expect(await readCompanyLogs()).toMatchObject([{ id: emailId, state: 'dismissed' }]);
});
