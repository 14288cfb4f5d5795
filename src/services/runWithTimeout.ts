import { AppError, SECOND_MS } from '@/domain';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects with `timeout`, and aborts the signal, if `request` takes longer than `timeoutMs`. */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new AppError('timeout', `No response within ${timeoutMs} ms.`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([request(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
