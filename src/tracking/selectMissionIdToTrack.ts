import { createSelector } from '@reduxjs/toolkit';
import { getStatusTime, type Mission } from '@/domain';
import type { RootState } from '@/src/createStore';
import { selectSession } from '@/src/store/session/sessionSlice';
import { applyLocalTransitions } from '@/src/sync/missions/applyLocalTransitions';
import {
  selectCommands,
  selectIsOutboxRestored,
  selectStoredMissions,
} from '@/src/sync/outbox/outboxSelectors';
import { getInterruption } from '@/src/sync/outbox/storedMission';

function getStartTime(mission: Mission): number {
  return getStatusTime(mission, 'in_transit') ?? 0;
}

/**
 * Returns the id of the driver's mission in transit, or `null`. Of several, it is the last started.
 * Returns `undefined` while storage is loading, so that a launch does not interrupt tracking.
 */
export const selectMissionIdToTrack = createSelector(
  [selectSession, selectIsOutboxRestored, selectStoredMissions, selectCommands],
  ({ isRestored, user }, isOutboxRestored, storedMissions, commands) => {
    if (isRestored && !user) return null;
    if (!user || !isOutboxRestored) return undefined;

    const missionsInTransit = Object.values(storedMissions)
      .filter((stored) => !getInterruption(stored, user.id))
      .map((stored) => applyLocalTransitions(stored.mission, commands, user))
      .filter((mission) => mission.status === 'in_transit')
      .sort((first, second) => getStartTime(first) - getStartTime(second));
    return missionsInTransit.at(-1)?.id ?? null;
  },
);

export function selectTrackedMission(state: RootState): Mission | undefined {
  const missionId = selectMissionIdToTrack(state);
  return missionId ? selectStoredMissions(state)[missionId]?.mission : undefined;
}
