import { onDocumentCreated } from 'firebase-functions/firestore';
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';
import { SEND_TIMEOUT_SECONDS, smtpPassword } from './emailParameters';

export const sendNotification = onDocumentCreated(
  {
    document: 'notifications/{notificationId}',
    region,
    secrets: [smtpPassword],
    // The platform repeats a rejected run for a day, which outlasts an SMTP outage.
    retry: true,
    timeoutSeconds: SEND_TIMEOUT_SECONDS,
    // One instance has one connection pool, so its limit holds for the whole project.
    maxInstances: 1,
    memory: '2GiB',
    concurrency: 16,
  },
  skipPermanentFailures(async (event) => {
    // Imported on first use, to keep nodemailer out of the other functions' cold starts.
    const { deliverNotification } = await import('./deliverNotification');
    await deliverNotification(event.params.notificationId);
  }),
);
