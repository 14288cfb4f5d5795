import { AppError, HOUR_MS, MAX_ERROR_REPORT_COUNT } from '@/domain';
import { createFakeCoreServices } from '@/test/support/fakes/createFakeCoreServices';
import { createErrorReporter } from './createErrorReporter';

function arrangeReporter() {
  const { appState, functions } = createFakeCoreServices();
  return { appState, call: functions.call, ...createErrorReporter(functions, appState) };
}

afterEach(() => jest.useRealTimers());

test('an unexpected error is sent with its source and cause', () => {
  const { call, reportError } = arrangeReporter();

  reportError(new Error('Resize failed.', { cause: new Error('ENOMEM') }), 'queue');

  expect(call).toHaveBeenCalledWith('reportErrors', {
    reports: [{ source: 'queue', description: expect.stringContaining('ENOMEM') }],
  });
});

test('a network failure is not sent', () => {
  const { call, reportError } = arrangeReporter();

  reportError(new AppError('network', 'fetch failed.'), 'queue');

  expect(call).not.toHaveBeenCalled();
});

test('a repeated error is sent once', () => {
  const { call, reportError } = arrangeReporter();
  const error = new Error('Render failed.');

  reportError(error, 'render');
  reportError(error, 'render');

  expect(call).toHaveBeenCalledTimes(1);
});

test('a burst of distinct errors is capped', () => {
  const { call, reportError } = arrangeReporter();

  for (let index = 0; index < 50; index++) reportError(new Error(`Error ${index}`), 'queue');

  expect(call).toHaveBeenCalledTimes(MAX_ERROR_REPORT_COUNT);
});

test('a repeated error is sent again after an hour', () => {
  jest.useFakeTimers();
  const { call, reportError } = arrangeReporter();
  const error = new Error('Render failed.');
  reportError(error, 'render');

  jest.advanceTimersByTime(HOUR_MS);
  reportError(error, 'render');

  expect(call).toHaveBeenCalledTimes(2);
});

test('a report that failed offline is sent when the app next opens', async () => {
  const { appState, call, reportError } = arrangeReporter();
  call.mockRejectedValueOnce(new AppError('network', 'fetch failed.'));
  reportError(new Error('Render failed.'), 'render');
  await Promise.resolve();

  appState.enterForeground();

  expect(call.mock.calls[1]).toEqual(call.mock.calls[0]);
});
