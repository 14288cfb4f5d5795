import { applyStatusChange, findTransition, type Mission } from '@/domain';
import type { AuthUser } from '@/src/services/backendServices';
import type { Command, TransitionCommand } from '../outbox/command';

function applyTransition(mission: Mission, command: TransitionCommand, driver: AuthUser): Mission {
  if (command.state === 'refused' || command.assignmentId !== mission.assignmentId) return mission;
  // No status results if the snapshot already includes the command.
  const status = findTransition(mission, command.action)?.to;
  if (!status) return mission;

  return applyStatusChange(mission, {
    commandId: command.id,
    action: command.action,
    status,
    actorId: driver.id,
    actorName: driver.fullName,
    reason: command.reason,
    occurredAt: command.queuedAt,
    recordedAt: command.queuedAt,
  });
}

/** Returns `snapshot` as it will be once the server has applied its transitions in `commands`. */
export function applyLocalTransitions(
  snapshot: Mission,
  commands: readonly Command[],
  driver: AuthUser,
): Mission {
  return commands
    .filter((command) => command.type === 'transition')
    .filter((command) => command.missionId === snapshot.id)
    .reduce((mission, command) => applyTransition(mission, command, driver), snapshot);
}
