import isDeepEqual from 'fast-deep-equal';
import {
  AppError,
  findSignature,
  getConditionStatement,
  getSignatureId,
  getStatusRefusal,
  hasStatus,
  toSignedStatement,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/firestore';
import { notifyReadyToComplete } from './missionNotifications';
import { readMissionRecords } from './readMissionRecords';
import { recordMissionEvent } from './recordMissionEvent';

/**
 * Adds a client's signature beside any others. The driver may have completed the mission while the
 * client was typing. A signature is never changed, so a corrected retry adds a second one.
 */
export const signDelivery = defineCallable('signDelivery', (input, { userId }) =>
  recordMissionEvent(
    { input, userId, roles: ['client'] },
    async ({ transaction, mission, commonFields, previousEvent }) => {
      const { missionId, eventId, attemptNumber, expectedLines, ...fields } = input;
      if (!hasStatus(mission, ['delivered', 'completed'])) {
        const message = `Mission ${missionId} has status "${mission.status}", not "delivered".`;
        throw new AppError(getStatusRefusal(mission), message);
      }

      const records = await readMissionRecords(missionId, transaction);
      const ownCount = records.signatures.filter(({ ownerId }) => ownerId === userId).length;
      if (ownCount > 0 && !previousEvent) {
        const message = `User ${userId} has already signed for mission ${missionId}.`;
        throw new AppError('delivery_already_signed', message);
      }
      const condition = getConditionStatement(mission, records, 'arrival');
      const statement = toSignedStatement(mission, condition, 'recipient');
      if (expectedLines && !isDeepEqual(expectedLines, statement.lines)) {
        const message = `expectedLines differ from the statement of mission ${missionId}.`;
        throw new AppError('statement_changed', message);
      }

      const id = getSignatureId(missionId, 'recipient', userId, String(ownCount + 1));
      transaction.create(getCollection('signatures').doc(id), {
        ...fields,
        id,
        missionId,
        ownerId: userId,
        revision: 0,
        role: 'recipient',
        unsignedReason: null,
        statement,
        signedAt: commonFields.recordedAt,
      });
      if (!findSignature(mission, records.signatures, 'recipient')) {
        notifyReadyToComplete(transaction, mission, fields.signerName);
      }
      return { ...commonFields, type: 'signed_remotely', reason: fields.remarks };
    },
  ),
);
