import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useIsOffline } from '@/src/hooks/useStore';
import { Button, type ButtonProps } from '../controls/Button';
import { OfflineHint } from '../feedback/StatusBanners';
import { FieldError, INVALID_FORM_MESSAGE } from '../fields/fieldParts';
import { ChangeNotice } from './ChangeNotice';
import type { AppForm } from './useAppForm';
import type { DocumentChange } from './useRevisionGuard';

export interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  canSubmitOffline?: boolean;
  /** For a form so long that an invalid field may be off screen. */
  hasErrorSummary?: boolean;
  /** For a form that confirms a document through `useRevisionGuard`, without editing it. */
  change?: DocumentChange;
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
  canSubmitOffline = false,
  hasErrorSummary = false,
  change = form.change,
}: SubmitButtonProps<Input, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isConflictShown = change !== undefined && errors.root?.type === 'revision_conflict';
  const hasErrors = Object.keys(errors).length > 0 && !isConflictShown;
  const summary = hasErrorSummary ? INVALID_FORM_MESSAGE : undefined;
  const isBlocked = useIsOffline() && !canSubmitOffline;
  return (
    <View className="gap-3">
      {change && <ChangeNotice change={change} />}
      {hasErrors && <FieldError message={errors.root?.message ?? summary} />}
      {isBlocked && <OfflineHint />}
      <Button
        label={form.change ? 'Save my changes' : submitLabel}
        variant={submitVariant}
        isLoading={isSubmitting}
        isDisabled={isBlocked}
        onPress={form.submit}
      />
    </View>
  );
}
