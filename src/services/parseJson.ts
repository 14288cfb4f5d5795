import type { z } from 'zod';

/** Returns `undefined` if `json` is absent, is malformed or does not match `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, json: string | null): Value | undefined {
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
