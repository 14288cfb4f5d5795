import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { EmailFailure } from '@/domain';
import { requireDocument } from '../common/firestore';
import { logFailure } from '../common/logFailure';
import { emailFrom, smtpHost, smtpPassword, smtpPort, smtpUser } from './emailParameters';
import { loadAttachments } from './loadAttachments';
import type { StoredEmail } from './notification';
import { renderEmailHtml, renderEmailText } from './renderEmail';
import { classifySmtpError, getSmtpOptions, MAX_CONNECTION_COUNT } from './smtp';

export interface SendResult {
  failure: EmailFailure | null;
  errorCode?: string;
  isServerDown?: boolean;
}

let sharedPool: { transport: Transporter; userCount: number } | null = null;

/** Concurrent runs share one pool. The last one closes it, because an idle instance has no CPU. */
async function runWithTransport(send: (transport: Transporter) => Promise<void>): Promise<void> {
  const account = {
    host: smtpHost.value(),
    port: smtpPort.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
  };
  const pool = sharedPool ?? { transport: createTransport(getSmtpOptions(account)), userCount: 0 };
  sharedPool = pool;
  pool.userCount++;
  try {
    await send(pool.transport);
  } finally {
    pool.userCount--;
    if (pool.userCount === 0) {
      sharedPool = null;
      pool.transport.close();
    }
  }
}

type SharedParts = Awaited<ReturnType<typeof loadSharedParts>>;

async function loadSharedParts(email: StoredEmail) {
  const [company, attachments] = await Promise.all([
    requireDocument('organizations', email.logisticsOrgId),
    loadAttachments(email),
  ]);
  return { companyName: company.name, attachments };
}

function buildMessage(
  email: StoredEmail,
  { companyName, attachments }: SharedParts,
): SendMailOptions {
  const address = parseAddresses(emailFrom.value(), { flatten: true })[0]?.address ?? '';
  const page = {
    ...email.content,
    companyName,
    canOptOut: !email.isOutsideAddress && !email.inviteId && !email.invoiceId,
  };
  return {
    from: { name: companyName, address },
    to: { name: '', address: email.toEmail },
    // `messageId` is the same in every attempt, so that a mailbox can drop a duplicate.
    messageId: `<${email.id}.${address}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    subject: email.subject,
    text: renderEmailText(page),
    html: renderEmailHtml(page),
    attachments,
  };
}

function sendEmail(transport: Transporter, message: SendMailOptions): Promise<SendResult> {
  return transport.sendMail(message).then(() => ({ failure: null }), classifySmtpError);
}

/**
 * Attempts each of `emails`, which belong to one notification, and reports it to `onResult`. Once
 * the server is down it stops, because each further attempt could wait for a timeout.
 */
export async function sendEmails(
  emails: readonly StoredEmail[],
  onResult: (email: StoredEmail, result: SendResult) => Promise<void>,
): Promise<void> {
  const [firstEmail] = emails;
  if (!firstEmail) return;
  const parts = await loadSharedParts(firstEmail).catch((error: unknown) => {
    logFailure(error, { functionName: 'sendNotification', emailId: firstEmail.id });
  });
  if (!parts) {
    await Promise.all(emails.map((email) => onResult(email, { failure: 'not_built' })));
    return;
  }

  await runWithTransport(async (transport) => {
    for (let index = 0; index < emails.length; index += MAX_CONNECTION_COUNT) {
      const results = await Promise.all(
        emails.slice(index, index + MAX_CONNECTION_COUNT).map(async (email) => {
          const result = await sendEmail(transport, buildMessage(email, parts));
          await onResult(email, result);
          return result;
        }),
      );
      if (results.every((result) => result.isServerDown)) return;
    }
  });
}
