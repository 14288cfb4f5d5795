import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../common';
import type { Photo } from '../inspections/photo';
import type { Signature } from '../inspections/signature';
import { getStatusTime, type Mission } from '../missions/mission';
import { hasUnacknowledgedChanges } from '../missions/missionChanges';
import { findSignature, getBlockingPhotos } from '../missions/missionRecords';
import { hasStatus, UNSTARTED_STATUSES } from '../missions/missionStatus';
import type { MissionProgress } from '../tracking/trackPoint';
import { getStaleTime } from './getTripProgress';
import { estimateMissionMs } from './schedule';

/** How long before its pickup a mission is urgent. */
export const URGENT_PICKUP_MS = 4 * HOUR_MS;
/** The board lists requests anyway, so only an imminent one is an attention item too. */
const IMMINENT_PICKUP_MS = HOUR_MS;
const SIGNING_GRACE_PERIOD_MS = 15 * MINUTE_MS;
const UPLOAD_GRACE_PERIOD_MS = HOUR_MS;

export const SNOOZE_DURATION_MS = HOUR_MS;

/** Most urgent first. It includes every `MissionFlag`. */
export const ATTENTION_REASONS = [
  'custody_reported',
  'problem_reported',
  'transition_refused',
  'driver_removed',
  'late',
  'late_pickup',
  'unacknowledged',
  'declined',
  'unassigned',
  'unaccepted',
  'stale_position',
  'unsigned',
  'uploads_pending',
  'email_failed',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** The reasons that may resolve themselves, once the dispatcher has spoken to the driver. */
export const snoozableReasonSchema = z
  .enum(ATTENTION_REASONS)
  .extract(['late', 'late_pickup', 'unaccepted', 'stale_position', 'unsigned', 'uploads_pending']);

export interface AttentionInputs {
  now: number;
  /** The result of `getStaleTimes`. */
  staleTimes: Readonly<Record<string, number>>;
  /** Of the delivered missions. */
  signatures: readonly Signature[];
  pendingPhotos: readonly Photo[];
}

/** Returns the stale time of each of `missions` that has one, by mission id. */
export function getStaleTimes(
  missions: readonly Mission[],
  tracks: readonly MissionProgress[],
  now: number,
) {
  const staleTimes: Record<string, number> = {};
  for (const mission of missions.filter(({ status }) => status === 'in_transit')) {
    const missionTracks = tracks.filter((track) => track.missionId === mission.id);
    const staleTime = getStaleTime(mission, missionTracks, now);
    if (staleTime !== null) staleTimes[mission.id] = staleTime;
  }
  return staleTimes;
}

/** Returns the last time of pickup at which the mission can still meet its deadline. */
export function getLatestPickupTime(mission: Mission): number {
  return Math.max(mission.deadline - estimateMissionMs(mission), mission.earliestPickup);
}

/** An offer is left out, because accepting it acknowledges its changes. */
export function isAwaitingAcknowledgement(mission: Mission): boolean {
  return mission.status !== 'assigned' && hasUnacknowledgedChanges(mission);
}

function getDeliveryReasons(mission: Mission, inputs: AttentionInputs): AttentionReason[] {
  const waitedMs = inputs.now - (getStatusTime(mission, 'delivered') ?? inputs.now);
  const signatures = inputs.signatures.filter(({ missionId }) => missionId === mission.id);
  const photos = inputs.pendingPhotos.filter(({ missionId }) => missionId === mission.id);
  const isUnsigned = (['driver', 'recipient'] as const).some(
    (role) => !findSignature(mission, signatures, role),
  );

  const reasons: AttentionReason[] = [];
  if (isUnsigned && waitedMs >= SIGNING_GRACE_PERIOD_MS) reasons.push('unsigned');
  if (getBlockingPhotos(mission, photos).length > 0 && waitedMs >= UPLOAD_GRACE_PERIOD_MS) {
    reasons.push('uploads_pending');
  }
  return reasons;
}

/** Returns why a dispatcher should look at `mission`, most urgent first. */
export function getAttentionReasons(mission: Mission, inputs: AttentionInputs): AttentionReason[] {
  const { now, staleTimes } = inputs;
  const { status } = mission;
  const timeToPickupMs = mission.earliestPickup - now;
  const isUndelivered = hasStatus(mission, [...UNSTARTED_STATUSES, 'picked_up', 'in_transit']);

  const reasons: AttentionReason[] = [...mission.flags];
  if (isUndelivered && now > mission.deadline) reasons.push('late');
  if (status === 'accepted' && timeToPickupMs < 0 && now > getLatestPickupTime(mission)) {
    reasons.push('late_pickup');
  }
  if (isAwaitingAcknowledgement(mission)) reasons.push('unacknowledged');
  if (status === 'requested' && timeToPickupMs < IMMINENT_PICKUP_MS) reasons.push('unassigned');
  if (status === 'assigned' && timeToPickupMs < URGENT_PICKUP_MS) reasons.push('unaccepted');
  if (staleTimes[mission.id] !== undefined) reasons.push('stale_position');
  if (status === 'delivered') reasons.push(...getDeliveryReasons(mission, inputs));

  return ATTENTION_REASONS.filter(
    (reason) => reasons.includes(reason) && (mission.snoozes[reason] ?? 0) <= now,
  );
}
