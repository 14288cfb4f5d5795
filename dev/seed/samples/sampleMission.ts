import { HOUR_MS, MINUTE_MS, type MissionRequest, type MissionStatus } from '@/domain';
import type { MissionPlan } from '../missions/runMission';
import type { TestLogin } from '../testLogins';
import { planTrip } from '../trips/planTrip';
import type { SampleVehicle } from './vehicles';

export interface SampleMission
  extends
    MissionPlan,
    Pick<MissionRequest, 'pickup' | 'drop' | 'earliestPickup'>,
    Partial<Pick<MissionRequest, 'notes' | 'clientReference'>> {
  vehicle: SampleVehicle;
  requestedAt: number;
  driver?: TestLogin;
  /** The step that the driver has opened, if it is past the first one of `status`. */
  currentStep?: number;
  /** How long the driver waits at the pickup after `earliestPickup`. */
  delayMinutes?: number;
  /** Makes the driver decline an `assigned` mission. */
  declineReason?: string;
  /** Makes the driver report a breakdown just after the pickup. */
  breakdownNote?: string;
}

interface ScheduledStep {
  status: MissionStatus;
  occurredAt: number;
}

const DEADLINE_MARGIN_HOURS = 3;

export function toMissionRequest(sample: SampleMission): MissionRequest {
  const { vehicle, pickup, drop, earliestPickup, notes = '', clientReference = null } = sample;
  const tripHours = Math.ceil(planTrip(sample).durationMs / HOUR_MS);
  const deadline = earliestPickup + (tripHours + DEADLINE_MARGIN_HOURS) * HOUR_MS;
  return { vehicleId: vehicle.id, pickup, drop, earliestPickup, deadline, notes, clientReference };
}

/** Returns each status after `requested`, up to `sample.status`, with the time it is entered. */
export function getMissionSchedule(sample: SampleMission): ScheduledStep[] {
  const { status, requestedAt, earliestPickup, delayMinutes = 0 } = sample;
  if (status === 'cancelled') return [{ status, occurredAt: requestedAt + 145 * MINUTE_MS }];

  const readyAt = earliestPickup + delayMinutes * MINUTE_MS;
  const startedAt = readyAt + 13 * MINUTE_MS;
  const arrivedAt = startedAt + planTrip(sample).durationMs;
  const steps: ScheduledStep[] = [
    { status: 'assigned', occurredAt: requestedAt + 22 * MINUTE_MS },
    { status: 'accepted', occurredAt: requestedAt + 30 * MINUTE_MS },
    { status: 'picked_up', occurredAt: readyAt + 9 * MINUTE_MS },
    { status: 'in_transit', occurredAt: startedAt },
    { status: 'delivered', occurredAt: arrivedAt + 8 * MINUTE_MS },
    { status: 'completed', occurredAt: arrivedAt + 14 * MINUTE_MS },
  ];
  if (status === 'closed') return [...steps.slice(0, 2), { status, occurredAt: startedAt }];
  return steps.slice(0, steps.findIndex((step) => step.status === status) + 1);
}
