import { setTimeout as delay } from 'node:timers/promises';
import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { recordAttempt, type QueuedEmail } from './emailLogStore';
import {
  emailFrom,
  emailRetryDelayMs,
  smtpHost,
  smtpPassword,
  smtpPort,
  smtpUser,
} from './emailParameters';
import { getSmtpOptions } from './getSmtpOptions';
import { loadAttachments, type Attachments } from './loadAttachments';
import { renderEmailHtml, renderEmailText } from './renderEmail';

/** The first attempt and three retries. */
const MAX_ATTEMPT_COUNT = 4;

function buildMessage(email: QueuedEmail, attachments: Attachments): SendMailOptions {
  const [sender] = parseAddresses(emailFrom.value(), { flatten: true });
  return {
    from: emailFrom.value(),
    to: { name: '', address: email.toEmail },
    // `messageId` is the same in every attempt, so that a mailbox can drop a duplicate.
    messageId: `<${email.id}.${sender?.address}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    subject: email.subject,
    text: renderEmailText(email.content),
    html: renderEmailHtml(email.content),
    attachments,
  };
}

/** Attempts each email, logs the results, and calls itself for the ones to retry. */
async function sendWithRetries(
  transport: Transporter,
  emails: readonly QueuedEmail[],
  attemptCount = 1,
): Promise<void> {
  const [firstEmail] = emails;
  if (!firstEmail) return;
  if (attemptCount > 1) await delay(emailRetryDelayMs.value() * 2 ** (attemptCount - 2));

  const attachmentsPromise = loadAttachments(firstEmail);
  const failureState = attemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
  const states = await Promise.all(
    emails.map(async (email) => {
      const lastError = await attachmentsPromise
        .then((attachments) => transport.sendMail(buildMessage(email, attachments)))
        .then(() => null, String);
      const state = lastError === null ? 'sent' : failureState;
      await recordAttempt(email, { state, attemptCount, lastError });
      return state;
    }),
  );
  const retryEmails = emails.filter((_, index) => states[index] === 'queued');
  await sendWithRetries(transport, retryEmails, attemptCount + 1);
}

/** Sends claimed `emails`, which must all have the same attachments. */
export async function deliverEmails(emails: readonly QueuedEmail[]): Promise<void> {
  const options = getSmtpOptions({
    host: smtpHost.value(),
    port: smtpPort.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
  });
  // The pool limits the number of connections. Its own retries would not be logged.
  const transport = createTransport({ ...options, pool: true, maxRequeues: 0 });
  try {
    await sendWithRetries(transport, emails);
  } finally {
    transport.close();
  }
}
