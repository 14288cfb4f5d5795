import { AppError } from './AppError';
import { describeError, errorCallables } from './errorReport';

test('a description includes the cause', () => {
  const error = new AppError('unexpected', 'Saving failed.', {
    cause: new TypeError('id is null'),
  });

  expect(describeError(error)).toContain('Caused by: TypeError: id is null');
});

test('a description omits email addresses', () => {
  expect(describeError(new Error('Rejected elise@belvoie.example'))).not.toContain('elise');
});

test('the description of an oversized error fits a report', () => {
  const reports = [{ source: 'queue', description: describeError(new Error('x'.repeat(1e6))) }];

  expect(errorCallables.reportErrors.input.safeParse({ reports }).success).toBe(true);
});
