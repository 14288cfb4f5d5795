import type { Transaction } from 'firebase-admin/firestore';
import type { MissionRecords } from '@/domain';
import { getCollection, listDocuments } from '../common/firestore';

type ChildCollectionName = 'inspections' | 'photos' | 'signatures' | 'missionEvents';

export function listMissionChildren<Name extends ChildCollectionName>(
  name: Name,
  missionId: string,
  transaction?: Transaction,
) {
  return listDocuments(getCollection(name).where('missionId', '==', missionId), transaction);
}

export async function readMissionRecords(
  missionId: string,
  transaction?: Transaction,
): Promise<MissionRecords> {
  const [inspections, photos, signatures, events] = await Promise.all([
    listMissionChildren('inspections', missionId, transaction),
    listMissionChildren('photos', missionId, transaction),
    listMissionChildren('signatures', missionId, transaction),
    listMissionChildren('missionEvents', missionId, transaction),
  ]);
  return { inspections, photos, signatures, events };
}
