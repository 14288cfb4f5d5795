import { SECOND_MS } from '@/domain';

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['127.0.0.1', '::1'];
const SMTP_TIMEOUT_MS = 30 * SECOND_MS;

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
  };
}
