import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import firebaseConfig from '@/firebase.json';
import { INBOX_PORT, SMTP_PORT } from '../mail/mailSettings';
import { startMailSink } from '../mail/startMailSink';
import { requireFreePorts } from '../scripts/support/requireFreePorts';
import { requirePrograms } from '../scripts/support/requirePrograms';
import type { AddCleanup } from '../scripts/support/runWithCleanup';
import { ScriptError } from '../scripts/support/ScriptError';
import { startProcess, type BackgroundProcess } from '../scripts/support/startProcess';
import { EMULATOR_PORTS, EMULATOR_SET, LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';

const LAN_CONFIG_PATH = 'firebase.lan.json';
const CLI_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export interface EmulatorOptions {
  /** Gives each concurrent request its own process, as race tests need. It is much slower. */
  isParallel?: boolean;
  /** Listens on every network interface, so that a phone can connect. */
  isOpenToLan?: boolean;
  /** A script that the CLI and each function process load first, and its environment. */
  instrumentation?: { preloadPath: string; env: Record<string, string> };
}

function getCliEnv(instrumentation: EmulatorOptions['instrumentation']) {
  const preloadPaths = [join(__dirname, 'disableKeepAlive.js'), instrumentation?.preloadPath ?? []];
  const nodeOptions = preloadPaths.flat().map((path) => `--require ${JSON.stringify(path)}`);
  return { ...CLI_ENV, ...instrumentation?.env, NODE_OPTIONS: nodeOptions.join(' ') };
}

function buildFunctions(): void {
  const { status } = spawnSync('npm', ['run', '--silent', 'build:functions'], { stdio: 'inherit' });
  if (status !== 0) throw new ScriptError('"npm run build:functions" failed.');
}

/** The CLI takes the emulators' hosts only from a config file in the project root. */
function writeLanConfig(addCleanup: AddCleanup): string {
  writeFileSync(
    LAN_CONFIG_PATH,
    JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, '0.0.0.0'),
  );
  addCleanup(() => rmSync(LAN_CONFIG_PATH, { force: true }));
  return LAN_CONFIG_PATH;
}

/** Builds the functions, then starts the mail sink and the emulators and waits until they serve. */
export async function startEmulators(
  addCleanup: AddCleanup,
  { isParallel = false, isOpenToLan = false, instrumentation }: EmulatorOptions = {},
): Promise<BackgroundProcess> {
  requirePrograms({
    firebase: 'the Firebase CLI: npm install --global firebase-tools@14',
    java: 'Java 17 or later, which runs the Firestore emulator',
  });
  await requireFreePorts({ ...EMULATOR_PORTS, smtp: SMTP_PORT, inbox: INBOX_PORT });
  buildFunctions();

  const mailSink = await startMailSink();
  addCleanup(mailSink.close);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  args.push('--config', isOpenToLan ? writeLanConfig(addCleanup) : EMULATOR_SET.configPath);
  // The debugging mode runs every function in one warm process.
  if (!isParallel) args.push('--inspect-functions');
  const emulators = startProcess({
    name: EMULATOR_SET.logName,
    command: 'firebase',
    args,
    env: getCliEnv(instrumentation),
  });
  addCleanup(emulators.stop);

  // The CLI reports that it is ready even when the functions failed to load.
  const log = await emulators.waitForOutput('All emulators ready');
  if (!log.includes('Loaded functions definitions')) {
    throw emulators.createError('The functions did not load.');
  }
  return emulators;
}
