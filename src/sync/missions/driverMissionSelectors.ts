import { createSelector } from '@reduxjs/toolkit';
import {
  getCurrentStep,
  hasStatus,
  parseDocument,
  type DocumentOf,
  type Expense,
  type Mission,
  type MissionEvent,
  type MissionPrice,
  type MissionRecords,
} from '@/domain';
import type { RootState } from '@/src/createStore';
import type { AuthUser } from '@/src/services/backendServices';
import { selectUser } from '@/src/store/session/sessionSlice';
import { isUnsent, type Command, type RecordCollection } from '../outbox/command';
import {
  selectCommands,
  selectStoredMissions,
  selectStoredRecords,
} from '../outbox/outboxSelectors';
import { getInterruption, type Interruption } from '../outbox/storedMission';
import { getMissionVersion } from '../outbox/storedRecords';
import { applyLocalTransitions } from './applyLocalTransitions';

export interface DriverMissionSummary {
  /** The server's snapshot with this phone's transitions applied. */
  mission: Mission;
  /** 1 to 7, or 0 before the driver has started. */
  currentStep: number;
  price: MissionPrice | null;
  interruption: Interruption | null;
}

export interface DriverMission extends DriverMissionSummary {
  records: MissionRecords;
  expenses: Expense[];
}

export const selectMissionCommands = createSelector(
  [selectCommands, (_state: RootState, missionId: string) => missionId],
  (commands, missionId) => commands.filter((command) => command.missionId === missionId),
);

/** Applies the writes in `commands` over `serverDocuments`, keeping the server's own fields. */
function mergeRecords<Name extends RecordCollection>(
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
function mergeEvents(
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

export const selectMissionSummary = createSelector(
  [
    selectUser,
    selectMissionCommands,
    (state: RootState, id: string) => selectStoredMissions(state)[id],
    selectStoredRecords,
  ],
  (driver, commands, storedMission, storedRecords): DriverMissionSummary | undefined => {
    if (!driver || !storedMission) return undefined;
    const interruption = getInterruption(storedMission, driver.id);
    const mission = applyLocalTransitions(storedMission.mission, commands, driver);
    const progress = mergeRecords('missionProgress', storedRecords.missionProgress, commands).find(
      ({ ownerId }) => ownerId === driver.id,
    );
    const currentStep = getCurrentStep(mission.status, progress?.currentStep ?? 0);
    // An offer never pairs its request with a fee that was read for an earlier version of it.
    const isPriceOutdated =
      mission.status === 'assigned' &&
      storedRecords.missionVersion !== getMissionVersion(storedMission.mission);
    const price = isPriceOutdated ? null : (storedRecords.missionPrices[0] ?? null);
    return { mission, currentStep, price, interruption };
  },
);

export const selectDriverMission = createSelector(
  [selectUser, selectMissionCommands, selectMissionSummary, selectStoredRecords],
  (driver, commands, summary, storedRecords): DriverMission | undefined => {
    if (!driver || !summary) return undefined;
    const { inspections, photos, signatures, missionEvents, expenses } = storedRecords;
    return {
      ...summary,
      records: {
        inspections: mergeRecords('inspections', inspections, commands),
        photos: mergeRecords('photos', photos, commands),
        signatures: mergeRecords('signatures', signatures, commands),
        events: mergeEvents(missionEvents, commands, driver),
      },
      expenses: mergeRecords('expenses', expenses, commands),
    };
  },
);

/** The open missions in the active organization, and the interrupted ones not yet dismissed. */
export function selectDriverMissions(state: RootState): DriverMissionSummary[] {
  return Object.values(selectStoredMissions(state))
    .filter(({ mission }) => mission.logisticsOrgId === state.session.selection?.organizationId)
    .flatMap(({ mission, isPinned }) => {
      const summary = selectMissionSummary(state, mission.id);
      if (!summary) return [];
      const isOpen = !hasStatus(summary.mission, ['requested', 'completed']);
      return (summary.interruption ? isPinned : isOpen) ? [summary] : [];
    })
    .sort((first, second) => first.mission.earliestPickup - second.mission.earliestPickup);
}
