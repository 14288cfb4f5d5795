import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Editor, type Mission, type MissionEvent } from '@/domain';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { findCorrectedReceipt, storeReceipt } from './commandReceipts';
import { requireMissionRole, type MissionRole } from './requireMissionRole';

interface EventRequest {
  /** The callable's whole input, which tells a replay from a correction. */
  input: { missionId: string; eventId: string; attemptNumber: number };
  userId: string;
  /** The roles that may record this event. */
  roles: readonly MissionRole[];
}

type CommonFields = Omit<MissionEvent, 'type' | 'reason'>;

export interface EventContext {
  transaction: Transaction;
  mission: Mission;
  actor: Editor;
  commonFields: CommonFields;
  /** The event that this call replaces, if it corrects an earlier attempt. */
  previousEvent: MissionEvent | undefined;
}

export function getCommonEventFields(id: string, missionId: string, actor: Editor): CommonFields {
  const now = Date.now();
  return {
    id,
    missionId,
    actorId: actor.userId,
    actorName: actor.fullName,
    occurredAt: now,
    recordedAt: now,
  };
}

export function storeEvent(transaction: Transaction, event: MissionEvent): void {
  transaction.set(getCollection('missionEvents').doc(event.id), event);
}

/**
 * In one transaction, authorizes the user, runs `applyEvent` and stores the event that it returns.
 * A repeated `input` changes nothing. Another payload with the same `eventId` replaces the event.
 */
export function recordMissionEvent(
  { input, userId, roles }: EventRequest,
  applyEvent: (context: EventContext) => MissionEvent | Promise<MissionEvent>,
): Promise<void> {
  const { missionId, eventId } = input;
  const submission = { commandId: eventId, userId, input };

  return firestore.runTransaction(async (transaction) => {
    const [mission, previousEvent] = await Promise.all([
      requireDocument('missions', missionId, transaction),
      findDocument('missionEvents', eventId, transaction),
    ]);
    if (previousEvent) {
      if (previousEvent.actorId !== userId || previousEvent.missionId !== missionId) {
        throw new AppError('permission_denied', `Event ${eventId} has another actor or mission.`);
      }
      if (!(await findCorrectedReceipt(transaction, submission))) return;
    }

    const actor = await requireMissionRole(mission, userId, roles, transaction);
    const commonFields = getCommonEventFields(eventId, missionId, actor);
    const event = await applyEvent({ transaction, mission, actor, commonFields, previousEvent });
    storeEvent(transaction, event);
    storeReceipt(transaction, submission);
    // A driver's phone reads the mission's records again when `updatedAt` changes.
    transaction.update(getCollection('missions').doc(missionId), { updatedAt: event.recordedAt });
  });
}
