import { runWithCleanup } from '../scripts/support/runWithCleanup';
import { startEmulators, type EmulatorOptions } from './startEmulators';

/** Runs `task` against fresh emulators, and stops them when it settles or on Ctrl-C. */
export function withEmulators<Result>(
  task: () => Promise<Result>,
  options?: EmulatorOptions,
): Promise<Result> {
  return runWithCleanup(async (addCleanup) => {
    await startEmulators(addCleanup, options);
    return task();
  });
}
