import { parseDocument, type DocumentOf, type MissionEvent } from '../../../domain';
import type { AuthUser } from '../../services/AuthService';
import { isUnsent, type Command, type RecordCollection } from '../outbox/command';

/** Applies the writes in `commands` over `serverDocuments`, keeping the server's own fields. */
export function mergeRecords<Name extends RecordCollection>(
  collection: Name,
  serverDocuments: readonly DocumentOf<Name>[],
  commands: readonly Command[],
): DocumentOf<Name>[] {
  const documentsById = new Map(serverDocuments.map((document) => [document.id, document]));
  for (const command of commands) {
    if (command.type !== 'write' || command.record.collection !== collection) continue;
    const local = command.record.document;
    const server = documentsById.get(local.id);

    if (command.isDeletion) {
      if (command.state !== 'refused') documentsById.delete(local.id);
    } else if (!server || isUnsent(command) || local.revision > server.revision) {
      documentsById.set(local.id, parseDocument(collection, { ...server, ...local }));
    }
  }
  return [...documentsById.values()];
}

/** Adds the problem reports in `commands` that `serverEvents` does not include yet. */
export function mergeEvents(
  serverEvents: readonly MissionEvent[],
  commands: readonly Command[],
  driver: AuthUser,
): MissionEvent[] {
  const localEvents = commands
    .filter((command) => command.type === 'problem')
    .filter((command) => !serverEvents.some((event) => event.id === command.id))
    .map(({ id, missionId, problemType, note, queuedAt }) => ({
      id,
      missionId,
      type: 'problem_reported' as const,
      problemType,
      actorId: driver.id,
      actorName: driver.fullName,
      reason: note,
      occurredAt: queuedAt,
      recordedAt: queuedAt,
    }));
  return [...serverEvents, ...localEvents];
}
