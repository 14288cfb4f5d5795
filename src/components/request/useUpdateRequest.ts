import { useRef } from 'react';
import type { MissionRequest } from '@/domain';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';

/** Returns a function that edits a request. Sending the same values twice in a row is a replay. */
export function useUpdateRequest(missionId: string) {
  const { createId } = useServices();
  const updateMissionRequest = useCallable('updateMissionRequest');
  const lastAttempt = useRef<{ json: string; eventId: string }>(null);

  return async (request: MissionRequest): Promise<void> => {
    const json = JSON.stringify(request);
    if (lastAttempt.current?.json !== json) lastAttempt.current = { json, eventId: createId() };
    await updateMissionRequest({ missionId, commandId: lastAttempt.current.eventId, request });
  };
}
