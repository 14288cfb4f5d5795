import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the path of each TypeScript file under `directory`, except tests. */
export function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => join(directory, path));
}
