import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { getErrorMessage, toAppErrorData } from '@/domain';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentChange } from './useRevisionGuard';

export interface AppForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<void>;
  /** True if the last `onSubmit` resolved to `false`. */
  isSubmitCancelled: boolean;
  /** Set by `useEditForm` after a conflict. */
  change?: DocumentChange;
}

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Resolves to `false` if it saved nothing, such as after a declined confirmation. */
  onSubmit: (values: Output) => unknown;
}

/** An `AppError` from `onSubmit` shows under the field that it names, or else above the button. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const { errorReporter, haptics } = useServices();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;
  const [isSubmitCancelled, setIsSubmitCancelled] = useState(false);
  const playErrorFeedback = () => haptics.playFeedback('error');

  async function submitValues(values: Output) {
    try {
      setIsSubmitCancelled((await onSubmit(values)) === false);
    } catch (error) {
      errorReporter.reportError(error, 'form');
      const { code, field } = toAppErrorData(error);
      const isFormField = get(form.getValues(), field) !== undefined;
      form.setError(isFormField ? (field as Path<Input>) : 'root', {
        type: code,
        message: getErrorMessage(code),
      });
      playErrorFeedback();
    }
  }

  async function submit() {
    if (isSubmitting) return;
    // The keyboard could cover an error. An invalid text field is focused again.
    Keyboard.dismiss();
    await form.handleSubmit(submitValues, playErrorFeedback)();
  }

  return { ...form, submit, isSubmitCancelled };
}
