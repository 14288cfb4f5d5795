import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { MissionFlag } from '../../../domain';
import { getCollection } from '../common/firestore';

export function flagMission(transaction: Transaction, missionId: string, flag: MissionFlag): void {
  transaction.update(getCollection('missions').doc(missionId), {
    flags: FieldValue.arrayUnion(flag),
    updatedAt: Date.now(),
  });
}
