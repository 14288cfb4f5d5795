export { sendQueuedEmail } from './sendQueuedEmail';
