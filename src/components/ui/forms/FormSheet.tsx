import type { FieldValues } from 'react-hook-form';
import { BottomSheet, type BottomSheetProps } from '../overlays/BottomSheet';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardPrompt } from './useDiscardPrompt';

type FormSheetProps<Input extends FieldValues, Output> = SubmitButtonProps<Input, Output> &
  Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose' | 'children'>;

/** A short form in a sheet. Dismissing it with unsaved changes asks first. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  subtitle,
  onClose,
  children,
  ...submitProps
}: FormSheetProps<Input, Output>) {
  const { hasUnsavedChanges, confirmDiscard } = useDiscardPrompt(submitProps.form);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={<SubmitButton {...submitProps} />}
    >
      {children}
    </BottomSheet>
  );
}
