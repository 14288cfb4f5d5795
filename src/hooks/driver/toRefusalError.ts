import { AppError, type ErrorCode } from '@/domain';

export function toRefusalError(errorCode: ErrorCode): AppError {
  return new AppError(errorCode, `The local queue refused the action with ${errorCode}.`);
}
