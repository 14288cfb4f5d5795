import { buildMission, buildSignature } from '../../test/support/builders';
import { findSignature } from './missionRecords';

const MISSION = buildMission({ driverId: 'driver-2', driverIds: ['driver-1', 'driver-2'] });

test.each([
  ['the client’s remote signature', 'the driver', 'client-1', 'driver-2'],
  ['the signature that the driver collected', 'a replaced driver', 'driver-2', 'driver-1'],
])('%s is not displaced by a later one from %s', (_first, _second, ownerId, laterOwnerId) => {
  const signatures = [
    buildSignature({ role: 'recipient', ownerId, signedAt: 1000 }),
    buildSignature({ role: 'recipient', ownerId: laterOwnerId, signedAt: 2000 }),
  ];

  expect(findSignature(MISSION, signatures, 'recipient')?.ownerId).toBe(ownerId);
});

test.each([
  ['recipient', true],
  ['driver', false],
] as const)('a replaced driver’s %s signature counts: %s', (role, isCounted) => {
  const signatures = [buildSignature({ role, ownerId: 'driver-1' })];

  expect(findSignature(MISSION, signatures, role) !== undefined).toBe(isCounted);
});
