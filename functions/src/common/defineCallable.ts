import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {
  AppError,
  appVersionSchema,
  callables,
  MINIMUM_APP_VERSION,
  removeLoneSurrogates,
  SECOND_MS,
  toAppErrorData,
  type CallableName,
  type CallableOutput,
  type ErrorCode,
  type ParsedCallableInput,
} from '@/domain';
import { logFailure } from './logFailure';
import { region } from './region';

interface Caller {
  userId: string;
  email: string;
  /** When the caller last entered their password. */
  authenticatedAt: number;
}

/** The callable protocol sends `undefined` as `null`, so such a handler returns nothing. */
type HandlerResult<Output> = Output extends null ? void : Output;

type Handler<Name extends CallableName> = (
  input: ParsedCallableInput<Name>,
  caller: Caller,
) => Promise<HandlerResult<CallableOutput<Name>>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  app_outdated: 'unavailable',
};

function getCaller({ auth }: CallableRequest): Caller {
  if (!auth?.token.email) {
    throw new AppError('unauthenticated', 'The request has no ID token with an email claim.');
  }
  return {
    userId: auth.uid,
    email: auth.token.email.toLowerCase(),
    authenticatedAt: auth.token.auth_time * SECOND_MS,
  };
}

function assertAppSupported(data: unknown): void {
  const { appVersion } = appVersionSchema.parse(data);
  if (appVersion >= MINIMUM_APP_VERSION) return;
  throw new AppError('app_outdated', `appVersion ${appVersion} is below ${MINIMUM_APP_VERSION}.`);
}

function parseInput<Name extends CallableName>(name: Name, data: unknown) {
  const result = callables[name].input.safeParse(removeLoneSurrogates(data));
  if (result.success) return result.data as ParsedCallableInput<Name>;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new AppError('invalid_input', `${name} input "${field}": ${issue?.message}`, { field });
}

/**
 * Defines the callable `name` from its contract in `domain/`. It authenticates the caller, validates
 * the input, and returns a thrown `AppError` to the app in the error's `details`.
 */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
) {
  return onCall({ region, ...options }, async (request) => {
    try {
      const caller = getCaller(request);
      assertAppSupported(request.data);
      return await handler(parseInput(name, request.data), caller);
    } catch (error) {
      logFailure(error, { functionName: name, userId: request.auth?.uid });
      if (!(error instanceof AppError)) throw new HttpsError('internal', `${name} failed.`);
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, toAppErrorData(error));
    }
  });
}
