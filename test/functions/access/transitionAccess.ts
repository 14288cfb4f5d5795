import { randomUUID } from 'node:crypto';
import { findTransition, type MissionAction, type MissionStatus } from '@/domain';
import { storeReassignedMission, type CallerKind } from '@/test/support/emulator/createTestCallers';
import { CLIENT_ORG_USERS, type AccessCase } from './accessCase';
import { storeRecordedMission } from './storeRecordedMission';

type TransitionCase = AccessCase<'transitionMission'>;

function createTransitionCase(
  action: Exclude<MissionAction, 'unassign' | 'restore'>,
  status: MissionStatus,
  allowed: CallerKind[],
): TransitionCase {
  return {
    subject: `with action ${action}`,
    allowed,
    arrangeInput: async (callers) => {
      const mission = findTransition({ status }, action)?.preconditions
        ? await storeRecordedMission(callers, status)
        : await storeReassignedMission(callers, { status });
      // Each action ignores the fields that it does not declare.
      return {
        action,
        missionId: mission.id,
        assignmentId: mission.assignmentId,
        commandId: randomUUID(),
        occurredAt: Date.now(),
        reason: 'Plans changed.',
        driverId: callers.users.unassignedDriver.id,
        priceCents: 15_000,
        outcome: 'left_at_garage',
        place: mission.pickup,
        payCents: 4500,
        chargeCents: 6000,
      };
    },
  };
}

export const TRANSITION_ACCESS: [TransitionCase, ...TransitionCase[]] = [
  createTransitionCase('assign', 'requested', ['dispatcher']),
  createTransitionCase('reassign', 'accepted', ['dispatcher']),
  createTransitionCase('cancel', 'accepted', CLIENT_ORG_USERS),
  createTransitionCase('close', 'in_transit', ['dispatcher']),
  createTransitionCase('accept', 'assigned', ['driver']),
  createTransitionCase('decline', 'assigned', ['driver']),
  createTransitionCase('pick_up', 'accepted', ['driver']),
  createTransitionCase('start', 'picked_up', ['driver']),
  createTransitionCase('deliver', 'in_transit', ['driver']),
  createTransitionCase('complete', 'delivered', ['driver']),
];
