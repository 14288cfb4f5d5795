import { createSelector } from '@reduxjs/toolkit';
import {
  findSignature,
  getConflictingFields,
  getCurrentStep,
  getExpectedPickupTime,
  getStatusTime,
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
import {
  isUnsent,
  type Command,
  type CustodyCommand,
  type RecordCollection,
} from '../outbox/command';
import {
  selectCommands,
  selectOutbox,
  selectStoredMissions,
  selectStoredRecords,
} from '../outbox/outboxSelectors';
import { getInterruption, type Interruption, type StoredMission } from '../outbox/storedMission';
import { EMPTY_RECORDS, getMissionVersion } from '../outbox/storedRecords';
import { applyLocalTransitions } from './applyLocalTransitions';

export interface DriverMissionSummary {
  /** The server's snapshot with this phone's transitions applied. */
  mission: Mission;
  /** 1 to 7, or 0 before the driver has started. */
  currentStep: number;
  price: MissionPrice | null;
  /** False until `price` has been read for the mission's current version. */
  isPriceCurrent: boolean;
  interruption: Interruption | null;
  /** The last custody report, unless dispatch has accepted that work. */
  custody: CustodyCommand | null;
  /** True once the recipient has signed, on this phone or remotely. */
  isSigned: boolean;
  /** When the driver last changed a record on this phone, or 0. */
  lastEditedAt: number;
}

export interface DriverMission extends DriverMissionSummary {
  records: MissionRecords;
  expenses: Expense[];
  hiddenAlertIds: string[];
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

/** Returns the event that the server will record for `command`, if it records one. */
function createLocalEvents(command: Command, mission: Mission, driver: AuthUser): MissionEvent[] {
  const { id, missionId, queuedAt: occurredAt } = command;
  // The server records it after everything that the snapshot holds, whatever the device's clock.
  const recordedAt = Math.max(occurredAt, mission.updatedAt);
  const event = {
    id,
    missionId,
    actorId: driver.id,
    actorName: driver.fullName,
    occurredAt,
    recordedAt,
  };
  if (command.type === 'problem') {
    return [
      {
        ...event,
        type: 'problem_reported',
        problemType: command.problemType,
        reason: command.note,
      },
    ];
  }
  if (command.type !== 'arrival') return [];
  return [
    {
      ...event,
      type: 'arrived',
      stopKind: command.stopKind,
      position: command.position,
      reason: '',
    },
  ];
}

/**
 * A snapshot can show an edit before the server has refused the pickup that it conflicts with.
 * Continuing would then confirm the new vehicle or pickup, while the driver has the old one.
 */
function isPickupOutdated(snapshot: Mission, commands: readonly Command[]): boolean {
  const pickUp = commands
    .filter((command) => command.type === 'transition')
    .find(
      ({ action, assignmentId, state }) =>
        action === 'pick_up' && assignmentId === snapshot.assignmentId && state === 'queued',
    );
  if (!pickUp) return false;
  return snapshot.pendingChanges.some(({ field, previousValue, revision }) => {
    const seenRequest = { ...snapshot, [field]: previousValue };
    return (
      revision > pickUp.expectedRevision &&
      getConflictingFields('pick_up', seenRequest, snapshot).length > 0
    );
  });
}

function summarizeMission(
  driver: AuthUser,
  commands: readonly Command[],
  storedMission: StoredMission,
  storedRecords: typeof EMPTY_RECORDS,
): DriverMissionSummary {
  const mission = applyLocalTransitions(storedMission.mission, commands, driver);
  const progress = mergeRecords('missionProgress', storedRecords.missionProgress, commands).find(
    ({ ownerId }) => ownerId === driver.id,
  );
  const signatures = mergeRecords('signatures', storedRecords.signatures, commands);
  const custody = commands.findLast((command) => command.type === 'custody') ?? null;
  const isOnHold =
    custody?.assignmentId === storedMission.mission.assignmentId ||
    isPickupOutdated(storedMission.mission, commands);
  const isPriceCurrent = storedRecords.missionVersion === getMissionVersion(storedMission.mission);
  // An offer never pairs its request with a fee that was read for an earlier version of it.
  const hasPrice = isPriceCurrent || mission.status !== 'assigned';

  return {
    mission,
    currentStep: getCurrentStep(mission.status, progress?.currentStep ?? 0),
    price: (hasPrice ? storedRecords.missionPrices[0] : null) ?? null,
    isPriceCurrent,
    interruption: getInterruption(storedMission, driver.id) ?? (isOnHold ? 'changed' : null),
    custody,
    isSigned: findSignature(mission, signatures, 'recipient') !== undefined,
    lastEditedAt: commands.findLast(({ type }) => type === 'write')?.queuedAt ?? 0,
  };
}

export const selectDriverMission = createSelector(
  [
    selectUser,
    selectMissionCommands,
    (state: RootState, id: string) => selectStoredMissions(state)[id],
    selectStoredRecords,
  ],
  (driver, commands, storedMission, storedRecords): DriverMission | undefined => {
    if (!driver || !storedMission) return undefined;
    const summary = summarizeMission(driver, commands, storedMission, storedRecords);
    const { inspections, photos, signatures, missionEvents, expenses } = storedRecords;
    const localEvents = commands
      .filter((command) => !missionEvents.some((event) => event.id === command.id))
      .flatMap((command) => createLocalEvents(command, summary.mission, driver));
    return {
      ...summary,
      records: {
        inspections: mergeRecords('inspections', inspections, commands),
        photos: mergeRecords('photos', photos, commands),
        signatures: mergeRecords('signatures', signatures, commands),
        events: [...missionEvents, ...localEvents],
      },
      expenses: mergeRecords('expenses', expenses, commands),
      hiddenAlertIds: storedMission.hiddenAlertIds,
    };
  },
);

/** Missions that share a pickup time keep the order in which they were offered. */
function compareSchedule(first: Mission, second: Mission): number {
  const getOfferTime = (mission: Mission) => getStatusTime(mission, 'assigned') ?? 0;
  return (
    getExpectedPickupTime(first) - getExpectedPickupTime(second) ||
    getOfferTime(first) - getOfferTime(second)
  );
}

/** Every stored mission, by pickup time. */
const selectSummaries = createSelector(
  [
    selectUser,
    selectCommands,
    selectStoredMissions,
    (state: RootState) => selectOutbox(state).records,
  ],
  (driver, commands, storedMissions, records) => {
    if (!driver) return [];
    return Object.entries(storedMissions)
      .map(([id, storedMission]) => {
        const missionCommands = commands.filter(({ missionId }) => missionId === id);
        return summarizeMission(
          driver,
          missionCommands,
          storedMission,
          records[id] ?? EMPTY_RECORDS,
        );
      })
      .sort((first, second) => compareSchedule(first.mission, second.mission));
  },
);

const selectOrganizationSummaries = createSelector(
  [selectSummaries, (state: RootState) => state.session.selection?.organizationId],
  (summaries, organizationId) =>
    summaries.filter(({ mission }) => mission.logisticsOrgId === organizationId),
);

/** The open missions in the active organization, and the interrupted ones not yet dismissed. */
export const selectDriverMissions = createSelector(
  [selectOrganizationSummaries, selectStoredMissions],
  (summaries, storedMissions) =>
    summaries.filter(({ mission, interruption }) =>
      interruption
        ? storedMissions[mission.id]?.isPinned
        : !hasStatus(mission, ['requested', 'completed']),
    ),
);

/** The missions that the driver has completed, and that the server has not completed yet. */
export const selectLocallyCompletedMissions = createSelector(
  [selectOrganizationSummaries, selectStoredMissions],
  (summaries, storedMissions) =>
    summaries
      .map(({ mission }) => mission)
      .filter(
        ({ id, status }) =>
          status === 'completed' && storedMissions[id]?.mission.status !== 'completed',
      ),
);

/** The missions that the driver had accepted when they were removed from the organization. */
export const selectRemovedMissions = createSelector(
  [selectSummaries, selectStoredMissions],
  (summaries, storedMissions) =>
    summaries.filter(
      ({ mission, interruption }) =>
        interruption === 'removed' && storedMissions[mission.id]?.isPinned,
    ),
);
