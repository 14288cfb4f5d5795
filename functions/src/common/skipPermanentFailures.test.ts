import * as logger from 'firebase-functions/logger';
import { AppError, userSchema } from '@/domain';
import { skipPermanentFailures } from './skipPermanentFailures';

jest.mock('firebase-functions/logger');

function runTrigger(error: Error) {
  return skipPermanentFailures(() => Promise.reject(error))({ document: 'users/user-1' });
}

test('a document that fails its schema is logged with its path, and not retried', async () => {
  await runTrigger(userSchema.safeParse({}).error!);

  expect(logger.error).toHaveBeenCalledWith(
    'Unexpected error',
    expect.objectContaining({ path: 'users/user-1' }),
  );
});

test('a refusal is not retried', async () => {
  await expect(runTrigger(new AppError('not_found', 'No user.'))).resolves.toBeUndefined();
});

test('any other failure rejects, so that the platform retries the event', async () => {
  await expect(runTrigger(new Error('DEADLINE_EXCEEDED'))).rejects.toThrow('DEADLINE_EXCEEDED');
});
