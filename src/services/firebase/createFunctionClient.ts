import { httpsCallable, type Functions } from 'firebase/functions';
import { APP_VERSION, callables, type CallableOutput } from '@/domain';
import type { FunctionClient } from '../backendServices';
import { CALLABLE_TIMEOUT_MS } from './addRequestTimeouts';
import { runFirebaseRequest } from './firebaseErrors';

export function createFunctionClient(functions: Functions): FunctionClient {
  return {
    call: (name, input, timeoutMs = CALLABLE_TIMEOUT_MS) =>
      runFirebaseRequest(async () => {
        const { data } = await httpsCallable(functions, name, { timeout: timeoutMs })({
          ...input,
          appVersion: APP_VERSION,
        });
        return callables[name].output.parse(data) as CallableOutput<typeof name>;
      }, timeoutMs),
  };
}
