import {
  applyStatusChange,
  listRequestChanges,
  type Mission,
  type MissionEvent,
  type MissionRecords,
  type NewStatusChange,
} from '@/domain';
import { buildMission, buildStop } from '@/test/support/builders';
import { buildEventFields, buildStatusHistory } from '@/test/support/missionDetailBuilders';
import { getTimelineItems } from './getTimelineItems';

const NO_RECORDS: MissionRecords = { inspections: [], photos: [], signatures: [], events: [] };
const assigned = buildMission({
  status: 'assigned',
  statusHistory: buildStatusHistory('assigned'),
});

function applyChange(change: Pick<NewStatusChange, 'action' | 'status'>) {
  return applyStatusChange(assigned, {
    ...buildEventFields('The date moved.'),
    commandId: 'last-command',
    ...change,
  });
}

test('the timeline continues with the statuses that are still to come', () => {
  const titles = getTimelineItems(assigned, NO_RECORDS).map((item) => item.title);

  expect(titles).toEqual([
    'Requested',
    'Assigned to Tomas Verbeke',
    'Accepted',
    'Picked up',
    'In transit',
    'Delivered',
    'Completed',
  ]);
});

test('a cancellation ends the timeline, with its actor and reason', () => {
  const mission = applyChange({ action: 'cancel', status: 'cancelled' });

  expect(getTimelineItems(mission, NO_RECORDS).at(-1)).toMatchObject({
    title: 'Cancelled',
    actorName: 'Nadia Benali',
    reason: 'The date moved.',
  });
});

test('after a decline, the assignment is to come again', () => {
  const mission = applyChange({ action: 'decline', status: 'requested' });

  const titles = getTimelineItems(mission, NO_RECORDS).map((item) => item.title);

  expect(titles.slice(2, 4)).toEqual(['Declined', 'Assigned']);
});

test('a replaced driver’s assignment is not marked as current', () => {
  const mission = applyChange({ action: 'reassign', status: 'assigned' });

  expect(getTimelineItems(mission, NO_RECORDS)[1]).toMatchObject({
    title: 'Assigned to Tomas Verbeke',
    icon: 'checkmark-circle',
  });
});

test('an event shows its actor and reason', () => {
  const event = {
    ...buildEventFields('New gate code.'),
    type: 'request_edited' as const,
    changes: [],
  };

  expect(getTimelineItems(assigned, { ...NO_RECORDS, events: [event] })[2]).toMatchObject({
    title: 'Request edited',
    actorName: 'Nadia Benali',
    reason: 'New gate code.',
  });
});

describe('an arrival', () => {
  const ANTWERP = buildStop({ lat: 51.22, lng: 4.4, precision: 'exact' });
  const FIVE_KM_NORTH = { lat: 51.265, lng: 4.4 };

  function getArrivalText(mission: Mission, otherEvents: MissionEvent[] = []) {
    const arrival: MissionEvent = {
      ...buildEventFields(''),
      id: 'arrival-1',
      type: 'arrived',
      stopKind: 'drop',
      position: FIVE_KM_NORTH,
    };
    const items = getTimelineItems(mission, { ...NO_RECORDS, events: [arrival, ...otherEvents] });
    return items.find(({ id }) => id === arrival.id)?.reason;
  }

  test('5 km from an exact pin is marked', () => {
    expect(getArrivalText(buildMission({ drop: ANTWERP }))).toBe(
      'At 51.26500, 4.40000, away from the stop’s pin',
    );
  });

  test('5 km from a town’s centre is not marked', () => {
    const mission = buildMission({ drop: { ...ANTWERP, precision: 'locality' } });

    expect(getArrivalText(mission)).toBe('At 51.26500, 4.40000');
  });

  test('at a drop-off that was changed afterwards is not marked', () => {
    const mission = buildMission({ drop: ANTWERP, revision: 1 });
    const previousRequest = { ...mission, drop: { ...ANTWERP, ...FIVE_KM_NORTH } };
    const changes = listRequestChanges(previousRequest, mission);
    const edit: MissionEvent = { ...buildEventFields(''), type: 'request_edited', changes };

    expect(getArrivalText(mission, [edit])).toBe('At 51.26500, 4.40000');
  });
});
