import type { Command } from '../outbox/command';

const MAX_BATCH_SIZE = 50;

/** An earlier refused write blocks a transition, as does a failed transition of its assignment. */
export function isBlocked(command: Command, unsentCommands: readonly Command[]): boolean {
  if (command.type !== 'transition') return false;
  return unsentCommands.some((other) => {
    if (other.missionId !== command.missionId || other.sequence >= command.sequence) return false;
    if (other.type === 'write') return other.state === 'refused';
    const isSameAssignment =
      other.type === 'transition' && other.assignmentId === command.assignmentId;
    return isSameAssignment && (other.state === 'refused' || other.state === 'held');
  });
}

/** `complete` locks the mission's records, so every other command is sent first. */
function isLast(command: Command, unsentCommands: readonly Command[]): boolean {
  return unsentCommands.every(
    (other) => other === command || (other.state !== 'queued' && other.type !== 'write'),
  );
}

export function isCompletion(command: Command): boolean {
  return command.type === 'transition' && command.action === 'complete';
}

/**
 * Returns the next request for one mission's `unsentCommands`: consecutive writes, or one other
 * command. It returns `complete` only if `canComplete`.
 */
export function getNextCommands(
  unsentCommands: readonly Command[],
  canComplete: boolean,
): Command[] {
  const sendable = unsentCommands
    .filter((command) => command.state === 'queued' && !isBlocked(command, unsentCommands))
    .filter(
      (command) => !isCompletion(command) || (canComplete && isLast(command, unsentCommands)),
    );
  const [first] = sendable;
  if (!first) return [];

  const writes = sendable.filter((command) => command.type === 'write').slice(0, MAX_BATCH_SIZE);
  if (first.type === 'write') return writes.filter((write, index) => write === sendable[index]);

  // The writes that followed a refusal may be what corrects it, so its retry waits for them.
  const isRetry = first.errorCode !== null;
  return isRetry && writes.length > 0 ? writes : [first];
}
