import { acknowledgeRevision, applyStatusChange, findTransition, type Mission } from '@/domain';
import type { AuthUser } from '@/src/services/backendServices';
import type { Command, TransitionCommand } from '../outbox/command';

function applyTransition(mission: Mission, command: TransitionCommand, driver: AuthUser): Mission {
  // No status results if the snapshot already includes the command.
  const status = findTransition(mission, command.action)?.to;
  if (!status) return mission;

  const acknowledgement =
    command.action === 'accept' && acknowledgeRevision(mission, command.expectedRevision);
  return applyStatusChange(
    { ...mission, ...acknowledgement },
    {
      commandId: command.id,
      action: command.action,
      status,
      actorId: driver.id,
      actorName: driver.fullName,
      reason: command.reason,
      occurredAt: command.queuedAt,
      recordedAt: command.queuedAt,
    },
  );
}

function applyCommand(mission: Mission, command: Command, driver: AuthUser): Mission {
  if (command.type !== 'transition' && command.type !== 'acknowledgement') return mission;
  const hasFailed = command.state === 'refused' || command.state === 'held';
  if (hasFailed || command.assignmentId !== mission.assignmentId) return mission;
  return command.type === 'transition'
    ? applyTransition(mission, command, driver)
    : { ...mission, ...acknowledgeRevision(mission, command.revision) };
}

/** Returns `snapshot` as it will be once the server has applied its `commands`. */
export function applyLocalTransitions(
  snapshot: Mission,
  commands: readonly Command[],
  driver: AuthUser,
): Mission {
  return commands
    .filter((command) => command.missionId === snapshot.id)
    .reduce((mission, command) => applyCommand(mission, command, driver), snapshot);
}
