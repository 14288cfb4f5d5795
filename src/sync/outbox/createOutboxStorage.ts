import type { z } from 'zod';
import { parseJson } from '@/src/services/parseJson';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { captureSchema } from './capture';
import { commandSchema, sortCommands } from './command';
import { draftSchema } from './draft';
import { migrateOutbox } from './migrateOutbox';
import type { Outbox } from './outboxSlice';
import { storedMissionSchema } from './storedMission';
import { storedRecordsSchema } from './storedRecords';

type TableName = 'captures' | 'commands' | 'drafts' | 'missions' | 'records';

function getEntryKey(userId: string, table: TableName, id: string): string {
  return getUserStorageKey(userId, 'outbox', table, id);
}

/** In write order. An entry follows those that it refers to, so a kill between writes is safe. */
function getEntriesByKey({ userId, captures, commands, drafts, missions, records }: Outbox) {
  const entriesByKey = new Map<string, unknown>();
  if (!userId) return entriesByKey;
  const addEntries = (table: TableName, entries: [string, unknown][]) =>
    entries.forEach(([id, entry]) => entriesByKey.set(getEntryKey(userId, table, id), entry));

  addEntries('captures', Object.entries(captures));
  addEntries(
    'commands',
    sortCommands(commands).map((command) => [command.id, command]),
  );
  addEntries('drafts', Object.entries(drafts));
  addEntries('missions', Object.entries(missions));
  addEntries('records', Object.entries(records));
  return entriesByKey;
}

export function createOutboxStorage(storage: KeyValueStorage) {
  let storedEntries = new Map<string, unknown>();

  return {
    async readOutbox(userId: string): Promise<Outbox> {
      const allKeys = await storage.getAllKeys();
      let unreadableCount = 0;

      async function readTable<Entry>(table: TableName, schema: z.ZodType<Entry>) {
        const prefix = getEntryKey(userId, table, '');
        const keys = allKeys.filter((key) => key.startsWith(prefix));
        const entries: Record<string, Entry> = {};
        for (const [key, json] of await storage.multiGet(keys)) {
          const entry = parseJson(schema, json);
          if (entry) entries[key.slice(prefix.length)] = entry;
          // Records are a copy of the server's, and are read again.
          else if (table !== 'records') unreadableCount += 1;
        }
        return entries;
      }

      const captures = await readTable('captures', captureSchema);
      const commands = await readTable('commands', commandSchema);
      const drafts = await readTable('drafts', draftSchema);
      const missions = await readTable('missions', storedMissionSchema);
      const records = await readTable('records', storedRecordsSchema);
      const lastSequence = sortCommands(commands).at(-1)?.sequence ?? 0;
      const outbox = {
        userId,
        captures,
        commands,
        drafts,
        missions,
        records,
        lastSequence,
        unreadableCount,
      };
      storedEntries = getEntriesByKey(outbox);
      return migrateOutbox(outbox, storage);
    },

    /** Writes only the entries that changed, then deletes the removed ones. */
    async writeOutbox(outbox: Outbox): Promise<void> {
      const entriesByKey = getEntriesByKey(outbox);
      for (const [key, entry] of entriesByKey) {
        if (storedEntries.get(key) === entry) continue;
        await storage.setItem(key, JSON.stringify(entry));
        storedEntries.set(key, entry);
      }
      for (const key of storedEntries.keys()) {
        if (entriesByKey.has(key)) continue;
        await storage.removeItem(key);
        storedEntries.delete(key);
      }
    },
  };
}
