import { randomUUID } from 'node:crypto';
import type { CustodyAction, Mission, MissionClosure } from '@/domain';
import type { Services } from '@/src/services/Services';

/** A signed-in user, who reaches the emulators through the app's own adapters. */
export interface SignedInUser extends Pick<Services, 'auth' | 'database' | 'functions'> {
  id: string;
  fullName: string;
}

type TransitionFields =
  | { action: 'assign'; driverId: string; priceCents: number }
  | { action: 'reassign'; driverId: string; priceCents: number; reason: string }
  | ({ action: 'close'; payCents: number; chargeCents: number | null } & MissionClosure)
  | { action: 'accept' | 'decline' | CustodyAction | 'cancel'; reason?: string };

export async function readMission(user: SignedInUser, id: string): Promise<Mission> {
  const mission = await user.database.getDocument({ collection: 'missions', id });
  if (!mission) throw new Error(`Mission ${id} does not exist.`);
  return mission;
}

/** Calls `transitionMission` as `user`, who last saw `mission` in the given state. */
export function sendTransition(
  user: SignedInUser,
  mission: Mission,
  fields: TransitionFields & { commandId?: string; attemptNumber?: number; occurredAt?: number },
): Promise<null> {
  return user.functions.call('transitionMission', {
    missionId: mission.id,
    assignmentId: mission.assignmentId,
    expectedRevision: mission.revision,
    commandId: randomUUID(),
    occurredAt: Date.now(),
    ...fields,
  });
}
