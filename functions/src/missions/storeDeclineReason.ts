import type { Transaction } from 'firebase-admin/firestore';
import type { Mission } from '../../../domain';
import { getCollection } from '../common/firestore';

export function storeDeclineReason(
  transaction: Transaction,
  { id: missionId, logisticsOrgId }: Mission,
  { commandId, reason }: { commandId: string; reason: string | null },
): void {
  if (!reason) return;
  const reference = getCollection('declineReasons').doc();
  transaction.create(reference, {
    id: reference.id,
    logisticsOrgId,
    missionId,
    commandId,
    text: reason,
  });
}
