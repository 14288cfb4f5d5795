import { z } from 'zod';

export const UNSTARTED_STATUSES = ['requested', 'assigned', 'accepted'] as const;
export const STARTED_STATUSES = ['picked_up', 'in_transit', 'delivered'] as const;
export const OPEN_STATUSES = [...UNSTARTED_STATUSES, ...STARTED_STATUSES] as const;
export const ENDED_STATUSES = ['completed', 'closed', 'cancelled'] as const;

export const missionStatusSchema = z.enum([...OPEN_STATUSES, ...ENDED_STATUSES]);
export type MissionStatus = z.infer<typeof missionStatusSchema>;

export const MISSION_STATUS_LABELS: Record<MissionStatus, string> = {
  requested: 'Requested',
  assigned: 'Assigned',
  accepted: 'Accepted',
  picked_up: 'Picked up',
  in_transit: 'In transit',
  delivered: 'Delivered',
  completed: 'Completed',
  closed: 'Closed',
  cancelled: 'Cancelled',
};

export function hasStatus(
  mission: { status: MissionStatus },
  statuses: readonly MissionStatus[],
): boolean {
  return statuses.includes(mission.status);
}
