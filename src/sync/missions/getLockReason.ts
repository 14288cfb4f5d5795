import type { ErrorCode, Expense, Mission } from '@/domain';
import type { OwnedRecord } from '../outbox/command';

/** A photo locks with the inspection or expense that it belongs to. */
function getLockingId({ collection, document }: OwnedRecord): string {
  if (collection !== 'photos') return document.id;
  return document.inspectionId ?? document.expenseId ?? document.id;
}

/** Returns why the security rules refuse a change to `record`, or `null` if it is not locked. */
export function getLockReason(
  record: OwnedRecord,
  mission: Mission,
  expenses: readonly Expense[],
): ErrorCode | null {
  if (record.collection === 'missionProgress') return null;
  const lockingId = getLockingId(record);

  if ([mission.departureInspectionId, mission.arrivalInspectionId].includes(lockingId)) {
    return 'record_inspection_locked';
  }
  if (expenses.some(({ id, invoiceId }) => id === lockingId && invoiceId !== null)) {
    return 'record_invoiced';
  }
  if (mission.status !== 'completed' || mission.driverId !== record.document.ownerId) return null;

  const isReceipt = record.collection === 'photos' && record.document.angle === 'receipt';
  return isReceipt || record.collection === 'expenses'
    ? 'record_expense_locked'
    : 'mission_completed';
}
