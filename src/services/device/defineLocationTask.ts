import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationFix } from '@/domain';
import { toLocationFix } from './location';

export const LOCATION_TASK_NAME = 'keyroute-location';

/** Call at module scope: a headless start mounts no view, and unregisters an undefined task. */
export function defineLocationTask(onFixes: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    // An error event carries no locations. The system keeps the task and delivers the next fix.
    if (!error) await onFixes(data.locations.map(toLocationFix));
  });
}
