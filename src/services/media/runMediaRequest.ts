import { z } from 'zod';
import { AppError, errorCodeSchema, type ErrorCode } from '../../../domain';
import { parseJson } from '../parseJson';
import { runWithTimeout } from '../runWithTimeout';

export interface HttpResponse {
  status: number;
  body: string;
}

const errorBodySchema = z.object({ code: errorCodeSchema });

/** For a response that the media function did not write. Any other status maps to `server`. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  // A captive portal answers every request with its own page.
  200: 'network',
  413: 'media_too_large',
};

/** Runs `request` with a timeout. Rejects with an `AppError` unless the body fits `bodySchema`. */
export async function runMediaRequest<Body>(
  request: (signal: AbortSignal) => Promise<HttpResponse>,
  bodySchema: z.ZodType<Body>,
  timeoutMs?: number,
): Promise<Body> {
  const { status, body } = await runWithTimeout(request, timeoutMs).catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError('network', String(cause), { cause });
  });

  const result = parseJson(bodySchema, body);
  if (status === 200 && result !== undefined) return result;

  const code = parseJson(errorBodySchema, body)?.code ?? ERROR_CODE_BY_STATUS[status];
  throw new AppError(code ?? 'server', `The media request failed with HTTP status ${status}.`);
}
