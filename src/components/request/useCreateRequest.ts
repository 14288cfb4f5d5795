import { useRef } from 'react';
import { toAppErrorData, type MissionRequest } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useStableId } from '../../hooks/useStableId';
import { useUpdateRequest } from './useUpdateRequest';

/** Returns a function that creates one mission, even if it is retried, and resolves to its reference. */
export function useCreateRequest() {
  const missionId = useStableId();
  const createMission = useCallable('createMission');
  const updateRequest = useUpdateRequest(missionId);
  const unansweredAttempts = useRef<string[]>([]);

  return async (request: MissionRequest): Promise<string> => {
    const json = JSON.stringify(request);
    try {
      const { reference } = await createMission({ id: missionId, request });
      // An attempt whose reply was lost may have created the mission with values since corrected.
      const hasChanged = unansweredAttempts.current.some((attempt) => attempt !== json);
      if (hasChanged) await updateRequest(request);
      return reference;
    } catch (error) {
      if (toAppErrorData(error).isRetryable) unansweredAttempts.current.push(json);
      throw error;
    }
  };
}
