import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Metafile } from 'esbuild';
import { callables } from '@/domain';
import { dependencies } from '@/functions/package.json';
import {
  buildImportGraph,
  getPackageName,
  listPackageSpecifiers,
  listReachableFiles,
} from './importGraph';
import { buildIsolatedFunctions, loadManifest, loadModules } from './isolatedFunctions';
import { listSourceFiles } from './listSourceFiles';

// The emulator gives every function all secrets, and every package of the root project.

const SECRET_PATTERN = /defineSecret\(\s*'(\w+)'/g;
const PARAMETER_PATTERN = /define(?:Boolean|Int|List|Secret|String)\(\s*'(\w+)'/g;

const sourcePaths = listSourceFiles('functions/src');
const directory = mkdtempSync(join(tmpdir(), 'keyroute-functions-'));
buildIsolatedFunctions(directory);
const manifest = loadManifest(directory);
const endpoints = Object.entries(manifest.endpoints);

let importGraph: Metafile;
beforeAll(async () => {
  importGraph = await buildImportGraph('functions/src/index.ts');
});

afterAll(() => rmSync(directory, { recursive: true }));

function findDefinedNames(paths: readonly string[], pattern: RegExp) {
  const matches = paths.flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)]);
  return matches.map(([, name]) => name).sort();
}

describe('the manifest', () => {
  it('has a callable for each contract, and no other', () => {
    const names = endpoints
      .filter(([, endpoint]) => endpoint.callableTrigger)
      .map(([name]) => name);

    expect(names.sort()).toEqual(Object.keys(callables).sort());
  });

  it('has every function in DEPLOY_REGION', () => {
    const otherEndpoints = endpoints.filter(
      ([, { region }]) => region !== '{{ params.DEPLOY_REGION }}',
    );

    expect(otherEndpoints).toEqual([]);
  });

  it('limits the instances of every function', () => {
    expect(endpoints.filter(([, { maxInstances }]) => !Number(maxInstances))).toEqual([]);
  });

  it('has every parameter, even those of lazily imported modules', () => {
    const names = manifest.params.map(({ name }) => name);

    expect(names.sort()).toEqual(findDefinedNames(sourcePaths, PARAMETER_PATTERN));
  });

  it.each(endpoints)('gives %s exactly the secrets that it imports', (name, endpoint) => {
    const sourcePath = sourcePaths.find((path) =>
      readFileSync(path, 'utf8').includes(`export const ${name} =`),
    )!;
    const filePaths = listReachableFiles(importGraph, sourcePath);

    const secretNames = endpoint.secretEnvironmentVariables?.map(({ key }) => key) ?? [];

    expect(secretNames.sort()).toEqual(findDefinedNames(filePaths, SECRET_PATTERN));
  });
});

describe('the dependencies in functions/package.json', () => {
  it('are exactly the packages that the functions import', () => {
    const packageNames = listPackageSpecifiers(importGraph).map(getPackageName);

    expect(new Set(Object.keys(dependencies))).toEqual(new Set(packageNames));
  });

  it('suffice to load every import, including the lazy ones', () => {
    const specifiers = listPackageSpecifiers(importGraph);

    expect(() => loadModules(directory, specifiers)).not.toThrow();
  });

  it('are pinned to the versions of the lockfile, which is not deployed', () => {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
    const lockedVersions = Object.keys(dependencies).map((name) => [
      name,
      packages[`node_modules/${name}`].version,
    ]);

    expect(dependencies).toEqual(Object.fromEntries(lockedVersions));
  });
});
