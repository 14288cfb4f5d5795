import which from 'which';
import { ScriptError } from './ScriptError';

/** `programs` maps each command to a description of what provides it. */
export function requirePrograms(programs: Record<string, string>): void {
  const messages = Object.entries(programs)
    .filter(([command]) => !which.sync(command, { nothrow: true }))
    .map(([command, provider]) => `"${command}" is not on PATH. Install ${provider}.`);
  if (messages.length > 0) throw new ScriptError(messages.join('\n'));
}
