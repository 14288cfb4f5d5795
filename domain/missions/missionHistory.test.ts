import { buildMission } from '@/test/support/builders';
import {
  buildCorrectionEvent,
  buildProblemEvent,
  buildStatusChange,
} from '@/test/support/missionBuilders';
import { getMissionHistory } from './missionHistory';

describe('getMissionHistory', () => {
  test('orders by server time, whatever the device clocks say', () => {
    const statusHistory = [
      buildStatusChange({ action: 'start', status: 'in_transit', occurredAt: 9, recordedAt: 1 }),
      buildStatusChange({ action: 'deliver', status: 'delivered', occurredAt: 7, recordedAt: 3 }),
    ];
    const events = [buildProblemEvent({ occurredAt: 5, recordedAt: 2 })];

    const titles = getMissionHistory(buildMission({ statusHistory }), events).map(
      ({ title }) => title,
    );

    expect(titles).toEqual(['In transit', 'Problem reported: breakdown', 'Delivered']);
  });

  test('names both readings of a correction', () => {
    const events = [buildCorrectionEvent({ previousOdometerKm: 900, odometerKm: 90 })];
    expect(getMissionHistory(buildMission(), events)).toMatchObject([
      { title: 'Departure odometer corrected from 900 to 90 km' },
    ]);
  });

  test('omits the status change of a reassignment, which has its own event', () => {
    const statusHistory = [buildStatusChange({ action: 'reassign' })];
    expect(getMissionHistory(buildMission({ statusHistory }), [])).toEqual([]);
  });
});
