import { ZodError } from 'zod';
import { AppError } from '@/domain';
import { logFailure } from './logFailure';

/**
 * Wraps the handler of a trigger that has `retry`. A refusal or a document that fails its schema is
 * logged and skipped, because the platform would repeat it for a day with the same result.
 */
export function skipPermanentFailures<Event extends { document: string }>(
  handleEvent: (event: Event) => Promise<void>,
) {
  return async (event: Event): Promise<void> => {
    try {
      await handleEvent(event);
    } catch (error) {
      const isPermanent =
        error instanceof ZodError || (error instanceof AppError && !error.isRetryable);
      if (!isPermanent) throw error;
      logFailure(error, { path: event.document });
    }
  };
}
