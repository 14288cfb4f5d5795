import { z } from 'zod';
import { missionSchema } from '@/domain';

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
  /** The storage format of this entry and of the mission's commands. See `migrateOutbox`. */
  formatVersion: z.int().default(1),
});
export type StoredMission = z.infer<typeof storedMissionSchema>;

/** Why a mission is no longer this driver's to finish. */
export type Interruption = 'cancelled' | 'reassigned' | 'removed';

export function getInterruption(
  storedMission: StoredMission,
  driverId: string,
): Interruption | null {
  if (storedMission.mission.status === 'cancelled') return 'cancelled';
  if (!storedMission.hasAccess) return 'removed';
  return storedMission.mission.driverId === driverId ? null : 'reassigned';
}
