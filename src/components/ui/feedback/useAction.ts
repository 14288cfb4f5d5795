import { useState } from 'react';
import { useOverlays } from '../overlays/OverlayContext';

/** Wraps a button's asynchronous action: it ignores taps while running, and shows a failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  'use memo';
  const { showError } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    }
    setIsRunning(false);
  }

  return { run, isRunning };
}
