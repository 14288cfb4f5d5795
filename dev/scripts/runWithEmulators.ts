import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { withEmulators } from '../emulators/withEmulators';
import { runScript } from './support/runScript';
import { ScriptError } from './support/ScriptError';

async function runCommand(command: string): Promise<number> {
  const child = spawn(command, { shell: true, stdio: 'inherit' });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { parallel: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [command] = positionals;
  if (!command || positionals.length > 1) {
    throw new ScriptError('Usage: npm run with-emulators -- [--parallel] "COMMAND"');
  }
  console.log('Starting the emulators…');
  return withEmulators(() => runCommand(command), { isParallel: values.parallel });
});
