import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type AppRole, type Mission, type MissionEvent } from '@/domain';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { requireMissionRole } from './requireMissionRole';

interface EventRequest {
  missionId: string;
  eventId: string;
  userId: string;
  /** The roles that may record this event. */
  roles: readonly AppRole[];
}

interface EventContext {
  transaction: Transaction;
  mission: Mission;
  commonFields: Omit<MissionEvent, 'type' | 'reason'>;
}

/**
 * In one transaction, authorizes the user, runs `applyEvent` and stores the event that it returns.
 * A repeated `eventId` succeeds and changes nothing.
 */
export function recordMissionEvent(
  { missionId, eventId, userId, roles }: EventRequest,
  applyEvent: (context: EventContext) => MissionEvent | Promise<MissionEvent>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [mission, existingEvent] = await Promise.all([
      requireDocument('missions', missionId, transaction),
      findDocument('missionEvents', eventId, transaction),
    ]);
    if (existingEvent?.actorId === userId && existingEvent.missionId === missionId) return;
    if (existingEvent) {
      throw new AppError('permission_denied', `Event ${eventId} has another actor or mission.`);
    }

    const actor = await requireMissionRole(mission, userId, roles, transaction);
    const now = Date.now();
    const commonFields = {
      id: eventId,
      missionId,
      actorId: userId,
      actorName: actor.fullName,
      occurredAt: now,
      recordedAt: now,
    };
    const event = await applyEvent({ transaction, mission, commonFields });
    transaction.create(getCollection('missionEvents').doc(eventId), event);
  });
}
