import {
  FIELD_SEPARATORS,
  IMPORT_FIELD_LABELS,
  IMPORT_FORMATS,
  type ImportColumn,
  type ImportCorrection,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportQuestion,
  type MappedHeading,
  type Place,
  type RowProblem,
} from '@/domain';
import { isVehicleIdentifier, suggestColumnMapping } from './columnMapping';
import { createEncodingQuestion, isAmbiguousText } from './encodings';
import { createFieldError, RowError, UnusableFileError } from './importErrors';
import { readTable, type Table, type TableRow } from './readTable';

export interface ImportRow {
  /** Returns the corrected or original text of `field`, which is empty if no column has it. */
  getText: (field: ImportField) => string;
  /** Returns the place that the user chose in the preview for an address field. */
  getPlace: (field: ImportField) => Place | null;
}

/** Returns the user's answer to `question` if there is one, and lists the question in the preview. */
export type AskQuestion = (question: ImportQuestion) => string | undefined;

export interface ImportFormat<Value> {
  kind: ImportKind;
  /** Each entry needs a column for one of its fields, unless rows parse without it. */
  requiredFields: readonly (readonly [ImportField, ...ImportField[]])[];
  /** The returned function throws `RowError`. `rows` are all rows, for what the file shows as a whole. */
  createRowParser: (
    rows: readonly ImportRow[],
    askQuestion: AskQuestion,
  ) => (row: ImportRow) => Value;
}

export interface FileOptions extends Partial<ImportOptions> {
  rememberedColumns?: readonly MappedHeading[];
}

export type RowResult<Value> = { rowNumber: number; summary: string } & (
  { value: Value } | { problem: RowProblem } | { isTotal: true }
);

export interface ParsedFile<Value> {
  columns: ImportColumn[];
  questions: ImportQuestion[];
  fileError: string | null;
  results: RowResult<Value>[];
}

const SAMPLE_COUNT = 20;
const MAX_SUMMARY_LENGTH = 80;
const SUMMARY_CELL_COUNT = 3;

function mapColumns(
  kind: ImportKind,
  { headings, rows }: Table,
  options: FileOptions,
): ImportColumn[] {
  const columns = headings.map((heading, index) => {
    const values = rows.flatMap(({ cells }) => cells[index] || []);
    return { heading, samples: values.slice(0, SAMPLE_COUNT) };
  });
  const mapping =
    options.columnMapping ?? suggestColumnMapping(kind, columns, options.rememberedColumns ?? []);
  return columns.map(({ heading, samples }, index) => ({
    heading,
    sample: samples[0]?.slice(0, MAX_SUMMARY_LENGTH) ?? '',
    field: mapping[index] ?? null,
  }));
}

function assertRowCount(kind: ImportKind, rowCount: number): void {
  const { maxRowCount } = IMPORT_FORMATS[kind];
  if (rowCount === 0) throw new UnusableFileError(`The file has headings but no ${kind}s.`);
  if (rowCount <= maxRowCount) return;
  throw new UnusableFileError(
    `The file has more than ${maxRowCount.toLocaleString('en')} ${kind}s. Split it and import each part.`,
  );
}

function assertFieldsUnique(columns: readonly ImportColumn[]): void {
  const fields = columns.flatMap(({ field }) => (field && !FIELD_SEPARATORS[field] ? field : []));
  const repeatedField = fields.find((field, index) => fields.indexOf(field) !== index);
  if (!repeatedField) return;
  throw new UnusableFileError(
    `The file has two ${IMPORT_FIELD_LABELS[repeatedField]} columns. Set one to “Not imported”.`,
  );
}

const TOTAL_LABEL = /^(grand |sub-?)?(total[es]?|totaal|sum(me|a)?|gesamt|razem|count)\b/i;

function isTotalRow({ cells }: TableRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return (
    TOTAL_LABEL.test(label) && !isVehicleIdentifier(label) && !values.some(isVehicleIdentifier)
  );
}

function toImportRow(
  { cells }: TableRow,
  columns: readonly ImportColumn[],
  corrections: readonly ImportCorrection[],
): ImportRow {
  const findCorrection = (field: ImportField) =>
    corrections.findLast((correction) => correction.field === field)?.value;
  return {
    getText: (field) => {
      const value = findCorrection(field);
      if (value !== undefined) return typeof value === 'string' ? value : '';
      const text = cells
        .filter((cell, index) => cell && columns[index]?.field === field)
        .join(FIELD_SEPARATORS[field]);
      return field === 'notes' ? text : text.replace(/ ?\n\s*/g, FIELD_SEPARATORS[field] ?? ' ');
    },
    getPlace: (field) => {
      const value = findCorrection(field);
      return typeof value === 'object' ? value : null;
    },
  };
}

