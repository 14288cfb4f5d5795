import { randomUUID } from 'node:crypto';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from './inboxMessage';
import { GREYLISTED_EMAIL_DOMAIN, REJECTED_EMAIL_DOMAIN } from './mailSettings';

const CLOSE_TIMEOUT_MS = 100;

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

function toInboxMessage(mail: ParsedMail, recipients: string[]): InboxMessage {
  return {
    id: randomUUID(),
    messageId: mail.messageId ?? '',
    recipients,
    senderName: mail.from?.value[0]?.name ?? '',
    headerNames: [...mail.headers.keys()],
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    // The parser has already embedded the related images in `html`.
    attachments: mail.attachments
      .filter((attachment) => !attachment.related)
      .map(({ filename = 'attachment', contentType, content }) => ({
        fileName: filename,
        contentType,
        base64: content.toString('base64'),
      })),
    receivedAt: Date.now(),
  };
}

/** Creates a server that accepts any credentials and forwards no email. */
export function createSmtpServer(onMessage: (message: InboxMessage) => void): SMTPServer {
  const greylistedAddresses = new Set<string>();

  function checkRecipient(address: string): Error | null {
    if (address.endsWith(`@${REJECTED_EMAIL_DOMAIN}`)) {
      return createSmtpError(550, `Mailbox ${address} does not exist`);
    }
    if (address.endsWith(`@${GREYLISTED_EMAIL_DOMAIN}`) && !greylistedAddresses.has(address)) {
      greylistedAddresses.add(address);
      return createSmtpError(451, `Mailbox ${address} is temporarily unavailable`);
    }
    return null;
  }

  return new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onRcptTo: ({ address }, _session, callback) => callback(checkRecipient(address)),
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        onMessage(toInboxMessage(mail, recipients));
        callback();
      }, callback);
    },
  });
}
