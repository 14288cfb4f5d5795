import { useState } from 'react';
import type { z } from 'zod';
import { useServices } from '../useServices';

/** Validates an autosaved draft. Errors appear after the first `validate`, then follow `values`. */
export function useDraftValidation<Output extends object>(
  schema: z.ZodType<Output>,
  values: Record<keyof Output, unknown>,
) {
  const { haptics } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const { data, error } = schema.safeParse(values);
  const issues = hasFailed && error ? error.issues : [];

  return {
    getError: (field: keyof Output) => issues.find(({ path }) => path[0] === field)?.message,
    hasErrors: issues.length > 0,
    /** Returns the parsed values, or `undefined` if any is invalid. */
    validate: () => {
      setHasFailed(error !== undefined);
      if (error) haptics.playFeedback('error');
      return data;
    },
  };
}
