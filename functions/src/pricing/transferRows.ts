import {
  CLOSURE_OUTCOME_LABELS,
  fromKm,
  getFullAddress,
  getPlateLabel,
  getPricedDistanceKm,
  getStatusTime,
  getTimeZone,
  getVehicleCondition,
  getVehicleName,
  MISSION_STATUS_LABELS,
  toWallTime,
  type LedgerAmount,
  type LedgerRecord,
  type Mission,
  type MissionRecords,
  type ParsedCallableInput,
  type Stop,
} from '@/domain';
import { formatCsvAmount } from '../common/buildCsv';

type ExportOptions = ParsedCallableInput<'exportTransfers'>;
export type CsvRow = Record<string, string | number | null>;

export interface MissionFacts {
  mission: Mission;
  records: MissionRecords;
}

function formatStopTime(timestamp: number | null, stop: Stop): string | null {
  return timestamp === null ? null : toWallTime(timestamp, getTimeZone(stop)).replace('T', ' ');
}

function getTripColumns(
  { mission, records }: MissionFacts,
  { distanceUnit }: ExportOptions,
): CsvRow {
  const { pickup, drop, closure } = mission;
  const { departure, arrival, damages } = getVehicleCondition(mission, records);
  const [departureKm = null, arrivalKm = null] = [departure?.odometerKm, arrival?.odometerKm];
  const drivenKm = departureKm === null || arrivalKm === null ? null : arrivalKm - departureKm;
  const toDistance = (kilometers: number) => Math.round(fromKm(kilometers, distanceUnit));
  return {
    Status: closure
      ? CLOSURE_OUTCOME_LABELS[closure.outcome]
      : MISSION_STATUS_LABELS[mission.status],
    'Order number': mission.clientReference,
    Plate: getPlateLabel(mission.vehicle),
    Vehicle: getVehicleName(mission.vehicle),
    Pickup: getFullAddress(pickup),
    'Drop-off': getFullAddress(drop),
    'Earliest pickup (local time)': formatStopTime(mission.earliestPickup, pickup),
    'Picked up (local time)': formatStopTime(getStatusTime(mission, 'picked_up'), pickup),
    'Deadline (local time)': formatStopTime(mission.deadline, drop),
    'Delivered (local time)': formatStopTime(getStatusTime(mission, 'delivered'), drop),
    [`Estimated distance (${distanceUnit})`]: toDistance(getPricedDistanceKm(mission)),
    [`Driven distance (${distanceUnit})`]: drivenKm === null ? null : toDistance(drivenKm),
    'New damage': arrival ? damages.filter((damage) => damage.isNew).length : null,
  };
}

function getAmountColumns(amounts: readonly LedgerAmount[], options: ExportOptions): CsvRow {
  const sumCents = (side: LedgerAmount['side'], kind?: LedgerAmount['kind']) =>
    amounts
      .filter((amount) => amount.side === side && (!kind || amount.kind === kind))
      .reduce((totalCents, amount) => totalCents + amount.amountCents, 0);
  const format = (amountCents: number) => formatCsvAmount(amountCents, options.decimalSeparator);

  const priceColumns = {
    Price: format(sumCents('revenue', 'transfer')),
    Waiting: format(sumCents('revenue', 'waiting')),
    'Rebilled expenses': format(sumCents('revenue', 'expense')),
  };
  if (options.audience === 'client') {
    return { ...priceColumns, 'Total before VAT': format(sumCents('revenue')) };
  }
  return {
    ...priceColumns,
    Revenue: format(sumCents('revenue')),
    'Driver fee': format(sumCents('cost', 'transfer')),
    'Waiting pay': format(sumCents('cost', 'waiting')),
    'Driver expenses': format(sumCents('cost', 'expense')),
    'Driver cost': format(sumCents('cost')),
    Margin: format(sumCents('revenue') - sumCents('cost')),
  };
}

/** A client's rows are built from revenues alone, so no cost can show, even as a currency. */
export function selectAmounts({ amounts }: LedgerRecord, options: ExportOptions): LedgerAmount[] {
  if (options.audience === 'client') return amounts.filter(({ side }) => side === 'revenue');
  return amounts.filter(({ driver }) => !options.driverId || driver?.id === options.driverId);
}

/**
 * Returns one row for each currency of `record`. Only the first has the trip's columns, so that
 * distances add up. `facts` is absent for an invoice's manual lines and for a credit note.
 */
export function buildTransferRows(
  record: LedgerRecord,
  facts: MissionFacts | undefined,
  options: ExportOptions,
): CsvRow[] {
  const amounts = selectAmounts(record, options);
  const currencies = [...new Set(amounts.map(({ currency }) => currency))];
  const onTimeText = record.isOnTime ? 'Yes' : 'No';
  const tripColumns: CsvRow = facts
    ? { ...getTripColumns(facts, options), 'On time': record.isOnTime === null ? null : onTimeText }
    : { Status: record.missionId ? null : 'Invoice adjustment' };

  return (currencies.length > 0 ? currencies : [record.currency]).map((currency, index) => ({
    Reference: record.reference,
    Date: record.date,
    Client: record.client?.name ?? null,
    Driver: record.driver?.name ?? null,
    ...(index === 0 ? tripColumns : {}),
    Currency: currency,
    ...getAmountColumns(
      amounts.filter((amount) => amount.currency === currency),
      options,
    ),
  }));
}

/** Gives every row the keys of the widest one, in its order. */
export function alignColumns(rows: readonly CsvRow[]): CsvRow[] {
  const widestKeys = rows
    .map((row) => Object.keys(row))
    .reduce((widest, keys) => (keys.length > widest.length ? keys : widest));
  return rows.map((row) => Object.fromEntries(widestKeys.map((key) => [key, row[key] ?? null])));
}
