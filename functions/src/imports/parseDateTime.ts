import { calendarDateSchema, DAY_MS, MINUTE_MS, toSearchKey } from '@/domain';

export type DateOrder = 'day_first' | 'month_first';

export interface DateTimeParts {
  /** `YYYY-MM-DD`, or `null` for a time alone. */
  date: string | null;
  /** `HH:mm`, or `null` for a date alone. */
  time: string | null;
  /** `Z` or `+01:00`, if the text states one. */
  utcOffset: string | null;
}

const LANGUAGES = ['en', 'fr', 'de', 'nl', 'es', 'it', 'pl'];

/** Returns the names of the months or weekdays of `timestamps` in each language, with their index. */
function listNames(options: Intl.DateTimeFormatOptions, timestamps: number[]) {
  return LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return timestamps.map((timestamp, index) => ({
      key: toSearchKey(format.format(timestamp).replace(/\d+\.?|\bde\b/g, '')),
      index,
    }));
  });
}

// With a day, Polish month names take the form that dates use.
const MONTH_NAMES = listNames(
  { day: 'numeric', month: 'long' },
  Array.from({ length: 12 }, (_, month) => Date.UTC(2000, month)),
);
const WEEKDAY_NAMES = listNames(
  { weekday: 'long' },
  Array.from({ length: 7 }, (_, day) => day * DAY_MS),
);
const FILLER_WORDS = [
  't',
  'at',
  'a',
  'um',
  'om',
  'las',
  'alle',
  'ore',
  'o',
  'le',
  'from',
  'by',
  'r',
];

/** Returns the month, from 1, that `word` names or abbreviates without ambiguity. */
function findMonth(word: string): number | null {
  const months = new Set(
    MONTH_NAMES.filter(({ key }) => key.startsWith(toSearchKey(word))).map(
      ({ index }) => index + 1,
    ),
  );
  return months.size === 1 ? ([...months][0] ?? null) : null;
}

