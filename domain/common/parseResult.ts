import { z } from 'zod';
import { getErrorMessage, type ErrorCode } from '../errors';

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; code: ErrorCode };

/** Wraps an input parser as a form field: text in, the parsed value or the user's message out. */
export function createParsedTextSchema<Value>(parse: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: getErrorMessage(result.code) });
    return z.NEVER;
  });
}
