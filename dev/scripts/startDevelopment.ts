import { startEmulators } from '../emulators/startEmulators';
import { seedEmulators } from '../seed/seedEmulators';
import { TEST_LOGINS } from '../seed/testLogins';
import { driveInRealTime } from '../simulator/driveInRealTime';
import { printWelcome } from './support/printWelcome';
import { runScript } from './support/runScript';
import { runWithCleanup, type AddCleanup } from './support/runWithCleanup';
import { ScriptError } from './support/ScriptError';
import { startExpo, type EntryPoint } from './support/startExpo';
import { startProcess, type BackgroundProcess } from './support/startProcess';

function watchFunctions(addCleanup: AddCleanup): BackgroundProcess {
  const args = ['run', 'build', '--workspace', 'functions', '--', '--watch=forever'];
  const watcher = startProcess({ name: 'esbuild', command: 'npm', args });
  addCleanup(watcher.stop);
  return watcher;
}

async function startSeededEmulators(addCleanup: AddCleanup, entryPoint: EntryPoint) {
  const emulators = await startEmulators(addCleanup, { isOpenToLan: entryPoint === 'phone' });
  console.log('Adding the sample data…');
  await seedEmulators();
  return emulators;
}

runScript(() =>
  runWithCleanup(async (addCleanup) => {
    const entryPoint = process.argv[2];
    if (entryPoint !== 'preview' && entryPoint !== 'phone') {
      throw new ScriptError('Usage: startDevelopment.ts preview|phone');
    }
    console.log('Starting the emulators and Expo. The first start takes a minute or two…');
    // The watcher starts first, because its first build would restart running functions.
    const watcher = watchFunctions(addCleanup);
    const processes = await Promise.all([
      startSeededEmulators(addCleanup, entryPoint),
      startExpo(addCleanup, entryPoint),
    ]);
    printWelcome(entryPoint);
    return Promise.race([
      driveInRealTime(TEST_LOGINS.ines),
      ...[watcher, ...processes].map(({ rejectOnExit }) => rejectOnExit()),
    ]);
  }),
);
