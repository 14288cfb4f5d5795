import * as logger from 'firebase-functions/logger';
import { AppError, describeError, isUnexpectedError } from '@/domain';

/**
 * Logs a refusal as a warning, and any other error with its cause. `context` and an `AppError`'s
 * message hold ids, never names, addresses or other input.
 */
export function logFailure(error: unknown, context: Record<string, string | undefined>): void {
  if (error instanceof AppError && !isUnexpectedError(error)) {
    logger.warn('Request refused', { ...context, code: error.code, reason: error.message });
  } else {
    logger.error('Unexpected error', { ...context, description: describeError(error) });
  }
}
