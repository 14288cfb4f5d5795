import {
  DAY_MS,
  DEFAULT_DEADLINE_TIME,
  DEFAULT_PICKUP_TIME,
  fromWallTime,
  getTimeZone,
  tripSchema,
  type ImportedTransfer,
  type ImportField,
  type ImportQuestion,
  type Stop,
  type Trip,
  type VehicleDetails,
  type VehicleIndex,
} from '@/domain';
import { parseVehicleRow, REQUIRED_VEHICLE_FIELDS } from '../vehicles/parseVehicleRow';
import { createFieldError, quoteText, RowError } from './importErrors';
import { listDateOrders, parseDateTime, type DateOrder, type DateTimeParts } from './parseDateTime';
import {
  parseImportFile,
  type AskQuestion,
  type FileOptions,
  type ImportRow,
} from './parseImportFile';
import { createStopParser, type StopContext } from './parseStop';

export interface TransferContext extends StopContext {
  storedVehicles: VehicleIndex<VehicleDetails & { archivedAt: number | null }>;
  now: number;
}

const TIME_FIELDS = ['earliestPickup', 'deadline'] as const;
type TimeField = (typeof TIME_FIELDS)[number];

const DATE_ORDERS = ['day_first', 'month_first'] as const;

function createDateOrderQuestion(text: string, now: number): ImportQuestion {
  const choices = DATE_ORDERS.map((order) => {
    const date = new Date(parseDateTime(text, order, now)?.date ?? now);
    return {
      value: order,
      label: date.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
    };
  });
  return { id: 'dateOrder', title: `Which day is ${quoteText(text)}?`, choices };
}

/** The file's unambiguous dates give the order of day and month. Failing that, the user is asked once. */
function createDateTimeReader(rows: readonly ImportRow[], askQuestion: AskQuestion, now: number) {
  const texts = rows
    .flatMap((row) => TIME_FIELDS.map(row.getText))
    .filter((text) => parseDateTime(text, 'day_first', now) !== null);
  const isAmbiguous = (text: string) => listDateOrders(text).length > 1;
  const shownOrders = [
    ...new Set(texts.filter((text) => !isAmbiguous(text)).flatMap(listDateOrders)),
  ];
  const ambiguousText = texts.find(isAmbiguous);
  const question =
    ambiguousText && shownOrders.length !== 1
      ? createDateOrderQuestion(ambiguousText, now)
      : undefined;
  const answer = question ? askQuestion(question) : shownOrders[0];
  const order: DateOrder | undefined = DATE_ORDERS.find((candidate) => candidate === answer);

  return (row: ImportRow, field: TimeField): DateTimeParts => {
    const text = row.getText(field);
    if (text === '') return { date: null, time: null, utcOffset: null };
    const parts = parseDateTime(text, order ?? 'day_first', now);
    if (!parts) throw createFieldError(field, text, 'That isn’t a date or a time.');
    if (!order && isAmbiguous(text))
      throw createFieldError(field, text, 'Confirm the day and the month.', question);
    return parts;
  };
}

function toTimestamp(date: string, time: string, utcOffset: string | null, stop: Stop): number {
  const wallTime = `${date}T${time}`;
  return utcOffset ? Date.parse(wallTime + utcOffset) : fromWallTime(wallTime, getTimeZone(stop));
}

/** Without a deadline, a transfer is due at the end of the first working hours after its pickup. */
function getTimes(
  pickupParts: DateTimeParts,
  deadlineParts: DateTimeParts,
  stops: Pick<Trip, 'pickup' | 'drop'>,
  defaultDate: string | null,
) {
  const pickupDate = pickupParts.date ?? defaultDate;
  if (!pickupDate) throw new RowError('The pickup date is missing.', 'earliestPickup');
  const earliestPickup = toTimestamp(
    pickupDate,
    pickupParts.time ?? DEFAULT_PICKUP_TIME,
    pickupParts.utcOffset,
    stops.pickup,
  );
  const getDeadline = (date: string) =>
    toTimestamp(
      date,
      deadlineParts.time ?? DEFAULT_DEADLINE_TIME,
      deadlineParts.utcOffset,
      stops.drop,
    );

  const deadline = getDeadline(deadlineParts.date ?? pickupDate);
  const isDefaultDeadline = deadlineParts.date === null && deadlineParts.time === null;
  if (!isDefaultDeadline || deadline > earliestPickup) return { earliestPickup, deadline };
  const nextDate = new Date(Date.parse(pickupDate) + DAY_MS).toISOString().slice(0, 10);
  return { earliestPickup, deadline: getDeadline(nextDate) };
}

function parseTrip(values: object, row: ImportRow, now: number): Trip {
  const result = tripSchema.safeParse(values);
  if (!result.success) {
    const [issue] = result.error.issues;
    const field = (issue?.path[0] === 'drop' ? 'dropAddress' : issue?.path[0]) as ImportField;
    throw new RowError(issue?.message ?? '', field, row.getText(field));
  }
  if (result.data.deadline > now) return result.data;
  const field = row.getText('deadline') === '' ? 'earliestPickup' : 'deadline';
  throw new RowError('Its deadline has already passed.', field, row.getText(field));
}

function createTransferParser(
  context: TransferContext,
  rows: readonly ImportRow[],
  askQuestion: AskQuestion,
) {
  const { storedVehicles, defaults, now } = context;
  const parseStop = createStopParser(context, askQuestion);
  const readDateTime = createDateTimeReader(rows, askQuestion, now);

  return (row: ImportRow): ImportedTransfer => {
    const vehicle = parseVehicleRow(row, storedVehicles);
    if (storedVehicles.findMatches(vehicle).some(({ archivedAt }) => archivedAt !== null)) {
      throw new RowError('This vehicle is archived. Restore it, then import the file again.', null);
    }
    const stops = { pickup: parseStop(row, 'pickup'), drop: parseStop(row, 'drop') };
    const times = getTimes(
      readDateTime(row, 'earliestPickup'),
      readDateTime(row, 'deadline'),
      stops,
      defaults.pickupDate,
    );
    const texts = { clientReference: row.getText('clientReference'), notes: row.getText('notes') };
    return { vehicle, trip: parseTrip({ ...stops, ...times, ...texts }, row, now) };
  };
}

/** Reads a CSV or XLSX list of transfers. Its times are local to each stop. */
export function parseTransferFile(
  bytes: Uint8Array,
  fileName: string,
  context: TransferContext,
  options: FileOptions = {},
) {
  return parseImportFile(
    bytes,
    fileName,
    {
      kind: 'transfer',
      requiredFields: REQUIRED_VEHICLE_FIELDS,
      createRowParser: (rows, askQuestion) => createTransferParser(context, rows, askQuestion),
    },
    options,
  );
}