const YEAR = String.raw`(?<year>\d{4}|\d{2})(?![\d:h]|\s?[ap]m)`;
const MONTH_NAME = String.raw`(?<monthName>\p{L}{3,})\.?`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er)?`;

/** `first` and `second` are the day and the month, in either order. */
const DATE_PATTERNS = [
  String.raw`(?<year>20\d\d)(?<separator>[-/.]?)(?<month>\d\d)\k<separator>(?<day>\d\d)`,
  String.raw`(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})`,
  String.raw`(?<first>\d{1,2})[-/.] ?(?<second>\d{1,2})[-/.] ?${YEAR}`,
  String.raw`(?<first>\d{1,2})/(?<second>\d{1,2})`,
  String.raw`${DAY}[-/. ]*(?:de |of )?${MONTH_NAME}(?:[-/, ]+(?:de )?${YEAR})?`,
  String.raw`${MONTH_NAME} ${DAY}(?:,? ${YEAR})?`,
].map((source) => new RegExp(String.raw`(?<![\d:])${source}(?![\d:])`, 'iu'));

const TIME =
  /^(?<hour>\d{1,2})(?:[:.hu](?<minute>\d\d)(?::\d\d(?:\.\d+)?)?)?(?<suffix>[ap]m|h|u|uhr|uur)?(?<utcOffset>z|(?<=:\d\d:[\d.]+)[+-]\d\d:\d\d|\+\d\d:\d\d)?$/;

/** Days since Excel's epoch, or a fraction of a day, as a cell without a date format holds them. */
const SERIAL_NUMBER = /^(?:[45]\d{4}(?:[.,]\d+)?|0[.,]\d{3,})$/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

function parseSerialNumber(text: string): DateTimeParts {
  const days = Number(text.replace(',', '.'));
  const timestamp = EXCEL_EPOCH + Math.round((days * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  const [date = '', time = ''] = new Date(timestamp).toISOString().slice(0, 16).split('T');
  return {
    date: days < 1 ? null : date,
    time: Number.isInteger(days) ? null : time,
    utcOffset: null,
  };
}

function matchDate(text: string) {
  for (const pattern of DATE_PATTERNS) {
    const match = pattern.exec(text);
    const { monthName } = match?.groups ?? {};
    if (match && (!monthName || findMonth(monthName))) return match;
  }
  return null;
}

/** Returns the orders in which the date in `text` can be read, or none if its format has no such choice. */
export function listDateOrders(text: string): DateOrder[] {
  const { first, second } = matchDate(text)?.groups ?? {};
  if (!first || Number(first) === Number(second)) return [];
  if (Number(first) > 12) return ['day_first'];
  return Number(second) > 12 ? ['month_first'] : ['day_first', 'month_first'];
}

const toTwoDigits = (value: string | number) => String(value).padStart(2, '0');

/** A date without a year is its occurrence nearest to `now`. */
function toCalendarDate(
  groups: Record<string, string | undefined>,
  order: DateOrder,
  now: number,
): string {
  const { first = '', second = '', monthName, year } = groups;
  const day = groups.day ?? (order === 'day_first' ? first : second);
  const month =
    groups.month ?? (monthName && findMonth(monthName)) ?? (order === 'day_first' ? second : first);
  const toDate = (fullYear: string | number) =>
    `${fullYear}-${toTwoDigits(month)}-${toTwoDigits(day)}`;
  if (year) return toDate(year.padStart(4, '20'));

  const currentYear = new Date(now).getUTCFullYear();
  const dates = [currentYear, currentYear + 1, currentYear - 1].map(toDate);
  return (
    dates.find((date) => Math.abs(Date.parse(date) - now) <= 183 * DAY_MS) ?? toDate(currentYear)
  );
}

function parseTime(text: string): Omit<DateTimeParts, 'date'> | null {
  const { hour, minute = '00', suffix, utcOffset } = TIME.exec(text)?.groups ?? {};
  if (hour === undefined) return null;
  const isTwelveHour = suffix === 'am' || suffix === 'pm';
  if (Number(hour) > (isTwelveHour ? 12 : 23) || Number(minute) > 59) return null;
  const dayHour = isTwelveHour ? (Number(hour) % 12) + (suffix === 'pm' ? 12 : 0) : hour;
  return { time: `${toTwoDigits(dayHour)}:${minute}`, utcOffset: utcOffset?.toUpperCase() ?? null };
}

/** Removes weekdays, words such as `at`, and spacing. What remains is a time, or is not understood. */
function removeFillerWords(text: string): string {
  const isFiller = (key: string) =>
    FILLER_WORDS.includes(key) ||
    (key.length >= 2 && WEEKDAY_NAMES.some((weekday) => weekday.key.startsWith(key)));
  return text
    .toLowerCase()
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(/\p{L}+\.?/gu, (word) => (isFiller(toSearchKey(word)) ? '' : word))
    .replace(/[\s,]|^\s*[-–]/g, '');
}

const MAX_TEXT_LENGTH = 80;

/**
 * Parses a date, a time or both, as people and Excel write them. `order` applies only to a date that
 * is valid in both orders. Returns `null` if any part of `text` is not understood.
 */
export function parseDateTime(
  text: string,
  order: DateOrder,
  now = Date.now(),
): DateTimeParts | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (SERIAL_NUMBER.test(text)) return parseSerialNumber(text);

  const match = matchDate(text);
  const possibleOrders = listDateOrders(text);
  const dateOrder = possibleOrders.includes(order) ? order : (possibleOrders[0] ?? order);
  const date = match?.groups ? toCalendarDate(match.groups, dateOrder, now) : null;
  if (date !== null && !calendarDateSchema.safeParse(date).success) return null;

  const timeText = removeFillerWords(match ? text.replace(match[0], ' ') : text);
  if (timeText === '') return date === null ? null : { date, time: null, utcOffset: null };
  const time = parseTime(timeText);
  return time && { date, ...time };
}

export function isDateOrTime(text: string): boolean {
  return !/^\d+$/.test(text) && parseDateTime(text, 'day_first') !== null;
}
