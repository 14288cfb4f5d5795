import { useEffect } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { AppForm } from './useAppForm';

/** An edit form can open on a cached document, so it follows `defaultValues` until it is edited. */
export function useLatestDefaults<Input extends FieldValues, Output>(
  { control, reset }: AppForm<Input, Output>,
  defaultValues: NoInfer<Input>,
): void {
  const { isDirty } = useFormState({ control });
  useEffect(() => {
    if (!isDirty) reset(defaultValues);
  }, [defaultValues, isDirty, reset]);
}
