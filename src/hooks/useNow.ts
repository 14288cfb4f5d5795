import { useEffect, useState } from 'react';
import { SECOND_MS } from '@/domain';
import { selectClockOffsetMs } from '@/src/store/connectivity/serverStatus';
import { useAppSelector } from './useStore';

/** Returns the server's time, as far as it is known, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now + clockOffsetMs;
}
