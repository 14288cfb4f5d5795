import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain';
import { logFailure } from './logFailure';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn(), warn: jest.fn() }));

test('a refusal is logged as a warning with its code and ids', () => {
  logFailure(new AppError('not_found', 'Mission m1 does not exist.'), { userId: 'u1' });

  expect(logger.warn).toHaveBeenCalledWith(
    'Request refused',
    expect.objectContaining({ code: 'not_found', userId: 'u1' }),
  );
});

test('an unexpected error is logged with its cause', () => {
  logFailure(new Error('Commit failed.', { cause: new Error('ECONNRESET') }), { userId: 'u1' });

  expect(logger.error).toHaveBeenCalledWith('Unexpected error', {
    userId: 'u1',
    description: expect.stringContaining('ECONNRESET'),
  });
});
