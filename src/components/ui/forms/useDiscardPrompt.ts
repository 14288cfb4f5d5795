import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useOverlays } from '../overlays/OverlayContext';
import type { AppForm } from './useAppForm';

export function useDiscardPrompt<Input extends FieldValues, Output>(form: AppForm<Input, Output>) {
  const { confirm } = useOverlays();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  return {
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    confirmDiscard: () =>
      confirm({
        title: 'Discard your changes?',
        message: 'What you entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
  };
}

/** Asks before the screen is left while `form` has unsaved changes. */
export function useLeavePrompt<Input extends FieldValues, Output>(form: AppForm<Input, Output>) {
  const navigation = useNavigation();
  const { hasUnsavedChanges, confirmDiscard } = useDiscardPrompt(form);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
