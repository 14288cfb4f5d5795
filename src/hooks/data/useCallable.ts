import { AppError, type CallableInput, type CallableName, type CallableOutput } from '@/domain';
import { api } from '@/src/store/api/api';
import { useAppDispatch } from '../useStore';

/** Returns a function that calls the callable `name` and rejects with an `AppError`. */
export function useCallable<Name extends CallableName>(name: Name) {
  const dispatch = useAppDispatch();

  return async (input: CallableInput<Name>): Promise<CallableOutput<Name>> => {
    const { data, error } = await dispatch(
      api.endpoints.callFunction.initiate({ name, input }, { track: false }),
    );
    if (!error) return data as CallableOutput<Name>;
    const message = `Callable ${name} failed.`;
    throw 'isRetryable' in error
      ? new AppError(error.code, message, { field: error.field })
      : new AppError('unexpected', message, { cause: error });
  };
}
