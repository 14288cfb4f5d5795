import { dependencies } from '@/package.json';
import { buildImportGraph, getPackageName, listPackageSpecifiers } from './importGraph';

const DEVELOPMENT_FILE_PATTERN = /^(dev|test|bench)\/|\.test\.tsx?$/;

test.each(['index.ts', 'functions/src/index.ts'])(
  '%s imports no development or test file',
  async (entryPath) => {
    const { inputs } = await buildImportGraph(entryPath);

    expect(Object.keys(inputs).filter((path) => DEVELOPMENT_FILE_PATTERN.test(path))).toEqual([]);
  },
);

test('the app imports only packages that are in its dependencies', async () => {
  const packageNames = listPackageSpecifiers(await buildImportGraph('index.ts')).map(
    getPackageName,
  );

  expect(packageNames.filter((packageName) => !(packageName in dependencies))).toEqual([]);
});
