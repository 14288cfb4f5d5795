import { MINUTE_MS } from '@/domain';
import { assertRecentAuthentication } from './assertRecentAuthentication';

test('accepts a password that was entered a minute ago', () => {
  expect(() => assertRecentAuthentication(Date.now() - MINUTE_MS)).not.toThrow();
});

test('rejects a password that was entered 6 minutes ago', () => {
  expect(() => assertRecentAuthentication(Date.now() - 6 * MINUTE_MS)).toThrow(
    'reauthentication_required',
  );
});
