import { AppError, type LedgerRecord, type ParsedCallableInput } from '@/domain';
import { requireDispatcher, requireMemberOrDispatcher } from '../common/authorization';
import { buildCsv } from '../common/buildCsv';
import { defineCallable } from '../common/defineCallable';
import { getCollection, listDocuments, requireDocument } from '../common/firestore';
import { backfillLedgerPage } from './backfillLedger';
import { alignColumns, buildTransferRows, selectAmounts, type MissionFacts } from './transferRows';

type ExportInput = ParsedCallableInput<'exportTransfers'>;

/** Bounds the function's memory and the size of its response. */
const MAX_RECORD_COUNT = 10_000;
/** Firestore's limit for the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

async function authorizeExport(input: ExportInput, userId: string): Promise<void> {
  const { audience, clientOrgId, logisticsOrgId } = input;
  if (audience === 'dispatcher' || clientOrgId === null) {
    await requireDispatcher(logisticsOrgId, userId);
    return;
  }
  const clientOrg = await requireDocument('organizations', clientOrgId);
  if (clientOrg.kind !== 'client' || clientOrg.logisticsOrgId !== logisticsOrgId) {
    throw new AppError('permission_denied', `${clientOrgId} is not a client of ${logisticsOrgId}.`);
  }
  await requireMemberOrDispatcher(clientOrg, userId);
}

async function listRecords(input: ExportInput): Promise<LedgerRecord[]> {
  const { logisticsOrgId, clientOrgId, periodStart, periodEnd } = input;
  const query = clientOrgId
    ? getCollection('ledgerRecords')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('client.id', '==', clientOrgId)
        .where('date', '>=', periodStart)
        .where('date', '<=', periodEnd)
    : getCollection('ledgerRecords')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('date', '>=', periodStart)
        .where('date', '<=', periodEnd);
  const records = await listDocuments(query.limit(MAX_RECORD_COUNT + 1));
  if (records.length > MAX_RECORD_COUNT) {
    throw new AppError('too_many_transfers_to_export', `Over ${MAX_RECORD_COUNT} records match.`);
  }
  const driverId = input.audience === 'dispatcher' ? input.driverId : null;
  return records
    .filter(
      (record) =>
        !driverId || record.driver?.id === driverId || selectAmounts(record, input).length > 0,
    )
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || first.reference.localeCompare(second.reference),
    );
}

/** Reads only the records that the columns need: readings, their corrections, and damage. */
async function readMissionFacts(missionIds: readonly string[]): Promise<MissionFacts[]> {
  const [missions, inspections, photos, events] = await Promise.all([
    listDocuments(getCollection('missions').where('id', 'in', missionIds)),
    listDocuments(getCollection('inspections').where('missionId', 'in', missionIds)),
    listDocuments(
      getCollection('photos').where('missionId', 'in', missionIds).where('angle', '==', 'damage'),
    ),
    listDocuments(
      getCollection('missionEvents')
        .where('missionId', 'in', missionIds)
        .where('type', '==', 'odometer_corrected'),
    ),
  ]);
  return missions.map((mission) => {
    const isOwn = ({ missionId }: { missionId: string }) => missionId === mission.id;
    const records = {
      inspections: inspections.filter(isOwn),
      photos: photos.filter(isOwn),
      events: events.filter(isOwn),
      signatures: [],
    };
    return { mission, records };
  });
}

async function indexMissionFacts(records: readonly LedgerRecord[]) {
  const missionIds = records.flatMap(({ missionId }) => missionId ?? []);
  const requests = [];
  for (let index = 0; index < missionIds.length; index += MAX_FILTER_VALUE_COUNT) {
    requests.push(readMissionFacts(missionIds.slice(index, index + MAX_FILTER_VALUE_COUNT)));
  }
  const facts = (await Promise.all(requests)).flat();
  return new Map<string | null, MissionFacts>(facts.map((entry) => [entry.mission.id, entry]));
}

/** Exports the ledger records dated in the period, which are what the monthly totals add up. */
export const exportTransfers = defineCallable(
  'exportTransfers',
  async (input, { userId }) => {
    await authorizeExport(input, userId);
    if ((await backfillLedgerPage(input.logisticsOrgId)) !== null) {
      throw new AppError(
        'totals_not_ready',
        `The ledger of ${input.logisticsOrgId} is incomplete.`,
      );
    }
    const records = await listRecords(input);
    if (records.length === 0) throw new AppError('no_transfers_to_export', 'No record matches.');

    const factsByMissionId = await indexMissionFacts(records);
    const rows = records.flatMap((record) =>
      buildTransferRows(record, factsByMissionId.get(record.missionId), input),
    );
    return { csv: buildCsv(alignColumns(rows), input.decimalSeparator) };
  },
  { memory: '1GiB', concurrency: 4 },
);
