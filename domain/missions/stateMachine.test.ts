import {
  buildInspection,
  buildMission,
  buildPhoto,
  buildRequiredPhotos,
  buildSignature,
} from '../../test/support/builders';
import { buildCompleteRecords, buildCorrectionEvent } from '../../test/support/missionBuilders';
import { missionActionSchema, type MissionAction } from './mission';
import type { MissionRecords } from './missionRecords';
import { ENDED_STATUSES, missionStatusSchema, type MissionStatus } from './missionStatus';
import {
  canEditRequest,
  canPerformAction,
  checkPreconditions,
  findTransition,
} from './stateMachine';

describe('findTransition', () => {
  test.each([
    ['assign', 'requested', 'assigned'],
    ['accept', 'assigned', 'accepted'],
    ['decline', 'assigned', 'requested'],
    ['pick_up', 'accepted', 'picked_up'],
    ['start', 'picked_up', 'in_transit'],
    ['deliver', 'in_transit', 'delivered'],
    ['complete', 'delivered', 'completed'],
    ['reassign', 'accepted', 'assigned'],
    ['unassign', 'accepted', 'requested'],
  ] as const)('%s leads from %s to %s', (action, status, expectedStatus) => {
    expect(findTransition({ status }, action)?.to).toBe(expectedStatus);
  });

  test('keeps the status when a started mission is reassigned', () => {
    expect(findTransition({ status: 'in_transit' }, 'reassign')?.to).toBeNull();
  });

  test.each(ENDED_STATUSES)('finds no transition from %s', (status) => {
    expect(
      missionActionSchema.options.filter((action) => findTransition({ status }, action)),
    ).toEqual([]);
  });
});

describe('canPerformAction', () => {
  test.each([
    ['client', ['requested', 'assigned', 'accepted']],
    ['dispatcher', ['requested', 'assigned', 'accepted']],
    ['driver', []],
  ] as const)('lets a %s cancel from %j', (actor, expectedStatuses) => {
    const statuses = missionStatusSchema.options.filter((status) =>
      canPerformAction({ status }, 'cancel', actor),
    );
    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('canEditRequest', () => {
  test.each([
    ['client', ['requested', 'assigned']],
    ['dispatcher', ['requested', 'assigned', 'accepted', 'picked_up', 'in_transit']],
    ['driver', []],
  ] as const)('holds for a %s in %j', (role, expectedStatuses) => {
    const statuses = missionStatusSchema.options.filter((status) =>
      canEditRequest({ status }, role),
    );
    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('checkPreconditions', () => {
  const departure = buildInspection({ odometerKm: 50_000 });
  const lowerArrival = buildInspection({ kind: 'arrival', odometerKm: 49_900 });

  function checkAction(
    status: MissionStatus,
    action: MissionAction,
    records: Partial<MissionRecords>,
  ) {
    const mission = buildMission({ status });
    return checkPreconditions(
      findTransition(mission, action)!,
      mission,
      buildCompleteRecords(records),
    );
  }

  test('refuses pick_up with 7 of 8 angles', () => {
    const photos = buildRequiredPhotos(departure).slice(1);
    expect(checkAction('accepted', 'pick_up', { photos })).toBe('inspection_incomplete');
  });

  test('does not count another driver’s photos', () => {
    const photos = buildRequiredPhotos(departure, { ownerId: 'driver-2' });
    expect(checkAction('accepted', 'pick_up', { photos })).toBe('inspection_incomplete');
  });

  test('allows pick_up before the photos have uploaded', () => {
    const photos = buildRequiredPhotos(departure, { uploadState: 'pending' });
    expect(checkAction('accepted', 'pick_up', { photos })).toBeNull();
  });

  test('refuses deliver with an odometer below the departure reading', () => {
    const inspections = [departure, lowerArrival];
    expect(checkAction('in_transit', 'deliver', { inspections })).toBe('odometer_below_departure');
  });

  test('compares the arrival odometer with the newest correction', () => {
    const inspections = [departure, lowerArrival];
    const events = [
      buildCorrectionEvent({ odometerKm: 49_000, recordedAt: 2 }),
      buildCorrectionEvent({ odometerKm: 60_000, recordedAt: 1 }),
    ];
    expect(checkAction('in_transit', 'deliver', { inspections, events })).toBeNull();
  });

  test('refuses complete with the driver’s signature only', () => {
    const signatures = [buildSignature({ role: 'driver' })];
    expect(checkAction('delivered', 'complete', { signatures })).toBe('signatures_missing');
  });

  test('does not count a replaced driver’s own signature', () => {
    const signatures = [
      buildSignature({ ownerId: 'driver-2' }),
      buildSignature({ role: 'recipient' }),
    ];
    expect(checkAction('delivered', 'complete', { signatures })).toBe('signatures_missing');
  });

  test('refuses complete while a photo is pending', () => {
    expect(checkAction('delivered', 'complete', { photos: [buildPhoto()] })).toBe(
      'uploads_pending',
    );
  });

  test.each([
    ['a photo that is marked as failed', buildPhoto({ uploadState: 'failed' })],
    ['a replaced driver’s pending photo', buildPhoto({ ownerId: 'driver-2' })],
  ])('allows complete despite %s', (_description, photo) => {
    expect(checkAction('delivered', 'complete', { photos: [photo] })).toBeNull();
  });
});
