import type { ComponentType } from 'react';
import { Controller, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../fields/TextField';
import type { AppForm } from './useAppForm';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  form: AppForm<Input, Output>;
  name: Path<Input>;
  /** The field that the return key focuses. */
  nextName?: Path<Input>;
  /** A specialized text field, such as `EmailField`. */
  Field?: ComponentType<TextFieldProps>;
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  Field = TextField,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const nextKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={(text) => field.onChange(text)}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...nextKeyProps}
          {...props}
        />
      )}
    />
  );
}
