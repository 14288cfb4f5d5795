import type { Expense } from '../expenses/expense';
import type { Photo } from '../inspections/photo';
import type { Mission } from '../missions/mission';

/** `expense` is the one that a receipt belongs to. `firestore.rules` repeats this rule. */
export function isPhotoLocked(photo: Photo, mission: Mission, expense?: Expense): boolean {
  if (photo.inspectionId) {
    return [mission.departureInspectionId, mission.arrivalInspectionId].includes(
      photo.inspectionId,
    );
  }
  return mission.status === 'completed' || Boolean(expense?.invoiceId);
}
