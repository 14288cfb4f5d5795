import type { InspectionKind } from '../../../domain';
import type { DraftKey } from '../../sync/outbox/draft';

export function getDamageDraftKey(
  missionId: string,
  kind: InspectionKind,
  damageId = 'new',
): DraftKey {
  return { missionId, name: `damage/${kind}/${damageId}` };
}

export function getExpenseDraftKey(missionId: string, expenseId = 'new'): DraftKey {
  return { missionId, name: `expense/${expenseId}` };
}
