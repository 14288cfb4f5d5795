import dayjs from 'dayjs';
import { missionRequestSchema, missionStatusSchema, vehicleDetailsSchema } from '@/domain';
import { planTrip } from '../trips/planTrip';
import { buildPastMissions } from './buildPastMissions';
import { buildSampleMissions } from './buildSampleMissions';
import { getMissionSchedule, toMissionRequest } from './sampleMission';

test('the sample week has a mission in every status', () => {
  const statuses = buildSampleMissions(dayjs()).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set(missionStatusSchema.options));
});

test('every sample request passes the server’s schema', () => {
  const requests = buildSampleMissions(dayjs()).map(toMissionRequest);

  expect(missionRequestSchema.array().safeParse(requests).error).toBeUndefined();
});

test('every sample vehicle passes the server’s schema', () => {
  const vehicles = buildSampleMissions(dayjs()).map(({ vehicle }) => vehicle);

  expect(vehicleDetailsSchema.array().safeParse(vehicles).error).toBeUndefined();
});

describe('the past missions', () => {
  const samples = buildPastMissions(dayjs('2027-01-12T08:14'));

  test('cover the last six whole months and the current one', () => {
    const months = samples.map(({ earliestPickup }) => dayjs(earliestPickup).format('MM'));

    expect([...new Set(months)]).toEqual(['07', '08', '09', '10', '11', '12', '01']);
  });

  test('never take an odometer below zero', () => {
    expect(Math.min(...samples.map(({ odometer }) => odometer.departureKm))).toBeGreaterThan(0);
  });
});

describe.each(['00:00', '08:14', '23:59'])('seeded at %s', (time) => {
  const now = dayjs(`2027-01-12T${time}`);
  const samples = buildSampleMissions(now);

  test('every timeline is in order and ends in the past', () => {
    for (const sample of samples) {
      const stepTimes = getMissionSchedule(sample).map(({ occurredAt }) => occurredAt);
      const times = [sample.requestedAt, ...stepTimes, now.valueOf()];

      expect(times).toEqual([...times].sort((first, second) => first - second));
    }
  });

  test('no vehicle in transit has arrived yet', () => {
    for (const sample of samples.filter(({ status }) => status === 'in_transit')) {
      const startedAt = getMissionSchedule(sample).at(-1)!.occurredAt;

      expect(startedAt + planTrip(sample).durationMs).toBeGreaterThan(now.valueOf());
    }
  });
});
