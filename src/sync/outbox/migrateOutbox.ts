import { z } from 'zod';
import type { Mission } from '@/domain';
import { parseJson } from '@/src/services/parseJson';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { getUserStorageKey } from '@/src/store/storageKeys';
import type { Outbox } from './outboxSlice';
import { FORMAT_VERSION } from './storedMission';
import { EMPTY_RECORDS, getMissionVersion, storedRecordsSchema } from './storedRecords';

const cachedResultSchema = z.object({ documents: z.array(z.unknown()) });

function listVersion1Queries(missionId: string) {
  const filter = { filters: [['missionId', '==', missionId]], limit: 500 };
  return [
    { collection: 'missionPrices', id: missionId },
    ...['expenses', 'inspections', 'missionEvents', 'missionProgress', 'photos', 'signatures'].map(
      (collection) => ({ collection, ...filter }),
    ),
  ];
}

/** Version 1 kept a mission's records in the query cache. */
async function readVersion1Records(storage: KeyValueStorage, userId: string, mission: Mission) {
  const records: Record<string, unknown> = {
    ...EMPTY_RECORDS,
    missionId: mission.id,
    missionVersion: getMissionVersion(mission),
    isRefreshRequested: true,
  };
  for (const query of listVersion1Queries(mission.id)) {
    const json = await storage.getItem(getUserStorageKey(userId, 'queries', JSON.stringify(query)));
    records[query.collection] = parseJson(cachedResultSchema, json)?.documents ?? [];
  }
  return storedRecordsSchema.safeParse(records).data;
}

/**
 * Upgrades the missions that version 1 stored. Their refused commands are queued again, because the
 * server now answers a conflict differently. Schema defaults cover every other new field.
 */
export async function migrateOutbox(outbox: Outbox, storage: KeyValueStorage): Promise<Outbox> {
  const commands = { ...outbox.commands };
  const missions = { ...outbox.missions };
  const records = { ...outbox.records };

  for (const [missionId, storedMission] of Object.entries(missions)) {
    if (!outbox.userId || storedMission.formatVersion >= FORMAT_VERSION) continue;
    missions[missionId] = { ...storedMission, formatVersion: FORMAT_VERSION };
    const cachedRecords = await readVersion1Records(storage, outbox.userId, storedMission.mission);
    if (cachedRecords) records[missionId] = cachedRecords;
    for (const command of Object.values(commands)) {
      if (command.missionId !== missionId || command.state !== 'refused') continue;
      commands[command.id] = { ...command, state: 'queued', errorCode: null };
    }
  }
  return { ...outbox, commands, missions, records };
}
