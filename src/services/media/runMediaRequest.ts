import { z } from 'zod';
import { AppError, isErrorCode, type ErrorCode } from '../../../domain';
import { runWithTimeout } from '../runWithTimeout';

export interface HttpResponse {
  status: number;
  body: string;
}

const errorBodySchema = z.object({ code: z.custom<ErrorCode>(isErrorCode) });

/** For a response that the media function did not write. Any other status maps to `server`. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  // A captive portal answers every request with its own page.
  200: 'network',
  413: 'media_too_large',
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Runs `request` with a timeout. Rejects with an `AppError` unless the body fits `bodySchema`. */
export async function runMediaRequest<Body>(
  request: (signal: AbortSignal) => Promise<HttpResponse>,
  bodySchema: z.ZodType<Body>,
  timeoutMs?: number,
): Promise<Body> {
  const { status, body } = await runWithTimeout(request, timeoutMs).catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError('network', String(cause), { cause });
  });

  const json = parseJson(body);
  const result = bodySchema.safeParse(json);
  if (status === 200 && result.success) return result.data;

  const code = errorBodySchema.safeParse(json).data?.code ?? ERROR_CODE_BY_STATUS[status];
  throw new AppError(code ?? 'server', `The media request failed with HTTP status ${status}.`);
}
