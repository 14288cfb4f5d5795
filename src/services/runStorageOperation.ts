import { AppError } from '@/domain';

/** Maps any failure of a write to the phone's disk to `storage_failed`. */
export async function runStorageOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new AppError('storage_failed', String(error), { cause: error });
  }
}
