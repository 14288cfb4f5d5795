import { HOUR_MS, MINUTE_MS } from '../common';
import type { Signature } from '../inspections/signature';
import { getStatusTime, type Mission } from '../missions/mission';
import { findSignature } from '../missions/missionRecords';
import { hasStatus, UNSTARTED_STATUSES } from '../missions/missionStatus';
import { isPositionStale, type MissionProgress } from '../tracking/trackPoint';
import { getTripProgress } from './getTripProgress';

const PICKUP_WARNING_MS = 4 * HOUR_MS;
const SIGNING_GRACE_PERIOD_MS = 15 * MINUTE_MS;

/** Most urgent first. It includes every `MissionFlag`. */
export const ATTENTION_REASONS = [
  'custody_reported',
  'problem_reported',
  'transition_refused',
  'driver_removed',
  'late',
  'declined',
  'unassigned',
  'unaccepted',
  'stale_position',
  'unsigned',
  'email_failed',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export interface AttentionInputs {
  now: number;
  /** The result of `getStaleTimes`. */
  staleTimes: Readonly<Record<string, number>>;
  /** The signatures of the delivered missions. */
  signatures: readonly Signature[];
}

/** Returns, by mission id, when each mission with a stale position last reported one, or started. */
export function getStaleTimes(
  missions: readonly Mission[],
  tracks: readonly MissionProgress[],
  now: number,
) {
  const staleTimes: Record<string, number> = {};
  for (const mission of missions) {
    const missionTracks = tracks.filter((track) => track.missionId === mission.id);
    // Every started mission has a progress document, so none means that it has not loaded yet.
    if (mission.status !== 'in_transit' || missionTracks.length === 0) continue;
    const lastTime =
      getTripProgress(mission, missionTracks)?.position.recordedAt ??
      getStatusTime(mission, 'in_transit');
    if (lastTime !== null && isPositionStale(lastTime, now)) staleTimes[mission.id] = lastTime;
  }
  return staleTimes;
}

function isUnsigned(mission: Mission, { signatures, now }: AttentionInputs): boolean {
  const deliveredAt = getStatusTime(mission, 'delivered') ?? now;
  if (mission.status !== 'delivered' || now - deliveredAt < SIGNING_GRACE_PERIOD_MS) return false;
  const missionSignatures = signatures.filter((signature) => signature.missionId === mission.id);
  return (['driver', 'recipient'] as const).some(
    (role) => !findSignature(mission, missionSignatures, role),
  );
}

/** Returns why a dispatcher should look at `mission`, most urgent first. */
export function getAttentionReasons(mission: Mission, inputs: AttentionInputs): AttentionReason[] {
  const { now, staleTimes } = inputs;
  const isPickupNear = mission.earliestPickup - now < PICKUP_WARNING_MS;
  const isUndelivered = hasStatus(mission, [...UNSTARTED_STATUSES, 'picked_up', 'in_transit']);

  const reasons = new Set<AttentionReason>(mission.flags);
  if (isUndelivered && now > mission.deadline) reasons.add('late');
  if (isPickupNear && mission.status === 'requested') reasons.add('unassigned');
  if (isPickupNear && mission.status === 'assigned') reasons.add('unaccepted');
  if (staleTimes[mission.id] !== undefined) reasons.add('stale_position');
  if (isUnsigned(mission, inputs)) reasons.add('unsigned');
  return ATTENTION_REASONS.filter((reason) => reasons.has(reason));
}
