import { useEffect, useState } from 'react';
import { SECOND_MS } from '@/domain';

/** Returns the current time, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
