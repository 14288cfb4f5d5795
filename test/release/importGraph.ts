import { isBuiltin } from 'node:module';
import { build, type Metafile } from 'esbuild';

/** Resolves every static and lazy import of `entryPath`, without following those of packages. */
export async function buildImportGraph(entryPath: string): Promise<Metafile> {
  const { metafile } = await build({
    entryPoints: [entryPath],
    bundle: true,
    platform: 'node',
    packages: 'external',
    loader: { '.css': 'empty', '.jpg': 'empty', '.json': 'empty', '.png': 'empty' },
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  return metafile;
}

/** Returns `startPath` and every project file that it imports, directly or indirectly. */
export function listReachableFiles({ inputs }: Metafile, startPath: string): string[] {
  const paths = new Set([startPath]);
  // A set's iterator also visits the values that are added during the loop.
  for (const path of paths) {
    for (const imported of inputs[path]!.imports) {
      if (!imported.external) paths.add(imported.path);
    }
  }
  return [...paths];
}

export function listPackageSpecifiers({ outputs }: Metafile): string[] {
  const specifiers = Object.values(outputs).flatMap(({ imports }) =>
    imports.map(({ path }) => path),
  );
  return [...new Set(specifiers)].filter((specifier) => !isBuiltin(specifier));
}

/** `@scope/name/path` gives `@scope/name`, and `name/path` gives `name`. */
export function getPackageName(specifier: string): string {
  return specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');
}
