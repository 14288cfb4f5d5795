import { useRef, useState } from 'react';
import { toAppErrorData, type MissionRequest } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useServices } from '../../hooks/useServices';

/** Returns a function that edits a request. Sending the same values twice in a row is a replay. */
export function useUpdateRequest(missionId: string) {
  const { createId } = useServices();
  const updateMissionRequest = useCallable('updateMissionRequest');
  const lastAttempt = useRef<{ json: string; eventId: string }>(null);

  return async (request: MissionRequest): Promise<void> => {
    const json = JSON.stringify(request);
    if (lastAttempt.current?.json !== json) lastAttempt.current = { json, eventId: createId() };
    await updateMissionRequest({ missionId, eventId: lastAttempt.current.eventId, request });
  };
}

/** Returns a function that creates one mission, however often it is called, and gives its reference. */
export function useCreateRequest() {
  const [missionId] = useState(useServices().createId);
  const createMission = useCallable('createMission');
  const updateRequest = useUpdateRequest(missionId);
  const unansweredAttempts = useRef<string[]>([]);

  return async (request: MissionRequest): Promise<string> => {
    const json = JSON.stringify(request);
    try {
      const { reference } = await createMission({ id: missionId, request });
      // An attempt whose reply was lost may have created the mission with values since corrected.
      if (unansweredAttempts.current.some((attempt) => attempt !== json))
        await updateRequest(request);
      return reference;
    } catch (error) {
      if (toAppErrorData(error).isRetryable) unansweredAttempts.current.push(json);
      throw error;
    }
  };
}
