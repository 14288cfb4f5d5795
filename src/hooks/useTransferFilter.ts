import { useState } from 'react';
import type { Mission } from '../../domain';
import { ACTIVE_MISSIONS } from '../store/queries/missionListQueries';
import { useSession } from './useSession';

/** Holds the list's filter, and resets it when the user requests a transfer, which it might hide. */
export function useTransferFilter(latestMissions: readonly Mission[] = []) {
  const { user } = useSession();
  const [filter, setFilter] = useState(ACTIVE_MISSIONS);
  const [lastResetAt, setLastResetAt] = useState(Date.now);

  const newMission = latestMissions.find(
    ({ createdBy, createdAt }) => createdBy === user.id && createdAt > lastResetAt,
  );
  if (newMission) {
    setLastResetAt(newMission.createdAt);
    setFilter(ACTIVE_MISSIONS);
  }
  return [filter, setFilter] as const;
}
