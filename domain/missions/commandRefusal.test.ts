import { buildMission } from '../../test/support/builders';
import { getAssignmentRefusal } from './commandRefusal';

describe('getAssignmentRefusal', () => {
  test.each([
    ['pick_up', 'driver-1', 'assignment-1', null],
    ['pick_up', 'driver-1', 'assignment-0', 'mission_reassigned'],
    ['pick_up', 'driver-2', 'assignment-1', 'mission_reassigned'],
    ['reassign', 'dispatcher-1', 'assignment-1', null],
    ['assign', 'dispatcher-1', null, 'assignment_changed'],
  ] as const)('answers %s by %s on %s with %s', (action, userId, assignmentId, expectedCode) => {
    const mission = buildMission({ driverId: 'driver-1', assignmentId: 'assignment-1' });
    expect(getAssignmentRefusal(mission, { action, assignmentId }, userId)).toBe(expectedCode);
  });

  test('reports a cancellation even if the assignment is unchanged', () => {
    const mission = buildMission({ status: 'cancelled' });
    const command = { action: 'pick_up', assignmentId: mission.assignmentId } as const;
    expect(getAssignmentRefusal(mission, command, 'driver-1')).toBe('mission_cancelled');
  });
});
