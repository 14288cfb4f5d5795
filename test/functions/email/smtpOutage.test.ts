import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { deleteApp, getApp } from 'firebase-admin/app';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '@/dev/emulators/emulatorSettings';
import { DAY_MS } from '@/domain';
import type * as FirestoreModule from '@/functions/src/common/firestore';
import { skipPermanentFailures } from '@/functions/src/common/skipPermanentFailures';
import type * as DeliveryModule from '@/functions/src/email/deliverNotification';
import { buildOrganization } from '@/test/support/builders';
import { buildNotification } from './emailFixtures';

// The emulator never repeats a trigger, so these tests run the sender in their own process, in a
// project that has no triggers. The server's modules read the project id when they load.
process.env.GCLOUD_PROJECT = 'demo-smtp-outage';
const { firestore } = jest.requireActual<typeof FirestoreModule>(
  '@/functions/src/common/firestore',
);
const { deliverNotification } = jest.requireActual<typeof DeliveryModule>(
  '@/functions/src/email/deliverNotification',
);

jest.mock('firebase-functions/logger');

const COMPANY = buildOrganization();

let server: SMTPServer;
let isServerDown: boolean;
let recipients: string[];
let peakConnectionCount: number;

beforeEach(async () => {
  isServerDown = false;
  recipients = [];
  peakConnectionCount = 0;
  const outageError = Object.assign(new Error('Service not available'), { responseCode: 421 });
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isServerDown ? outageError : null),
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
    EMAIL_RETRY_DELAY_MS: '1',
  });
  await firestore.doc(`organizations/${COMPANY.id}`).set(COMPANY);
});

afterEach(() => new Promise<void>((resolve) => server.close(resolve)));

afterAll(() => deleteApp(getApp()));

async function storeNotification(createdAt = Date.now()) {
  const email = `${randomUUID()}@keyroute.example`;
  const audience = { type: 'address', email } as const;
  const notification = buildNotification({ logisticsOrgId: COMPANY.id, audience });
  await firestore.doc(`notifications/${notification.id}`).set({ ...notification, createdAt });
  return { id: notification.id, email };
}

async function readEmailLogs(email: string) {
  const snapshot = await firestore.collection('emailLogs').where('toEmail', '==', email).get();
  return snapshot.docs.map((document) => document.data());
}

test('a run during an outage rejects, so that the platform repeats it', async () => {
  const { id, email } = await storeNotification();
  isServerDown = true;

  await expect(deliverNotification(id)).rejects.toThrow('An outage delays 1 emails');

  expect(await readEmailLogs(email)).toMatchObject([{ state: 'queued' }]);
});

test('an email arrives once after the outage, however often the run is repeated', async () => {
  const { id, email } = await storeNotification();
  isServerDown = true;
  await Promise.allSettled([deliverNotification(id)]);
  isServerDown = false;

  await deliverNotification(id);
  await deliverNotification(id);

  expect(recipients).toEqual([email]);
});

test('an email fails once the outage has lasted a day', async () => {
  const { id, email } = await storeNotification(Date.now() - DAY_MS);
  isServerDown = true;

  await deliverNotification(id);

  expect(await readEmailLogs(email)).toMatchObject([{ state: 'failed', failure: 'outage' }]);
});

test('a notification that fails its schema is kept, and its run is not repeated', async () => {
  const { id, path } = await firestore.collection('notifications').add({ subject: 1 });

  await skipPermanentFailures(() => deliverNotification(id))({ document: path });

  expect((await firestore.doc(path).get()).data()).toEqual({ subject: 1 });
});

test('an email log that fails its schema does not stop the notification’s other emails', async () => {
  const { id, email } = await storeNotification();
  await firestore.collection('emailLogs').add({ notificationId: id, state: 'queued' });

  await deliverNotification(id);

  expect(recipients).toEqual([email]);
});

test('a burst of notifications opens at most three connections', async () => {
  const notifications = await Promise.all(Array.from({ length: 12 }, () => storeNotification()));

  await Promise.all(notifications.map(({ id }) => deliverNotification(id)));

  expect(recipients).toHaveLength(12);
  expect(peakConnectionCount).toBeLessThanOrEqual(3);
});
