import { z } from 'zod';

export const MAX_ERROR_REPORT_COUNT = 10;
const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_CAUSE_DEPTH = 4;
const EMAIL_PATTERN = /[\w.+-]{1,64}@[a-z][\w-]*\.[\w.-]+/gi;

const errorReportSchema = z.object({
  /** The part of the app that caught the error: `render`, `queue`, `tracking`. */
  source: z.string().max(50),
  description: z.string().max(MAX_DESCRIPTION_LENGTH),
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

export const errorCallables = {
  reportErrors: {
    input: z.object({ reports: z.array(errorReportSchema).min(1).max(MAX_ERROR_REPORT_COUNT) }),
    output: z.null(),
  },
};

function listCauses(error: unknown, depth = 1): unknown[] {
  const hasCause = error instanceof Error && error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return hasCause ? [error, ...listCauses(error.cause, depth + 1)] : [error];
}

/** Returns the message of `error` and of each cause, then the root cause's stack, for a log. */
export function describeError(error: unknown): string {
  const causes = listCauses(error);
  const rootCause = causes.at(-1);
  const messages = causes.map((cause) => String(cause).slice(0, 500)).join('\nCaused by: ');
  const stack = rootCause instanceof Error ? (rootCause.stack ?? '') : '';
  return `${messages}\n${stack}`
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(EMAIL_PATTERN, '***')
    .trim();
}
