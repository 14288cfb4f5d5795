import { useRef } from 'react';
import { useStableId } from './useServices';

/**
 * Returns a function that identifies each submission of one form. The server treats them as one
 * event, so a retry after a lost reply is a replay or a correction, and never a second event.
 */
export function useEventAttempts() {
  const eventId = useStableId();
  const attemptCountRef = useRef(0);
  return () => {
    attemptCountRef.current += 1;
    return { eventId, attemptNumber: attemptCountRef.current };
  };
}
