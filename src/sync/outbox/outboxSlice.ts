import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasStatus, STARTED_STATUSES, type ErrorCode, type Mission } from '@/domain';
import { signedOut } from '@/src/store/session/sessionSlice';
import type { Capture } from './capture';
import type { Command, CommandInput, CustodyCommand } from './command';
import { getDraftId, type Draft, type DraftKey } from './draft';
import { FORMAT_VERSION, type StoredMission } from './storedMission';
import { EMPTY_RECORDS, type StoredRecords } from './storedRecords';

/** Everything that the phone stores of one driver's work. Each entry has its own storage key. */
export interface Outbox {
  userId: string | null;
  commands: Record<string, Command>;
  captures: Record<string, Capture>;
  drafts: Record<string, Draft>;
  missions: Record<string, StoredMission>;
  records: Record<string, StoredRecords>;
  lastSequence: number;
  /** The number of stored entries that failed to parse. They stay in storage. */
  unreadableCount: number;
}

export const EMPTY_OUTBOX: Outbox = {
  userId: null,
  commands: {},
  captures: {},
  drafts: {},
  missions: {},
  records: {},
  lastSequence: 0,
  unreadableCount: 0,
};

/** Returns `undefined` if an edit replaced `sent` while its request was in flight. */
function findUnchangedCommand(outbox: Outbox, sent: Command): Command | undefined {
  const command = outbox.commands[sent.id];
  return command?.sequence === sent.sequence ? command : undefined;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY_OUTBOX,
  reducers: {
    outboxRestored: (_outbox, { payload }: PayloadAction<Outbox>) => payload,

    commandsQueued: (outbox, { payload: inputs }: PayloadAction<CommandInput[]>) => {
      for (const input of inputs) {
        outbox.lastSequence += 1;
        const sequence = outbox.lastSequence;
        outbox.commands[input.id] = { ...input, sequence, state: 'queued', errorCode: null };
      }
    },
    commandsAcknowledged: (outbox, { payload: sentCommands }: PayloadAction<Command[]>) => {
      for (const sent of sentCommands) {
        const command = findUnchangedCommand(outbox, sent);
        if (command) command.state = 'acknowledged';

        if (sent.type !== 'write' || sent.record.collection !== 'photos') continue;
        const capture = outbox.captures[sent.record.document.id];
        if (capture && sent.isDeletion) capture.state = 'discarded';
        else if (capture) capture.hasDocument = true;
      }
    },
    commandRefused: (outbox, { payload }: PayloadAction<{ sent: Command; code: ErrorCode }>) => {
      const command = findUnchangedCommand(outbox, payload.sent);
      if (!command) return;
      command.state = 'refused';
      command.errorCode = payload.code;
      // The server's current records can explain the refusal.
      const records = outbox.records[command.missionId];
      if (records) records.isRefreshRequested = true;
    },
    commandRetried: (outbox, { payload }: PayloadAction<{ id: string; minRevision?: number }>) => {
      const command = outbox.commands[payload.id];
      if (command) command.state = 'queued';
      if (command?.type !== 'write') return;
      const { document } = command.record;
      document.revision = Math.max(document.revision, payload.minRevision ?? 0);
    },
    commandsHeld: (outbox, { payload: commandIds }: PayloadAction<string[]>) => {
      for (const id of commandIds) {
        const command = outbox.commands[id];
        if (command) command.state = 'held';
      }
    },
    custodyStateReceived: (
      outbox,
      { payload }: PayloadAction<Pick<CustodyCommand, 'id' | 'reportState'>>,
    ) => {
      const command = outbox.commands[payload.id];
      if (command?.type === 'custody') command.reportState = payload.reportState;
    },
    commandDiscarded: (outbox, { payload: commandId }: PayloadAction<string>) => {
      delete outbox.commands[commandId];
    },

    captureAdded: (outbox, { payload: capture }: PayloadAction<Capture>) => {
      outbox.captures[capture.id] = capture;
    },
    captureUpdated: (outbox, { payload }: PayloadAction<{ id: string } & Partial<Capture>>) => {
      const capture = outbox.captures[payload.id];
      if (capture && capture.state !== 'discarded') Object.assign(capture, payload);
    },
    captureDeleted: (outbox, { payload: photoId }: PayloadAction<string>) => {
      delete outbox.captures[photoId];
    },

    draftChanged: (outbox, { payload: draft }: PayloadAction<Draft>) => {
      outbox.drafts[getDraftId(draft)] = draft;
    },
    draftRemoved: (outbox, { payload: draftKey }: PayloadAction<DraftKey>) => {
      delete outbox.drafts[getDraftId(draftKey)];
    },

    missionsReceived: (outbox, { payload: missions }: PayloadAction<Mission[]>) => {
      for (const mission of missions) {
        const {
          isPinned = false,
          isTracked = false,
          hiddenAlertIds = [],
        } = outbox.missions[mission.id] ?? {};
        const isAccepted =
          mission.driverId === outbox.userId &&
          hasStatus(mission, ['accepted', ...STARTED_STATUSES]);
        outbox.missions[mission.id] = {
          mission,
          hasAccess: true,
          isPinned: isPinned || isAccepted,
          isTracked,
          hiddenAlertIds,
          formatVersion: FORMAT_VERSION,
        };
      }
    },
    storedMissionUpdated: (
      outbox,
      { payload: { id, ...changes } }: PayloadAction<{ id: string } & Partial<StoredMission>>,
    ) => {
      const storedMission = outbox.missions[id];
      if (storedMission) Object.assign(storedMission, changes);
    },
    recordsUpdated: (
      outbox,
      { payload }: PayloadAction<{ missionId: string } & Partial<StoredRecords>>,
    ) => {
      const { missionId } = payload;
      if (!outbox.missions[missionId]) return;
      outbox.records[missionId] = { ...EMPTY_RECORDS, ...outbox.records[missionId], ...payload };
    },
    missionRemoved: (outbox, { payload: missionId }: PayloadAction<string>) => {
      delete outbox.missions[missionId];
      delete outbox.records[missionId];
      for (const command of Object.values(outbox.commands)) {
        if (command.missionId === missionId) delete outbox.commands[command.id];
      }
    },
  },
  extraReducers: (builder) => {
    // A mission without local work is only cached server data, which sign-out deletes.
    builder.addCase(signedOut, ({ commands, drafts, missions, records }) => {
      const entries = [...Object.values(commands), ...Object.values(drafts)];
      for (const [id, { isTracked }] of Object.entries(missions)) {
        if (isTracked || entries.some((entry) => entry.missionId === id)) continue;
        delete missions[id];
        delete records[id];
      }
    });
  },
});

export const {
  captureAdded,
  captureDeleted,
  captureUpdated,
  commandDiscarded,
  commandRefused,
  commandRetried,
  commandsAcknowledged,
  commandsHeld,
  commandsQueued,
  custodyStateReceived,
  draftChanged,
  draftRemoved,
  missionRemoved,
  missionsReceived,
  outboxRestored,
  recordsUpdated,
  storedMissionUpdated,
} = outboxSlice.actions;