const UNREADABLE_CHARACTER = /[\0-\t\v-\x1f\x7f-\x9f\uFFFD]/;

/** Returns a check that throws `RowError` if a row's text may have been decoded wrongly. */
function createDecodingCheck(
  { rows, encoding }: Table,
  columns: readonly ImportColumn[],
  askQuestion: AskQuestion,
) {
  const fields = columns.flatMap(({ field }) => field ?? []);
  const texts = rows.flatMap(({ cells }) => cells.filter((_, index) => columns[index]?.field));
  const question = createEncodingQuestion(texts, encoding);
  const isUnanswered = question !== null && askQuestion(question) === undefined;

  return (row: ImportRow) => {
    for (const field of fields) {
      const text = row.getText(field);
      if (isUnanswered && isAmbiguousText(text, encoding)) {
        throw createFieldError(
          field,
          text,
          'Confirm how this file’s accents are spelled.',
          question,
        );
      }
      if (UNREADABLE_CHARACTER.test(text)) {
        const message = `${IMPORT_FIELD_LABELS[field]} has an unreadable letter. Retype it, or save the file as CSV UTF-8.`;
        throw new RowError(message, field, text);
      }
    }
  };
}

function parseRows<Value>(
  format: ImportFormat<Value>,
  table: Table,
  columns: readonly ImportColumn[],
  corrections: readonly ImportCorrection[],
  askQuestion: AskQuestion,
): RowResult<Value>[] {
  const entries = table.rows.map((tableRow) => {
    const rowCorrections = corrections.filter(({ rowNumber }) => rowNumber === tableRow.rowNumber);
    return { tableRow, row: toImportRow(tableRow, columns, rowCorrections) };
  });
  const assertDecoded = createDecodingCheck(table, columns, askQuestion);
  const parseRow = format.createRowParser(
    entries.map(({ row }) => row),
    askQuestion,
  );

  return entries.map(({ tableRow, row }) => {
    const { rowNumber, cells } = tableRow;
    const summary = cells
      .filter(Boolean)
      .slice(0, SUMMARY_CELL_COUNT)
      .join(' · ')
      .slice(0, MAX_SUMMARY_LENGTH);
    if (isTotalRow(tableRow)) return { rowNumber, summary, isTotal: true };
    try {
      if (cells.slice(columns.length).some(Boolean)) {
        throw new RowError(
          'This row has more values than there are columns. Look for a stray separator.',
          null,
        );
      }
      assertDecoded(row);
      return { rowNumber, summary, value: parseRow(row) };
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { rowNumber, summary, problem: error.problem };
    }
  });
}

function assertRequiredColumns(
  { requiredFields }: ImportFormat<unknown>,
  columns: readonly ImportColumn[],
): void {
  const missingFields = requiredFields.find(
    (fields) => !columns.some(({ field }) => field && fields.includes(field)),
  );
  if (!missingFields) return;
  const label = IMPORT_FIELD_LABELS[missingFields[0]];
  throw new UnusableFileError(
    `The file has no ${label} column. Choose which one to import as ${label}.`,
  );
}

/** Reads a file, maps its columns and parses each row. One row's problem never affects another row. */
export async function parseImportFile<Value>(
  bytes: Uint8Array,
  fileName: string,
  format: ImportFormat<Value>,
  options: FileOptions,
): Promise<ParsedFile<Value>> {
  const { answers = {}, corrections = [] } = options;
  const questions = new Map<string, ImportQuestion>();
  const askQuestion: AskQuestion = (question) => {
    questions.set(question.id, question);
    return answers[question.id];
  };
  let columns: ImportColumn[] = [];

  try {
    const table = await readTable(bytes, fileName, answers);
    if (table.sheetQuestion && askQuestion(table.sheetQuestion) === undefined) {
      throw new UnusableFileError('Several sheets have a list. Choose the one to import.');
    }
    assertRowCount(format.kind, table.rows.filter((row) => !isTotalRow(row)).length);
    columns = mapColumns(format.kind, table, options);
    assertFieldsUnique(columns);

    const results = parseRows(format, table, columns, corrections, askQuestion);
    const isStalled = !results.some((result) => 'value' in result) && questions.size === 0;
    if (isStalled) assertRequiredColumns(format, columns);
    return { columns, questions: [...questions.values()], fileError: null, results };
  } catch (error) {
    if (!(error instanceof UnusableFileError)) throw error;
    return { columns, questions: [...questions.values()], fileError: error.message, results: [] };
  }
}
