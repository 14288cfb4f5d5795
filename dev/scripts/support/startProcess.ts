import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { ScriptError } from './ScriptError';

const LOG_POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 20;

interface ProcessOptions {
  /** Used in error messages, and in the name of the log file that receives all output. */
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
}

function signalProcessGroup(groupId: number, signal: NodeJS.Signals): void {
  try {
    process.kill(-groupId, signal);
  } catch (error) {
    const isGroupEmpty = error instanceof Error && 'code' in error && error.code === 'ESRCH';
    if (!isGroupEmpty) throw error;
  }
}

export type BackgroundProcess = ReturnType<typeof startProcess>;

export function startProcess({ name, command, args, env }: ProcessOptions) {
  const logPath = `${name}-debug.log`;
  const logFile = openSync(logPath, 'w');
  // In its own process group it receives only the signal from `stop`. A second one, from the
  // terminal, would make the Firebase CLI exit and leave Java running.
  const child = spawn(command, args, {
    detached: true,
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);

  const exit = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const readLog = () => readFileSync(logPath, 'utf8');

  function createError(message: string): ScriptError {
    const logTail = readLog().trimEnd().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
    return new ScriptError(`${message} The end of ${logPath}:\n\n${logTail}`);
  }

  async function rejectOnExit(): Promise<never> {
    await exit;
    throw createError(`The ${name} process exited (${child.exitCode ?? child.signalCode}).`);
  }

  return {
    createError,
    rejectOnExit,
    /** Resolves to the whole log once it contains `text`. */
    waitForOutput: async (text: string) => {
      while (!readLog().includes(text)) {
        if (!isRunning()) return rejectOnExit();
        await setTimeout(LOG_POLL_INTERVAL_MS);
      }
      return readLog();
    },
    stop: async () => {
      if (!child.pid) return;
      signalProcessGroup(child.pid, 'SIGINT');
      await exit;
      // The Firebase CLI leaves a child behind if it stops while it reloads the functions.
      signalProcessGroup(child.pid, 'SIGKILL');
    },
  };
}
