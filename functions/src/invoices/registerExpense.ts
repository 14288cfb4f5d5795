import { onDocumentCreated } from 'firebase-functions/firestore';
import { findDocument, firestore } from '../common/firestore';
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';

/**
 * Gives a new expense the two server fields by which `listBillableItems` finds it. Its driver may
 * write neither, and Firestore cannot query for an absent field.
 */
export const registerExpense = onDocumentCreated(
  { document: 'expenses/{expenseId}', region, retry: true },
  skipPermanentFailures(({ params: { expenseId } }) =>
    firestore.runTransaction(async (transaction) => {
      // Events can be late or repeated, so the expense may be deleted or invoiced by now.
      const expense = await findDocument('expenses', expenseId, transaction);
      const mission = expense && (await findDocument('missions', expense.missionId));
      if (!mission) return;
      transaction.update(firestore.collection('expenses').doc(expenseId), {
        logisticsOrgId: mission.logisticsOrgId,
        invoiceId: expense.invoiceId,
      });
    }),
  ),
);
