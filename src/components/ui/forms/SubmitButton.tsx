import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useIsOffline } from '@/src/hooks/useStore';
import { Button, type ButtonProps } from '../controls/Button';
import { OfflineHint } from '../feedback/OfflineBanner';
import { FieldError, INVALID_FORM_MESSAGE } from '../fields/fieldParts';
import type { AppForm } from './useAppForm';

export interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  canSubmitOffline?: boolean;
  /** For a form so long that an invalid field may be off screen. */
  hasErrorSummary?: boolean;
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
  canSubmitOffline = false,
  hasErrorSummary = false,
}: SubmitButtonProps<Input, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const hasErrors = Object.keys(errors).length > 0;
  const summary = hasErrorSummary ? INVALID_FORM_MESSAGE : undefined;
  const isBlocked = useIsOffline() && !canSubmitOffline;
  return (
    <View className="gap-3">
      {hasErrors && <FieldError message={errors.root?.message ?? summary} />}
      {isBlocked && <OfflineHint />}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isLoading={isSubmitting}
        isDisabled={isBlocked}
        onPress={form.submit}
      />
    </View>
  );
}
