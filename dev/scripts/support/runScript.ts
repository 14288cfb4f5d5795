import { ScriptError } from './ScriptError';

/** Exits with the code that `main` resolves to, even if an SDK still holds a connection open. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      process.exit(1);
    },
  );
}
