import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';
import { AppError, errorCodeSchema, type ErrorCode } from '@/domain';
import { runWithTimeout } from '../runWithTimeout';

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'credentials_invalid',
  'auth/invalid-email': 'credentials_invalid',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'password_weak',
  'auth/requires-recent-login': 'unauthenticated',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'credentials_invalid',
  'auth/user-not-found': 'credentials_invalid',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'password_weak',
  'auth/wrong-password': 'credentials_invalid',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'invalid-argument': 'invalid_input',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  unavailable: 'network',
  // The lite SDK reports a failed `fetch` as `unknown`.
  unknown: 'network',
};

const ERROR_FIELDS: Partial<Record<ErrorCode, string>> = {
  credentials_invalid: 'password',
  email_in_use: 'email',
  password_weak: 'password',
};

const refusalSchema = z.object({
  code: errorCodeSchema,
  field: z.string().optional(),
});

/** An unlisted Firebase code maps to `server`, which is retryable, so no queued work is dropped. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) {
    return new AppError('unexpected', String(error), { cause: error });
  }
  const refusal = error instanceof FunctionsError && refusalSchema.safeParse(error.details).data;
  if (refusal) return new AppError(refusal.code, error.message, { field: refusal.field });

  const code = ERROR_CODES[error.code] ?? 'server';
  return new AppError(code, error.message, { field: ERROR_FIELDS[code], cause: error });
}

/** Runs `request` with a timeout, and rejects only with an `AppError`. */
export async function runFirebaseRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  try {
    return await runWithTimeout(request, timeoutMs);
  } catch (error) {
    throw toAppError(error);
  }
}
