import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpHost = defineString('SMTP_HOST');
export const smtpPort = defineInt('SMTP_PORT', { default: 587 });
export const smtpUser = defineString('SMTP_USER');
export const smtpPassword = defineSecret('SMTP_PASSWORD');

export const emailFrom = defineString('EMAIL_FROM', {
  description: 'The sender address of every email, such as no-reply@example.com',
});

export const emailRetryDelayMs = defineInt('EMAIL_RETRY_DELAY_MS', {
  default: 10_000,
  description: 'The delay before the first of three retries. It doubles for each later one.',
});

/** Also the duration of a claim, so a claim cannot expire while its invocation is running. */
export const SEND_TIMEOUT_SECONDS = 540;
