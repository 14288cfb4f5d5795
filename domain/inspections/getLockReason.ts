import type { ErrorCode } from '../errors';
import type { Expense } from '../expenses/expense';
import type { Mission } from '../missions/mission';
import type { Photo } from './photo';

/** A document that a driver writes, with the fields that decide whether it is locked. */
type DriverRecord =
  | { collection: 'photos'; document: Pick<Photo, 'id' | 'inspectionId' | 'expenseId'> }
  | {
      collection: 'expenses' | 'inspections' | 'missionProgress' | 'signatures';
      document: { id: string };
    };

/** A photo locks with the inspection or expense that it belongs to. */
function getParentIds({ collection, document }: DriverRecord) {
  if (collection === 'photos') return document;
  return {
    inspectionId: collection === 'inspections' ? document.id : null,
    expenseId: collection === 'expenses' ? document.id : null,
  };
}

/**
 * Returns why `record` can no longer be changed or deleted, or `null` if it is not locked.
 * `firestore.rules` repeats this rule, and also locks an expense and its receipt once it is reviewed.
 */
export function getLockReason(
  record: DriverRecord,
  mission: Mission,
  expenses: readonly Expense[],
): ErrorCode | null {
  if (record.collection === 'missionProgress') return null;
  const { inspectionId, expenseId } = getParentIds(record);

  if (inspectionId) {
    const lockedIds = [mission.departureInspectionId, mission.arrivalInspectionId];
    return lockedIds.includes(inspectionId) ? 'record_inspection_locked' : null;
  }
  if (expenses.some(({ id, invoiceId }) => id === expenseId && invoiceId !== null)) {
    return 'record_invoiced';
  }
  if (mission.status !== 'completed') return null;
  return expenseId ? 'record_expense_locked' : 'mission_completed';
}
