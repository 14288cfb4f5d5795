import { once } from 'node:events';
import { LOOPBACK_HOST } from '../emulators/emulatorSettings';
import { createInboxServer } from './createInboxServer';
import { createSmtpServer } from './createSmtpServer';
import type { InboxMessage } from './inboxMessage';
import { INBOX_PORT, SMTP_PORT } from './mailSettings';

const MAX_MESSAGE_COUNT = 2000;

/** Starts the SMTP server that the emulated functions send to, and the inbox at `INBOX_URL`. */
export async function startMailSink(): Promise<{ close: () => Promise<void> }> {
  const messages: InboxMessage[] = [];
  const inboxServer = createInboxServer(messages);
  const smtpServer = createSmtpServer((message) => {
    messages.unshift(message);
    messages.splice(MAX_MESSAGE_COUNT);
  });

  await new Promise<void>((resolve, reject) => {
    // The listener stays, so that a sender which drops its connection does not end the process.
    smtpServer.on('error', reject).listen(SMTP_PORT, LOOPBACK_HOST, resolve);
  });
  await once(inboxServer.listen(INBOX_PORT, LOOPBACK_HOST), 'listening');

  return {
    close: async () => {
      inboxServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
