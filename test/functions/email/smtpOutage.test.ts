import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { deleteApp, getApp } from 'firebase-admin/app';
import { SMTPServer } from 'smtp-server';
import { adminFirestore, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulators/emulatorSettings';
import { UNAVAILABLE_EMAIL_DOMAIN } from '@/dev/mail/mailSettings';
import { waitUntil } from '@/dev/waitUntil';
import * as Delivery from '@/functions/src/email/deliverNotification';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { storeNotification } from './emailFixtures';

// The emulator never repeats a trigger. Its run meets an outage at the mail sink, and each test then
// repeats that run in this process, against a working server.

// The server's modules read the project id when they load.
process.env.GCLOUD_PROJECT = PROJECT_ID;
const { deliverNotification } = jest.requireActual<typeof Delivery>(
  '@/functions/src/email/deliverNotification',
);

let company: TestCompany;
let server: SMTPServer;
let recipients: string[];
let peakConnectionCount: number;

beforeEach(async () => {
  company = await createTestCompany();
  recipients = [];
  peakConnectionCount = 0;
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onData: (stream, { envelope }, callback) => {
      peakConnectionCount = Math.max(peakConnectionCount, server.connections.size);
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      stream.on('end', callback).resume();
    },
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  Object.assign(process.env, {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String((server.server.address() as AddressInfo).port),
    SMTP_USER: 'keyroute',
    SMTP_PASSWORD: 'password',
    EMAIL_FROM: 'no-reply@keyroute.example',
  });
});

afterEach(() => new Promise<void>((resolve) => server.close(resolve)));

afterAll(() => deleteApp(getApp()));

/** Resolves once the trigger has given up its first run. */
async function sendDuringOutage() {
  const email = `${randomUUID()}@${UNAVAILABLE_EMAIL_DOMAIN}`;
  const id = await storeNotification(company, { audience: { type: 'address', email } });
  await waitUntil(async () => {
    const snapshot = await adminFirestore.doc(`notifications/${id}`).get();
    return snapshot.get('hasEmailLogs') === true && snapshot.get('claimExpiresAt') === 0;
  });
  return { id, email };
}

test('an email arrives once after an outage that outlasted the three retries', async () => {
  const { id, email } = await sendDuringOutage();

  await deliverNotification(id);
  await deliverNotification(id);

  expect(recipients).toEqual([email]);
  expect(await readStoredDocuments('emailLogs', 'toEmail', email)).toMatchObject([
    { state: 'sent', attemptCount: 5 },
  ]);
});

test('a burst of notifications opens at most three connections', async () => {
  const notifications = await Promise.all(Array.from({ length: 8 }, sendDuringOutage));

  await Promise.all(notifications.map(({ id }) => deliverNotification(id)));

  expect(recipients).toHaveLength(8);
  expect(peakConnectionCount).toBeLessThanOrEqual(3);
});
