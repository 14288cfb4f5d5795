import {
  IMPORT_FIELD_LABELS,
  type ImportField,
  type ImportQuestion,
  type RowProblem,
} from '@/domain';

/** Its message tells the user why no row of the file can be imported. */
export class UnusableFileError extends Error {}

/** Its message tells the user what to correct in one row. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(message: string, field: ImportField | null, text = '', question?: ImportQuestion) {
    super(message);
    this.problem = { message, field, text, questionId: question?.id ?? null };
  }
}

const MAX_QUOTED_LENGTH = 40;

export function quoteText(text: string): string {
  const characters = [...text];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

/** Reports `text` as invalid for `reason`, or as missing if it is empty. */
export function createFieldError(
  field: ImportField,
  text: string,
  reason = '',
  question?: ImportQuestion,
): RowError {
  const label = IMPORT_FIELD_LABELS[field];
  const message = text === '' ? `${label} is missing.` : `${label} ${quoteText(text)}: ${reason}`;
  return new RowError(message, field, text, question);
}
