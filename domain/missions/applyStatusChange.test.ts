import { buildMission } from '../../test/support/builders';
import { buildProblemSummary, buildStatusChange } from '../../test/support/missionBuilders';
import { applyStatusChange } from './applyStatusChange';

const ASSIGNMENT = {
  assignmentId: 'assignment-2',
  driverId: 'driver-2',
  driverName: 'Sanne Kuiper',
  driverPhone: null,
  plannedPickupAt: null,
};
const REASSIGNMENT = buildStatusChange({ action: 'reassign', status: 'assigned' });

describe('applyStatusChange', () => {
  test('keeps a replaced driver in driverIds', () => {
    const mission = applyStatusChange(buildMission(), REASSIGNMENT, ASSIGNMENT);
    expect(mission.driverIds).toEqual(['driver-1', 'driver-2']);
  });

  test('drops the previous driver’s planned pickup time', () => {
    const before = buildMission({ plannedPickupAt: 1000 });
    expect(applyStatusChange(before, REASSIGNMENT, ASSIGNMENT).plannedPickupAt).toBeNull();
  });

  test('lists a returning driver once', () => {
    const before = buildMission({ driverIds: ['driver-2', 'driver-1'] });
    expect(applyStatusChange(before, REASSIGNMENT, ASSIGNMENT).driverIds).toHaveLength(2);
  });

  test('names the new driver in the history', () => {
    const mission = applyStatusChange(buildMission(), REASSIGNMENT, ASSIGNMENT);
    expect(mission.statusHistory).toMatchObject([{ driverName: 'Sanne Kuiper' }]);
  });

  test('clears only DRIVER_NEEDED_FLAGS on assignment', () => {
    const before = buildMission({ flags: ['declined', 'driver_removed', 'problem_reported'] });
    expect(applyStatusChange(before, REASSIGNMENT, ASSIGNMENT).flags).toEqual(['problem_reported']);
  });

  test('removes only the declining driver from driverIds', () => {
    const before = buildMission({ status: 'assigned', driverIds: ['driver-2', 'driver-1'] });
    const decline = buildStatusChange({ action: 'decline', status: 'requested' });
    expect(applyStatusChange(before, decline).driverIds).toEqual(['driver-2']);
  });

  test('keeps a declining driver who had accepted an earlier assignment in driverIds', () => {
    const mission = buildMission({ status: 'assigned', statusHistory: [buildStatusChange()] });
    const change = buildStatusChange({ action: 'decline', status: 'requested' });
    expect(applyStatusChange(mission, change).driverIds).toEqual(['driver-1']);
  });

  test.each([
    ['pick_up', 'vehicle_not_ready', []],
    ['pick_up', 'breakdown', ['problem_reported']],
    ['deliver', 'recipient_absent', ['problem_reported']],
    ['complete', 'recipient_absent', []],
    ['close', 'breakdown', []],
  ] as const)(
    'after %s, a problem of type %s leaves the flags %j',
    (action, problemType, flags) => {
      const problems = [buildProblemSummary({ problemType })];
      const before = buildMission({ flags: ['problem_reported'], problems });
      expect(applyStatusChange(before, buildStatusChange({ action })).flags).toEqual(flags);
    },
  );

  test('marks only the problem that a pickup resolves as handled', () => {
    const problems = [
      buildProblemSummary({ problemType: 'vehicle_not_ready' }),
      buildProblemSummary({ id: 'problem-2', problemType: 'other' }),
    ];
    const pickUp = buildStatusChange({ action: 'pick_up', recordedAt: 2 });
    expect(applyStatusChange(buildMission({ problems }), pickUp)).toMatchObject({
      problems: [{ handledAt: 2 }, { handledAt: null }],
      flags: ['problem_reported'],
    });
  });

  test('ends a cancelled mission at server time', () => {
    const cancel = buildStatusChange({ action: 'cancel', occurredAt: 1, recordedAt: 2 });
    expect(applyStatusChange(buildMission(), cancel).endedAt).toBe(2);
  });
});

describe('endedAt of a completed mission', () => {
  const assignedAt = Date.parse('2027-01-30T09:00Z');
  const recordedAt = Date.parse('2027-02-01T08:00Z');

  function getEndedAt(deliveredTime: string, completedTime: string) {
    const statusHistory = [
      buildStatusChange({ action: 'assign', recordedAt: assignedAt }),
      buildStatusChange({ action: 'deliver', occurredAt: Date.parse(deliveredTime), recordedAt }),
    ];
    const occurredAt = Date.parse(completedTime);
    const change = buildStatusChange({ action: 'complete', occurredAt, recordedAt });
    return applyStatusChange(buildMission({ statusHistory }), change).endedAt;
  }

  test('is the device time of a completion that was sent late', () => {
    expect(getEndedAt('2027-01-31T17:00Z', '2027-01-31T18:00Z')).toBe(
      Date.parse('2027-01-31T18:00Z'),
    );
  });

  test.each([
    ['in the future', '2027-03-01T17:00Z', '2027-03-01T18:00Z'],
    ['before the assignment', '2020-01-01T17:00Z', '2020-01-01T18:00Z'],
    ['before the delivery', '2027-01-31T17:00Z', '2027-01-30T18:00Z'],
  ])(
    'is the server time if the device time is %s',
    (_description, deliveredTime, completedTime) => {
      expect(getEndedAt(deliveredTime, completedTime)).toBe(recordedAt);
    },
  );
});
