import { getSignatureId, type Signature, type SignatureRole } from '../../../domain';
import { getOwnerFields, type RecordContext } from './recordPhotos';

const POINT_COUNT = 200;

/** Returns a slanted, shrinking row of loops above an underline. */
function createStrokes(loopCount: number): string {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const progress = index / POINT_COUNT;
    const phase = progress * loopCount * 2 * Math.PI;
    const height = (70 - 45 * progress) * (1 + 0.4 * Math.cos(phase / 2.6)) * Math.sin(phase);
    const x = 90 + 400 * progress + 26 * Math.cos(phase) + 0.35 * height;
    return `${Math.round(x)} ${Math.round(145 - height)}`;
  });
  return `M${points.join('L')}M150 240L340 212L530 200`;
}

export async function recordSignature(
  context: RecordContext,
  role: SignatureRole,
  recipientRemarks = '',
): Promise<void> {
  const { driver, mission } = context;
  const signer =
    role === 'driver'
      ? { signerName: driver.fullName, strokesSvg: createStrokes(7), remarks: '' }
      : {
          signerName: mission.drop.contactName,
          strokesSvg: createStrokes(5),
          remarks: recipientRemarks,
        };
  const signature: Signature = {
    ...getOwnerFields(context),
    ...signer,
    id: getSignatureId(mission.id, role, driver.id),
    role,
    signedAt: Date.now(),
  };
  await driver.database.writeDocuments([
    { collection: 'signatures', id: signature.id, fields: signature },
  ]);
}
