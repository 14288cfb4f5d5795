export { resendEmail } from './resendEmail';
export { sendNotification } from './sendNotification';
