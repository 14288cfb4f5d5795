import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useOverlays } from '../overlays/OverlayContext';
import type { AppForm } from './useAppForm';

export function useDiscardPrompt<Input extends FieldValues, Output>(form: AppForm<Input, Output>) {
  const { confirm } = useOverlays();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const isSaved = isSubmitSuccessful && !form.isSubmitCancelled;
  return {
    hasUnsavedChanges: isDirty && !isSubmitting && !isSaved,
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

/** While `shouldAsk` is true, the screen is left only if `confirmLeave` resolves to true. */
export function useConfirmedLeave(shouldAsk: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();

  usePreventRemove(shouldAsk, ({ data }) => {
    void confirmLeave().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

/** Asks before the screen is left while `form` has unsaved changes. */
export function useLeavePrompt<Input extends FieldValues, Output>(form: AppForm<Input, Output>) {
  const { hasUnsavedChanges, confirmDiscard } = useDiscardPrompt(form);
  useConfirmedLeave(hasUnsavedChanges, confirmDiscard);
}
