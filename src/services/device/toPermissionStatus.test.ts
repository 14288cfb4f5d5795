import { PermissionStatus } from 'expo';
import { toPermissionStatus } from './toPermissionStatus';

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'undetermined'],
  [PermissionStatus.DENIED, false, 'denied'],
])('%s with canAskAgain %s is %s', (status, canAskAgain, expected) => {
  const granted = status === PermissionStatus.GRANTED;

  expect(toPermissionStatus({ status, granted, canAskAgain, expires: 'never' })).toBe(expected);
});
