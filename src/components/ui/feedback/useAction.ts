import { useRef, useState } from 'react';
import { useOverlays } from '../overlays/OverlayContext';

/** Wraps a button's asynchronous action: it ignores taps while running, and shows a failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { showError } = useOverlays();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning };
}
