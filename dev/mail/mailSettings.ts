import { EMULATOR_SET, LOOPBACK_HOST } from '../emulators/emulatorSettings';

export const SMTP_PORT = EMULATOR_SET.smtpPort;
export const INBOX_PORT = EMULATOR_SET.inboxPort;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${INBOX_PORT}`;

/** The sink rejects every email to this domain. */
export const REJECTED_EMAIL_DOMAIN = 'rejected.example';

/** The sink rejects the first email to each address of this domain, and accepts the later ones. */
export const GREYLISTED_EMAIL_DOMAIN = 'greylisted.example';
