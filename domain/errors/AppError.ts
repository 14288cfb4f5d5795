import type { ErrorCode } from './errorMessages';

const RETRYABLE_CODES: readonly ErrorCode[] = [
  'network',
  'timeout',
  'server',
  'uploads_pending',
  'app_outdated',
];

/** The serializable form of an `AppError`, for the store and for callable responses. */
export interface AppErrorData {
  code: ErrorCode;
  isRetryable: boolean;
  /** The path of the input field that caused the error. */
  field?: string;
}

export class AppError extends Error implements AppErrorData {
  readonly code: ErrorCode;
  readonly isRetryable: boolean;
  readonly field?: string;

  /** `message` is for logs. Users see `getErrorMessage(code)`. */
  constructor(code: ErrorCode, message: string, options: { field?: string; cause?: unknown } = {}) {
    super(`${code}: ${message}`, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.isRetryable = RETRYABLE_CODES.includes(code);
    this.field = options.field;
  }
}

/** False for a network failure or a refusal, which the user is told about and no log needs. */
export function isUnexpectedError(error: unknown): boolean {
  return !(error instanceof AppError) || error.code === 'unexpected';
}

/** Omits the message and the cause, so report an unexpected error before converting it. */
export function toAppErrorData(error: unknown): AppErrorData {
  if (!(error instanceof AppError)) return { code: 'unexpected', isRetryable: false };
  const { code, isRetryable, field } = error;
  return field ? { code, isRetryable, field } : { code, isRetryable };
}
