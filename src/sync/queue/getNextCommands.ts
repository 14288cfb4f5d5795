import type { Command } from '../outbox/command';

const MAX_BATCH_SIZE = 50;

/** A refusal blocks the mission's later transitions, unless it was of an earlier assignment. */
export function isBlocked(command: Command, unsentCommands: readonly Command[]): boolean {
  if (command.type !== 'transition') return false;
  return unsentCommands.some(
    (other) =>
      other.state === 'refused' &&
      other.missionId === command.missionId &&
      other.sequence < command.sequence &&
      (other.type !== 'transition' || other.assignmentId === command.assignmentId),
  );
}

export function isCompletion(command: Command): boolean {
  return command.type === 'transition' && command.action === 'complete';
}

/**
 * Returns the next request for one mission's `unsentCommands`: consecutive writes, or one other
 * command. `complete` locks the mission, so it goes last, and only if `canComplete`.
 */
export function getNextCommands(
  unsentCommands: readonly Command[],
  canComplete: boolean,
): Command[] {
  const sendable = unsentCommands
    .filter((command) => command.state === 'queued' && !isBlocked(command, unsentCommands))
    .filter((command) => !isCompletion(command) || (canComplete && unsentCommands.length === 1));
  const [first] = sendable;
  if (!first) return [];

  const writes = sendable.filter((command) => command.type === 'write').slice(0, MAX_BATCH_SIZE);
  if (first.type === 'write') return writes.filter((write, index) => write === sendable[index]);

  // The writes that followed a refusal may be what corrects it, so its retry waits for them.
  const isRetry = first.errorCode !== null;
  return isRetry && writes.length > 0 ? writes : [first];
}
