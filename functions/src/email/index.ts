export { dismissEmail, resendEmail } from './failedEmails';
export { sendNotification } from './sendNotification';
