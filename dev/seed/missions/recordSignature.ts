import { getSignatureId, type Signature, type SignatureRole } from '@/domain';
import { createSignatureStrokes } from './createSignatureStrokes';
import { getOwnerFields, type RecordContext } from './recordPhotos';

export async function recordSignature(
  context: RecordContext,
  role: SignatureRole,
  recipientRemarks = '',
): Promise<void> {
  const { driver, mission, occurredAt = Date.now() } = context;
  const signerName = role === 'driver' ? driver.fullName : mission.drop.contactName;
  const signature: Signature = {
    ...getOwnerFields(context),
    id: getSignatureId(mission.id, role, driver.id),
    role,
    signerName,
    strokesSvg: createSignatureStrokes(signerName),
    remarks: role === 'driver' ? '' : recipientRemarks,
    signedAt: occurredAt,
  };
  await driver.database.writeDocuments([
    { collection: 'signatures', id: signature.id, fields: signature },
  ]);
}
