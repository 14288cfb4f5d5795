import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  getInspectionId,
  getSignedInspectionKind,
  parseDocument,
  type Mission,
  type Photo,
  type Signature,
} from '@/domain';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';
import { queueMissionEmail } from '../missions/emails/queueMissionEmails';
import { listMissionChildren } from '../missions/readMissionRecords';

function isCopyOwed({ signerEmail, copyQueuedAt }: Signature): boolean {
  return signerEmail !== null && copyQueuedAt === undefined;
}

/** A remote signer confirms the locked inspection, and any other signer their driver's. */
function isAwaitingUploads(mission: Mission, signature: Signature, photos: readonly Photo[]) {
  const { role, ownerId } = signature;
  const inspectionId = mission.driverIds.includes(ownerId)
    ? getInspectionId(mission.id, getSignedInspectionKind(role), ownerId)
    : mission.arrivalInspectionId;
  return photos.some(
    (photo) => photo.inspectionId === inspectionId && photo.uploadState === 'pending',
  );
}

function getCopyText(mission: Mission, { statement, remarks }: Signature) {
  return {
    event: 'signer_copy',
    heading: 'Your signed condition report',
    paragraphs: [
      `${mission.logisticsOrgName} has recorded your signature. The report is attached.`,
      ...(statement ? [`You signed: “${statement.sentence}”`] : []),
    ],
    warnings: remarks === '' ? [] : [`Your remarks: ${remarks}`],
  };
}

/**
 * Emails the report, once, to each signer who gave an address. A copy waits until the photos of the
 * signed inspection have uploaded or failed, so call this after each of those changes too.
 */
export async function queueSignerCopies(missionId: string): Promise<void> {
  if (!(await listMissionChildren('signatures', missionId)).some(isCopyOwed)) return;
  const mission = await requireDocument('missions', missionId);
  const photos = await listMissionChildren('photos', missionId);

  await firestore.runTransaction(async (transaction) => {
    const signatures = await listMissionChildren('signatures', missionId, transaction);
    for (const signature of signatures.filter(isCopyOwed)) {
      const email = signature.signerEmail;
      if (!email || isAwaitingUploads(mission, signature, photos)) continue;
      transaction.update(getCollection('signatures').doc(signature.id), {
        copyQueuedAt: Date.now(),
      });
      queueMissionEmail(
        transaction,
        mission,
        { type: 'outside', email },
        { ...getCopyText(mission, signature), attachments: ['condition_report'] },
      );
    }
  });
}

export const sendSignerCopy = onDocumentCreated(
  { document: 'signatures/{signatureId}', region, retry: true },
  skipPermanentFailures(async (event) => {
    const signature = parseDocument('signatures', event.data?.data());
    if (isCopyOwed(signature)) await queueSignerCopies(signature.missionId);
  }),
);
