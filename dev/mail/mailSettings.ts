import { LOOPBACK_HOST } from '../emulators/emulatorSettings';

export const INBOX_PORT = 1080;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${INBOX_PORT}`;

/** The sink rejects every email to this domain. */
export const REJECTED_EMAIL_DOMAIN = 'rejected.example';

/** The sink rejects the first email to each address of this domain, and accepts the later ones. */
export const GREYLISTED_EMAIL_DOMAIN = 'greylisted.example';
