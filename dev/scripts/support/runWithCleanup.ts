import { constants } from 'node:os';

export type AddCleanup = (cleanup: () => unknown) => void;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Runs the cleanups that `task` adds, newest first, when it settles or the process is signalled. */
export async function runWithCleanup<Result>(
  task: (addCleanup: AddCleanup) => Promise<Result>,
): Promise<Result> {
  const cleanups: (() => unknown)[] = [];
  const drainCleanups = async () => {
    while (cleanups.length > 0) await cleanups.pop()?.();
  };

  // Ctrl-C arrives twice, from the terminal and from npm, and both must await the same run.
  let cleanupRun: Promise<void> | undefined;
  const runCleanups = () => (cleanupRun ??= drainCleanups());
  const handleSignal = (signal: NodeJS.Signals) =>
    void runCleanups().finally(() => process.exit(128 + constants.signals[signal]));

  for (const signal of STOP_SIGNALS) process.on(signal, handleSignal);
  try {
    return await task((cleanup) => cleanups.push(cleanup));
  } finally {
    await runCleanups();
    for (const signal of STOP_SIGNALS) process.off(signal, handleSignal);
  }
}
