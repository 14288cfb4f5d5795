import { applyStatusChange, type MissionRecords, type NewStatusChange } from '@/domain';
import { buildMission } from '@/test/support/builders';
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
