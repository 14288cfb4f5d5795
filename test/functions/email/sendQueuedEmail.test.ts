import { randomUUID } from 'node:crypto';
import {
  adminFirestore,
  readStoredDocument,
  readStoredDocuments,
} from '@/dev/emulators/adminDatabase';
import { GREYLISTED_EMAIL_DOMAIN, REJECTED_EMAIL_DOMAIN } from '@/dev/mail/mailSettings';
import { waitUntil } from '@/dev/waitUntil';
import type { EmailLog } from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { readInbox } from '@/test/support/emulator/readInbox';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

/** Causes a status email to a new address at `domain`, and resolves to its final log. */
async function sendStatusEmail(domain: string): Promise<EmailLog> {
  const email = `${randomUUID()}@${domain}`;
  await adminFirestore.doc(`users/${company.client.id}`).update({ email });
  await advanceMission(company, 'requested');
  return waitUntil(async () => {
    const emailLogs = await readStoredDocuments('emailLogs', 'toEmail', email);
    return emailLogs.find(({ state }) => state !== 'queued');
  });
}

describe('sendQueuedEmail', () => {
  test('logs an accepted email as sent', async () => {
    const emailLog = await sendStatusEmail('keyroute.example');
    expect(emailLog).toMatchObject({ state: 'sent', attemptCount: 1, sentAt: expect.any(Number) });
  });

  test('retries after a temporary failure', async () => {
    const emailLog = await sendStatusEmail(GREYLISTED_EMAIL_DOMAIN);
    expect(emailLog).toMatchObject({ state: 'sent', attemptCount: 2 });
  });

  test('delivers a retried email once, with the Message-ID of its log', async () => {
    const { id, toEmail } = await sendStatusEmail(GREYLISTED_EMAIL_DOMAIN);
    expect(await readInbox(toEmail)).toMatchObject([
      { messageId: `<${id}.no-reply@keyroute.example>` },
    ]);
  });

  test('logs a failure after three retries', async () => {
    const emailLog = await sendStatusEmail(REJECTED_EMAIL_DOMAIN);
    expect(emailLog).toMatchObject({ state: 'failed', attemptCount: 4, sentAt: null });
  });

  test('flags the mission of a failed email', async () => {
    const { missionId } = await sendStatusEmail(REJECTED_EMAIL_DOMAIN);
    expect(await readStoredDocument('missions', missionId!)).toMatchObject({
      flags: ['email_failed'],
    });
  });
});
