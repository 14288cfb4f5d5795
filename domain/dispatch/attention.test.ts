import {
  buildMission,
  buildMissionProgress,
  buildPhoto,
  buildSignature,
} from '../../test/support/builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';
import type { Mission, MissionStatus, StatusChange } from '../missions';
import { getAttentionReasons, getStaleTimes } from './attention';

const NOW = Date.UTC(2027, 0, 12, 10);
const INPUTS = { now: NOW, staleTimes: {}, signatures: [], pendingPhotos: [] };

/** Builds a mission that entered `status` an hour ago and is due tomorrow. */
function buildMissionIn(status: MissionStatus, overrides: Partial<Mission> = {}): Mission {
  return buildMission({
    status,
    statusHistory: [{ status, occurredAt: NOW - HOUR_MS } as StatusChange],
    earliestPickup: NOW + 20 * HOUR_MS,
    deadline: NOW + 30 * HOUR_MS,
    ...overrides,
  });
}

function buildTrack(ageMs: number) {
  return buildMissionProgress({
    lastPoint: { lat: 51, lng: 3.7, speedKmh: 90, recordedAt: NOW - ageMs },
  });
}

test.each([
  ['a request for tomorrow', buildMissionIn('requested'), []],
  [
    'a request 30 min before pickup',
    buildMissionIn('requested', { earliestPickup: NOW + 30 * MINUTE_MS }),
    ['unassigned'],
  ],
  [
    'an offer 2 h before pickup',
    buildMissionIn('assigned', { earliestPickup: NOW + 2 * HOUR_MS }),
    ['unaccepted'],
  ],
  ['a transfer past its deadline', buildMissionIn('in_transit', { deadline: NOW - 1 }), ['late']],
  ['a completed mission past its deadline', buildMissionIn('completed', { deadline: NOW - 1 }), []],
  [
    'an accepted mission that can no longer meet its deadline',
    buildMissionIn('accepted', { earliestPickup: NOW - HOUR_MS, deadline: NOW + HOUR_MS }),
    ['late_pickup'],
  ],
  [
    'a change that the driver has not seen',
    buildMissionIn('accepted', { revision: 1, acknowledgedRevision: 0 }),
    ['unacknowledged'],
  ],
  ['a changed offer', buildMissionIn('assigned', { revision: 1, acknowledgedRevision: 0 }), []],
  [
    'a late transfer that is snoozed',
    buildMissionIn('in_transit', { deadline: NOW - 1, snoozes: { late: NOW + 1 } }),
    [],
  ],
  [
    'a late transfer whose snooze has expired',
    buildMissionIn('in_transit', { deadline: NOW - 1, snoozes: { late: NOW } }),
    ['late'],
  ],
  ['a delivery without signatures', buildMissionIn('delivered'), ['unsigned']],
  [
    'a flagged mission',
    buildMissionIn('cancelled', { flags: ['email_failed', 'problem_reported'] }),
    ['problem_reported', 'email_failed'],
  ],
])('%s has the expected attention reasons', (_description, mission, expected) => {
  expect(getAttentionReasons(mission, INPUTS)).toEqual(expected);
});

test('a signed mission that waits at delivered needs no attention', () => {
  const signatures = [buildSignature(), buildSignature({ role: 'recipient' })];

  expect(getAttentionReasons(buildMissionIn('delivered'), { ...INPUTS, signatures })).toEqual([]);
});

test('a signed delivery that has waited an hour for an upload needs attention', () => {
  const signatures = [buildSignature(), buildSignature({ role: 'recipient' })];
  const inputs = { ...INPUTS, signatures, pendingPhotos: [buildPhoto()] };

  expect(getAttentionReasons(buildMissionIn('delivered'), inputs)).toEqual(['uploads_pending']);
});

test.each([
  [
    'a position from a clock that is a day ahead',
    [{ ...buildTrack(-DAY_MS), sentAt: NOW + DAY_MS, receivedAt: NOW - HOUR_MS }],
    { 'mission-1': NOW - HOUR_MS },
  ],
  [
    'a recent position after tracking was switched off',
    [{ ...buildTrack(MINUTE_MS), trackingStatus: 'unavailable' as const }],
    { 'mission-1': NOW - MINUTE_MS },
  ],
  ['a position 4 min old', [buildTrack(4 * MINUTE_MS)], {}],
  ['a position 6 min old', [buildTrack(6 * MINUTE_MS)], { 'mission-1': NOW - 6 * MINUTE_MS }],
  [
    'no position since the start',
    [buildMissionProgress({ lastPoint: null })],
    { 'mission-1': NOW - HOUR_MS },
  ],
  ['a track that has not loaded', [], {}],
])('%s gives the expected stale time', (_description, tracks, expected) => {
  expect(getStaleTimes([buildMissionIn('in_transit')], tracks, NOW)).toEqual(expected);
});
