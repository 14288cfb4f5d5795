import { z } from 'zod';
import { findCustodyReport, missionSchema } from '@/domain';

export const FORMAT_VERSION = 2;

/** The newest server snapshot of a mission, kept after it leaves the open missions query. */
export const storedMissionSchema = z.object({
  mission: missionSchema,
  /** False once the rules refuse to show the mission to this driver. */
  hasAccess: z.boolean(),
  /** Set on acceptance. It keeps an interrupted mission visible until the driver dismisses it. */
  isPinned: z.boolean(),
  /** True from the start of tracking until the command for its remaining points is queued. */
  isTracked: z.boolean(),
  /** The messages above the mission's steps that the driver has hidden. */
  hiddenAlertIds: z.array(z.string()).default([]),
  /** The storage format of this entry and of the mission's commands. See `migrateOutbox`. */
  formatVersion: z.int().default(1),
});
export type StoredMission = z.infer<typeof storedMissionSchema>;

/** Why the driver cannot continue a mission. `changed` is an edit that conflicts with their work. */
export type Interruption = 'cancelled' | 'closed' | 'reassigned' | 'removed' | 'changed';

export function getInterruption(
  { mission, hasAccess }: StoredMission,
  driverId: string,
): Interruption | null {
  if (!hasAccess) return 'removed';
  if (mission.status === 'cancelled') return 'cancelled';
  if (mission.driverId !== driverId) return 'reassigned';
  if (mission.status === 'closed') return 'closed';
  return findCustodyReport(mission, mission.assignmentId)?.state === 'open' ? 'changed' : null;
}
