import type { CallableInput, CallableName, CallableOutput } from '../../domain';

export interface FunctionClient {
  call: <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    timeoutMs?: number,
  ) => Promise<CallableOutput<Name>>;
}
