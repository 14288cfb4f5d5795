import { getSignatureId, type Signature } from '@/domain';
import { selectDriverId } from '../outbox/outboxSelectors';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';

/** Signing again in the same role replaces the earlier signature. */
export function saveSignature(
  missionId: string,
  signature: Pick<Signature, 'role' | 'signerName' | 'strokesSvg' | 'remarks'>,
): DriverThunk {
  return (dispatch, getState) => {
    const id = getSignatureId(missionId, signature.role, selectDriverId(getState()));
    const fields = { ...signature, id, signedAt: Date.now() };
    return dispatch(queueRecordChanges(missionId, [{ collection: 'signatures', fields }]));
  };
}
