import { httpsCallable, type Functions } from 'firebase/functions';
import { APP_VERSION, callables, MINUTE_MS, type CallableOutput } from '@/domain';
import type { FunctionClient } from '../backendServices';
import { runFirebaseRequest } from './firebaseErrors';

export const CALLABLE_TIMEOUT_MS = MINUTE_MS;

export function createFunctionClient(functions: Functions): FunctionClient {
  return {
    call: (name, input, timeoutMs = CALLABLE_TIMEOUT_MS) =>
      runFirebaseRequest(async () => {
        const { data } = await httpsCallable(functions, name, { timeout: timeoutMs })({
          ...input,
          appVersion: APP_VERSION,
          // `addRequestTimeouts` reads it, and the server ignores it.
          timeoutMs,
        });
        return callables[name].output.parse(data) as CallableOutput<typeof name>;
      }, timeoutMs),
  };
}
