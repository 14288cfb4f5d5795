import { z } from 'zod';
import { SECOND_MS } from '@/domain';

/** Microsoft 365 refuses a mailbox's fourth connection. */
export const MAX_CONNECTION_COUNT = 3;

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['127.0.0.1', '::1'];
const SMTP_TIMEOUT_MS = 30 * SECOND_MS;
const SERVICE_UNAVAILABLE_CODE = 421;
const MIN_PERMANENT_ERROR_CODE = 500;

interface SmtpAccount {
  host: string;
  port: number;
  user: string;
  password: string;
}

/** Returns nodemailer options under which the credentials leave the machine only over TLS. */
export function getSmtpOptions({ host, port, user, password }: SmtpAccount) {
  return {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !LOOPBACK_HOSTS.includes(host),
    auth: { user, pass: password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    pool: true as const,
    maxConnections: MAX_CONNECTION_COUNT,
    // The pool's own retries would not be logged.
    maxRequeues: 0,
  };
}

const smtpErrorSchema = z.object({
  code: z.string().catch('unknown'),
  command: z.string().catch(''),
  responseCode: z.number().catch(0),
});

/** `errorCode` omits the server's text, which names the recipient, so it may be logged. */
export function classifySmtpError(error: unknown) {
  const { code, command, responseCode } = smtpErrorSchema.parse(error);
  const concernsMessage =
    ['RCPT TO', 'DATA'].includes(command) && responseCode !== SERVICE_UNAVAILABLE_CODE;
  const isRejection = concernsMessage && responseCode >= MIN_PERMANENT_ERROR_CODE;
  return {
    failure: isRejection ? ('rejected' as const) : ('outage' as const),
    errorCode: `${code} ${responseCode}`,
    isServerDown: !concernsMessage,
  };
}
