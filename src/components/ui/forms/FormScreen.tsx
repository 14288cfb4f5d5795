import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NavHeader } from '../structure/NavHeader';
import { ActionBar, Screen } from '../structure/Screen';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useLeavePrompt } from './useDiscardPrompt';

interface FormScreenProps<Input extends FieldValues, Output> extends SubmitButtonProps<
  Input,
  Output
> {
  title: string;
  subtitle?: string;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A stacked form with a pinned submit button. Leaving it with unsaved changes asks first. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  subtitle,
  isScrollable,
  children,
  ...submitProps
}: FormScreenProps<Input, Output>) {
  useLeavePrompt(submitProps.form);

  return (
    <Screen
      isScrollable={isScrollable}
      header={<NavHeader title={title} subtitle={subtitle} backAction="close" />}
      footer={
        <ActionBar>
          <SubmitButton {...submitProps} />
        </ActionBar>
      }
    >
      {children}
    </Screen>
  );
}
