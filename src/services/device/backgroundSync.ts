import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundSync } from '../deviceServices';

const SYNC_TASK_NAME = 'keyroute-sync';
/** The shortest that Android allows. Both systems treat it as a minimum, and need a connection. */
const INTERVAL_MINUTES = 15;

/** Call at module scope. `runSync` resolves to whether nothing is left to send. */
export function defineSyncTask(runSync: () => Promise<boolean>): void {
  defineTask(SYNC_TASK_NAME, async () =>
    (await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export const backgroundSync: BackgroundSync = {
  schedule: () => registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  cancel: () => unregisterTaskAsync(SYNC_TASK_NAME),
};
