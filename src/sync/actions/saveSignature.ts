import isDeepEqual from 'fast-deep-equal';
import {
  getDriverStatement,
  getSignatureId,
  toSignedStatement,
  type Signature,
  type UnsignedReason,
} from '@/domain';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import { selectDriverId } from '../outbox/outboxSelectors';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';

type SignatureInput = Pick<Signature, 'role' | 'signerName' | 'strokesSvg' | 'remarks'> &
  Partial<Pick<Signature, 'signerEmail' | 'unsignedReason'>>;

/**
 * Stores a signature with the statement that the phone shows. The driver's own replaces their earlier
 * one. Any other is a new document, unless it repeats one that is stored.
 */
export function saveSignature(missionId: string, input: SignatureInput): DriverThunk {
  return (dispatch, getState, { createId }) => {
    const driverMission = selectDriverMission(getState(), missionId);
    if (!driverMission) return 'not_found';
    const { mission, records } = driverMission;
    const {
      role,
      signerName,
      strokesSvg,
      remarks,
      signerEmail = null,
      unsignedReason = null,
    } = input;
    const driverId = selectDriverId(getState());

    const signedFields = { role, signerName, strokesSvg, remarks, signerEmail, unsignedReason };
    const isRepeated = records.signatures.some((signature) =>
      isDeepEqual(signature, { ...signature, ...signedFields, ownerId: driverId }),
    );
    if (isRepeated) return null;

    const statement = getDriverStatement(mission, records, driverId, role);
    const fields = {
      ...signedFields,
      id: getSignatureId(missionId, role, driverId, role === 'driver' ? undefined : createId()),
      statement: unsignedReason ? null : toSignedStatement(mission, statement, role),
      signedAt: Date.now(),
    };
    return dispatch(queueRecordChanges(missionId, [{ collection: 'signatures', fields }]));
  };
}

/** Records why the releaser did not sign. */
export function saveUnsignedPickup(missionId: string, unsignedReason: UnsignedReason): DriverThunk {
  const emptyFields = { signerName: '', strokesSvg: '', remarks: '' };
  return saveSignature(missionId, { ...emptyFields, role: 'releaser', unsignedReason });
}
