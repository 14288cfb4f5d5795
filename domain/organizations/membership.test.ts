import { mergeAccess, normalizeAccess } from './membership';

test.each([
  ['logistics', 'driver', false, true],
  ['logistics', 'admin', false, false],
  ['logistics', 'admin', true, true],
  ['client', 'admin', true, false],
] as const)('a %s %s who requests canDrive %s gets %s', (kind, role, canDrive, expected) => {
  expect(normalizeAccess(kind, { role, canDrive }).canDrive).toBe(expected);
});

test('a driver who is invited as an admin keeps driving', () => {
  const access = mergeAccess(
    { role: 'driver', canDrive: true },
    { role: 'admin', canDrive: false },
  );

  expect(access).toEqual({ role: 'admin', canDrive: true });
});
