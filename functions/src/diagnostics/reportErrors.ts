import * as logger from 'firebase-functions/logger';
import { checkRateLimit } from '../common/checkRateLimit';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';

/** Writes the app's unexpected errors to the functions' log. */
export const reportErrors = defineCallable('reportErrors', async ({ reports }, { userId }) => {
  await firestore.runTransaction(async (transaction) => {
    const recordUsage = await checkRateLimit(transaction, 'errorReports', userId, reports.length);
    recordUsage();
  });
  for (const report of reports) logger.error('App error', { ...report, userId });
});
