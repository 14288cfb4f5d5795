import { AppError, findSignature, getSignatureId, getStatusRefusal } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/firestore';
import { notifyReadyToComplete } from './missionNotifications';
import { listMissionChildren } from './readMissionRecords';
import { recordMissionEvent } from './recordMissionEvent';

export const signDelivery = defineCallable('signDelivery', (input, { userId }) =>
  recordMissionEvent(
    { input, userId, roles: ['client'] },
    async ({ transaction, mission, commonFields }) => {
      const { missionId, eventId, attemptNumber, ...signature } = input;
      if (mission.status !== 'delivered') {
        const message = `Mission ${missionId} has status "${mission.status}", not "delivered".`;
        throw new AppError(getStatusRefusal(mission), message);
      }
      // A second signature would hide the remarks of the person who saw the vehicle.
      const signatures = await listMissionChildren('signatures', missionId, transaction);
      if (findSignature(mission, signatures, 'recipient')) {
        const message = `Mission ${missionId} already has a recipient signature.`;
        throw new AppError('delivery_already_signed', message);
      }

      const id = getSignatureId(missionId, 'recipient', userId);
      transaction.create(getCollection('signatures').doc(id), {
        ...signature,
        id,
        missionId,
        ownerId: userId,
        revision: 0,
        role: 'recipient',
        signedAt: commonFields.recordedAt,
      });
      notifyReadyToComplete(transaction, mission, signature.signerName);
      return { ...commonFields, type: 'signed_remotely', reason: signature.remarks };
    },
  ),
);
