import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, extname, join, resolve } from 'node:path';
import { z } from 'zod';
import { dependencies } from '@/functions/package.json';

const endpointSchema = z.object({
  region: z.unknown().optional(),
  maxInstances: z.unknown().optional(),
  callableTrigger: z.object({}).optional(),
  secretEnvironmentVariables: z.array(z.object({ key: z.string() })).nullish(),
});

const manifestSchema = z.object({
  params: z.array(z.object({ name: z.string() })),
  endpoints: z.record(z.string(), endpointSchema),
});
type FunctionsManifest = z.infer<typeof manifestSchema>;

/** Builds the functions into `directory`, where only their declared dependencies resolve. */
export function buildIsolatedFunctions(directory: string): void {
  const outputPath = join(directory, 'lib/index.js');
  execFileSync('npm', [
    'run',
    'build',
    '--workspace',
    'functions',
    '--',
    `--outfile=${outputPath}`,
  ]);
  copyFileSync('functions/package.json', join(directory, 'package.json'));

  for (const packageName of Object.keys(dependencies)) {
    const linkPath = join(directory, 'node_modules', packageName);
    mkdirSync(dirname(linkPath), { recursive: true });
    symlinkSync(resolve('node_modules', packageName), linkPath);
  }
}

/** Loads the functions in `directory` with the program that `firebase deploy` uses to list them. */
export function loadManifest(directory: string): FunctionsManifest {
  const manifestPath = join(directory, 'manifest.json');
  execFileSync(resolve('node_modules/.bin/firebase-functions'), {
    cwd: directory,
    env: { ...process.env, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath },
  });
  return manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
}

/** Loads each module from `directory`. A specifier with an extension is a data file: it is resolved. */
export function loadModules(directory: string, specifiers: readonly string[]): void {
  const statements = specifiers.map((specifier) =>
    extname(specifier) ? `require.resolve('${specifier}')` : `require('${specifier}')`,
  );
  execFileSync(process.execPath, ['--eval', statements.join(';')], { cwd: directory });
}
