import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { getRouteName } from '@/domain';
import { TEST_LOGINS } from '../seed/testLogins';
import { connectSimulatedPhone } from '../simulator/connectSimulatedPhone';
import { parseGpx } from '../simulator/parseGpx';
import { planDrive } from '../simulator/planDrive';
import { runScript } from './support/runScript';
import { ScriptError } from './support/ScriptError';

const USAGE = 'Usage: npm run dev:simulate -- FILE.gpx [--speed FACTOR] [--keep-coordinates]';
const POINTS_PER_LOG_LINE = 10;

function parseOptions() {
  const { values, positionals } = parseArgs({
    options: { speed: { type: 'string', default: '4' }, 'keep-coordinates': { type: 'boolean' } },
    allowPositionals: true,
  });
  const speedFactor = Number(values.speed);
  if (!positionals[0]) throw new ScriptError(USAGE);
  if (!(speedFactor > 0)) throw new ScriptError(`--speed must be above 0, not "${values.speed}".`);
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  return { filePath, speedFactor, shouldShift: !values['keep-coordinates'] };
}

runScript(async () => {
  const { filePath, speedFactor, shouldShift } = parseOptions();
  const xml = await readFile(filePath, 'utf8').catch((error: unknown) => {
    throw new ScriptError(`The file could not be read. ${String(error)}`);
  });
  const points = parseGpx(xml);

  const { mission, position, ...phone } = await connectSimulatedPhone(TEST_LOGINS.jonas);
  const steps = planDrive(points, shouldShift ? position : undefined);
  console.log(`Driving ${mission.reference}, ${getRouteName(mission)}, at ${speedFactor}× speed.`);
  if (shouldShift) console.log('The track is shifted to start at the vehicle’s position.');
  console.log(`To watch, open it as a member of ${mission.clientOrgName}.`);

  for (const [index, { durationMs, ...point }] of steps.entries()) {
    await setTimeout(durationMs / speedFactor);
    await phone.reportFix({ ...point, accuracyMeters: null, recordedAt: Date.now() });
    if (index % POINTS_PER_LOG_LINE === 0) {
      console.log(`${index + 1}/${steps.length}  ${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`);
    }
  }
  await phone.sendRemainingPoints();
  console.log(`Played all ${steps.length} points.`);
  return 0;
});
