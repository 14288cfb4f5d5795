import { reloadDevSettings } from './devSettings';

const STORAGE_KEY = 'keyroute.runId';

/**
 * Each `npm run dev` starts new emulators, which would refuse the session and the queued work that
 * an earlier run stored. An exported preview has no run id, and clears nothing.
 */
export function clearPreviousRun(): void {
  const runId: unknown = process.env.EXPO_PUBLIC_DEV_RUN_ID;
  if (typeof runId !== 'string' || localStorage.getItem(STORAGE_KEY) === runId) return;
  localStorage.clear();
  localStorage.setItem(STORAGE_KEY, runId);
  reloadDevSettings();
}
